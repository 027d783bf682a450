import type { Changes } from '@/domain/changes';
import type { Instant } from '@/domain/clock';
import { isLive, type Records } from '@/domain/records';
import type { Settings } from '@/domain/settings';

export const BACKUP_VERSION = 1;

export interface Backup {
  exportedAt: Instant;
  /** Holds no tombstones. */
  records: Required<Changes>;
  settings: Settings;
}

/** Receives the completed fraction of long work. The work waits for the promise, which lets the screen draw. */
export type ProgressListener = (fraction: number) => Promise<void>;

/** Selects what the user can see: live records, without the subtasks that a deleted to-do left behind. */
export function createBackup(records: Records, settings: Settings, exportedAt: Instant): Backup {
  const todos = [...records.todos.values()].filter(isLive);
  const todoIds = new Set(todos.map((todo) => todo.id));
  // A live to-do still repeats by a rule that another device deleted.
  const usedRuleIds = new Set(todos.map((todo) => todo.repeatRuleId));
  return {
    exportedAt,
    settings,
    records: {
      todos,
      subtasks: [...records.subtasks.values()].filter((subtask) => isLive(subtask) && todoIds.has(subtask.todoId)),
      tags: [...records.tags.values()].filter(isLive),
      repeatRules: [...records.repeatRules.values()]
        .filter((rule) => isLive(rule) || usedRuleIds.has(rule.id))
        .map((rule) => ({ ...rule, deletedAt: null })),
    },
  };
}
