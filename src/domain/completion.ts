import { v5 as deriveUuid, validate as isUuid, version as getUuidVersion } from 'uuid';
import type { LocalDate } from './calendar';
import { combineChanges, type Changes } from './changes';
import type { Instant, Moment } from './clock';
import {
  deleteRecord,
  editRecord,
  findLiveTodo,
  findRepeatRule,
  isLive,
  type Records,
  type Subtask,
  type Todo,
} from './records';
import { getNextOccurrence } from './repeat';

/** Part of the stored format: a different value would duplicate occurrences between app versions. */
const OCCURRENCE_NAMESPACE = '6f1c7d52-8b0e-4a3d-9c41-2e5b7a90d318';

/** Returns the id of the copy of a to-do or subtask in the next occurrence. It is the same on every device. */
export function getNextOccurrenceId(sourceId: string): string {
  return deriveUuid(sourceId, OCCURRENCE_NAMESPACE);
}

/** Checks or unchecks a to-do at `now`. Returns no changes if it is deleted or already in that state. */
export function setTodoCompleted(records: Records, todoId: string, isCompleted: boolean, now: Moment): Changes {
  const todo = findLiveTodo(records, todoId);
  if (!todo || isCompleted === (todo.completedAt !== null)) return {};
  return combineChanges(
    { todos: [editRecord(todo, { completedAt: isCompleted ? now.instant : null }, now.instant)] },
    isCompleted ? createNextOccurrence(records, todo, now.date) : withdrawNextOccurrence(records, todo, now.instant),
  );
}

/** Returns no changes if `source` does not repeat or a later occurrence exists. */
export function createNextOccurrence(records: Records, source: Todo, completionDate: LocalDate): Changes {
  const rule = findRepeatRule(records, source);
  if (!rule || hasLaterOccurrence(records, source)) return {};
  const id = getNextOccurrenceId(source.id);
  const tombstone = records.todos.get(id);

  // The stamp is the earliest possible one, so a late duplicate from another device never overwrites an edit.
  const previousSubtasks = tombstone ? getSubtaskRecords(records, id) : [];
  const stamp = Math.max(tombstone?.updatedAt ?? source.createdAt, ...previousSubtasks.map((s) => s.updatedAt)) + 1;

  const dueDate = getNextOccurrence(rule, source.dueDate ?? completionDate, completionDate);
  const occurrence: Todo = { ...source, id, dueDate, completedAt: null, createdAt: stamp, updatedAt: stamp };
  const copies = getSubtaskRecords(records, source.id)
    .filter(isLive)
    .map((subtask) => ({ ...subtask, id: getNextOccurrenceId(subtask.id), todoId: id, done: false, updatedAt: stamp }));
  // Another device can add a subtask to an occurrence while this one withdraws it.
  const keepsAddedSubtasks = tombstone !== undefined && isWithdrawn(tombstone);
  const obsoleteSubtasks = previousSubtasks
    .filter((subtask) => isLive(subtask) && !copies.some((copy) => copy.id === subtask.id))
    .filter((subtask) => isCopy(subtask) || !keepsAddedSubtasks)
    .map((subtask) => deleteRecord(subtask, stamp));
  return { todos: [occurrence], subtasks: [...copies, ...obsoleteSubtasks] };
}

/**
 * Deletes the next occurrence of `source`, unless the user has edited it or its subtasks. The tombstone takes the
 * earliest possible stamp, so it never overwrites an edit of the occurrence on another device.
 */
export function withdrawNextOccurrence(records: Records, source: Todo, now: Instant): Changes {
  const occurrence = findLiveTodo(records, getNextOccurrenceId(source.id));
  if (!occurrence || !isUntouched(records, occurrence)) return {};
  const stamp = occurrence.updatedAt + 1;
  return { todos: [{ ...occurrence, createdAt: stamp, updatedAt: stamp, deletedAt: now }] };
}

/** Distinguishes an occurrence that an uncheck deleted from one that the user deleted to end the series. */
export function isWithdrawn(occurrence: Todo): boolean {
  return !isLive(occurrence) && occurrence.updatedAt <= occurrence.createdAt;
}

/** Whether the user has changed neither `occurrence` nor its subtasks since the app created them. */
export function isUntouched(records: Records, occurrence: Todo): boolean {
  const subtasks = getSubtaskRecords(records, occurrence.id);
  // On a slow clock, an added subtask is stamped earlier than the occurrence.
  const hasAddedSubtask = subtasks.some((subtask) => isLive(subtask) && !isCopy(subtask));
  return !hasAddedSubtask && [occurrence, ...subtasks].every((record) => record.updatedAt <= occurrence.createdAt);
}

/** Skips deleted occurrences: the series continues after the user deletes a completed one. */
export function hasLaterOccurrence(records: Records, source: Todo): boolean {
  const next = records.todos.get(getNextOccurrenceId(source.id));
  return next !== undefined && (isLive(next) || hasLaterOccurrence(records, next));
}

/** A copy has a derived id, and a subtask that the user added has a random one. */
function isCopy({ id }: Subtask): boolean {
  return isUuid(id) && getUuidVersion(id) === 5;
}

function getSubtaskRecords(records: Records, todoId: string): Subtask[] {
  return [...records.subtasks.values()].filter((subtask) => subtask.todoId === todoId);
}
