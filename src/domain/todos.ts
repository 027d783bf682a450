import { v4 as createUuid } from 'uuid';
import type { LocalDate, LocalTime } from './calendar';
import { combineChanges, type Changes } from './changes';
import type { Instant } from './clock';
import {
  countCharacters,
  deleteRecord,
  editRecord,
  findLiveTodo,
  findRepeatRule,
  isLive,
  MAX_TODO_TITLE_LENGTH,
  type Records,
  type RepeatRule,
  type Todo,
} from './records';
import type { Repeat } from './repeat';
import { buildTagIndex, resolveTagNames } from './tags';

/** What one typed or spoken line says. A `ParseResult` has these fields. */
export interface TodoInput {
  title: string;
  date: LocalDate | null;
  time: LocalTime | null;
  ambiguous: boolean;
  /** Tag names. */
  tags: string[];
  repeat: Repeat | null;
}

export type TodoEdit = Partial<
  Pick<Todo, 'title' | 'notes' | 'dueDate' | 'dueTime' | 'timeAmbiguous' | 'tagIds' | 'reminderOffsetMin'>
> & {
  /** Null removes the repeat. */
  repeat?: Repeat | null;
};

export type TitleError = 'empty' | 'tooLong';

export function validateTitle(title: string, maxLength: number = MAX_TODO_TITLE_LENGTH): TitleError | null {
  if (title.trim() === '') return 'empty';
  return countCharacters(title) > maxLength ? 'tooLong' : null;
}

export function addTodo(records: Records, todoId: string, input: TodoInput, now: Instant): Changes {
  const { tags, createdTags } = resolveTagNames(buildTagIndex(records.tags), input.tags, now);
  const rule = input.repeat && createRepeatRule(input.repeat, now);
  const todo: Todo = {
    id: todoId,
    title: input.title,
    notes: null,
    dueDate: input.date,
    dueTime: input.time,
    timeAmbiguous: input.ambiguous,
    completedAt: null,
    tagIds: tags.map((tag) => tag.id),
    repeatRuleId: rule?.id ?? null,
    reminderOffsetMin: null,
    sortIndex: now,
    createdAt: now,
    updatedAt: now,
    deletedAt: null,
  };
  return { todos: [todo], tags: createdTags, repeatRules: rule ? [rule] : [] };
}

/** Writes only the fields in `edit`, onto the current version of the to-do. */
export function editTodo(records: Records, todoId: string, edit: TodoEdit, now: Instant): Changes {
  const todo = findLiveTodo(records, todoId);
  if (!todo) return {};
  const { repeat, ...fields } = edit;
  if (repeat === undefined) return { todos: [editRecord<Todo>(todo, fields, now)] };

  const rule = repeat && createRepeatRule(repeat, now);
  const editedTodo = editRecord<Todo>(todo, { ...fields, repeatRuleId: rule?.id ?? null }, now);
  return combineChanges(
    { todos: [editedTodo], repeatRules: rule ? [rule] : [] },
    releaseRepeatRule(records, todo, now),
  );
}

/** Subtasks stay until the tombstone is purged, so a to-do that a later edit on another device revives is whole. */
export function deleteTodo(records: Records, todoId: string, now: Instant): Changes {
  const todo = findLiveTodo(records, todoId);
  return todo ? { todos: [deleteRecord(todo, now)], ...releaseRepeatRule(records, todo, now) } : {};
}

function createRepeatRule(repeat: Repeat, now: Instant): RepeatRule {
  return { ...repeat, id: createUuid(), updatedAt: now, deletedAt: null };
}

/** Deletes the rule of `todo` unless another live to-do refers to it. */
function releaseRepeatRule(records: Records, todo: Todo, now: Instant): Pick<Changes, 'repeatRules'> {
  const rule = findRepeatRule(records, todo);
  if (!rule) return {};
  const isShared = [...records.todos.values()].some(
    (other) => other.repeatRuleId === rule.id && other.id !== todo.id && isLive(other),
  );
  return isShared ? {} : { repeatRules: [deleteRecord(rule, now)] };
}
