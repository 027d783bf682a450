import { applyChanges, type Changes } from '@/domain/changes';
import { getMoment } from '@/domain/clock';
import { getNextOccurrenceId, setTodoCompleted } from '@/domain/completion';
import { deleteRecord, editRecord, isLive, type Records } from '@/domain/records';
import { getSubtasks } from '@/domain/subtask-index';
import { deleteTodo, editTodo } from '@/domain/todos';
import { createFakeClock } from '../fakes/fake-clock';
import { CREATED_AT, createRecords, createRepeatRule, createSubtask, createTag, createTodo } from '../support/records';

const now = getMoment(createFakeClock());
const rule = createRepeatRule({ kind: 'daily' });
const tag = createTag('health');
const todo = createTodo({
  dueDate: '2027-01-11',
  dueTime: '08:00',
  notes: 'With food',
  tagIds: [tag.id],
  reminderOffsetMin: 5,
  repeatRuleId: rule.id,
});
const subtask = createSubtask(todo, { done: true });
const nextId = getNextOccurrenceId(todo.id);
const initial = createRecords({ todos: [todo], subtasks: [subtask], tags: [tag], repeatRules: [rule] });

type Step = (records: Records) => Changes;
const check: Step = (records) => setTodoCompleted(records, todo.id, true, now);
const uncheck: Step = (records) => setTodoCompleted(records, todo.id, false, now);
const runSteps = (...steps: Step[]) => steps.reduce((records, step) => applyChanges(records, step(records)), initial);
const getLiveIds = (records: Records) => [...records.todos.values()].filter(isLive).map(({ id }) => id);

it('sets completedAt', () => {
  expect(runSteps(check).todos.get(todo.id)?.completedAt).toBe(now.instant);
});

it('changes nothing when the to-do is already in the target state', () => {
  expect(check(runSteps(check))).toEqual({});
});

it('copies notes, tags, time, reminder and rule to the next occurrence, stamped 1 ms after the source', () => {
  const stamp = CREATED_AT + 1;

  expect(runSteps(check).todos.get(nextId)).toEqual({
    ...todo,
    id: nextId,
    dueDate: '2027-01-12',
    createdAt: stamp,
    updatedAt: stamp,
  });
});

it('copies subtasks unchecked', () => {
  expect(getSubtasks(runSteps(check).subtasks, nextId)).toMatchObject([
    { id: getNextOccurrenceId(subtask.id), title: subtask.title, done: false },
  ]);
});

it('derives the same occurrence id in every release', () => {
  expect(getNextOccurrenceId('00000000-0000-4000-8000-000000000000')).toBe('d8d12686-27e1-595b-983b-5cbbe20df977');
});

it('withdraws an untouched occurrence on uncheck', () => {
  expect(getLiveIds(runSteps(check, uncheck))).toEqual([todo.id]);
});

it('leaves one next occurrence after check, uncheck, check', () => {
  expect(getLiveIds(runSteps(check, uncheck, check))).toEqual([todo.id, nextId]);
});

it('stamps a re-created occurrence 1 ms after its tombstone', () => {
  const tombstone = runSteps(check, uncheck).todos.get(nextId)!;

  expect(runSteps(check, uncheck, check).todos.get(nextId)?.updatedAt).toBe(tombstone.updatedAt + 1);
});

it('withdraws a re-created occurrence again', () => {
  expect(getLiveIds(runSteps(check, uncheck, check, uncheck))).toEqual([todo.id]);
});

it('does not bring back a subtask that was deleted between two checks', () => {
  const records = runSteps(check, uncheck, () => ({ subtasks: [deleteRecord(subtask, now.instant)] }), check);

  expect(getSubtasks(records.subtasks, nextId)).toEqual([]);
});

it('keeps an edited occurrence through uncheck and check', () => {
  const records = runSteps(
    check,
    (current) => editTodo(current, nextId, { title: 'Edited' }, now.instant),
    uncheck,
    check,
  );

  expect(records.todos.get(nextId)).toMatchObject({ title: 'Edited', deletedAt: null });
});

it('keeps an occurrence whose subtask was edited', () => {
  const checkCopy: Step = ({ subtasks }) => ({
    subtasks: [editRecord(getSubtasks(subtasks, nextId)[0]!, { done: true }, now.instant)],
  });

  expect(getLiveIds(runSteps(check, checkCopy, uncheck))).toEqual([todo.id, nextId]);
});

it('ignores a deleted to-do', () => {
  expect(check(runSteps((records) => deleteTodo(records, todo.id, now.instant)))).toEqual({});
});

it.each([
  ['America/New_York', '2027-03-13', '2027-03-14T00:30', '2027-03-14'],
  ['America/New_York', '2027-11-06', '2027-11-07T23:30', '2027-11-07'],
  ['Europe/London', '2027-03-28', '2027-03-28T23:30', '2027-03-29'],
  ['Europe/London', '2027-10-31', '2027-10-31T00:30', '2027-11-01'],
  ['Australia/Lord_Howe', '2027-10-02', '2027-10-03T02:45', '2027-10-03'],
  ['America/Santiago', '2027-09-04', '2027-09-04T23:59', '2027-09-05'],
  ['Asia/Seoul', '2028-02-28', '2028-02-29T00:00', '2028-02-29'],
])(
  'in %s, a daily to-do due %s and checked at %s is next due %s at the same time',
  (timeZone, dueDate, localTime, expected) => {
    const records = applyChanges(initial, { todos: [{ ...todo, dueDate }] });

    const changes = setTodoCompleted(records, todo.id, true, getMoment(createFakeClock({ timeZone, localTime })));

    expect(changes.todos?.[1]).toMatchObject({ dueDate: expected, dueTime: '08:00' });
  },
);
