import { screen } from '@testing-library/react-native';
import { createFakeClock } from '../fakes/fake-clock';
import { createFakePlatform } from '../fakes/fake-platform';
import { press, renderApp, submitLine, typeLine } from '../support/render-app';

const renderAppAt2pm = () =>
  renderApp({ platform: createFakePlatform({ clock: createFakeClock({ localTime: '2027-01-11T14:00' }) }) });

it('shows "call mom at 9", typed at 14:00, as 9:00 PM today with a flip control', async () => {
  await renderAppAt2pm();

  await typeLine('call mom at 9');

  expect(screen.getByRole('button', { name: 'Remove Today' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove 9:00 PM' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Change to 9:00 AM' })).toBeOnTheScreen();
});

it('changes it to 9:00 AM tomorrow with one tap', async () => {
  const app = await renderAppAt2pm();
  await typeLine('call mom at 9');

  await press('Change to 9:00 AM');

  expect(screen.getByRole('button', { name: 'Remove Tomorrow' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove 9:00 AM' })).toBeOnTheScreen();
  await submitLine('call mom at 9');
  expect(app.getTodos()).toMatchObject([
    { title: 'call mom', dueDate: '2027-01-12', dueTime: '09:00', timeAmbiguous: true },
  ]);
});
