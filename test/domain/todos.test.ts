import { applyChanges, revertChanges } from '@/domain/changes';
import { addTodo, deleteTodo, editTodo, validateTitle } from '@/domain/todos';
import {
  CREATED_AT,
  createRecords,
  createRepeatRule,
  createTag,
  createTodo,
  createTodoInput,
} from '../support/records';

const NOW = CREATED_AT + 60_000;
const rule = createRepeatRule({ kind: 'daily' });
const todo = createTodo({ repeatRuleId: rule.id });
const records = createRecords({ todos: [todo], repeatRules: [rule] });

it.each([
  [' ', 'empty'],
  ['a'.repeat(500), null],
  ['😀'.repeat(500), null],
  ['a'.repeat(501), 'tooLong'],
])('validates title %#', (title, expected) => {
  expect(validateTitle(title)).toBe(expected);
});

it('reuses an existing tag and creates a missing one', () => {
  const tag = createTag('Work');

  const changes = addTodo(createRecords({ tags: [tag] }), todo.id, createTodoInput({ tags: ['work', 'home'] }), NOW);

  expect(changes.tags).toMatchObject([{ name: 'home' }]);
  expect(changes.todos?.[0]?.tagIds).toEqual([tag.id, changes.tags?.[0]?.id]);
});

it('increases updatedAt when the clock is behind the record', () => {
  expect(editTodo(records, todo.id, { title: 'Edited' }, CREATED_AT - 1000).todos?.[0]?.updatedAt).toBe(CREATED_AT + 1);
});

it('creates a new rule for an edited repeat and deletes the unused one', () => {
  const changes = editTodo(records, todo.id, { repeat: { kind: 'weekdays' } }, NOW);

  expect(changes.repeatRules).toMatchObject([
    { id: changes.todos?.[0]?.repeatRuleId, kind: 'weekdays', deletedAt: null },
    { id: rule.id, kind: 'daily', deletedAt: NOW },
  ]);
});

it('keeps a rule that another to-do refers to', () => {
  const shared = applyChanges(records, { todos: [createTodo({ repeatRuleId: rule.id })] });

  expect(deleteTodo(shared, todo.id, NOW).repeatRules).toBeUndefined();
});

describe('revertChanges', () => {
  it('restores a deleted to-do and its rule with a later updatedAt', () => {
    const changes = deleteTodo(records, todo.id, NOW);

    const reverted = revertChanges(applyChanges(records, changes), records, changes, NOW);

    expect(reverted).toMatchObject({ todos: [{ ...todo, updatedAt: NOW + 1 }], repeatRules: [{ deletedAt: null }] });
  });

  it('keeps an edit of another field that was made in the meantime', () => {
    const changes = editTodo(records, todo.id, { dueDate: '2027-01-12' }, NOW);
    const moved = applyChanges(records, changes);
    const current = applyChanges(moved, editTodo(moved, todo.id, { title: 'Edited' }, NOW));

    expect(revertChanges(current, records, changes, NOW).todos).toMatchObject([{ title: 'Edited', dueDate: null }]);
  });
});
