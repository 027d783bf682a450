import { readLegacyData } from '@/domain/legacy/read-legacy-data';
import { createFakeClock } from '../../fakes/fake-clock';

function readEntries(todos: unknown[], tags: unknown[] = [], clock = createFakeClock()) {
  return readLegacyData({ todos: JSON.stringify(todos), tags: JSON.stringify(tags) }, clock);
}

const readTodo = (fields: object) => readEntries([{ id: 1, title: 'Call mom', done: false, ...fields }]).todos[0];

it('converts a to-do with its memo and tags', () => {
  const { todos, tags } = readEntries(
    [{ id: 1, title: '우유', done: true, memo: '2L', tagIds: [1, 'missing'] }],
    [{ id: '1', name: '장보기' }],
  );

  expect(tags).toMatchObject([{ name: '장보기' }]);
  expect(todos).toMatchObject([{ title: '우유', notes: '2L', completedAt: Date.UTC(2020, 0), tagIds: [tags[0]!.id] }]);
  expect(todos[0]!.id).not.toBe(tags[0]!.id);
});

it('derives the same records on a second device at a later time', () => {
  const todos = [{ id: 'a', title: 'Call mom', done: true, tagIds: ['b'] }];
  const tags = [{ id: 'b', name: 'home' }];

  expect(readEntries(todos, tags, createFakeClock({ localTime: '2027-06-01T08:00' }))).toEqual(
    readEntries(todos, tags),
  );
});

it.each([
  ['2027-01-12', '2027-01-12', null],
  ['2027-01-12T16:30:00.000Z', '2027-01-13', '01:30'],
  ['2027-01-12T00:00:00+09:00', '2027-01-12', null],
  [Date.UTC(2027, 0, 12, 6), '2027-01-12', '15:00'],
  ['soon', null, null],
  [undefined, null, null],
])('reads dueAt %s in Seoul as %s %s', (dueAt, dueDate, dueTime) => {
  expect(readTodo({ dueAt })).toMatchObject({ dueDate, dueTime });
});

it('keeps a title over 500 characters whole in the notes', () => {
  const title = '가'.repeat(501);

  expect(readTodo({ title, memo: 'Memo' })).toMatchObject({ title: '가'.repeat(500), notes: `${title}\n\nMemo` });
});

it('takes the memo as the title of a to-do that has none', () => {
  expect(readTodo({ title: ' ', memo: 'Memo' })).toMatchObject({ title: 'Memo', notes: null });
});

it.each([
  ['#side project', 'side-project'],
  ['x'.repeat(31), 'x'.repeat(30)],
])('makes the tag name "%s" valid', (name, expected) => {
  expect(readEntries([], [{ id: 1, name }]).tags).toMatchObject([{ name: expected }]);
});

it('skips a damaged entry', () => {
  expect(readEntries([null, { id: 2, title: 'Kept' }]).todos).toMatchObject([{ title: 'Kept' }]);
});

it('throws if no entry is in the assumed format', () => {
  expect(() => readEntries([{ key: 1, text: 'Call mom' }])).toThrow('legacy key "todos"');
});
