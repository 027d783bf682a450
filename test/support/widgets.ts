import type { Changes } from '@/domain/changes';
import { getMoment } from '@/domain/clock';
import { setTodoCompleted } from '@/domain/completion';
import type { Locale } from '@/domain/formatter';
import type { Entitlement } from '@/domain/pro';
import { isLive, type Todo } from '@/domain/records';
import type { Repeat } from '@/domain/repeat';
import { compareTodos } from '@/domain/todo-order';
import type { TodoInput } from '@/domain/todos';
import { createAddEntry, createCompletionEntry } from '@/domain/widgets/queue-entry';
import { openStore } from '@/services/store/store';
import { createWidgetService } from '@/services/widgets/widget-service';
import { createFormatter } from '@/shared/i18n/create-formatter';
import { createI18n } from '@/shared/i18n/i18n';
import type { WidgetList, WidgetSource } from '../../dev/widgets/widget-content';
import { createWidgetExtension } from '../../dev/widgets/widget-extension';
import { createFakeAppGroup } from '../fakes/fake-app-group';
import { createFakeClock } from '../fakes/fake-clock';
import { createFakeLifecycle } from '../fakes/fake-lifecycle';
import { createFakeStorage } from '../fakes/fake-storage';
import { createRepeatRule, createTodo, createTodoInput } from './records';

export const TODAY = '2027-01-11';
export const PRO: Entitlement = { proUnlocked: true, source: 'purchase', transactionId: '1' };

export function createRepeatingTodo(repeat: Repeat, fields: Partial<Todo> = {}) {
  const rule = createRepeatRule(repeat);
  const todo = createTodo({ dueDate: TODAY, repeatRuleId: rule.id, ...fields });
  return { todo, changes: { todos: [todo], repeatRules: [rule] } };
}

interface DeviceOptions {
  entitlement?: Entitlement;
  localTime?: string;
  timeZone?: string;
  locale?: Locale;
}

export type WidgetDevice = Awaited<ReturnType<typeof createWidgetDevice>>;

/** A device on which the app has synced `changes`, written its snapshot and exited. */
export async function createWidgetDevice(changes: Changes, options: DeviceOptions = {}) {
  const { entitlement, locale = { language: 'en', uses24HourClock: false } } = options;
  const clock = createFakeClock(options);
  const storage = createFakeStorage();
  const appGroup = createFakeAppGroup();
  const formatter = createFormatter(createI18n(locale.language), locale);
  const extension = createWidgetExtension(appGroup, clock);

  /** Loads the store from disk, as a new process does. The service has not started or refreshed. */
  async function loadApp() {
    const store = await openStore(storage);
    const lifecycle = createFakeLifecycle();
    const service = createWidgetService({ store, clock, lifecycle, formatter, appGroup });
    return {
      store,
      lifecycle,
      service,
      getTodo: (todoId: string) => store.getState().records.todos.get(todoId)!,
      getLiveTodos: () => [...store.getState().records.todos.values()].filter(isLive).sort(compareTodos),
      setCompleted: (todoId: string, isCompleted: boolean) =>
        store.commit({ changes: setTodoCompleted(store.getState().records, todoId, isCompleted, getMoment(clock)) }),
    };
  }

  async function launchApp() {
    const app = await loadApp();
    await app.service.refresh();
    return app;
  }

  const getList = (source: WidgetSource = { kind: 'today' }) => extension.getContent(source) as WidgetList;

  const { store, service } = await loadApp();
  store.commit({ syncedRecords: changes, entitlement });
  await store.flush();
  await service.refresh();

  return {
    clock,
    storage,
    appGroup,
    extension,
    loadApp,
    launchApp,
    getList,
    /** Returns the titles of the items, a checked one as `[x] title`. */
    getLines: (source?: WidgetSource) =>
      getList(source).items.map((item) => (item.isCompleted ? `[x] ${item.title}` : item.title)),
    tapItem: (index: number, source?: WidgetSource) => extension.toggleItem(getList(source).items[index]!),
    /** What a notification's Complete action appends, or a widget that has not reloaded. */
    completeOccurrence: (todoId: string, dueDate: string) =>
      appGroup.appendEntry(createCompletionEntry({ todoId, dueDate }, true, getMoment(clock))),
    addByVoice(todoId: string, fields: Partial<TodoInput>) {
      const context = { now: getMoment(clock), tags: appGroup.getSnapshot()!.tags, formatter };
      appGroup.appendEntry(createAddEntry(todoId, createTodoInput(fields), context));
    },
  };
}
