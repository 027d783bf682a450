import { applyChanges } from '@/domain/changes';
import { countOpenTodosByTag } from '@/domain/lists';
import { normalizeTagName, validateTagName } from '@/domain/tag-name';
import { deleteTag, editTag, getTagIndex, mergeTags, resolveTagNames } from '@/domain/tags';
import { CREATED_AT, createRecords, createTag, createTodo } from '../support/records';

const NOW = CREATED_AT + 60_000;
const work = createTag('work');
const home = createTag('home');

it.each([
  [' #work ', null],
  ['#', 'empty'],
  ['two words', 'invalidCharacter'],
  ['a#b', 'invalidCharacter'],
  ['가'.repeat(30).normalize('NFD'), null],
  ['a'.repeat(31), 'tooLong'],
])('validates the typed name %j', (text, expected) => {
  expect(validateTagName(normalizeTagName(text))).toBe(expected);
});

it('truncates a new name to 30 characters', () => {
  const { tags } = resolveTagNames(getTagIndex(new Map()), ['😀'.repeat(31)], NOW);

  expect(tags[0]?.name).toBe('😀'.repeat(30));
});

it('removes a deleted tag from its to-dos and keeps them', () => {
  const records = createRecords({ tags: [work, home], todos: [createTodo({ tagIds: [work.id, home.id] })] });

  expect(deleteTag(records, work.id, NOW)).toMatchObject({
    tags: [{ id: work.id, deletedAt: NOW }],
    todos: [{ tagIds: [home.id], deletedAt: null }],
  });
});

it('gives a to-do that had both merged tags the target once', () => {
  const records = createRecords({ tags: [work, home], todos: [createTodo({ tagIds: [work.id, home.id] })] });

  expect(mergeTags(records, work.id, home.id, NOW).todos).toMatchObject([{ tagIds: [home.id] }]);
});

describe.each([
  ['case', 'Work', 'work'],
  ['Unicode normalization', '회사', '회사'.normalize('NFD')],
])('two records whose names differ in %s', (_, firstName, secondName) => {
  const tags = [createTag(firstName), createTag(secondName)];
  const records = createRecords({ tags, todos: tags.map((tag) => createTodo({ tagIds: [tag.id] })) });

  it('are one tag with the to-dos of both', () => {
    expect([...countOpenTodosByTag(records, { date: '2027-01-01', startsAt: CREATED_AT }).values()]).toEqual([2]);
  });

  it('are renamed together', () => {
    const renamed = applyChanges(records, editTag(records, tags[1]!.id, { name: 'office' }, NOW));

    expect(getTagIndex(renamed.tags).tags).toMatchObject([{ name: 'office' }]);
  });

  it('are deleted together', () => {
    expect(getTagIndex(applyChanges(records, deleteTag(records, tags[0]!.id, NOW)).tags).tags).toEqual([]);
  });
});
