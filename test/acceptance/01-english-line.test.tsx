import { screen } from '@testing-library/react-native';
import { press, renderApp, submitLine } from '../support/render-app';

it('turns "tomorrow 3pm #work report" on Monday into "report", due Tuesday at 15:00 with the tag work', async () => {
  const app = await renderApp();

  await submitLine('tomorrow 3pm #work report');
  await press('Upcoming', 'tab');

  expect(app.getTodos()).toMatchObject([{ title: 'report', dueDate: '2027-01-12', dueTime: '15:00' }]);
  expect(screen.getByRole('heading', { name: 'Tomorrow, Tue, Jan 12' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'report, 3:00 PM, #work' })).toBeOnTheScreen();
});

it('lists the new tag with a count of 1', async () => {
  await renderApp();

  await submitLine('tomorrow 3pm #work report');
  await press('Tags', 'tab');

  expect(screen.getByRole('button', { name: 'work, 1 open' })).toBeOnTheScreen();
});
