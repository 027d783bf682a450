import fc from 'fast-check';
import { addDays } from '@/domain/calendar';
import { getToday } from '@/domain/clock';
import { getTagList, getTodayList, getUpcomingList } from '@/domain/lists';
import type { Todo } from '@/domain/records';
import { createFakeClock } from '../fakes/fake-clock';
import { createRecords, createTag, createTodo } from '../support/records';

const today = getToday(createFakeClock());
const YESTERDAY_EVENING = today.startsAt - 1;
const NO_IDS = new Set<string>();

const getTitles = (todos: Todo[]) => todos.map(({ title }) => title);
const listToday = (todos: Todo[], pausedIds = NO_IDS) => getTodayList(createRecords({ todos }).todos, today, pausedIds);
const listUpcoming = (todos: Todo[]) => getUpcomingList(createRecords({ todos }).todos, today, NO_IDS);

it('sorts today by time with untimed to-dos last', () => {
  const { dueToday } = listToday([
    createTodo({ title: 'second untimed', dueDate: today.date, sortIndex: 2 }),
    createTodo({ title: 'evening', dueDate: today.date, dueTime: '19:00' }),
    createTodo({ title: 'first untimed', dueDate: today.date, sortIndex: 1 }),
    createTodo({ title: 'morning', dueDate: today.date, dueTime: '08:00' }),
  ]);

  expect(getTitles(dueToday)).toEqual(['morning', 'evening', 'first untimed', 'second untimed']);
});

it.each([
  ['overdue and checked today', '2027-01-05', today.startsAt, 1],
  ['due today and checked yesterday', today.date, YESTERDAY_EVENING, 1],
  ['due and checked yesterday', '2027-01-10', YESTERDAY_EVENING, 0],
])('counts a to-do that is %s as completed today, or not', (_, dueDate, completedAt, expectedCount) => {
  expect(listToday([createTodo({ dueDate, completedAt })]).completed).toHaveLength(expectedCount);
});

it('keeps a paused to-do in its position among the open ones', () => {
  const checked = createTodo({ title: 'checked', dueDate: today.date, dueTime: '08:00', completedAt: today.startsAt });

  const list = listToday([createTodo({ title: 'open', dueDate: today.date }), checked], new Set([checked.id]));

  expect([getTitles(list.dueToday), list.completed]).toEqual([['checked', 'open'], []]);
});

it('lists day 60 under its date and day 61 under Later', () => {
  const list = listUpcoming(
    [60, 61].map((dayCount) => createTodo({ title: String(dayCount), dueDate: addDays(today.date, dayCount) })),
  );

  expect(list).toMatchObject({ days: [{ date: '2027-03-12', todos: [{ title: '60' }] }], later: [{ title: '61' }] });
});

it('keeps a to-do that was completed early under its day', () => {
  expect(listUpcoming([createTodo({ dueDate: '2027-01-12', completedAt: YESTERDAY_EVENING })]).days).toHaveLength(1);
});

it('drops an undated to-do on the day after its completion', () => {
  expect(listUpcoming([createTodo({ completedAt: YESTERDAY_EVENING })]).noDate).toEqual([]);
});

it("lists a tag's open to-dos, and its completed ones with the latest first", () => {
  const tag = createTag('work');
  const todos = [
    createTodo({ title: 'earlier', tagIds: [tag.id], completedAt: 1 }),
    createTodo({ title: 'later', tagIds: [tag.id], completedAt: 2 }),
    createTodo({ title: 'open', tagIds: [tag.id] }),
    createTodo({ title: 'untagged' }),
  ];

  const { open, completed } = getTagList(createRecords({ todos, tags: [tag] }), tag, NO_IDS);

  expect([getTitles(open), getTitles(completed)]).toEqual([['open'], ['later', 'earlier']]);
});

it('shows every open to-do exactly once in Today or Upcoming', () => {
  const dueDates = fc.array(
    fc.option(fc.integer({ min: -400, max: 400 }).map((offset) => addDays(today.date, offset))),
  );
  fc.assert(
    fc.property(dueDates, (dates) => {
      const todos = dates.map((dueDate) => createTodo({ dueDate }));
      const { overdue, dueToday } = listToday(todos);
      const { days, later, noDate } = listUpcoming(todos);
      const shown = [overdue, dueToday, ...days.map((day) => day.todos), later, noDate].flat();
      expect(shown.map(({ id }) => id).sort()).toEqual(todos.map(({ id }) => id).sort());
    }),
    { seed: 1 },
  );
});
