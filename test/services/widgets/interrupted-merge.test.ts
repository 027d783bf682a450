import { v4 as createUuid } from 'uuid';
import { deleteTodo } from '@/domain/todos';
import { createRepeatingTodo, createWidgetDevice, TODAY, type WidgetDevice } from '../../support/widgets';

const { todo, changes } = createRepeatingTodo({ kind: 'daily' }, { title: 'Stretch' });
const addedTodoId = createUuid();

type MergeStep = 'readQueueEntries' | 'writeStore' | 'writeSnapshot' | 'deleteQueueEntries';
const MERGE_STEPS: MergeStep[] = ['readQueueEntries', 'writeStore', 'writeSnapshot', 'deleteQueueEntries'];

function setFailingStep(device: WidgetDevice, step: MergeStep | null) {
  device.storage.failsWrites = step === 'writeStore';
  device.appGroup.failingMethod = step === 'writeStore' ? null : step;
}

/** Merges a tap and a voice add up to `step`. Dropping the returned app is a crash before that step. */
async function interruptMerge(step: MergeStep) {
  const device = await createWidgetDevice(changes);
  device.tapItem(0);
  device.addByVoice(addedTodoId, { title: 'Milk', date: TODAY });
  setFailingStep(device, step);
  const app = await device.launchApp();
  setFailingStep(device, null);
  return { device, app };
}

beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => void jest.restoreAllMocks());

describe.each(MERGE_STEPS)('a merge that stops before %s', (step) => {
  it('keeps both entries visible in the widget', async () => {
    const { device } = await interruptMerge(step);

    expect(device.getLines()).toEqual(['[x] Stretch', 'Milk']);
  });

  it('applies each entry once after a relaunch', async () => {
    const { device } = await interruptMerge(step);

    const todos = (await device.launchApp()).getLiveTodos();

    expect(todos.map(({ title, dueDate, completedAt }) => [title, dueDate, completedAt !== null])).toEqual([
      ['Stretch', '2027-01-11', true],
      ['Milk', '2027-01-11', false],
      ['Stretch', '2027-01-12', false],
    ]);
    expect(device.appGroup.getQueueFiles()).toEqual([]);
  });

  it('finishes on the next refresh of the same process', async () => {
    const { device, app } = await interruptMerge(step);

    await app.service.refresh();

    expect((await device.loadApp()).getTodo(todo.id).completedAt).not.toBeNull();
    expect(device.appGroup.getQueueFiles()).toEqual([]);
  });
});

describe('a replayed entry', () => {
  it('does not check an item that the user has unchecked since', async () => {
    const { device, app } = await interruptMerge('deleteQueueEntries');
    app.setCompleted(todo.id, false);
    await app.store.flush();

    expect((await device.launchApp()).getTodo(todo.id).completedAt).toBeNull();
  });

  it('stays merged when a new entry is merged with it', async () => {
    const { device, app } = await interruptMerge('deleteQueueEntries');
    app.setCompleted(todo.id, false);
    device.completeOccurrence(addedTodoId, TODAY);
    setFailingStep(device, 'deleteQueueEntries');
    await app.service.refresh();
    setFailingStep(device, null);

    await device.launchApp();

    expect(device.getLines()).toEqual(['Stretch', '[x] Milk']);
  });

  it('does not show in the widget a voice add that the user has deleted since', async () => {
    const { device, app } = await interruptMerge('deleteQueueEntries');

    app.store.commit({ changes: deleteTodo(app.store.getState().records, addedTodoId, device.clock.getInstant()) });
    await app.service.flushSnapshot();

    expect(device.getLines()).toEqual(['[x] Stretch']);
  });
});
