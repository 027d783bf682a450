import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NativeFiles from '@/native/specs/NativeFiles';
import { MAX_KEYS_PER_CALL, openStorage } from '@/native/storage';
import { createFakeStorage } from '../fakes/fake-storage';
import { waitForPromises } from './fake-event';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));
jest.mock('@/native/specs/NativeFiles', () => ({ includeDatabasesInBackups: jest.fn() }));

let database;

function createEntries(count) {
  return Object.fromEntries(Array.from({ length: count }, (_, index) => [`key-${index}`, String(index)]));
}

function applyKeyLimit(method) {
  return async (argument) => {
    if (Object.keys(argument).length > MAX_KEYS_PER_CALL) throw new Error('too many SQL variables');
    return method(argument);
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  database = createFakeStorage();
  for (const name of ['getMany', 'setMany', 'removeMany']) database[name] = applyKeyLimit(database[name]);
  createAsyncStorage.mockReturnValue(database);
});

it('includes the database in device backups only after it has opened', async () => {
  openStorage('test');
  expect(NativeFiles.includeDatabasesInBackups).not.toHaveBeenCalled();

  await waitForPromises();

  expect(NativeFiles.includeDatabasesInBackups).toHaveBeenCalledTimes(1);
});

it("writes as many keys as SQLite's limit in one transaction", async () => {
  await openStorage('test').setMany(createEntries(MAX_KEYS_PER_CALL));

  expect(database.writes).toHaveLength(1);
});

it("writes and reads more keys than SQLite's limit", async () => {
  const storage = openStorage('test');
  const entries = createEntries(MAX_KEYS_PER_CALL + 1);

  await storage.setMany(entries);

  expect(await storage.getMany(await storage.getAllKeys())).toEqual(entries);
});

it("removes more keys than SQLite's limit", async () => {
  const storage = openStorage('test');
  await storage.setMany(createEntries(MAX_KEYS_PER_CALL + 1));

  await storage.removeMany(await storage.getAllKeys());

  expect(database.values.size).toBe(0);
});
