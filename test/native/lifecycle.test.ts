import { lifecycle } from '@/native/lifecycle';
import NativeLifecycle from '@/native/specs/NativeLifecycle';
import { createFakeEvent, waitForPromises } from './fake-event';

jest.mock('@/native/specs/NativeLifecycle', () => ({}));

beforeEach(() => {
  Object.assign(NativeLifecycle, {
    onForegroundChange: createFakeEvent(),
    onBackgroundTask: createFakeEvent(),
    startBackgroundTaskEvents: jest.fn(),
    finishBackgroundTask: jest.fn(),
  });
});

it('reports each state until the listener unsubscribes', () => {
  const states = [];
  const unsubscribe = lifecycle.subscribe((state) => states.push(state));

  NativeLifecycle.onForegroundChange.emit(false);
  NativeLifecycle.onForegroundChange.emit(true);
  unsubscribe();
  NativeLifecycle.onForegroundChange.emit(false);

  expect(states).toEqual(['background', 'foreground']);
});

it('runs a task that began while JavaScript was loading', async () => {
  NativeLifecycle.startBackgroundTaskEvents.mockImplementation(() => NativeLifecycle.onBackgroundTask.emit('task-1'));

  lifecycle.setBackgroundTask(async () => {});
  await waitForPromises();

  expect(NativeLifecycle.finishBackgroundTask.mock.calls).toEqual([['task-1', true]]);
});

it('keeps the system task until the work settles', async () => {
  lifecycle.setBackgroundTask(() => new Promise(() => {}));

  NativeLifecycle.onBackgroundTask.emit('task-1');
  await waitForPromises();

  expect(NativeLifecycle.finishBackgroundTask).not.toHaveBeenCalled();
});

it('finishes the system task when the work rejects', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  lifecycle.setBackgroundTask(() => Promise.reject(new Error('Simulated failure.')));

  NativeLifecycle.onBackgroundTask.emit('task-1');
  await waitForPromises();

  expect(NativeLifecycle.finishBackgroundTask.mock.calls).toEqual([['task-1', false]]);
});

it('replaces the work that was set before', () => {
  const earlierTask = jest.fn();
  lifecycle.setBackgroundTask(earlierTask);
  lifecycle.setBackgroundTask(async () => {});

  NativeLifecycle.onBackgroundTask.emit('task-1');

  expect(earlierTask).not.toHaveBeenCalled();
});
