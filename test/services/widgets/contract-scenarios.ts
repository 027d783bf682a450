import { v4 as createUuid } from 'uuid';
import { addDays } from '@/domain/calendar';
import type { WidgetSource } from '../../../dev/widgets/widget-content';
import { createTag, createTodo } from '../../support/records';
import { createRepeatingTodo, createWidgetDevice, PRO, TODAY, type WidgetDevice } from '../../support/widgets';

interface Scenario {
  device: WidgetDevice;
  timeZone?: string;
  /** The fixture holds the content of each source at each local time. */
  sources: WidgetSource[];
  localTimes: string[];
}

const today: WidgetSource = { kind: 'today' };
const createTagSource = (tagId: string | null): WidgetSource => ({ kind: 'tag', tagId });
const createDailyTodo = () => createRepeatingTodo({ kind: 'daily' }, { title: 'Stretch', dueTime: '07:00' });

export const SCENARIOS: Record<string, () => Promise<Scenario>> = {
  async taps() {
    const device = await createWidgetDevice({
      todos: [
        createTodo({ title: 'Milk "2%" 🥛', dueDate: TODAY, sortIndex: 0.5 }),
        createTodo({ title: 'Eggs', dueDate: TODAY, sortIndex: -2 }),
        createTodo({ title: 'Report', dueDate: TODAY, dueTime: '15:00' }),
        createTodo({ title: 'Books', dueDate: '2027-01-05' }),
        createTodo({ title: 'Dentist', dueDate: '2027-01-12', dueTime: '09:00' }),
      ],
    });
    device.tapItem(1);
    device.appGroup.appendEntry('{"version":1,"kind":"comp');
    device.clock.setLocalTime('2027-01-11T10:20');
    [2, 2, 3].forEach((index) => device.tapItem(index));
    device.completeOccurrence(createUuid(), TODAY);
    const localTimes = ['2027-01-11T10:59', '2027-01-11T11:00', '2027-01-12T00:00', '2027-01-26T00:00'];
    return { device, sources: [today, createTagSource(null)], localTimes };
  },

  async tags() {
    const [groceries, duplicate] = [createTag('장보기', { colorIndex: 6 }), createTag('장보기')];
    const todos = [
      createTodo({ title: '우유', tagIds: [duplicate.id] }),
      createTodo({ title: '케이크', dueDate: '2027-03-01', tagIds: [groceries.id] }),
    ];
    const locale = { language: 'ko', uses24HourClock: true } as const;
    const device = await createWidgetDevice({ todos, tags: [groceries, duplicate] }, { entitlement: PRO, locale });
    device.tapItem(1, createTagSource(groceries.id));
    device.addByVoice(createUuid(), { title: '계란', date: '2027-01-13', time: '15:00', tags: ['장보기'] });
    const sources = [today, ...[duplicate.id, createUuid(), null].map(createTagSource)];
    return { device, sources, localTimes: ['2027-01-11T10:00', '2027-01-13T10:00'] };
  },

  async 'daily-for-14-days'() {
    const device = await createWidgetDevice(createDailyTodo().changes);
    for (let dayCount = 0; dayCount < 14; dayCount++) {
      device.clock.setLocalTime(`${addDays(TODAY, dayCount)}T10:00`);
      device.tapItem(0);
    }
    return { device, sources: [today], localTimes: ['2027-01-24T10:00', '2027-01-24T11:00', '2027-01-25T00:00'] };
  },

  async 'missed-occurrence'() {
    const { todo, changes } = createDailyTodo();
    const device = await createWidgetDevice(changes);
    device.tapItem(0);
    device.clock.setLocalTime('2027-01-11T20:00');
    await device.launchApp();
    device.clock.setLocalTime('2027-01-14T07:00');
    device.completeOccurrence(todo.id, '2027-01-14');
    return { device, sources: [today], localTimes: ['2027-01-14T07:00', '2027-01-15T07:00'] };
  },

  async 'uncheck-after-merge'() {
    const device = await createWidgetDevice(createDailyTodo().changes);
    device.tapItem(0);
    await device.launchApp();
    device.tapItem(0);
    return { device, sources: [today], localTimes: ['2027-01-11T10:00', '2027-01-12T10:00'] };
  },

  async 'merged-entry'() {
    const todo = createTodo({ title: 'Milk', dueDate: TODAY });
    const device = await createWidgetDevice({ todos: [todo] });
    device.tapItem(0);
    device.appGroup.deleteQueueEntries = async () => undefined;
    const app = await device.launchApp();
    app.setCompleted(todo.id, false);
    await app.service.flushSnapshot();
    return { device, sources: [today], localTimes: ['2027-01-11T10:00'] };
  },

  async 'repeating-voice-add'() {
    const device = await createWidgetDevice({});
    device.addByVoice(createUuid(), { title: 'Bins', date: TODAY, repeat: { kind: 'weekly', weekdays: [1] } });
    device.tapItem(0);
    return { device, sources: [today], localTimes: ['2027-01-11T10:00', '2027-01-17T23:59', '2027-01-18T00:00'] };
  },

  async 'dst-day'() {
    const timeZone = 'America/New_York';
    const todos = ['2027-03-13', '2027-03-14', '2027-03-15'].map((dueDate) => createTodo({ title: dueDate, dueDate }));
    const device = await createWidgetDevice({ todos }, { timeZone, localTime: '2027-03-14T01:30' });
    device.tapItem(0);
    const localTimes = ['2027-03-14T03:29', '2027-03-14T03:30', '2027-03-14T23:59', '2027-03-15T00:00'];
    return { device, timeZone, sources: [today], localTimes };
  },
};
