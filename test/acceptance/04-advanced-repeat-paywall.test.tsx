import { screen } from '@testing-library/react-native';
import { advanceTimers, renderApp, submitLine, typeLine } from '../support/render-app';
import { pressAndSettle } from '../support/settings';

const LINE = 'gym every Mon/Wed/Fri';

it('shows a free user a Pro chip for "gym every Mon/Wed/Fri"', async () => {
  await renderApp();

  await typeLine(LINE);

  expect(screen.getByRole('button', { name: 'This repeat needs Pro' })).toBeOnTheScreen();
});

it('opens the Paywall on submit and adds nothing', async () => {
  const app = await renderApp();

  await submitLine(LINE);

  expect(screen.getByRole('heading', { name: 'Hanjul Pro' })).toBeOnTheScreen();
  expect(app.getTodos()).toEqual([]);
});

it('adds the to-do with its repeat after a purchase', async () => {
  const app = await renderApp();
  await submitLine(LINE);
  await advanceTimers();

  await pressAndSettle('Buy for $4.99');

  expect(app.getTodos()).toMatchObject([{ title: 'gym' }]);
  expect([...app.services.store.getState().records.repeatRules.values()]).toMatchObject([
    { kind: 'weekdaySet', weekdays: [1, 3, 5] },
  ]);
  expect(screen.queryByRole('heading', { name: 'Hanjul Pro' })).toBeNull();
});

it('saves without the repeat', async () => {
  const app = await renderApp();
  await submitLine(LINE);

  await pressAndSettle('Save without the repeat');

  expect(app.getTodos()).toMatchObject([{ title: 'gym', repeatRuleId: null }]);
});

it('keeps the typed line when the Paywall is closed', async () => {
  const app = await renderApp();
  await submitLine(LINE);

  await pressAndSettle('Close');

  expect(screen.getByRole('button', { name: 'This repeat needs Pro' })).toBeOnTheScreen();
  expect(app.getTodos()).toEqual([]);
});
