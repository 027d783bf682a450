import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '@/services/store/write-buffer';
import NativeFiles from './specs/NativeFiles';

/** The library's default storage, which the earlier version of the app used. */
export { default as legacyStorage } from '@react-native-async-storage/async-storage';

/**
 * AsyncStorage binds one SQL variable for each key of a call, and SQLite accepts at most this many. That includes
 * `setMany`, whose transaction ends by reading all the keys back in one statement.
 */
export const MAX_KEYS_PER_CALL = 32_766;

function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / MAX_KEYS_PER_CALL) }, (_, index) =>
    items.slice(index * MAX_KEYS_PER_CALL, (index + 1) * MAX_KEYS_PER_CALL),
  );
}

/** Opens a database that device backups include. A write of over `MAX_KEYS_PER_CALL` keys is several transactions. */
export function openStorage(databaseName: string): KeyValueStorage {
  const database = createAsyncStorage(databaseName);

  // The first call opens the database, which excludes it from backups.
  database
    .getMany([])
    .then(() => NativeFiles.includeDatabasesInBackups())
    .catch((error) => console.warn(`The database ${databaseName} stays excluded from device backups.`, error));

  return {
    getAllKeys: database.getAllKeys,
    async getMany(keys) {
      const values = {};
      for (const batch of splitIntoBatches(keys)) Object.assign(values, await database.getMany(batch));
      return values;
    },
    async setMany(entries) {
      for (const batch of splitIntoBatches(Object.entries(entries))) await database.setMany(Object.fromEntries(batch));
    },
    async removeMany(keys) {
      for (const batch of splitIntoBatches(keys)) await database.removeMany(batch);
    },
  };
}
