import type { ProgressListener } from './backup';

export const BATCH_SIZE = 2000;

type BatchMapper = <Input, Output>(
  items: readonly Input[],
  mapItem: (item: Input, index: number) => Output,
) => Promise<Output[]>;

/** Returns a `map` that reports progress after every `BATCH_SIZE` items, counted over all of its calls. */
export function createBatchMapper(totalCount: number, onProgress: ProgressListener): BatchMapper {
  let mappedCount = 0;
  return async (items, mapItem) => {
    const results = [];
    for (const item of items) {
      results.push(mapItem(item, results.length));
      if (++mappedCount % BATCH_SIZE === 0) await onProgress(mappedCount / totalCount);
    }
    return results;
  };
}
