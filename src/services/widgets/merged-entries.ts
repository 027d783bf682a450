import type { MergeableEntry, ParsedQueueFile } from '@/domain/widgets/parse-queue';
import type { MetadataKey } from '@/services/store/state';
import type { Store } from '@/services/store/store';

/** The queue files that the records include. A file outlives its merge if a later step of the merge fails. */
export const MERGED_ENTRY_NAMES: MetadataKey<string[]> = { name: 'mergedEntryNames', defaultValue: [] };

/** Returns the valid entries of `files` that the records of `store` do not include yet. */
export function getUnmergedEntries(store: Store, files: readonly ParsedQueueFile[]): MergeableEntry[] {
  const mergedNames = new Set(store.getMetadata(MERGED_ENTRY_NAMES));
  return files.flatMap(({ name, entry }) => (entry && !mergedNames.has(name) ? entry : []));
}
