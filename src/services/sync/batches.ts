import { SyncError } from './sync-store';

/** Half of CloudKit's limit, and few enough records to process without a visible pause. */
export const BATCH_SIZE = 200;

/** Calls `processBatch` for consecutive batches of `items`. A batch that exceeds a server limit is halved. */
export async function processInBatches<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => Promise<void>,
  batchSize: number = BATCH_SIZE,
): Promise<void> {
  for (let start = 0; start < items.length; start += batchSize) {
    const batch = items.slice(start, start + batchSize);
    try {
      await processBatch(batch);
    } catch (error) {
      if (!(error instanceof SyncError && error.code === 'limitExceeded')) throw error;
      // A single item that is too large is skipped, so that it does not block the others.
      if (batch.length > 1) await processInBatches(batch, processBatch, Math.ceil(batch.length / 2));
    }
  }
}
