import { SNAPSHOT_DELAY_MS } from '@/services/widgets/widget-service';
import { createTodo } from '../../support/records';
import { createWidgetDevice, TODAY } from '../../support/widgets';

const milk = createTodo({ title: 'Milk', dueDate: TODAY, sortIndex: 1 });
const eggs = createTodo({ title: 'Eggs', dueDate: TODAY, sortIndex: 2 });

async function startApp() {
  const device = await createWidgetDevice({ todos: [milk, eggs] });
  const app = await device.launchApp();
  const stopService = app.service.start();
  device.appGroup.snapshotWriteCount = 0;
  return { device, app, stopService };
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('writes once, after the delay, for a burst of changes', async () => {
  const { device, app } = await startApp();

  app.setCompleted(milk.id, true);
  await jest.advanceTimersByTimeAsync(SNAPSHOT_DELAY_MS - 1);
  app.setCompleted(eggs.id, true);
  expect(device.appGroup.snapshotWriteCount).toBe(0);
  await jest.runAllTimersAsync();

  expect(device.appGroup.snapshotWriteCount).toBe(1);
  expect(device.getLines()).toEqual(['[x] Milk', '[x] Eggs']);
});

it('writes without the delay when the app enters the background', async () => {
  const { device, app } = await startApp();
  app.setCompleted(milk.id, true);

  app.lifecycle.setState('background');
  await jest.advanceTimersByTimeAsync(0);

  expect(device.getLines()).toEqual(['[x] Milk', 'Eggs']);
});

it('skips the write after a change that the widgets do not show', async () => {
  const { device, app } = await startApp();

  app.store.commit({ changes: { todos: [{ ...milk, notes: 'Oat' }] } });
  await jest.runAllTimersAsync();

  expect(device.appGroup.snapshotWriteCount).toBe(0);
});

it('extends the snapshot after the clock changes', async () => {
  const { device } = await startApp();

  device.clock.setLocalTime('2027-02-01T10:00');
  await jest.runAllTimersAsync();

  expect(device.appGroup.getSnapshot()?.lastDate).toBe('2027-02-15');
});

it('repeats a failed write on the next refresh', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { device, app } = await startApp();
  device.appGroup.failingMethod = 'writeSnapshot';
  app.setCompleted(milk.id, true);
  await jest.runAllTimersAsync();
  device.appGroup.failingMethod = null;

  await app.service.refresh();

  expect(device.getLines()).toEqual(['[x] Milk', 'Eggs']);
});

it('writes nothing after the service stops', async () => {
  const { device, app, stopService } = await startApp();
  app.setCompleted(milk.id, true);

  stopService();
  await jest.runAllTimersAsync();

  expect(device.appGroup.snapshotWriteCount).toBe(0);
});
