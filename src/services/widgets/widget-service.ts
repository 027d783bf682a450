import { getMoment, type Clock } from '@/domain/clock';
import type { Formatter } from '@/domain/formatter';
import { buildSnapshot } from '@/domain/widgets/build-snapshot';
import { mergeEntries } from '@/domain/widgets/merge-queue';
import { parseQueue, type ParsedQueueFile } from '@/domain/widgets/parse-queue';
import type { BackgroundService, Lifecycle } from '@/services/lifecycle';
import { createSerialTask } from '@/services/serial-task';
import { createMetadataEntry } from '@/services/store/state';
import type { Store } from '@/services/store/store';
import type { AppGroup } from './app-group';
import { getUnmergedEntries, MERGED_ENTRY_NAMES } from './merged-entries';

/** Defers the snapshot's build past the animation of a tap, and combines a burst of changes into one write. */
export const SNAPSHOT_DELAY_MS = 400;

export interface WidgetService extends BackgroundService {
  /** Writes a changed snapshot without the delay. A background task calls it last. Never rejects. */
  flushSnapshot(): Promise<void>;
}

interface Dependencies {
  store: Store;
  clock: Clock;
  lifecycle: Lifecycle;
  formatter: Formatter;
  appGroup: AppGroup;
}

export function createWidgetService({ store, clock, lifecycle, formatter, appGroup }: Dependencies): WidgetService {
  let writtenText: string | null = null;
  let snapshotTimer: ReturnType<typeof setTimeout> | null = null;

  function scheduleSnapshot(): void {
    snapshotTimer ??= setTimeout(flushSnapshot, SNAPSHOT_DELAY_MS);
  }

  function cancelScheduledSnapshot(): void {
    if (snapshotTimer !== null) clearTimeout(snapshotTimer);
    snapshotTimer = null;
  }

  const writeSnapshot = createSerialTask(async () => {
    cancelScheduledSnapshot();
    const source = { ...store.getState(), mergedEntryNames: store.getMetadata(MERGED_ENTRY_NAMES) };
    const text = JSON.stringify(buildSnapshot(source, getMoment(clock), formatter));
    if (text === writtenText) return;
    await appGroup.writeSnapshot(text);
    writtenText = text;
  });

  function commitNewEntries(files: ParsedQueueFile[]): void {
    const entries = getUnmergedEntries(store, files);
    if (entries.length === 0) return;
    const names = files.map((file) => file.name);
    store.commit({
      ...mergeEntries(store.getState().records, entries, clock),
      metadata: [createMetadataEntry(MERGED_ENTRY_NAMES, names)],
    });
  }

  // The order of the steps keeps every entry in the queue until both the store and the snapshot hold its effect.
  const mergeQueue = createSerialTask(async () => {
    const files = parseQueue(await appGroup.readQueueEntries());
    if (files.length === 0) return;
    commitNewEntries(files);
    await store.flush();
    await writeSnapshot();
    await appGroup.deleteQueueEntries(files.map((file) => file.name));
  });

  function flushSnapshot(): Promise<void> {
    return writeSnapshot().catch((error) => console.warn('The widget snapshot was not written.', error));
  }

  async function refresh(): Promise<void> {
    await mergeQueue().catch((error) => console.warn('The pending queue was not merged; its entries remain.', error));
    await flushSnapshot();
  }

  return {
    refresh,
    flushSnapshot,
    start() {
      const subscriptions = [
        store.subscribe(scheduleSnapshot),
        clock.subscribe(scheduleSnapshot),
        appGroup.subscribe(refresh),
        lifecycle.subscribe((state) => {
          if (state === 'background') void flushSnapshot();
        }),
      ];
      return () => {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        cancelScheduledSnapshot();
      };
    },
  };
}
