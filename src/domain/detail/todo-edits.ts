import { combineChanges, type Changes } from '@/domain/changes';
import type { Instant, Moment } from '@/domain/clock';
import { editRecord, findLiveTodo, findRepeatRule, isLive, type Records, type RepeatRule } from '@/domain/records';
import { getFirstOccurrence, type Repeat } from '@/domain/repeat';
import { getTagIndex, hasTag, resolveTagNames } from '@/domain/tags';
import { editTodo, type TodoEdit } from '@/domain/todos';
import { getRepeatStart, isSameRepeat } from './repeat-options';

export type DetailEdit = TodoEdit & {
  /** The names of the tags to add. Unknown ones are created. */
  addedTags?: readonly string[];
};

/** A time, a repeat and a reminder all depend on the date. */
export const REMOVE_DATE: TodoEdit = {
  dueDate: null,
  dueTime: null,
  timeAmbiguous: false,
  repeat: null,
  reminderOffsetMin: null,
};

export const REMOVE_TIME: TodoEdit = { dueTime: null, timeAmbiguous: false };

/** Returns no changes if the to-do already has every value in `edit`. */
export function applyDetailEdit(records: Records, todoId: string, edit: DetailEdit, now: Instant): Changes {
  const todo = findLiveTodo(records, todoId);
  if (!todo) return {};
  const { addedTags = [], repeat, ...fields } = edit;
  const changedFields: TodoEdit = Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => value !== todo[name as keyof typeof fields]),
  );
  if (repeat !== undefined && !isSameRepeat(repeat, findRepeatRule(records, todo))) changedFields.repeat = repeat;

  const tagIndex = getTagIndex(records.tags);
  const { tags, createdTags } = resolveTagNames(tagIndex, addedTags, now);
  const addedTagIds = tags.filter((tag) => !hasTag(tagIndex, todo, tag)).map((tag) => tag.id);
  if (addedTagIds.length > 0) changedFields.tagIds = [...todo.tagIds, ...addedTagIds];

  if (Object.keys(changedFields).length === 0) return {};
  return combineChanges({ tags: createdTags }, editTodo(records, todoId, changedFields, now));
}

/** A new repeat moves the date to its first occurrence. */
export function setRepeat(records: Records, todoId: string, repeat: Repeat | null, now: Moment): Changes {
  const todo = findLiveTodo(records, todoId);
  if (!todo || isSameRepeat(repeat, findRepeatRule(records, todo))) return {};
  const dueDate = repeat ? getFirstOccurrence(repeat, getRepeatStart(todo, now.date)) : todo.dueDate;
  return editTodo(records, todoId, { repeat, dueDate }, now.instant);
}

/** Also removes the records that another device created for the same tag name. */
export function removeTag(records: Records, todoId: string, tagId: string, now: Instant): Changes {
  const todo = findLiveTodo(records, todoId);
  const tagIndex = getTagIndex(records.tags);
  const tag = tagIndex.byId.get(tagId);
  if (!todo || !tag || !hasTag(tagIndex, todo, tag)) return {};
  return editTodo(records, todoId, { tagIds: todo.tagIds.filter((id) => tagIndex.byId.get(id) !== tag) }, now);
}

export function restoreTodo(records: Records, todoId: string, now: Instant): Changes {
  const todo = records.todos.get(todoId);
  if (!todo || isLive(todo)) return {};
  const rule = findRepeatRule(records, todo);
  return {
    todos: [editRecord(todo, { deletedAt: null }, now)],
    repeatRules: rule && !isLive(rule) ? [editRecord<RepeatRule>(rule, { deletedAt: null }, now)] : [],
  };
}
