import { screen } from '@testing-library/react-native';
import { createTodo } from '../../support/records';
import { press, renderApp, submitLine } from '../../support/render-app';

async function renderUpcoming(dueDates: (string | null)[]) {
  const app = await renderApp({
    records: { todos: dueDates.map((dueDate) => createTodo({ title: `Due ${dueDate}`, dueDate })) },
  });
  await press('Upcoming', 'tab');
  return app;
}

it('groups by day with No date last', async () => {
  await renderUpcoming([null, '2027-01-31', '2027-01-15', '2027-01-12']);

  const labels = screen.getAllByRole('heading').flatMap((heading) => heading.props['aria-label'] ?? []);
  expect(labels).toEqual(['Tomorrow, Tue, Jan 12', 'Friday, Jan 15', 'Jan 31, Sunday', 'No date']);
});

it('shows the to-dos past 60 days when Later is expanded', async () => {
  await renderUpcoming(['2027-06-01']);
  expect(screen.queryByText('Due 2027-06-01')).not.toBeOnTheScreen();

  await press('Later, 1');

  expect(screen.getByRole('button', { name: 'Due 2027-06-01, Jun 1' })).toBeOnTheScreen();
});

it('saves a line without a date under No date', async () => {
  const app = await renderUpcoming([]);

  await submitLine('learn to sail');

  expect(app.getTodos()).toMatchObject([{ dueDate: null }]);
  expect(screen.getByRole('heading', { name: 'No date' })).toBeOnTheScreen();
});
