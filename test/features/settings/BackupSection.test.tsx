import { act, screen } from '@testing-library/react-native';
import sample from '../../domain/backup/sample-backup.json';
import { createFakeCloud } from '../../fakes/fake-cloud';
import { createFakePlatform } from '../../fakes/fake-platform';
import { createTodo } from '../../support/records';
import { launchApp, press, renderApp } from '../../support/render-app';
import { pickBackupText, pressAndSettle } from '../../support/settings';

const SAMPLE_TEXT = JSON.stringify(sample);
const SAMPLE_TITLES = sample.todos.map((todo) => todo.title);
const editFirstTodo = (fields: object) => JSON.stringify({ ...sample, todos: [{ ...sample.todos[0], ...fields }] });
const getTitles = (app: Awaited<ReturnType<typeof launchApp>>) => app.getTodos().map((todo) => todo.title);

async function openSettings(platform = createFakePlatform()) {
  const app = await renderApp({ platform, records: { todos: [createTodo({ title: 'Current' })] } });
  await press('Settings');
  return app;
}

async function pickSample(platform = createFakePlatform()) {
  const app = await openSettings(platform);
  await pickBackupText(platform, SAMPLE_TEXT);
  return app;
}

async function confirmReplace() {
  await press('Replace…');
  await pressAndSettle('Replace');
}

it.each([
  ['shared', ['Backup exported']],
  ['cancelled', []],
  ['failed', ['Couldn’t export the backup. Your device may be out of space.']],
] as const)('reports an export that is %s', async (shareOutcome, messages) => {
  const { platform } = await openSettings();
  platform.backupFiles.shareOutcome = shareOutcome;

  await pressAndSettle('Export a backup');

  expect(screen.queryAllByText(/^Backup exported|^Couldn’t export/).map((text) => text.props.children)).toEqual(
    messages,
  );
});

it('opens no sheet when the picker is cancelled', async () => {
  await openSettings();

  await pressAndSettle('Import a backup');

  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});

it('shows the date and counts of the file', async () => {
  await pickSample();

  expect(screen.getByRole('summary')).toHaveTextContent(
    /^Saved Jan 8, 2027, 6:30 PM\s*2\s*to-dos\s*1\s*subtask\s*1\s*tag$/,
  );
});

it('merges without a confirmation', async () => {
  const app = await pickSample();

  await pressAndSettle('Merge');

  expect(getTitles(app)).toEqual(['Current', ...SAMPLE_TITLES]);
  expect(screen.getByText('Backup merged')).toBeOnTheScreen();
});

it('shows a failed write, and not a success', async () => {
  const { platform } = await pickSample();
  platform.storage.failsWrites = true;
  // Sync logs the same failure.
  const warn = jest.spyOn(console, 'warn').mockImplementation();

  await pressAndSettle('Merge');

  expect(screen.getByText(/aren’t saved yet/)).toBeOnTheScreen();
  expect(screen.queryByText('Backup merged')).toBeNull();
  warn.mockRestore();
});

it('changes nothing when Replace is not confirmed', async () => {
  const app = await pickSample();

  await press('Replace…');
  await pressAndSettle('Cancel');

  expect(getTitles(app)).toEqual(['Current']);
});

it('replaces the data on both devices', async () => {
  const cloud = createFakeCloud();
  const phone = await pickSample(createFakePlatform({ cloud }));
  const tablet = await launchApp({ platform: createFakePlatform({ cloud }) });
  await tablet.services.sync.refresh();
  expect(getTitles(tablet)).toEqual(['Current']);

  await confirmReplace();
  for (const device of [phone, tablet, phone]) await act(() => device.services.sync.refresh());

  expect(getTitles(phone).sort()).toEqual(SAMPLE_TITLES);
  expect(getTitles(tablet).sort()).toEqual(SAMPLE_TITLES);
});

it('restores the data from before a Replace', async () => {
  const app = await pickSample();
  await confirmReplace();

  await pressAndSettle('Data before the last replace, Jan 11, 2027, 10:00 AM');
  await confirmReplace();

  expect(getTitles(app)).toEqual(['Current']);
});

it('says that nothing was replaced when the copy fails', async () => {
  const { platform } = await pickSample();
  platform.backupStorage.failsWrites = true;

  await confirmReplace();

  expect(screen.getByText(/so nothing was replaced/)).toBeOnTheScreen();
});

it.each([
  [SAMPLE_TEXT.slice(0, 200), 'It’s incomplete or damaged, and can’t be read as JSON.'],
  [editFirstTodo({ dueDate: '2027-02-30' }), 'To-do 1 has an invalid “dueDate”: "2027-02-30"'],
  [editFirstTodo({ id: 7 }), 'To-do 1 has an invalid “id”: 7'],
  [editFirstTodo({ title: undefined }), 'To-do 1 has no “title”.'],
  [editFirstTodo({ title: 'x'.repeat(501) }), `To-do 1 has an invalid “title”: "${'x'.repeat(39)}…`],
  [editFirstTodo({ id: sample.tags[0]!.id }), 'Tag 1 has the same id as an earlier item.'],
  [JSON.stringify({ ...sample, version: 2 }), 'It was made by a newer version of Hanjul. Update the app to import it.'],
])('names the cause of rejected file %#', async (text, cause) => {
  const { platform } = await openSettings();

  await pickBackupText(platform, text);

  expect(screen.getByText(cause)).toBeOnTheScreen();
});

it('goes from a rejected file to another file', async () => {
  const { platform } = await openSettings();
  await pickBackupText(platform, 'Not a backup');
  platform.backupFiles.setPickedText(SAMPLE_TEXT);

  await pressAndSettle('Choose another file');

  expect(screen.getByRole('button', { name: 'Merge' })).toBeEnabled();
});
