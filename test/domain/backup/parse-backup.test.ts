import { BATCH_SIZE } from '@/domain/backup/batch-mapper';
import { parseBackup } from '@/domain/backup/parse-backup';
import { v4 as createUuid } from 'uuid';
import sample from './sample-backup.json';

const SAMPLE_TEXT = JSON.stringify(sample);
const parseText = (text: string) => parseBackup(text, async () => undefined);
const editFirstTodo = (fields: object) => JSON.stringify({ ...sample, todos: [{ ...sample.todos[0], ...fields }] });

/** Writes the sample again with `transform` applied to the entries of each object. */
function rewriteObjects(transform: (entries: [string, unknown][]) => [string, unknown][]) {
  return JSON.stringify(sample, (_, value) =>
    value?.constructor === Object ? Object.fromEntries(transform(Object.entries(value))) : value,
  );
}

describe('a file with only the required fields of version 1', () => {
  it('reads datetimes as instants', async () => {
    const backup = await parseText(SAMPLE_TEXT);

    expect(backup.exportedAt).toBe(Date.UTC(2027, 0, 8, 9, 30));
    expect(backup.records.todos[0]).toEqual({
      ...sample.todos[0],
      createdAt: Date.UTC(2027, 0, 4, 1),
      updatedAt: Date.UTC(2027, 0, 5, 2, 0, 0, 123),
    });
  });

  it('keeps only the fields that the kind of a rule uses', async () => {
    expect((await parseText(SAMPLE_TEXT)).records.repeatRules).toEqual([
      { id: sample.repeatRules[0]!.id, kind: 'weekdaySet', weekdays: [1, 3, 5], updatedAt: 0, deletedAt: null },
    ]);
  });

  it('gives a missing setting its default', async () => {
    expect((await parseText(SAMPLE_TEXT)).settings).toEqual({ ...sample.settings, untimedReminderTime: '09:00' });
  });

  it('drops a tombstone', async () => {
    expect((await parseText(editFirstTodo({ deletedAt: sample.exportedAt }))).records.todos).toEqual([]);
  });
});

it.each([
  ['a byte order mark', `\uFEFF${SAMPLE_TEXT}`],
  ['CRLF and indentation', `${JSON.stringify(sample, null, '\t').replaceAll('\n', '\r\n')}\r\n`],
  ['reordered keys', rewriteObjects((entries) => entries.reverse())],
  ['unknown keys', rewriteObjects((entries) => [...entries, ['comment', 'edited']])],
  ['missing optional keys', rewriteObjects((entries) => entries.filter(([, value]) => value !== null))],
  ['escaped non-ASCII text', SAMPLE_TEXT.replace(/[^ -~]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16)}`)],
  ['uppercase ids', SAMPLE_TEXT.replace(/[0-9a-f-]{36}/g, (id) => id.toUpperCase())],
  ['a UTC offset', SAMPLE_TEXT.replaceAll('T01:00:00.000Z', 'T10:00:00+09:00')],
  ['datetimes as a script writes them', SAMPLE_TEXT.replaceAll('T01:00:00.000Z', ' 10:00:00+0900')],
])('reads the same backup from a file with %s', async (_, text) => {
  expect(text).not.toBe(SAMPLE_TEXT);
  expect(await parseText(text)).toEqual(await parseText(SAMPLE_TEXT));
});

it.each([
  ['an empty file', ' \n', 'empty'],
  ['plain text', 'Buy milk', 'notBackup'],
  ['a JSON array', '[1, 2]', 'notBackup'],
  ['JSON null', 'null', 'notBackup'],
  ['JSON of another app', '{"version": 3, "items": []}', 'notBackup'],
  ['truncated JSON', SAMPLE_TEXT.slice(0, 400), 'damaged'],
  ['a backup with a comment above it', `// January\n${SAMPLE_TEXT}`, 'damaged'],
  ['a version that is text', JSON.stringify({ ...sample, version: '1' }), 'invalidField'],
  ['a later version', JSON.stringify({ version: 2, exportedAt: sample.exportedAt, lists: [] }), 'newerVersion'],
])('rejects %s', async (_, text, kind) => {
  await expect(parseText(text)).rejects.toMatchObject({ problem: { kind } });
});

it.each([
  ['id', '42'],
  ['title', ' '],
  ['title', 'x'.repeat(501)],
  ['title', undefined],
  ['dueDate', '2027-02-30'],
  ['dueTime', '24:00'],
  ['updatedAt', '2027-02-29T00:00:00Z'],
  ['updatedAt', '2027-01-05T02:00:00'],
  ['reminderOffsetMin', -2],
  ['reminderOffsetMin', 10 ** 12],
])('rejects a to-do whose %s is %.30j', async (field, value) => {
  await expect(parseText(editFirstTodo({ [field]: value }))).rejects.toMatchObject({
    problem: { kind: 'invalidField', record: { type: 'todos', index: 0 }, field, value },
  });
});

it('names the invalid element of a list', async () => {
  await expect(parseText(editFirstTodo({ tagIds: ['work'] }))).rejects.toMatchObject({
    problem: { field: 'tagIds', value: 'work' },
  });
});

it('rejects a record that is not an object', async () => {
  await expect(parseText(JSON.stringify({ ...sample, tags: [null] }))).rejects.toMatchObject({
    problem: { kind: 'invalidField', record: { type: 'tags', index: 0 }, field: 'id' },
  });
});

it('rejects a file without a list of to-dos, which Replace would read as empty', async () => {
  await expect(parseText(JSON.stringify({ ...sample, todos: undefined }))).rejects.toMatchObject({
    problem: { kind: 'invalidField', record: null, field: 'todos' },
  });
});

it('rejects an invalid setting', async () => {
  await expect(parseText(JSON.stringify({ ...sample, settings: { accentIndex: 7 } }))).rejects.toMatchObject({
    problem: { kind: 'invalidField', record: null, field: 'settings.accentIndex', value: 7 },
  });
});

it('rejects a duplicate id', async () => {
  const text = JSON.stringify({ ...sample, todos: [...sample.todos, sample.todos[0]] });

  await expect(parseText(text)).rejects.toMatchObject({
    problem: { kind: 'duplicateId', record: { type: 'todos', index: 2 } },
  });
});

it('reports progress after each batch of records', async () => {
  const todos = Array.from({ length: 2 * BATCH_SIZE - 3 }, () => ({ ...sample.todos[0], id: createUuid() }));
  const fractions: number[] = [];

  await parseBackup(JSON.stringify({ ...sample, todos }), async (fraction) => void fractions.push(fraction));

  expect(fractions).toEqual([0.5, 1]);
});
