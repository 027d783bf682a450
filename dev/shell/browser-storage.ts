import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '@/services/store/write-buffer';
import type { Options } from './options';

/** AsyncStorage's own IndexedDB implementation, with the failures that the control panel can switch on. */
export function createBrowserStorage(name: string, getMode: () => Options['storage']): KeyValueStorage {
  const storage = createAsyncStorage(name);
  const runUnless = <Result>(mode: Options['storage'], run: () => Promise<Result>): Promise<Result> =>
    getMode() === mode ? Promise.reject(new Error(`The preview's storage mode is "${mode}".`)) : run();
  return {
    getAllKeys: () => runUnless('failsReads', () => storage.getAllKeys()),
    getMany: (keys) => runUnless('failsReads', () => storage.getMany(keys)),
    setMany: (entries) => runUnless('failsWrites', () => storage.setMany(entries)),
    removeMany: (keys) => runUnless('failsWrites', () => storage.removeMany(keys)),
  };
}

/** A map that is saved to `localStorage` when the page closes. */
export function createPersistentMap<Value>(name: string): Map<string, Value> {
  const map = new Map<string, Value>(JSON.parse(localStorage.getItem(name) ?? '[]'));
  addEventListener('pagehide', () => localStorage.setItem(name, JSON.stringify([...map])));
  return map;
}
