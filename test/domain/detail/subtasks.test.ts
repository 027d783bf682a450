import fc from 'fast-check';
import { applyChanges } from '@/domain/changes';
import { withdrawNextOccurrence, createNextOccurrence, getNextOccurrenceId } from '@/domain/completion';
import { addSubtask, moveSubtask, renameSubtask, setSubtaskDone } from '@/domain/detail/subtasks';
import { getSubtasks } from '@/domain/subtask-index';
import { CREATED_AT, createRecords, createRepeatRule, createSubtask, createTodo } from '../../support/records';

const NOW = CREATED_AT + 1000;
const todo = createTodo();

function createList(sortIndexes: number[]) {
  const records = createRecords({
    todos: [todo],
    subtasks: sortIndexes.map((sortIndex) => createSubtask(todo, { sortIndex })),
  });
  return { records, ids: getSubtasks(records.subtasks, todo.id).map(({ id }) => id) };
}

it('adds a subtask after the last one', () => {
  const { records } = createList([0, 7.5]);

  expect(addSubtask(records, todo.id, 'New', NOW).subtasks).toMatchObject([{ title: 'New', sortIndex: 8.5 }]);
});

it('keeps an occurrence on uncheck after a device with a slow clock added a subtask to it', () => {
  const rule = createRepeatRule({ kind: 'daily' });
  const source = createTodo({ dueDate: '2027-01-11', repeatRuleId: rule.id });
  let records = createRecords({ todos: [source], repeatRules: [rule] });
  records = applyChanges(records, createNextOccurrence(records, source, '2027-01-11'));

  records = applyChanges(records, addSubtask(records, getNextOccurrenceId(source.id), 'New', CREATED_AT - 1000));

  expect(withdrawNextOccurrence(records, source, NOW)).toEqual({});
});

it('writes nothing for the same title, state or index', () => {
  const { records, ids } = createList([0, 1]);

  expect(renameSubtask(records, ids[0]!, 'Subtask', NOW)).toEqual({});
  expect(setSubtaskDone(records, ids[0]!, false, NOW)).toEqual({});
  expect(moveSubtask(records, ids[0]!, 0, NOW)).toEqual({});
});

it('restores a subtask that was deleted during its rename', () => {
  const subtask = createSubtask(todo, { deletedAt: CREATED_AT });
  const records = createRecords({ todos: [todo], subtasks: [subtask] });

  expect(renameSubtask(records, subtask.id, 'New', NOW).subtasks).toMatchObject([{ title: 'New', deletedAt: null }]);
});

it.each([
  [0, 2],
  [0, 3],
  [3, 0],
  [2, 1],
])('writes only the moved subtask for a move from %i to %i', (from, to) => {
  const { records, ids } = createList([0, 1, 2, 3]);

  expect(moveSubtask(records, ids[from]!, to, NOW).subtasks).toMatchObject([{ id: ids[from] }]);
});

it('puts the subtask at the target index, also among tied and adjacent sort indexes', () => {
  const sortIndexes = fc.array(fc.constantFrom(-1, 0, 1, 1 + Number.EPSILON, 2, 1e300), { minLength: 1, maxLength: 6 });
  fc.assert(
    fc.property(sortIndexes, fc.nat(), fc.nat(), (values, fromSeed, toSeed) => {
      const { records, ids } = createList(values);
      const to = toSeed % ids.length;
      const [movedId] = ids.splice(fromSeed % ids.length, 1);
      ids.splice(to, 0, movedId!);

      const moved = applyChanges(records, moveSubtask(records, movedId!, to, NOW));

      expect(getSubtasks(moved.subtasks, todo.id).map(({ id }) => id)).toEqual(ids);
    }),
    { seed: 1 },
  );
});
