import { act, fireEvent, screen } from '@testing-library/react-native';
import { MS_PER_MINUTE } from '@/domain/calendar';
import { encodeRecord } from '@/services/sync/cloud-format';
import { createFakeCloud, type FakeSyncMode } from '../../fakes/fake-cloud';
import { createFakePlatform } from '../../fakes/fake-platform';
import { createTodo } from '../../support/records';
import { advanceTimers, press, renderApp, submitLine } from '../../support/render-app';

const HINT = { name: /Show sync options$/ };

async function renderSyncedApp() {
  const cloud = createFakeCloud();
  const platform = createFakePlatform({ cloud });
  await renderApp({ platform, records: { todos: [createTodo()] } });

  async function runAction(action: () => void) {
    act(action);
    await advanceTimers();
  }
  return {
    cloud,
    platform,
    runAction,
    async addTodoInMode(mode: FakeSyncMode) {
      await runAction(() => platform.syncStore.setMode(mode));
      await submitLine('Report');
      await advanceTimers();
    },
  };
}

describe('the iCloud section', () => {
  it.each([
    ['refuse', 'Waiting to sync'],
    ['signedOut', 'Not signed in to iCloud'],
    ['full', 'iCloud storage is full'],
  ] as const)('in the %s mode says "%s"', async (mode, status) => {
    const { addTodoInMode } = await renderSyncedApp();
    await addTodoInMode(mode);
    await press('Settings');
    expect(screen.getByText(status)).toBeOnTheScreen();
  });

  it('says "Syncing…" during a run', async () => {
    const { platform, runAction } = await renderSyncedApp();
    await press('Settings');
    platform.syncStore.interceptCall = () => new Promise(() => undefined);
    await runAction(() => platform.lifecycle.setState('foreground'));
    expect(screen.getByText('Syncing…')).toBeOnTheScreen();
  });

  it('shows the time of the last sync after a minute', async () => {
    await renderSyncedApp();
    await press('Settings');
    await advanceTimers(MS_PER_MINUTE);
    expect(screen.getByText('Synced at 10:00 AM')).toBeOnTheScreen();
  });

  it('adds the date on a later day', async () => {
    const { platform, runAction } = await renderSyncedApp();
    await runAction(() => platform.clock.setLocalTime('2027-01-12T08:00'));
    await press('Settings');
    expect(screen.getByText('Synced Jan 11, 10:00 AM')).toBeOnTheScreen();
  });

  it('turns sync off and on', async () => {
    const { runAction } = await renderSyncedApp();
    await press('Settings');
    const setSwitch = (value: boolean) =>
      runAction(() => void fireEvent(screen.getByLabelText('Sync with iCloud'), 'valueChange', value));
    await setSwitch(false);
    expect(screen.getByText('Off')).toBeOnTheScreen();
    await setSwitch(true);
    expect(screen.getByText('Synced just now')).toBeOnTheScreen();
  });
});

describe('the confirmation', () => {
  async function openAccountConfirmation() {
    const app = await renderSyncedApp();
    await app.runAction(() => app.platform.syncStore.setAccountId('account-2'));
    await press('Settings');
    await press('Resume sync…');
    return app;
  }

  it('uploads to a changed account', async () => {
    const { cloud } = await openAccountConfirmation();
    await press('Upload and combine');
    expect(screen.getByText('Synced just now')).toBeOnTheScreen();
    expect(cloud.getZone('account-2').getRecords()).toContainEqual(expect.objectContaining({ type: 'Todo' }));
  });

  it.each([
    ['Cancel', 'iCloud account changed'],
    ['Turn off sync', 'Off'],
  ])('uploads nothing after "%s"', async (button, status) => {
    const { cloud } = await openAccountConfirmation();
    await press(button);
    await advanceTimers();
    expect(screen.queryByText('Sync with this account?')).toBeNull();
    expect(screen.getByText(status)).toBeOnTheScreen();
    expect(() => cloud.getZone('account-2')).toThrow('zoneNotFound');
  });

  it('opens from the hint, and uploads again after the iCloud data was deleted', async () => {
    const { cloud, platform, runAction } = await renderSyncedApp();
    cloud.deleteZone('userDeletedZone');
    await runAction(() => platform.lifecycle.setState('foreground'));
    await press(/^iCloud data was deleted/);
    await press('Upload again');
    expect(cloud.getZone().getRecords()).toContainEqual(expect.objectContaining({ type: 'Todo' }));
  });
});

describe('the hint in a list', () => {
  it.each(['signedOut', 'full'] as const)('shows in the %s mode', async (mode) => {
    const { addTodoInMode } = await renderSyncedApp();
    await addTodoInMode(mode);
    expect(screen.getByRole('button', HINT)).toBeOnTheScreen();
  });

  it.each(['online', 'offline', 'refuse'] as const)('is absent in the %s mode', async (mode) => {
    const { addTodoInMode } = await renderSyncedApp();
    await addTodoInMode(mode);
    expect(screen.queryByRole('button', HINT)).toBeNull();
  });

  it('explains what to do, and goes away when the user turns sync off', async () => {
    const { addTodoInMode } = await renderSyncedApp();
    await addTodoInMode('signedOut');
    await press(HINT.name);
    expect(screen.getByText(/sign in to iCloud in the Settings app/)).toBeOnTheScreen();
    await press('Turn off sync');
    await advanceTimers();
    expect(screen.queryByRole('button', HINT)).toBeNull();
  });

  it('is absent for someone who has never signed in to iCloud', async () => {
    const platform = createFakePlatform();
    platform.syncStore.setMode('signedOut');
    await renderApp({ platform });
    expect(screen.queryByRole('button', HINT)).toBeNull();
  });
});

it('pulls changes in a background refresh', async () => {
  const { cloud, platform } = await renderSyncedApp();
  cloud.getZone().setRecord(encodeRecord('todos', createTodo({ title: 'From the tablet', dueDate: '2027-01-11' })));
  await act(() => platform.lifecycle.runBackgroundTask());
  expect(screen.getByRole('checkbox', { name: 'From the tablet' })).toBeOnTheScreen();
});
