import type { QueueFile } from '@/domain/widgets/queue-entry';
import type { Unsubscribe } from '@/services/emitter';

/** The files that the app shares with its widgets, notification actions and voice intent. */
export interface AppGroup {
  /** Replaces the snapshot file atomically, then reloads every widget. */
  writeSnapshot(text: string): Promise<void>;
  /** Returns the files of the pending queue, in any order. */
  readQueueEntries(): Promise<QueueFile[]>;
  /** Ignores a name that does not exist. */
  deleteQueueEntries(names: string[]): Promise<void>;
  /** Calls `listener` after an entry is appended. Only a hint: a suspended app misses it. */
  subscribe(listener: () => void): Unsubscribe;
}
