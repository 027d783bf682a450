import { getMoment } from '@/domain/clock';
import { setTodoCompleted } from '@/domain/completion';
import { FREE_ENTITLEMENT } from '@/domain/pro';
import { isLive } from '@/domain/records';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { createBackupService, MAX_BACKUP_SIZE } from '@/services/backup/backup-service';
import { openStore } from '@/services/store/store';
import sample from '../../domain/backup/sample-backup.json';
import { createBackupDevice } from '../../support/backup';
import { createTodo } from '../../support/records';

const SAMPLE_TITLES = sample.todos.map((todo) => todo.title);

describe('pickBackup', () => {
  it('resolves with null when the picker is cancelled', async () => {
    expect(await (await createBackupDevice()).service.pickBackup()).toBeNull();
  });

  it('refuses a file over 100 MB without reading it', async () => {
    const { service, backupFiles } = await createBackupDevice();
    const readText = jest.fn();
    backupFiles.pickedFile = { size: MAX_BACKUP_SIZE + 1, readText };

    await expect(service.pickBackup()).rejects.toMatchObject({ problem: { kind: 'tooLarge' } });
    expect(readText).not.toHaveBeenCalled();
  });

  it('reports a file that cannot be read', async () => {
    const { service, backupFiles } = await createBackupDevice();
    backupFiles.pickedFile = { size: 1, readText: () => Promise.reject(new Error('Read failure.')) };

    await expect(service.pickBackup()).rejects.toMatchObject({ problem: { kind: 'unreadable' } });
  });
});

describe.each(['mergeBackup', 'replaceWithBackup'] as const)('%s', (method) => {
  it('is one write, which queues every record for sync', async () => {
    const { service, storage, store, pickText } = await createBackupDevice();

    await service[method](await pickText());

    expect(storage.writes).toHaveLength(1);
    expect(store.getSyncQueue().size).toBe(5);
  });

  it('rejects when the write fails', async () => {
    const { service, storage, pickText } = await createBackupDevice();
    storage.failsWrites = true;

    await expect(service[method](await pickText())).rejects.toThrow('write failure');
  });

  it('never grants Pro', async () => {
    const { service, store, pickText } = await createBackupDevice();
    const entitlement = { proUnlocked: true };

    await service[method](await pickText(JSON.stringify({ ...sample, entitlement, settings: entitlement })));

    expect(store.getState()).toMatchObject({ entitlement: FREE_ENTITLEMENT });
    expect(store.getState().settings).toEqual(DEFAULT_SETTINGS);
  });

  it('keeps an advanced repeat working without Pro', async () => {
    const { service, store, clock, pickText } = await createBackupDevice();
    await service[method](await pickText());

    const changes = setTodoCompleted(store.getState().records, sample.todos[1]!.id, true, getMoment(clock));

    expect(changes.todos![1]!.dueDate).toBe('2027-01-13');
  });
});

describe('mergeBackup', () => {
  it('ignores the settings in the file', async () => {
    const { service, store, pickText } = await createBackupDevice();

    await service.mergeBackup(await pickText());

    expect(store.getState().settings).toEqual(DEFAULT_SETTINGS);
  });

  it('reports that a second merge changes nothing', async () => {
    const { service, pickText } = await createBackupDevice();

    expect(await service.mergeBackup(await pickText())).toBe('merged');
    expect(await service.mergeBackup(await pickText())).toBe('unchanged');
  });
});

describe('replaceWithBackup', () => {
  const createDeviceWithTodo = () => createBackupDevice({ todos: [createTodo({ title: 'Current' })] });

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
    const { service, store, pickText } = await createBackupDevice();

    const replacement = service.replaceWithBackup(await pickText());
    store.commit({ syncedRecords: { todos: [createTodo({ title: 'From the iPad' })] } });
    await replacement;

    expect((await service.readSafetyCopy()).records.todos).toMatchObject([{ title: 'From the iPad' }]);
  });
});
