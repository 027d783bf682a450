import type { Clock } from '@/domain/clock';
import { LEGACY_KEYS, readLegacyData } from '@/domain/legacy/read-legacy-data';
import { createMetadataEntry, type MetadataKey } from '@/services/store/state';
import type { Store } from '@/services/store/store';
import type { KeyValueStorage } from '@/services/store/write-buffer';

const IS_MIGRATED: MetadataKey<boolean> = { name: 'isLegacyDataMigrated', defaultValue: false };

interface Dependencies {
  store: Store;
  clock: Clock;
  legacyStorage: Pick<KeyValueStorage, 'getMany'>;
}

/** Copies the earlier version's to-dos and tags once. Never rejects: after a failure, the next launch tries again. */
export async function migrateLegacyData({ store, clock, legacyStorage }: Dependencies): Promise<void> {
  if (store.getMetadata(IS_MIGRATED)) return;
  try {
    const { todos, tags } = readLegacyData(await legacyStorage.getMany([...LEGACY_KEYS]), clock);
    // After a failed attempt, sync can bring the same records from another device, edited or deleted.
    const { records } = store.getState();
    store.commit({
      changes: {
        todos: todos.filter((todo) => !records.todos.has(todo.id)),
        tags: tags.filter((tag) => !records.tags.has(tag.id)),
      },
      metadata: [createMetadataEntry(IS_MIGRATED, true)],
    });
  } catch (error) {
    console.warn('The legacy data migration failed and will run again at the next launch.', error);
  }
}
