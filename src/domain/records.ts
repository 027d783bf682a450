import type { LocalDate, LocalTime } from './calendar';
import type { Instant } from './clock';
import type { Repeat } from './repeat';

export const MAX_TODO_TITLE_LENGTH = 500;
export const MAX_SUBTASK_TITLE_LENGTH = 200;
export const MAX_TAG_NAME_LENGTH = 30;
/** The number of accent colours, which are also the tag colours. */
export const COLOR_COUNT = 7;
/** The `reminderOffsetMin` of a to-do whose reminder is turned off. */
export const NO_REMINDER = -1;

export interface BaseRecord {
  /** A lowercase UUID. */
  id: string;
  updatedAt: Instant;
  /** Not null on a tombstone. */
  deletedAt: Instant | null;
}

export interface Todo extends BaseRecord {
  title: string;
  notes: string | null;
  dueDate: LocalDate | null;
  dueTime: LocalTime | null;
  timeAmbiguous: boolean;
  completedAt: Instant | null;
  tagIds: string[];
  repeatRuleId: string | null;
  /** Null is the default: at the due time for a timed to-do, and no reminder for an untimed one. */
  reminderOffsetMin: number | null;
  sortIndex: number;
  createdAt: Instant;
}

export interface Subtask extends BaseRecord {
  todoId: string;
  title: string;
  done: boolean;
  sortIndex: number;
}

export interface Tag extends BaseRecord {
  name: string;
  colorIndex: number;
}

/** Immutable, and shared by all occurrences of a series. */
export type RepeatRule = BaseRecord & Repeat;

export interface RecordByType {
  todos: Todo;
  subtasks: Subtask;
  tags: Tag;
  repeatRules: RepeatRule;
}

export type RecordType = keyof RecordByType;

export const RECORD_TYPES: readonly RecordType[] = ['todos', 'subtasks', 'tags', 'repeatRules'];

/** Every record by type and id, tombstones included. */
export type Records = { readonly [Type in RecordType]: ReadonlyMap<string, RecordByType[Type]> };

export function isLive(record: BaseRecord): boolean {
  return record.deletedAt === null;
}

export function findLiveTodo(records: Records, todoId: string): Todo | null {
  const todo = records.todos.get(todoId);
  return todo && isLive(todo) ? todo : null;
}

/** Also returns a deleted rule: another device can delete a rule while an edit keeps its to-do live. */
export function findRepeatRule(records: Pick<Records, 'repeatRules'>, todo: Todo): RepeatRule | null {
  return todo.repeatRuleId === null ? null : (records.repeatRules.get(todo.repeatRuleId) ?? null);
}

/** `updatedAt` always increases, so an edit on a device with a slow clock still supersedes the edited version. */
export function editRecord<T extends BaseRecord>(record: T, fields: Partial<T>, now: Instant): T {
  return { ...record, ...fields, updatedAt: Math.max(now, record.updatedAt + 1) };
}

export function deleteRecord<T extends BaseRecord>(record: T, now: Instant): T {
  return editRecord({ ...record, deletedAt: now }, {}, now);
}

/** Counts code points, so that an emoji outside the Basic Multilingual Plane is one character. */
export function countCharacters(text: string): number {
  return [...text].length;
}
