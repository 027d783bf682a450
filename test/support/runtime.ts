import { startApp } from '@/app/start-app';
import { isLive } from '@/domain/records';
import { deleteTodo, editTodo, type TodoEdit } from '@/domain/todos';
import type { WidgetList } from '../../dev/widgets/widget-content';
import { createWidgetExtension } from '../../dev/widgets/widget-extension';
import { createFakeClock } from '../fakes/fake-clock';
import { createFakeCloud } from '../fakes/fake-cloud';
import { createFakePlatform, type FakePlatform } from '../fakes/fake-platform';

/** Longer than the delays of the snapshot, the reminders, an upload and the first sync retry. */
const SERVICE_DELAY_MS = 3000;

export type Runtime = Awaited<ReturnType<typeof launchRuntime>>;

/** Needs fake timers. */
export async function waitForServices() {
  await jest.advanceTimersByTimeAsync(SERVICE_DELAY_MS);
}

/** Starts every service of the app and renders no screen. */
export async function launchRuntime(platform: FakePlatform) {
  const runtime = startApp(platform);
  await waitForServices();
  const launchState = runtime.launchState.getValue();
  if (launchState.status !== 'ready') throw new Error(`The launch ended with status ${launchState.status}.`);
  const { store, clock } = launchState.services;
  const getRecords = () => store.getState().records;
  const getLiveTodos = () => [...getRecords().todos.values()].filter(isLive);
  return {
    ...launchState.services,
    platform,
    stop: runtime.stop,
    getRecords,
    getLiveTodos,
    getTitles: () => getLiveTodos().map((todo) => todo.title),
    editTodo: (todoId: string, edit: TodoEdit) =>
      store.commit({ changes: editTodo(getRecords(), todoId, edit, clock.getInstant()) }),
    deleteTodo: (todoId: string) => store.commit({ changes: deleteTodo(getRecords(), todoId, clock.getInstant()) }),
  };
}

/** The devices share one clock and one cloud, and have the notification permission. */
export async function launchTwoRuntimes() {
  const clock = createFakeClock();
  const cloud = createFakeCloud();
  function launchWithPermission() {
    const platform = createFakePlatform({ clock, cloud });
    platform.notifier.setPermission('granted');
    return launchRuntime(platform);
  }
  return { clock, phone: await launchWithPermission(), tablet: await launchWithPermission() };
}

export function getTodayWidget({ appGroup, clock }: FakePlatform) {
  const extension = createWidgetExtension(appGroup, clock);
  const { items } = extension.getContent({ kind: 'today' }) as WidgetList;
  return { items, tapItem: (index: number) => extension.toggleItem(items[index]!) };
}
