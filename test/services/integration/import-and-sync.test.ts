import { MS_PER_DAY, MS_PER_MINUTE } from '@/domain/calendar';
import { createSubtask, createTodo } from '../../support/records';
import { launchTwoRuntimes, waitForServices, type Runtime } from '../../support/runtime';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const todo = createTodo({ title: 'Exported' });

/** Both devices have `todo`, and the phone has exported it. */
async function launchWithExport() {
  const { phone, tablet, clock } = await launchTwoRuntimes();
  phone.store.commit({ changes: { todos: [todo], subtasks: [createSubtask(todo)] } });
  await waitForServices();
  await phone.backup.exportBackup();
  const { backupFiles } = phone.platform;
  backupFiles.setPickedText(backupFiles.sharedFiles[0]!.text);
  clock.advanceTime(MS_PER_MINUTE);
  return { phone, tablet, clock };
}

async function importBackup({ backup }: Runtime, method: 'mergeBackup' | 'replaceWithBackup') {
  await Promise.all([backup[method]((await backup.pickBackup())!), waitForServices()]);
}

describe.each(['mergeBackup', 'replaceWithBackup'] as const)('%s', (method) => {
  it('restores a deleted to-do on both devices', async () => {
    const { phone, tablet } = await launchWithExport();
    tablet.deleteTodo(todo.id);
    await waitForServices();

    await importBackup(phone, method);

    expect([phone.getTitles(), tablet.getTitles()]).toEqual([['Exported'], ['Exported']]);
  });

  it('restores a purged to-do whose tombstone an offline device still has', async () => {
    const { phone, tablet, clock } = await launchWithExport();
    phone.deleteTodo(todo.id);
    await waitForServices();
    tablet.platform.syncStore.setMode('offline');
    clock.advanceTime(40 * MS_PER_DAY);
    await phone.sync.refresh();

    await importBackup(phone, method);
    tablet.platform.syncStore.setMode('online');
    await waitForServices();

    expect([phone.getTitles(), tablet.getTitles()]).toEqual([['Exported'], ['Exported']]);
    expect(tablet.getRecords()).toEqual(phone.getRecords());
  });
});

it('keeps a Replace over an earlier edit that had not been pulled', async () => {
  const { phone, tablet, clock } = await launchWithExport();
  phone.platform.syncStore.setMode('offline');
  tablet.editTodo(todo.id, { title: 'Edited' });
  clock.advanceTime(MS_PER_MINUTE);

  await importBackup(phone, 'replaceWithBackup');
  phone.platform.syncStore.setMode('online');
  await waitForServices();

  expect([phone.getTitles(), tablet.getTitles()]).toEqual([['Exported'], ['Exported']]);
});

it('deletes on both devices what the file of a Replace lacks', async () => {
  const { phone, tablet } = await launchWithExport();
  tablet.store.commit({ changes: { todos: [createTodo({ title: 'Added later' })] } });
  await waitForServices();

  await importBackup(phone, 'replaceWithBackup');

  expect(tablet.getTitles()).toEqual(['Exported']);
});
