import { buildChanges, getChangedRecords, type Changes } from '@/domain/changes';
import type { Instant } from '@/domain/clock';
import { getNextOccurrenceId, isWithdrawn } from '@/domain/completion';
import { pickParseSettings } from '@/domain/parse-options';
import type { Entitlement } from '@/domain/pro';
import { deleteRecord, editRecord, findLiveTodo, isLive, type BaseRecord, type Records } from '@/domain/records';
import type { Settings } from '@/domain/settings';
import type { Backup } from './backup';

/** Returns `saved`, stamped later than both versions so that sync keeps it. */
function restoreRecord<T extends BaseRecord>(saved: T, current: T | undefined, now: Instant): T {
  return editRecord(saved, {}, Math.max(now, (current?.updatedAt ?? 0) + 1));
}

/** Returns the occurrences that an uncheck has withdrawn since the backup. Restoring one would double its series. */
function findWithdrawnIds(records: Records, backup: Backup): Set<string> {
  const uncheckedTodos = getChangedRecords(backup.records, 'todos').filter((saved) => {
    const current = findLiveTodo(records, saved.id);
    return saved.completedAt !== null && current?.completedAt === null && current.updatedAt >= saved.updatedAt;
  });
  const occurrences = uncheckedTodos.flatMap(({ id }) => records.todos.get(getNextOccurrenceId(id)) ?? []);
  return new Set(occurrences.filter(isWithdrawn).map(({ id }) => id));
}

/** Adds missing records, restores deleted ones and updates older ones. Deletes nothing. */
export function getMergeChanges(records: Records, backup: Backup, now: Instant): Changes {
  const withdrawnIds = findWithdrawnIds(records, backup);
  return buildChanges((type) =>
    getChangedRecords(backup.records, type).flatMap((saved) => {
      if (withdrawnIds.has(saved.id)) return [];
      const current = records[type].get(saved.id);
      if (current && !isLive(current)) return [restoreRecord(saved, current, now)];
      return !current || saved.updatedAt > current.updatedAt ? [saved] : [];
    }),
  );
}

/** Also stamps records that equal the device's: the cloud can hold a later edit that has not arrived yet. */
export function getReplaceChanges(records: Records, backup: Backup, now: Instant): Changes {
  return buildChanges((type) => {
    const savedRecords = getChangedRecords(backup.records, type);
    const savedIds = new Set(savedRecords.map((saved) => saved.id));
    const restored = savedRecords.map((saved) => restoreRecord(saved, records[type].get(saved.id), now));
    const deleted = [...records[type].values()]
      .filter((current) => isLive(current) && !savedIds.has(current.id))
      .map((current) => deleteRecord(current, now));
    return [...restored, ...deleted];
  });
}

/** Returns the settings that Replace restores: never the sync settings, and the appearance only with Pro. */
export function getRestoredSettings({ settings }: Backup, entitlement: Entitlement): Partial<Settings> {
  const { accentIndex, iconVariant, untimedReminderTime } = settings;
  const freeSettings = { ...pickParseSettings(settings), untimedReminderTime };
  return entitlement.proUnlocked ? { ...freeSettings, accentIndex, iconVariant } : freeSettings;
}
