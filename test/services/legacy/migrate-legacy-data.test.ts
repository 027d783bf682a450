import { readLegacyData } from '@/domain/legacy/read-legacy-data';
import { editRecord } from '@/domain/records';
import { migrateLegacyData } from '@/services/legacy/migrate-legacy-data';
import { openStore } from '@/services/store/store';
import { createFakeClock } from '../../fakes/fake-clock';
import { createFakeStorage } from '../../fakes/fake-storage';

const LEGACY_VALUES = {
  todos: JSON.stringify([{ id: 1, title: 'Call mom', done: false, tagIds: [1] }]),
  tags: JSON.stringify([{ id: 1, name: 'home' }]),
};

async function createDevice(legacyValues: Record<string, string> = LEGACY_VALUES) {
  const storage = createFakeStorage();
  const store = await openStore(storage);
  const legacyStorage = createFakeStorage(new Map(Object.entries(legacyValues)));
  const getTitles = () => [...store.getState().records.todos.values()].map((todo) => todo.title);
  return { storage, store, clock: createFakeClock(), legacyStorage, getTitles };
}

afterEach(() => jest.restoreAllMocks());

it('copies to-dos and tags in one write and queues them for sync', async () => {
  const device = await createDevice();

  await migrateLegacyData(device);
  await device.store.flush();

  expect(device.getTitles()).toEqual(['Call mom']);
  expect(device.storage.writes).toHaveLength(1);
  expect(device.store.getSyncQueue().size).toBe(2);
});

it('leaves the old keys in place', async () => {
  const device = await createDevice();

  await migrateLegacyData(device);

  expect(Object.fromEntries(device.legacyStorage.values)).toEqual(LEGACY_VALUES);
});

it('adds nothing on a new install', async () => {
  const device = await createDevice({});

  await migrateLegacyData(device);

  expect(device.getTitles()).toEqual([]);
});

it('does not run again after a relaunch', async () => {
  const device = await createDevice();
  await migrateLegacyData(device);
  await device.store.flush();
  const getMany = jest.spyOn(device.legacyStorage, 'getMany');

  await migrateLegacyData({ ...device, store: await openStore(device.storage) });

  expect(getMany).not.toHaveBeenCalled();
});

it('does not overwrite an edit that came from another device', async () => {
  const device = await createDevice();
  const todo = readLegacyData(LEGACY_VALUES, device.clock).todos[0]!;
  device.store.commit({ syncedRecords: { todos: [editRecord(todo, { title: 'Edited' }, device.clock.getInstant())] } });

  await migrateLegacyData(device);

  expect(device.getTitles()).toEqual(['Edited']);
});

it.each([
  ['a failed read', () => Promise.reject(new Error('Read failure.'))],
  ['invalid JSON', async () => ({ todos: '[{', tags: null })],
])('resolves after %s and runs again at the next launch', async (_, getMany) => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const device = await createDevice();

  await migrateLegacyData({ ...device, legacyStorage: { getMany } });
  await migrateLegacyData(device);

  expect(warn).toHaveBeenCalledTimes(1);
  expect(device.getTitles()).toEqual(['Call mom']);
});
