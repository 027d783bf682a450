import { act, screen } from '@testing-library/react-native';
import { createFakePlatform } from '../fakes/fake-platform';
import { openDetail } from '../support/detail';
import { advanceTimers, closeApp, launchApp, press } from '../support/render-app';
import { pressAndSettle } from '../support/settings';

const WARNING = 'Reminders are off in system settings';

async function openWithDeniedPermission() {
  const platform = createFakePlatform();
  platform.notifier.setPermission('denied');
  return openDetail({ platform, todo: { dueDate: '2027-01-12' } });
}

async function setReminder() {
  await pressAndSettle(/^Reminder/);
  await pressAndSettle('15 min before', 'radio');
}

it('shows the warning only once a reminder is set', async () => {
  await openWithDeniedPermission();
  expect(screen.queryByText(WARNING)).toBeNull();

  await setReminder();

  expect(screen.getByText(WARNING)).toBeOnTheScreen();
});

it('still saves the to-do with its reminder', async () => {
  const { app } = await openWithDeniedPermission();

  await setReminder();
  await closeApp(app);

  const relaunched = await launchApp({ platform: app.platform });
  expect(relaunched.getTodos()).toMatchObject([{ reminderOffsetMin: 15 }]);
});

it('shows the warning when the user declines the first prompt', async () => {
  const { app } = await openDetail({ todo: { dueDate: '2027-01-12' } });
  app.platform.notifier.promptAnswer = 'denied';

  await setReminder();

  expect(screen.getByText(WARNING)).toBeOnTheScreen();
});

it('links to the system settings', async () => {
  const { app } = await openWithDeniedPermission();
  await setReminder();

  await press('Open Settings');

  expect(app.platform.notifier.settingsOpenCount).toBe(1);
});

it('clears the warning and schedules the reminder when the permission returns', async () => {
  const { app } = await openWithDeniedPermission();
  await setReminder();

  app.platform.notifier.setPermission('granted');
  act(() => app.platform.lifecycle.setState('foreground'));
  await advanceTimers();

  expect(screen.queryByText(WARNING)).toBeNull();
  expect(app.platform.notifier.pendingReminders).toMatchObject([{ fireDate: '2027-01-12', fireTime: '08:45' }]);
});
