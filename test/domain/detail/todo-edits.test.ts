import { applyChanges } from '@/domain/changes';
import { getMoment } from '@/domain/clock';
import { getRepeatPresets, parseInterval } from '@/domain/detail/repeat-options';
import { applyDetailEdit, removeTag, restoreTodo, setRepeat } from '@/domain/detail/todo-edits';
import type { Repeat } from '@/domain/repeat';
import { deleteTodo } from '@/domain/todos';
import { createFakeClock } from '../../fakes/fake-clock';
import { createRecords, createRepeatRule, createTag, createTodo } from '../../support/records';

const now = getMoment(createFakeClock());
const EVERY_WEDNESDAY: Repeat = { kind: 'weekly', weekdays: [3] };

it('writes nothing for an edit that changes nothing', () => {
  const tag = createTag('work');
  const rule = createRepeatRule(EVERY_WEDNESDAY);
  const todo = createTodo({ dueDate: '2027-01-13', tagIds: [tag.id], repeatRuleId: rule.id });
  const records = createRecords({ todos: [todo], tags: [tag], repeatRules: [rule] });
  const edit = { title: todo.title, dueDate: todo.dueDate, repeat: EVERY_WEDNESDAY, addedTags: ['WORK'] };

  expect(applyDetailEdit(records, todo.id, edit, now.instant)).toEqual({});
});

it('removes both records of a tag that two devices created', () => {
  const tags = [createTag('work'), createTag('Work')];
  const todo = createTodo({ tagIds: tags.map(({ id }) => id) });

  const changes = removeTag(createRecords({ todos: [todo], tags }), todo.id, tags[0]!.id, now.instant);

  expect(changes.todos).toMatchObject([{ tagIds: [] }]);
});

it.each([
  [null, '2027-01-13'],
  ['2026-12-01', '2027-01-13'],
  ['2027-01-13', '2027-01-13'],
  ['2027-01-14', '2027-01-20'],
])('moves the date %s to %s, the first occurrence of a new repeat', (dueDate, expectedDate) => {
  const todo = createTodo({ dueDate });

  expect(setRepeat(createRecords({ todos: [todo] }), todo.id, EVERY_WEDNESDAY, now).todos).toMatchObject([
    { dueDate: expectedDate },
  ]);
});

it('restores a deleted to-do together with its repeat rule', () => {
  const rule = createRepeatRule(EVERY_WEDNESDAY);
  const todo = createTodo({ dueDate: '2027-01-13', repeatRuleId: rule.id });
  const records = createRecords({ todos: [todo], repeatRules: [rule] });
  const deleted = applyChanges(records, deleteTodo(records, todo.id, now.instant));

  expect(restoreTodo(deleted, todo.id, now.instant)).toMatchObject({
    todos: [{ deletedAt: null }],
    repeatRules: [{ deletedAt: null }],
  });
});

it('offers the current repeat beside the preset of its kind when they differ', () => {
  const presets = getRepeatPresets('2027-02-28', { kind: 'monthlyDay', dayOfMonth: 31 });

  expect(presets.filter(({ kind }) => kind === 'monthlyDay')).toMatchObject([{ dayOfMonth: 31 }, { dayOfMonth: 28 }]);
});

it.each([
  ['1', null],
  ['2', 2],
  [' 365 ', 365],
  ['366', null],
  ['2.5', null],
  ['1e2', null],
  ['', null],
])('reads the interval "%s" as %s', (text, expectedInterval) => {
  expect(parseInterval(text)).toBe(expectedInterval);
});
