import type { KeyValueStorage } from '@/services/store/write-buffer';

export interface FakeStorage extends KeyValueStorage {
  readonly values: Map<string, string>;
  /** The entries of each successful `setMany` call. */
  readonly writes: Record<string, string>[];
  failsReads: boolean;
  failsWrites: boolean;
}

export function createFakeStorage(values = new Map<string, string>()): FakeStorage {
  const storage: FakeStorage = {
    values,
    writes: [],
    failsReads: false,
    failsWrites: false,
    async getAllKeys() {
      if (storage.failsReads) throw new Error('Simulated storage read failure.');
      return [...values.keys()];
    },
    async getMany(keys) {
      if (storage.failsReads) throw new Error('Simulated storage read failure.');
      const entries: Record<string, string | null> = {};
      for (const key of keys) entries[key] = values.get(key) ?? null;
      return entries;
    },
    async setMany(entries) {
      if (storage.failsWrites) throw new Error('Simulated storage write failure.');
      for (const [key, value] of Object.entries(entries)) values.set(key, value);
      storage.writes.push(entries);
    },
    async removeMany(keys) {
      if (storage.failsWrites) throw new Error('Simulated storage write failure.');
      for (const key of keys) values.delete(key);
    },
  };
  return storage;
}
