import { v4 as createUuid } from 'uuid';
import { MS_PER_HOUR } from '@/domain/calendar';
import { deleteTodo } from '@/domain/todos';
import { CREATED_AT, createTag, createTodo } from '../../support/records';
import { createWidgetDevice, TODAY } from '../../support/widgets';

const milk = createTodo({ title: 'Milk', dueDate: TODAY, sortIndex: 1 });
const eggs = createTodo({ title: 'Eggs', dueDate: TODAY, sortIndex: 2 });
const createDevice = () => createWidgetDevice({ todos: [milk, eggs] });

describe('a widget tap', () => {
  it('completes the to-do at the time of the tap', async () => {
    const device = await createDevice();
    const tappedAt = device.clock.getInstant();
    device.tapItem(0);
    device.clock.advanceTime(5 * MS_PER_HOUR);

    const app = await device.launchApp();

    expect(app.getTodo(milk.id).completedAt).toBe(tappedAt);
    expect(device.appGroup.getQueueFiles()).toEqual([]);
  });

  it('keeps the first time after a double tap on a widget that has not reloaded', async () => {
    const device = await createDevice();
    const [item] = device.getList().items;
    const tappedAt = device.clock.getInstant();
    device.extension.toggleItem(item);
    device.clock.advanceTime(200);
    device.extension.toggleItem(item);

    expect((await device.launchApp()).getTodo(milk.id).completedAt).toBe(tappedAt);
  });

  it('leaves the to-do open after a check and an uncheck', async () => {
    const device = await createDevice();
    device.tapItem(0);
    device.tapItem(0);

    expect((await device.launchApp()).getTodo(milk.id).completedAt).toBeNull();
  });

  it('keeps its order when the clock is set back between a check and an uncheck', async () => {
    const device = await createDevice();
    device.tapItem(0);
    device.clock.advanceTime(-MS_PER_HOUR);
    device.tapItem(0);

    expect((await device.launchApp()).getTodo(milk.id).completedAt).toBeNull();
  });

  it('is dropped if the to-do was deleted', async () => {
    const device = await createDevice();
    const app = await device.loadApp();
    app.store.commit({ changes: deleteTodo(app.store.getState().records, milk.id, device.clock.getInstant()) });
    const tombstone = app.getTodo(milk.id);
    device.tapItem(0);

    await app.service.refresh();

    expect(app.getTodo(milk.id)).toBe(tombstone);
    expect(device.appGroup.getQueueFiles()).toEqual([]);
  });

  it('enters the sync queue marked as a tap', async () => {
    const device = await createDevice();
    device.tapItem(0);

    const { store } = await device.launchApp();

    expect([...store.getSyncQueue().values()]).toEqual([
      { type: 'todos', id: milk.id, updatedAtBeforeTap: CREATED_AT },
    ]);
  });

  it('merges at once while the app is running', async () => {
    const device = await createDevice();
    const app = await device.launchApp();
    const stopService = app.service.start();

    device.tapItem(0);
    await new Promise(setImmediate);
    stopService();

    expect(app.getTodo(milk.id).completedAt).not.toBeNull();
  });

  it('stays in the queue if it arrives during a merge', async () => {
    const device = await createDevice();
    const app = await device.loadApp();
    device.tapItem(0);
    const unsubscribe = app.store.subscribe(() => device.tapItem(1));

    await app.service.refresh();
    unsubscribe();
    expect(device.getLines()).toEqual(['[x] Milk', '[x] Eggs']);

    await app.service.refresh();
    expect(app.getTodo(eggs.id).completedAt).not.toBeNull();
  });
});

describe('a voice add', () => {
  it('creates the to-do with its id, tags and repeat', async () => {
    const work = createTag('Work');
    const device = await createWidgetDevice({ tags: [work] });
    const todoId = createUuid();
    device.addByVoice(todoId, { title: '보고서', date: TODAY, tags: ['work', 'new'], repeat: { kind: 'daily' } });

    const app = await device.launchApp();

    const { tags, repeatRules } = app.store.getState().records;
    const todo = app.getTodo(todoId);
    expect(todo).toMatchObject({ title: '보고서', dueDate: TODAY });
    expect(todo.tagIds.map((tagId) => tags.get(tagId)!.name)).toEqual(['Work', 'new']);
    expect(repeatRules.get(todo.repeatRuleId!)).toMatchObject({ kind: 'daily' });
  });

  it('can be checked on two days before the app opens', async () => {
    const device = await createWidgetDevice({});
    device.addByVoice(createUuid(), { title: 'Stretch', date: TODAY, repeat: { kind: 'daily' } });
    device.tapItem(0);
    device.clock.setLocalTime('2027-01-12T08:00');
    device.tapItem(0);

    const todos = (await device.launchApp()).getLiveTodos();

    expect(todos.map((todo) => [todo.dueDate, todo.completedAt !== null])).toEqual([
      ['2027-01-11', true],
      ['2027-01-12', true],
      ['2027-01-13', false],
    ]);
  });
});

describe('the merge', () => {
  it.each([
    ['an empty file', ''],
    ['truncated JSON', '{"version":1,"kind":"comp'],
    ['JSON that is not an object', 'null'],
    ['an unknown kind', '{"version":1,"kind":"snooze"}'],
    ['a missing field', `{"version":1,"kind":"completion","todoId":"${eggs.id}"}`],
  ])('deletes %s and applies the other entries', async (_, text) => {
    const device = await createDevice();
    device.appGroup.appendEntry(text);
    device.tapItem(0);

    await device.launchApp();

    expect(device.getLines()).toEqual(['[x] Milk', 'Eggs']);
    expect(device.appGroup.getQueueFiles()).toEqual([]);
  });

  it('leaves an entry of a later version in the queue', async () => {
    const device = await createDevice();
    device.appGroup.appendEntry('{"version":2}');
    device.tapItem(0);

    await device.launchApp();

    expect(device.appGroup.getQueueFiles().map((file) => file.text)).toEqual(['{"version":2}']);
  });

  it('stores many entries with one write', async () => {
    const device = await createDevice();
    for (let index = 0; index < 50; index++) device.addByVoice(createUuid(), { date: TODAY });
    device.tapItem(0);
    device.storage.writes.length = 0;

    const app = await device.launchApp();

    expect(app.getLiveTodos()).toHaveLength(52);
    expect(device.storage.writes).toHaveLength(1);
  });

  it('applies an entry once when two refreshes overlap', async () => {
    const device = await createDevice();
    const app = await device.loadApp();
    const listener = jest.fn();
    app.store.subscribe(listener);
    device.tapItem(0);

    await Promise.all([app.service.refresh(), Promise.resolve().then(app.service.refresh)]);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
