import fc from 'fast-check';
import { addDays, createTime } from '@/domain/calendar';
import { getNextOccurrenceId } from '@/domain/completion';
import { MAX_PLANNED_REMINDERS, planReminders } from '@/domain/reminders/plan-reminders';
import { compareFireTimes } from '@/domain/reminders/reminder';
import { REMINDER_OFFSETS } from '@/domain/reminders/reminder-offset';
import { createFormatter } from '@/shared/i18n/create-formatter';
import { createI18n } from '@/shared/i18n/i18n';
import { createFakeClock } from '../../fakes/fake-clock';
import { CREATED_AT, createRecords, createRepeatRule, createTodo } from '../../support/records';
import { createTimedTodo } from '../../support/reminders';

const english = createFormatter(createI18n('en'), { language: 'en', uses24HourClock: false });
const korean = createFormatter(createI18n('ko'), { language: 'ko', uses24HourClock: false });

function planFromChanges(changes, context = {}) {
  const defaults = { clock: createFakeClock(), formatter: english, untimedReminderTime: '09:00' };
  return planReminders(createRecords(changes), { ...defaults, ...context });
}

const getFireTimes = (reminders) => reminders.map(({ fireDate, fireTime }) => `${fireDate} ${fireTime}`);

describe('one to-do', () => {
  it('has a reminder at its due time by default', () => {
    const todo = createTimedTodo({ title: 'report' });

    expect(planFromChanges({ todos: [todo] })).toEqual([
      {
        id: `${todo.id}:2027-01-12`,
        todoId: todo.id,
        occurrenceDate: '2027-01-12',
        title: 'report',
        body: 'Today 3:00 PM',
        fireDate: '2027-01-12',
        fireTime: '15:00',
      },
    ]);
  });

  it.each([
    ['15:00', 5, '2027-01-13 14:55'],
    ['15:00', 60, '2027-01-13 14:00'],
    ['15:00', 1440, '2027-01-12 15:00'],
    ['00:10', 30, '2027-01-12 23:40'],
    [null, 0, '2027-01-13 08:30'],
    [null, 15, '2027-01-13 08:15'],
    [null, 1440, '2027-01-12 08:30'],
  ])('due at %s with an offset of %i minutes fires at %s', (dueTime, reminderOffsetMin, expected) => {
    const todos = [createTodo({ dueDate: '2027-01-13', dueTime, reminderOffsetMin })];

    expect(getFireTimes(planFromChanges({ todos }, { untimedReminderTime: '08:30' }))).toEqual([expected]);
  });

  it.each([
    [english, '15:00', 'Tomorrow 3:00 PM'],
    [english, null, 'Tomorrow'],
    [korean, '15:00', '내일 오후 3:00'],
  ])('words its due date from the day on which it fires (%#)', (formatter, dueTime, expected) => {
    const todos = [createTodo({ dueDate: '2027-01-20', dueTime, reminderOffsetMin: 1440 })];

    expect(planFromChanges({ todos }, { formatter })[0]?.body).toBe(expected);
  });

  it.each([
    ['completed', { completedAt: CREATED_AT }],
    ['deleted', { deletedAt: CREATED_AT }],
    ['past its fire time', { dueDate: '2027-01-11', dueTime: '09:59' }],
  ])('has no reminder when it is %s', (_, fields) => {
    expect(planFromChanges({ todos: [createTimedTodo(fields)] })).toEqual([]);
  });
});

describe('a repeating to-do', () => {
  function planSeries(repeat, fields, otherTodos = () => []) {
    const rule = createRepeatRule(repeat);
    const todo = createTimedTodo({ repeatRuleId: rule.id, ...fields });
    return { todo, reminders: planFromChanges({ todos: [todo, ...otherTodos(todo)], repeatRules: [rule] }) };
  }

  it('has a reminder for each next occurrence, identified by its own id and the date', () => {
    const { todo, reminders } = planSeries({ kind: 'monthlyDay', dayOfMonth: 31 }, { dueDate: '2027-01-31' });

    expect(reminders.slice(0, 3).map(({ id }) => id)).toEqual(
      ['2027-01-31', '2027-02-28', '2027-03-31'].map((date) => `${todo.id}:${date}`),
    );
  });

  it('keeps firing while it is overdue', () => {
    const { reminders } = planSeries({ kind: 'daily' }, { dueDate: '2026-03-01' });

    expect(getFireTimes(reminders.slice(0, 2))).toEqual(['2027-01-11 15:00', '2027-01-12 15:00']);
  });

  it('leaves later dates to a next occurrence that already exists', () => {
    const { todo, reminders } = planSeries({ kind: 'daily' }, {}, (source) => [
      { ...source, id: getNextOccurrenceId(source.id), dueDate: '2027-01-13' },
    ]);

    expect(reminders.filter(({ todoId }) => todoId === todo.id)).toHaveLength(1);
  });

  it('leaves later dates to an occurrence that follows a deleted one', () => {
    const { todo, reminders } = planSeries({ kind: 'daily' }, {}, (source) => {
      const deleted = { ...source, id: getNextOccurrenceId(source.id), dueDate: '2027-01-13', deletedAt: CREATED_AT };
      return [deleted, { ...source, id: getNextOccurrenceId(deleted.id), dueDate: '2027-01-14' }];
    });

    expect(reminders.filter(({ todoId }) => todoId === todo.id)).toHaveLength(1);
  });
});

describe('daylight saving time', () => {
  // In New York, 02:00 becomes 03:00 on 2027-03-14.
  it.each([
    ['keeps the wall-clock time', '09:00', 0, '2027-03-14 09:00'],
    ['keeps the wall-clock time one day before', '09:00', 1440, '2027-03-13 09:00'],
    ['moves a skipped time forward', '02:30', 0, '2027-03-14 03:30'],
    ['counts an offset across the gap in elapsed minutes', '03:00', 15, '2027-03-14 01:45'],
  ])('%s', (_, dueTime, reminderOffsetMin, expected) => {
    const clock = createFakeClock({ timeZone: 'America/New_York' });
    const todos = [createTodo({ dueDate: '2027-03-14', dueTime, reminderOffsetMin })];

    expect(getFireTimes(planFromChanges({ todos }, { clock }))).toEqual([expected]);
  });
});

it('returns the earliest of all the reminders that are planned for each to-do separately', () => {
  const rule = createRepeatRule({ kind: 'everyNDays', interval: 3 });
  const todoArbitrary = fc
    .record({
      dueDate: fc.integer({ min: -5, max: 40 }).map((dayCount) => addDays('2027-01-11', dayCount)),
      dueTime: fc.integer({ min: 0, max: 23 }).map((hour) => createTime(hour, 0)),
      reminderOffsetMin: fc.constantFrom(...REMINDER_OFFSETS),
      repeatRuleId: fc.constantFrom(null, null, rule.id),
    })
    .map(createTodo);

  fc.assert(
    fc.property(fc.array(todoArbitrary, { maxLength: 20, size: 'max' }), (todos) => {
      const all = todos
        .flatMap((todo) => planFromChanges({ todos: [todo], repeatRules: [rule] }))
        .sort(compareFireTimes);

      expect(getFireTimes(planFromChanges({ todos, repeatRules: [rule] }))).toEqual(
        getFireTimes(all.slice(0, MAX_PLANNED_REMINDERS)),
      );
    }),
    { seed: 1, numRuns: 20 },
  );
});
