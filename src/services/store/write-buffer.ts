import { createObservable, type Observable } from '@/services/emitter';
import { createSerialTask } from '@/services/serial-task';
import { STORE_VERSION, VERSION_KEY } from './storage-format';

/** The part of AsyncStorage that the app uses. `setMany` and `removeMany` are each one transaction. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Holds values until they are on disk. The values of a failed write are included in the next one. */
export interface WriteBuffer {
  setValue(key: string, value: unknown): void;
  removeValue(key: string): void;
  flush(): Promise<void>;
  hasFailed: Observable<boolean>;
}

const REMOVED = Symbol('removed');

export function createWriteBuffer(storage: KeyValueStorage): WriteBuffer {
  const hasFailed = createObservable(false);
  let unwritten = new Map<string, unknown>();

  async function writeBatch(batch: Map<string, unknown>): Promise<void> {
    const removedKeys: string[] = [];
    const entries: Record<string, string> = { [VERSION_KEY]: String(STORE_VERSION) };
    for (const [key, value] of batch) {
      if (value === REMOVED) removedKeys.push(key);
      else entries[key] = JSON.stringify(value);
    }
    if (removedKeys.length > 0) await storage.removeMany(removedKeys);
    await storage.setMany(entries);
  }

  const flush = createSerialTask(async () => {
    const batch = unwritten;
    if (batch.size === 0) return;
    unwritten = new Map();
    try {
      await writeBatch(batch);
      hasFailed.setValue(false);
    } catch (error) {
      unwritten = new Map([...batch, ...unwritten]);
      hasFailed.setValue(true);
      throw error;
    }
  });

  return {
    setValue: (key, value) => void unwritten.set(key, value),
    removeValue: (key) => void unwritten.set(key, REMOVED),
    flush,
    hasFailed,
  };
}
