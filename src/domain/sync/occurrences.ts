// A to-do and its next occurrence are separate records, so their merges can have different winners.
import { applyChanges, combineChanges, type Changes } from '@/domain/changes';
import { getMoment, type Clock } from '@/domain/clock';
import { createNextOccurrence, getNextOccurrenceId, isWithdrawn, withdrawNextOccurrence } from '@/domain/completion';
import type { Records, Todo } from '@/domain/records';

/** Withdraws the untouched next occurrence of an open `source`, and restores the withdrawn one of a completed one. */
export function reconcileNextOccurrence(records: Records, source: Todo, clock: Clock): Changes {
  if (source.completedAt === null) return withdrawNextOccurrence(records, source, clock.getInstant());
  const occurrence = records.todos.get(getNextOccurrenceId(source.id));
  if (!occurrence || !isWithdrawn(occurrence)) return {};
  return createNextOccurrence(records, { ...source, deletedAt: null }, getMoment(clock, source.completedAt).date);
}

/** Copies `source` into its next occurrence again, unless the user has edited or deleted the occurrence. */
export function rebuildNextOccurrence(records: Records, source: Todo, clock: Clock): Changes {
  const withdrawal = withdrawNextOccurrence(records, source, clock.getInstant());
  if (source.completedAt === null) return withdrawal;
  const remaining = applyChanges(records, withdrawal);
  const occurrence = remaining.todos.get(getNextOccurrenceId(source.id));
  if (occurrence && !isWithdrawn(occurrence)) return {};
  return combineChanges(withdrawal, createNextOccurrence(remaining, source, getMoment(clock, source.completedAt).date));
}
