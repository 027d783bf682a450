import { v4 as createUuid } from 'uuid';
import type { QueueEntry, QueueFile } from '@/domain/widgets/queue-entry';
import type { WidgetSnapshot } from '@/domain/widgets/snapshot';
import { createEmitter, type Unsubscribe } from '@/services/emitter';
import type { AppGroup } from '@/services/widgets/app-group';

const SNAPSHOT_PATH = 'snapshot.json';
const QUEUE_PREFIX = 'queue/';
const SEQUENCE_DIGIT_COUNT = 8;

/** Besides the app's side, it has the side that HanjulKit gives to the widgets and intents. */
export interface FakeAppGroup extends AppGroup {
  /** The text of each file, by path. */
  readonly files: Map<string, string>;
  snapshotWriteCount: number;
  /** The method that rejects. */
  failingMethod: 'writeSnapshot' | 'readQueueEntries' | 'deleteQueueEntries' | null;
  getSnapshot(): WidgetSnapshot | null;
  deleteSnapshot(): void;
  /** Returns the files of the pending queue in the order in which they were appended. */
  getQueueFiles(): QueueFile[];
  /** Appends a file and posts the hint. A string is written as it is. */
  appendEntry(entry: QueueEntry | string): void;
  /** Calls `listener` after any file changes. */
  subscribeToFiles(listener: () => void): Unsubscribe;
}

export function createFakeAppGroup(files = new Map<string, string>()): FakeAppGroup {
  const hint = createEmitter();
  const fileChange = createEmitter();

  function throwIfFailing(method: FakeAppGroup['failingMethod']): void {
    if (appGroup.failingMethod === method) throw new Error(`Simulated ${method} failure.`);
  }

  const appGroup: FakeAppGroup = {
    files,
    snapshotWriteCount: 0,
    failingMethod: null,
    subscribe: hint.subscribe,
    subscribeToFiles: fileChange.subscribe,
    async writeSnapshot(text) {
      throwIfFailing('writeSnapshot');
      files.set(SNAPSHOT_PATH, text);
      appGroup.snapshotWriteCount++;
      fileChange.emit();
    },
    async readQueueEntries() {
      throwIfFailing('readQueueEntries');
      // A directory listing has no defined order.
      return appGroup.getQueueFiles().reverse();
    },
    async deleteQueueEntries(names) {
      throwIfFailing('deleteQueueEntries');
      for (const name of names) files.delete(QUEUE_PREFIX + name);
      fileChange.emit();
    },
    getSnapshot: () => JSON.parse(files.get(SNAPSHOT_PATH) ?? 'null'),
    deleteSnapshot() {
      files.delete(SNAPSHOT_PATH);
      fileChange.emit();
    },
    getQueueFiles: () =>
      [...files]
        .filter(([path]) => path.startsWith(QUEUE_PREFIX))
        .map(([path, text]) => ({ name: path.slice(QUEUE_PREFIX.length), text })),
    appendEntry(entry) {
      const sequence = Number.parseInt(appGroup.getQueueFiles().at(-1)?.name ?? '0', 10) + 1;
      const name = `${String(sequence).padStart(SEQUENCE_DIGIT_COUNT, '0')}-${createUuid()}.json`;
      files.set(QUEUE_PREFIX + name, typeof entry === 'string' ? entry : JSON.stringify(entry));
      fileChange.emit();
      hint.emit();
    },
  };
  return appGroup;
}
