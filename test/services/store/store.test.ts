import { createMetadataEntry } from '@/services/store/state';
import { NewerStoreVersionError } from '@/services/store/storage-format';
import { openStore } from '@/services/store/store';
import { createFakeStorage } from '../../fakes/fake-storage';
import { createTag, createTodo } from '../../support/records';
import storeVersion1 from './store-v1.json';

const COUNTER = { name: 'counter', defaultValue: 0 };
const todo = createTodo();
const todoKey = `todos:${todo.id}`;

async function createStore() {
  const storage = createFakeStorage();
  return { storage, store: await openStore(storage) };
}

it('writes the records, sync queue entries and metadata of a commit in one call', async () => {
  const { storage, store } = await createStore();

  store.commit({ changes: { todos: [todo], tags: [createTag('work')] }, metadata: [createMetadataEntry(COUNTER, 1)] });
  await store.flush();

  const reopened = await openStore(storage);
  expect(storage.writes).toHaveLength(1);
  expect(reopened.getState()).toEqual(store.getState());
  expect(reopened.getSyncQueue().size).toBe(2);
  expect(reopened.getMetadata(COUNTER)).toBe(1);
});

it('writes only the changed record', async () => {
  const { storage, store } = await createStore();
  store.commit({ changes: { todos: [todo, createTodo()] } });
  await store.flush();

  store.commit({ changes: { todos: [{ ...todo, title: 'Edited' }] } });
  await store.flush();

  expect(Object.keys(storage.writes[1]!)).toEqual(['version', todoKey]);
});

it('takes a synced record out of the sync queue', async () => {
  const { storage, store } = await createStore();
  store.commit({ changes: { todos: [todo] } });

  store.commit({ syncedRecords: { todos: [todo] } });
  await store.flush();

  expect((await openStore(storage)).getSyncQueue().size).toBe(0);
});

it('removes a purged record from memory and from disk', async () => {
  const { storage, store } = await createStore();
  store.commit({ changes: { todos: [todo] } });
  await store.flush();

  store.commit({ purgedRecords: [{ type: 'todos', id: todo.id }] });
  await store.flush();

  expect([store.getState().records.todos.size, storage.values.has(todoKey)]).toEqual([0, false]);
});

describe('a failed write', () => {
  async function createFailedStore() {
    const { storage, store } = await createStore();
    storage.failsWrites = true;
    store.commit({ changes: { todos: [todo] } });
    await expect(store.flush()).rejects.toThrow('write failure');
    storage.failsWrites = false;
    return { storage, store };
  }

  it('is reported', async () => {
    const { store } = await createFailedStore();

    expect(store.hasWriteFailed.getValue()).toBe(true);
  });

  it('is included in the next write', async () => {
    const { storage, store } = await createFailedStore();

    store.commit({ settings: { weekStart: 0 } });
    await store.flush();

    expect([storage.values.has(todoKey), store.hasWriteFailed.getValue()]).toEqual([true, false]);
  });

  it('does not replace a later version of the same record', async () => {
    const { storage, store } = await createFailedStore();

    store.commit({ changes: { todos: [{ ...todo, title: 'Edited' }] } });
    await store.flush();

    expect((await openStore(storage)).getState().records.todos.get(todo.id)?.title).toBe('Edited');
  });
});

it('refuses a store from a newer version', async () => {
  await expect(openStore(createFakeStorage(new Map([['version', '2']])))).rejects.toThrow(NewerStoreVersionError);
});

// store-v1.json is what version 1 wrote. It must open in every later release, so it never changes.
it('opens a version 1 store whole', async () => {
  const values = new Map(Object.entries(storeVersion1).map(([key, value]) => [key, JSON.stringify(value)]));

  const store = await openStore(createFakeStorage(values));

  const { records, settings, entitlement } = store.getState();
  expect([...records.todos.values()]).toMatchObject([
    { title: '분기 보고서', dueDate: '2027-01-12', dueTime: '15:00', reminderOffsetMin: 15 },
  ]);
  expect([...records.subtasks.values()]).toMatchObject([{ title: 'Proofread', done: true }]);
  expect([...records.tags.values()]).toMatchObject([{ name: 'work', colorIndex: 1 }]);
  expect([...records.repeatRules.values()]).toMatchObject([{ kind: 'weekdaySet', weekdays: [2, 4] }]);
  expect([...store.getSyncQueue().values()]).toMatchObject([{ type: 'todos', updatedAtBeforeTap: 1799629200000 }]);
  expect([settings.accentIndex, entitlement.proUnlocked, store.getMetadata(COUNTER)]).toEqual([2, true, 7]);
});
