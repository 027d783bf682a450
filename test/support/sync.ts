import { v4 as createUuid } from 'uuid';
import { MS_PER_DAY, MS_PER_MINUTE } from '@/domain/calendar';
import type { Changes } from '@/domain/changes';
import { getMoment } from '@/domain/clock';
import { setTodoCompleted } from '@/domain/completion';
import { addSubtask } from '@/domain/detail/subtasks';
import { isLive } from '@/domain/records';
import { getSubtasks } from '@/domain/subtask-index';
import { addTodo, deleteTodo, editTodo, type TodoEdit, type TodoInput } from '@/domain/todos';
import { mergeEntries } from '@/domain/widgets/merge-queue';
import { createCompletionEntry } from '@/domain/widgets/queue-entry';
import { openStore } from '@/services/store/store';
import { createSyncService } from '@/services/sync/sync-service';
import { SyncError } from '@/services/sync/sync-store';
import { createFakeClock } from '../fakes/fake-clock';
import { createFakeCloud, type FakeSyncStore, type SyncMethod } from '../fakes/fake-cloud';
import { createFakeLifecycle } from '../fakes/fake-lifecycle';
import { createFakeStorage } from '../fakes/fake-storage';
import { createTodoInput } from './records';

export type Device = Awaited<ReturnType<typeof launchDevice>>;

/** A real store and sync service. Until `service.start()`, only `runSync` and the retry timer start a run. */
export async function launchDevice(syncStore: FakeSyncStore, clock = createFakeClock(), storage = createFakeStorage()) {
  const store = await openStore(storage);
  const lifecycle = createFakeLifecycle();
  const service = createSyncService({ store, clock, lifecycle, syncStore });
  const getRecords = () => store.getState().records;
  const getLiveTodos = () => [...getRecords().todos.values()].filter(isLive);
  const commitChanges = (changes: Changes) => store.commit({ changes });

  return {
    store,
    storage,
    clock,
    lifecycle,
    syncStore,
    service,
    getRecords,
    commitChanges,
    runSync: service.refresh,
    getStatus: service.status.getValue,
    getTodo: (todoId: string) => getRecords().todos.get(todoId),
    getTitles: () =>
      getLiveTodos()
        .map((todo) => todo.title)
        .sort(),
    getOpenTodos: () => getLiveTodos().filter((todo) => todo.completedAt === null),
    getSubtaskTitles: (todoId: string) => getSubtasks(getRecords().subtasks, todoId).map((subtask) => subtask.title),
    /** Returns the id of the to-do. */
    addTodo(title: string, fields: Partial<TodoInput> = {}) {
      const todoId = createUuid();
      commitChanges(addTodo(getRecords(), todoId, createTodoInput({ title, ...fields }), clock.getInstant()));
      return todoId;
    },
    addSubtask: (todoId: string, title: string) =>
      commitChanges(addSubtask(getRecords(), todoId, title, clock.getInstant())),
    editTodo: (todoId: string, edit: TodoEdit) =>
      commitChanges(editTodo(getRecords(), todoId, edit, clock.getInstant())),
    deleteTodo: (todoId: string) => commitChanges(deleteTodo(getRecords(), todoId, clock.getInstant())),
    setTodoCompleted: (todoId: string, isCompleted: boolean) =>
      commitChanges(setTodoCompleted(getRecords(), todoId, isCompleted, getMoment(clock))),
    /** Commits what the widget service does for a tap. */
    mergeTap(todoId: string, isCompleted: boolean) {
      const ref = { todoId, dueDate: getRecords().todos.get(todoId)!.dueDate };
      store.commit(mergeEntries(getRecords(), [createCompletionEntry(ref, isCompleted, getMoment(clock))], clock));
    },
  };
}

/** Launches the app again from what is on the disk of `device`. */
export function relaunchDevice({ syncStore, clock, storage }: Device) {
  return launchDevice(syncStore, clock, createFakeStorage(new Map(storage.values)));
}

/** Needs fake timers. */
export async function launchTwoDevices() {
  const cloud = createFakeCloud();
  const phone = await launchDevice(cloud.createSyncStore());
  const tablet = await launchDevice(cloud.createSyncStore());
  const advanceClocks = (durationMs: number) => [phone, tablet].forEach(({ clock }) => clock.advanceTime(durationMs));
  return {
    cloud,
    phone,
    tablet,
    advanceMinutes: (minuteCount: number) => advanceClocks(minuteCount * MS_PER_MINUTE),
    advanceDays: (dayCount: number) => advanceClocks(dayCount * MS_PER_DAY),
  };
}

/** Syncs each device in the given order, twice, so that each has the changes of the others. */
export async function syncDevices(...devices: Device[]) {
  for (const device of [...devices, ...devices]) await device.runSync();
}

/** Returns a list that grows by the method of each later call. */
export function recordCalls(syncStore: FakeSyncStore) {
  const methods: SyncMethod[] = [];
  syncStore.interceptCall = async (method, sendRequest) => {
    methods.push(method);
    return sendRequest();
  };
  return methods;
}

/** Runs `action` once, during call number `callNumber` of `method`: before the server handles it, or after. */
export function runDuringCall(
  syncStore: FakeSyncStore,
  { method, phase, callNumber = 1 }: { method: SyncMethod; phase: 'request' | 'response'; callNumber?: number },
  action: () => unknown,
) {
  let callCount = 0;
  syncStore.interceptCall = async (calledMethod, sendRequest) => {
    const isTarget = calledMethod === method && ++callCount === callNumber;
    if (isTarget && phase === 'request') await action();
    const result = sendRequest();
    if (isTarget && phase === 'response') await action();
    return result;
  };
}

export function throwOfflineError(): never {
  throw new SyncError('offline');
}
