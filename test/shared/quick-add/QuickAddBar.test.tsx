import { act, fireEvent, screen } from '@testing-library/react-native';
import * as rowDetails from '@/shared/todo-list/use-row-details';
import { createTag, createTodo } from '../../support/records';
import { advanceTimers, getBarField, press, renderApp, submitLine, typeLine } from '../../support/render-app';

it('gives a line without a date to Today, with no toast', async () => {
  await renderApp();

  await submitLine('buy milk');

  expect(screen.getByRole('checkbox', { name: 'buy milk' })).toBeOnTheScreen();
  expect(screen.queryByText(/^Added/)).not.toBeOnTheScreen();
});

it('removes the chips after a submit', async () => {
  await renderApp();

  await submitLine('buy milk 3pm');

  expect(screen.queryByRole('button', { name: /^Remove/ })).not.toBeOnTheScreen();
});

it('keeps the words of a dismissed chip in the title', async () => {
  const app = await renderApp();
  await typeLine('read tomorrow');

  await press('Remove Tomorrow');
  await press('Add');

  expect(app.getTodos()).toMatchObject([{ title: 'read tomorrow', dueDate: '2027-01-11' }]);
});

it.each([
  ['movie tomorrow', 'Added to Tomorrow'],
  ['movie friday', 'Added to Friday'],
  ['movie Mar 3', 'Added to Mar 3'],
])('says where "%s" went', async (text, expected) => {
  await renderApp();

  await submitLine(text);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('undoes an add, with the tag that it created', async () => {
  const app = await renderApp();
  await submitLine('movie friday #fun');

  await press('Undo');
  await press('Tags', 'tab');

  expect(app.getTodos()).toEqual([]);
  expect(screen.getByText('No tags yet')).toBeOnTheScreen();
});

it.each([
  ['an empty title', 'tomorrow 3pm #work', 'Add a few words about what to do.'],
  ['a title over 500 characters', 'a'.repeat(501), 'A title can have up to 500 characters. This one has 501.'],
  ['a line over 2,000 characters', 'a'.repeat(2001), /^This line is too long/],
])('refuses %s and says why', async (_, text, expected) => {
  const app = await renderApp();

  await submitLine(text);

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(app.getTodos()).toEqual([]);
});

it('saves the whole last syllable when Return arrives before its change event', async () => {
  const app = await renderApp();
  await typeLine('내일 우ㅇ');

  fireEvent(getBarField(), 'submitEditing', { nativeEvent: { text: '내일 우유' } });
  await advanceTimers(0);

  expect(app.getTodos()).toMatchObject([{ title: '우유' }]);
  expect(getBarField()).toHaveDisplayValue('');
});

it('never writes typed text back to the field', async () => {
  await renderApp();

  await typeLine('내이');

  expect(getBarField().props).toMatchObject({ defaultValue: '' });
  expect(getBarField()).not.toHaveProp('value');
});

it('completes a tag from a suggestion', async () => {
  await renderApp({ records: { tags: [createTag('groceries')] } });
  await typeLine('milk #gr');

  await press('Use #groceries');

  expect(getBarField()).toHaveDisplayValue('milk #groceries ');
});

it('saves an advanced repeat at once with Pro', async () => {
  const app = await renderApp({ isPro: true });

  await submitLine('gym every Mon/Wed/Fri');

  expect(app.getTodos()).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'gym, Mon, Wed, Fri' })).toBeOnTheScreen();
});

it('adds one to-do when the line is submitted twice before the Paywall appears', async () => {
  const app = await renderApp();
  const text = 'gym every Mon/Wed/Fri';
  await typeLine(text);
  const { onSubmitEditing } = getBarField().props;

  await act(async () => [1, 2].forEach(() => onSubmitEditing({ nativeEvent: { text } })));
  await press('Save without the repeat');

  expect(app.getTodos()).toHaveLength(1);
});

it("hides an earlier add's toast when the Paywall opens", async () => {
  await renderApp();
  await submitLine('dentist tomorrow');

  await submitLine('gym every Mon/Wed/Fri');

  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});

it('hides the toast 6 seconds after the add, across a change of tab', async () => {
  await renderApp();
  await submitLine('dentist tomorrow');
  await advanceTimers(4000);
  await press('Tags', 'tab');

  await advanceTimers(2000);

  expect(screen.queryByText('Added to Tomorrow')).not.toBeOnTheScreen();
});

describe('rows that re-render', () => {
  // Every render of a row calls this hook with the row's to-do.
  const renderRow = jest.spyOn(rowDetails, 'useRowDetails');
  const getRenderedTitles = () => [...new Set(renderRow.mock.calls.map(([todo]) => todo.title))];

  beforeEach(async () => {
    const todos = ['first', 'second', 'third'].map((title, sortIndex) =>
      createTodo({ title, sortIndex, dueDate: '2027-01-11' }),
    );
    await renderApp({ records: { todos } });
    await advanceTimers();
    renderRow.mockClear();
  });

  it('are none for a keystroke', async () => {
    await typeLine('call tomorrow');

    expect(screen.getByRole('button', { name: 'Remove Tomorrow' })).toBeOnTheScreen();
    expect(getRenderedTitles()).toEqual([]);
  });

  it('are only the new one for an add', async () => {
    await submitLine('fourth #new');

    expect(getRenderedTitles()).toEqual(['fourth']);
  });

  it('are only the checked one for a check', async () => {
    await press('second', 'checkbox');
    await advanceTimers();

    expect(getRenderedTitles()).toEqual(['second']);
  });
});
