import { v4 as createUuid } from 'uuid';
import type { Changes } from '@/domain/changes';
import type { Instant } from '@/domain/clock';
import { deleteRecord, editRecord, findLiveTodo, isLive, type Records, type Subtask } from '@/domain/records';
import { getSubtasks } from '@/domain/subtask-index';

export function addSubtask(records: Records, todoId: string, title: string, now: Instant): Changes {
  const todo = findLiveTodo(records, todoId);
  if (!todo) return {};
  const lastSortIndex = getSubtasks(records.subtasks, todoId).at(-1)?.sortIndex ?? -1;
  // Also on a slow clock, the subtask must count as an edit of its occurrence: see `isUntouched`.
  const updatedAt = Math.max(now, todo.createdAt + 1);
  return {
    subtasks: [
      { id: createUuid(), todoId, title, done: false, sortIndex: lastSortIndex + 1, updatedAt, deletedAt: null },
    ],
  };
}

/** Restores a subtask that another device deleted during the edit, as sync does for any later edit. */
export function renameSubtask(records: Records, subtaskId: string, title: string, now: Instant): Changes {
  const subtask = records.subtasks.get(subtaskId);
  if (!subtask || subtask.title === title) return {};
  return { subtasks: [editRecord(subtask, { title, deletedAt: null }, now)] };
}

export function setSubtaskDone(records: Records, subtaskId: string, done: boolean, now: Instant): Changes {
  const subtask = findLiveSubtask(records, subtaskId);
  return subtask && subtask.done !== done ? { subtasks: [editRecord(subtask, { done }, now)] } : {};
}

export function deleteSubtask(records: Records, subtaskId: string, now: Instant): Changes {
  const subtask = findLiveSubtask(records, subtaskId);
  return subtask ? { subtasks: [deleteRecord(subtask, now)] } : {};
}

/** Writes only the moved subtask, unless no `sortIndex` fits between its new neighbours. */
export function moveSubtask(records: Records, subtaskId: string, targetIndex: number, now: Instant): Changes {
  const subtask = findLiveSubtask(records, subtaskId);
  if (!subtask) return {};
  const subtasks = getSubtasks(records.subtasks, subtask.todoId);
  const index = Math.min(Math.max(targetIndex, 0), subtasks.length - 1);
  if (subtasks[index] === subtask) return {};

  const others = subtasks.filter((other) => other !== subtask);
  const sortIndex = findSortIndexBetween(others[index - 1], others[index]);
  if (sortIndex !== null) return { subtasks: [editRecord(subtask, { sortIndex }, now)] };

  const reordered = [...others.slice(0, index), subtask, ...others.slice(index)];
  return {
    subtasks: reordered.flatMap((item, newIndex) =>
      item.sortIndex === newIndex ? [] : editRecord(item, { sortIndex: newIndex }, now),
    ),
  };
}

/** Returns null if the neighbours tie, as subtasks that two devices appended do, or if precision has run out. */
function findSortIndexBetween(previous: Subtask | undefined, next: Subtask | undefined): number | null {
  const lower = previous?.sortIndex ?? (next?.sortIndex ?? 0) - 2;
  const upper = next?.sortIndex ?? lower + 2;
  const midpoint = (lower + upper) / 2;
  return lower < midpoint && midpoint < upper ? midpoint : null;
}

function findLiveSubtask(records: Records, subtaskId: string): Subtask | null {
  const subtask = records.subtasks.get(subtaskId);
  return subtask && isLive(subtask) ? subtask : null;
}
