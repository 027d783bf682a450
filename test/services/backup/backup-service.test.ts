import fc from 'fast-check';
import { BATCH_SIZE } from '@/domain/backup/batch-mapper';
import { fromEpochDay } from '@/domain/calendar';
import type { Changes } from '@/domain/changes';
import { getMoment } from '@/domain/clock';
import { setTodoCompleted } from '@/domain/completion';
import { FREE_ENTITLEMENT } from '@/domain/pro';
import { isLive } from '@/domain/records';
import type { Repeat } from '@/domain/repeat';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { validateTagName } from '@/domain/tag-name';
import { createBackupService, MAX_BACKUP_SIZE } from '@/services/backup/backup-service';
import { openStore } from '@/services/store/store';
import sample from '../../domain/backup/sample-backup.json';
import { createFakeBackupFiles } from '../../fakes/fake-backup-files';
import { createFakeClock } from '../../fakes/fake-clock';
import { createFakeStorage } from '../../fakes/fake-storage';
import { createRepeatRule, createSubtask, createTag, createTodo } from '../../support/records';

const SAMPLE_TITLES = sample.todos.map((todo) => todo.title);

async function createDevice(changes: Changes = {}) {
  const storage = createFakeStorage();
  const store = await openStore(storage);
  const parts = { store, clock: createFakeClock(), backupFiles: createFakeBackupFiles() };
  const backupStorage = createFakeStorage();
  const service = createBackupService({ ...parts, backupStorage });
  store.commit({ changes });
  await store.flush();
  return {
    ...parts,
    storage,
    backupStorage,
    service,
    getTitles: () => [...store.getState().records.todos.values()].filter(isLive).map((todo) => todo.title),
    async pickText(text = JSON.stringify(sample)) {
      parts.backupFiles.setPickedText(text);
      return (await service.pickBackup())!;
    },
  };
}

describe('export', () => {
  it('names the file after the local date', async () => {
    const { service, clock, backupFiles } = await createDevice();
    clock.setLocalTime('2027-01-12T00:30');

    await service.exportBackup();

    expect(backupFiles.sharedFiles[0]!.name).toBe('Hanjul-2027-01-12.json');
  });

  it('writes format version 1', async () => {
    const rule = createRepeatRule({ kind: 'everyNDays', interval: 3 });
    const todo = createTodo({ repeatRuleId: rule.id, completedAt: Date.UTC(2027, 0, 2) });
    const { service, backupFiles } = await createDevice({ todos: [todo], repeatRules: [rule] });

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
    const { service } = await createDevice({ todos: Array.from({ length: 2 * BATCH_SIZE }, () => createTodo()) });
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
        const source = await createDevice();
        for (const [fields, repeatFields, name, subtaskTitle] of entries) {
          const [rule, tag] = [createRepeatRule(repeatFields), createTag(name)];
          const todo = createTodo({ ...fields, repeatRuleId: rule.id, tagIds: [tag.id] });
          const subtasks = [createSubtask(todo, { title: subtaskTitle })];
          source.store.commit({ changes: { todos: [todo], subtasks, tags: [tag], repeatRules: [rule] } });
        }
        const target = await createDevice();

        await source.service.exportBackup();
        await target.service.mergeBackup(await target.pickText(source.backupFiles.sharedFiles[0]!.text));

        expect(target.store.getState().records).toEqual(source.store.getState().records);
      }),
      { seed: 20270111, numRuns: 50 },
    );
  });
});

describe('pickBackup', () => {
  it('resolves with null when the picker is cancelled', async () => {
    expect(await (await createDevice()).service.pickBackup()).toBeNull();
  });

  it('refuses a file over 100 MB without reading it', async () => {
    const { service, backupFiles } = await createDevice();
    const readText = jest.fn();
    backupFiles.pickedFile = { size: MAX_BACKUP_SIZE + 1, readText };

    await expect(service.pickBackup()).rejects.toMatchObject({ problem: { kind: 'tooLarge' } });
    expect(readText).not.toHaveBeenCalled();
  });

  it('reports a file that cannot be read', async () => {
    const { service, backupFiles } = await createDevice();
    backupFiles.pickedFile = { size: 1, readText: () => Promise.reject(new Error('Read failure.')) };

    await expect(service.pickBackup()).rejects.toMatchObject({ problem: { kind: 'unreadable' } });
  });
});

describe.each(['mergeBackup', 'replaceWithBackup'] as const)('%s', (method) => {
  it('is one write, which queues every record for sync', async () => {
    const { service, storage, store, pickText } = await createDevice();

    await service[method](await pickText());

    expect(storage.writes).toHaveLength(1);
    expect(store.getSyncQueue().size).toBe(5);
  });

  it('rejects when the write fails', async () => {
    const { service, storage, pickText } = await createDevice();
    storage.failsWrites = true;

    await expect(service[method](await pickText())).rejects.toThrow('write failure');
  });

  it('never grants Pro', async () => {
    const { service, store, pickText } = await createDevice();
    const entitlement = { proUnlocked: true };

    await service[method](await pickText(JSON.stringify({ ...sample, entitlement, settings: entitlement })));

    expect(store.getState()).toMatchObject({ entitlement: FREE_ENTITLEMENT });
    expect(store.getState().settings).toEqual(DEFAULT_SETTINGS);
  });

  it('keeps an advanced repeat working without Pro', async () => {
    const { service, store, clock, pickText } = await createDevice();
    await service[method](await pickText());

    const changes = setTodoCompleted(store.getState().records, sample.todos[1]!.id, true, getMoment(clock));

    expect(changes.todos![1]!.dueDate).toBe('2027-01-13');
  });
});

describe('mergeBackup', () => {
  it('ignores the settings in the file', async () => {
    const { service, store, pickText } = await createDevice();

    await service.mergeBackup(await pickText());

    expect(store.getState().settings).toEqual(DEFAULT_SETTINGS);
  });

  it('reports that a second merge changes nothing', async () => {
    const { service, pickText } = await createDevice();

    expect(await service.mergeBackup(await pickText())).toBe('merged');
    expect(await service.mergeBackup(await pickText())).toBe('unchanged');
  });
});

describe('replaceWithBackup', () => {
  const createDeviceWithTodo = () => createDevice({ todos: [createTodo({ title: 'Current' })] });

  it('leaves only the records and settings of the file', async () => {
    const { service, store, pickText, getTitles } = await createDeviceWithTodo();

    await service.replaceWithBackup(await pickText());

    expect(getTitles()).toEqual(SAMPLE_TITLES);
    expect(store.getState().settings.morningTime).toBe('07:30');
  });

  it('keeps a copy that restores the earlier data after a relaunch', async () => {
    const device = await createDeviceWithTodo();
    await device.service.replaceWithBackup(await device.pickText());
    const store = await openStore(device.storage);
    const service = createBackupService({ ...device, store });

    await service.replaceWithBackup(await service.readSafetyCopy());

    expect([...store.getState().records.todos.values()].filter(isLive)).toMatchObject([{ title: 'Current' }]);
    expect(store.getState().settings).toEqual(DEFAULT_SETTINGS);
  });

  it('keeps only the latest copy', async () => {
    const { service, backupStorage, pickText } = await createDeviceWithTodo();

    await service.replaceWithBackup(await pickText());
    await service.replaceWithBackup(await pickText());

    expect(backupStorage.values.size).toBe(1);
    expect((await service.readSafetyCopy()).records.todos.map((todo) => todo.title)).toEqual(SAMPLE_TITLES);
  });

  it('changes nothing if the copy cannot be written', async () => {
    const { service, backupStorage, pickText, getTitles } = await createDeviceWithTodo();
    backupStorage.failsWrites = true;

    expect(await service.replaceWithBackup(await pickText())).toBe('copyFailed');
    expect(getTitles()).toEqual(['Current']);
  });

  it('keeps the previous copy if the store write fails', async () => {
    const device = await createDeviceWithTodo();
    await device.service.replaceWithBackup(await device.pickText());
    device.storage.failsWrites = true;

    await expect(device.service.replaceWithBackup(await device.service.readSafetyCopy())).rejects.toThrow();

    const service = createBackupService({ ...device, store: await openStore(device.storage) });
    expect((await service.readSafetyCopy()).records.todos).toMatchObject([{ title: 'Current' }]);
  });

  it('copies a to-do that arrives while the copy is written', async () => {
    const { service, store, pickText } = await createDevice();

    const replacement = service.replaceWithBackup(await pickText());
    store.commit({ syncedRecords: { todos: [createTodo({ title: 'From the iPad' })] } });
    await replacement;

    expect((await service.readSafetyCopy()).records.todos).toMatchObject([{ title: 'From the iPad' }]);
  });
});
