import { act, fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { MS_PER_DAY } from '@/domain/calendar';
import { createRepeatRule, createTodo } from '../../support/records';
import { advanceTimers, getBarField, press, renderApp, runAccessibilityAction } from '../../support/render-app';

const renderOneTodo = () =>
  renderApp({ records: { todos: [createTodo({ title: 'Call mom', dueDate: '2027-01-11' })] } });

it('lists an overdue to-do with its date and counts it as left', async () => {
  await renderApp({ records: { todos: [createTodo({ title: 'Return books', dueDate: '2027-01-10' })] } });

  expect(screen.getByRole('heading', { name: 'Overdue' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Return books, Yesterday' })).toBeOnTheScreen();
  expect(screen.getByText('Monday, January 11 · 1 left')).toBeOnTheScreen();
});

it('pauses a checked row, then moves it to Completed', async () => {
  await renderOneTodo();

  await press('Call mom', 'checkbox');
  expect(screen.queryByRole('heading', { name: /^Completed/ })).not.toBeOnTheScreen();
  await advanceTimers();

  expect(screen.getByRole('heading', { name: 'Completed, 1' })).toBeOnTheScreen();
  expect(screen.getByText('All done for today')).toBeOnTheScreen();
});

it('plays a haptic on check and none on uncheck', async () => {
  const { platform } = await renderOneTodo();

  await press('Call mom', 'checkbox');
  await press('Call mom', 'checkbox');

  expect(screen.getByRole('checkbox', { name: 'Call mom' })).not.toBeChecked();
  expect(platform.haptics.impactCount).toBe(1);
});

it('moves a row to tomorrow', async () => {
  const app = await renderOneTodo();

  await runAccessibilityAction('Call mom', 'Tomorrow');

  expect(app.getTodos()).toMatchObject([{ dueDate: '2027-01-12' }]);
});

it('deletes a row and brings it back with Undo', async () => {
  await renderOneTodo();

  await runAccessibilityAction('Call mom', 'Delete');
  expect(screen.getByText('Nothing for today')).toBeOnTheScreen();
  await press('Undo');

  expect(screen.getByRole('checkbox', { name: 'Call mom' })).toBeOnTheScreen();
});

it('says that deleting a repeating to-do ends the repeat', async () => {
  const rule = createRepeatRule({ kind: 'daily' });
  const todo = createTodo({ title: 'Vitamins', dueDate: '2027-01-11', repeatRuleId: rule.id });
  await renderApp({ records: { todos: [todo], repeatRules: [rule] } });

  await runAccessibilityAction(/^Vitamins/, 'Delete');

  expect(screen.getByText('Deleted, and it won’t repeat')).toBeOnTheScreen();
});

it('changes the day with the time zone and keeps the due date', async () => {
  const app = await renderOneTodo();

  act(() => app.platform.clock.setTimeZone('America/Los_Angeles'));

  expect(screen.getByText('Sunday, January 10')).toBeOnTheScreen();
  expect(app.getTodos()).toMatchObject([{ dueDate: '2027-01-11' }]);
});

it('changes the day on returning from a night in the background', async () => {
  const { platform } = await renderOneTodo();

  platform.clock.advanceTime(MS_PER_DAY);
  await act(async () => platform.lifecycle.setState('foreground'));

  expect(screen.getByRole('heading', { name: 'Overdue' })).toBeOnTheScreen();
});

describe('when empty', () => {
  const focusField = jest.mocked((TextInput as unknown as { prototype: { focus(): void } }).prototype.focus);
  beforeEach(() => focusField.mockClear());

  it('focuses the bar on arrival', async () => {
    await renderApp();

    expect(focusField).toHaveBeenCalledTimes(1);
  });

  it('does not reopen a keyboard that the user dismissed', async () => {
    await renderApp();
    fireEvent(getBarField(), 'blur');

    await press('Upcoming', 'tab');
    await press('Today', 'tab');

    expect(focusField).toHaveBeenCalledTimes(1);
  });

  it('puts a tapped example into the bar', async () => {
    await renderApp();

    await press('call mom at 9');

    expect(getBarField()).toHaveDisplayValue('call mom at 9');
  });
});
