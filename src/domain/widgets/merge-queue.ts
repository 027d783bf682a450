import { createDraft, type Changes, type Draft } from '@/domain/changes';
import { getMoment, type Clock } from '@/domain/clock';
import { setTodoCompleted } from '@/domain/completion';
import type { Records, Todo } from '@/domain/records';
import { addTodo } from '@/domain/todos';
import { findOccurrence, isBeforeOccurrence } from './occurrence';
import type { MergeableEntry } from './parse-queue';
import type { CompletionEntry } from './queue-entry';

/** Applies `entries` in order, each as if the user had done it in the app at the entry's own time. */
export function mergeEntries(
  records: Records,
  entries: readonly MergeableEntry[],
  clock: Clock,
): { changes: Changes; tappedTodoIds: Set<string> } {
  const draft = createDraft(records);
  const tappedTodoIds = new Set<string>();
  for (const entry of entries) {
    if (entry.kind === 'completion') {
      for (const todoId of applyCompletion(draft, entry, clock)) tappedTodoIds.add(todoId);
    } else if (!draft.records.todos.has(entry.todoId)) {
      draft.applyChanges(addTodo(draft.records, entry.todoId, entry.input, entry.at));
    }
  }
  return { changes: draft.getChanges(), tappedTodoIds };
}

/** Returns the ids of the to-dos that `entry` checked or unchecked. */
function applyCompletion(draft: Draft, entry: CompletionEntry, clock: Clock): string[] {
  const now = { ...getMoment(clock, entry.at), date: entry.localDate };
  const setCompleted = (todo: Todo): void =>
    draft.applyChanges(setTodoCompleted(draft.records, todo.id, entry.isCompleted, now));
  let todo = findOccurrence(draft.records, entry);

  if (!entry.isCompleted) {
    if (!todo || todo.completedAt === null || isBeforeOccurrence(todo, entry)) return [];
    setCompleted(todo);
    return [todo.id];
  }

  // An occurrence exists only once the one before it is completed, so the missed ones are completed on the way.
  const completedIds: string[] = [];
  while (todo?.completedAt === null) {
    setCompleted(todo);
    completedIds.push(todo.id);
    todo = findOccurrence(draft.records, { todoId: todo.id, dueDate: entry.dueDate });
  }
  return completedIds;
}
