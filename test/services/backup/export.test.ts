import fc from 'fast-check';
import { BATCH_SIZE } from '@/domain/backup/batch-mapper';
import { fromEpochDay } from '@/domain/calendar';
import type { Repeat } from '@/domain/repeat';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { validateTagName } from '@/domain/tag-name';
import { createBackupDevice } from '../../support/backup';
import { createRepeatRule, createSubtask, createTag, createTodo } from '../../support/records';

describe('exportBackup', () => {
  it('names the file after the local date', async () => {
    const { service, clock, backupFiles } = await createBackupDevice();
    clock.setLocalTime('2027-01-12T00:30');

    await service.exportBackup();

    expect(backupFiles.sharedFiles[0]!.name).toBe('Hanjul-2027-01-12.json');
  });

  it('writes format version 1', async () => {
    const rule = createRepeatRule({ kind: 'everyNDays', interval: 3 });
    const todo = createTodo({ repeatRuleId: rule.id, completedAt: Date.UTC(2027, 0, 2) });
    const { service, backupFiles } = await createBackupDevice({ todos: [todo], repeatRules: [rule] });

    await service.exportBackup();

    const createdAt = '2027-01-01T01:00:00.000Z';
    expect(JSON.parse(backupFiles.sharedFiles[0]!.text)).toEqual({
      version: 1,
      exportedAt: '2027-01-11T01:00:00.000Z',
      todos: [{ ...todo, createdAt, updatedAt: createdAt, completedAt: '2027-01-02T00:00:00.000Z' }],
      subtasks: [],
      tags: [],
      repeatRules: [{ ...rule, updatedAt: createdAt, isAdvanced: true }],
      settings: DEFAULT_SETTINGS,
    });
  });

  it('reports the progress of a long export and then clears it', async () => {
    const { service } = await createBackupDevice({ todos: Array.from({ length: 2 * BATCH_SIZE }, () => createTodo()) });
    const values: unknown[] = [];
    service.progress.subscribe(() => values.push(service.progress.getValue()));

    await service.exportBackup();

    expect(values).toEqual([0.5, 1, null]);
  });

  it('gives the same records when it is imported into an empty store', async () => {
    const text = fc.string({ unit: 'binary', minLength: 1, maxLength: 30 }).filter((value) => value.trim() !== '');
    const instant = fc.integer({ min: 0, max: Date.UTC(2100, 0) });
    const repeat = fc.constantFrom<Repeat>(
      { kind: 'daily' },
      { kind: 'weekdays' },
      { kind: 'weekly', weekdays: [0] },
      { kind: 'weekdaySet', weekdays: [1, 3, 5] },
      { kind: 'monthlyDay', dayOfMonth: 31 },
      { kind: 'everyNDays', interval: 365 },
      { kind: 'monthlyLastWeekday', weekdays: [5] },
    );
    const todoFields = fc.record({
      title: text,
      notes: fc.option(text),
      dueDate: fc.option(fc.nat(50_000).map(fromEpochDay)),
      dueTime: fc.constantFrom(null, '00:00', '23:59'),
      timeAmbiguous: fc.boolean(),
      completedAt: fc.option(instant),
      reminderOffsetMin: fc.constantFrom(null, -1, 0, 1440),
      sortIndex: fc.integer().map((value) => value / 3),
      createdAt: instant,
      updatedAt: instant,
    });
    const tagName = text.filter((name) => validateTagName(name) === null);

    await fc.assert(
      fc.asyncProperty(fc.array(fc.tuple(todoFields, repeat, tagName, text)), async (entries) => {
        const source = await createBackupDevice();
        for (const [fields, repeatFields, name, subtaskTitle] of entries) {
          const [rule, tag] = [createRepeatRule(repeatFields), createTag(name)];
          const todo = createTodo({ ...fields, repeatRuleId: rule.id, tagIds: [tag.id] });
          const subtasks = [createSubtask(todo, { title: subtaskTitle })];
          source.store.commit({ changes: { todos: [todo], subtasks, tags: [tag], repeatRules: [rule] } });
        }
        const target = await createBackupDevice();

        await source.service.exportBackup();
        await target.service.mergeBackup(await target.pickText(source.backupFiles.sharedFiles[0]!.text));

        expect(target.store.getState().records).toEqual(source.store.getState().records);
      }),
      { seed: 20270111, numRuns: 50 },
    );
  });
});
