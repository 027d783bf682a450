import { screen } from '@testing-library/react-native';
import { createTodo } from '../support/records';
import { advanceTimers, press, renderApp } from '../support/render-app';
import { pickBackupText } from '../support/settings';

it('shows the error for a text file that is not a backup, and leaves the data unchanged', async () => {
  const { platform } = await renderApp({ records: { todos: [createTodo()] } });
  await press('Settings');
  await advanceTimers();
  const storedValues = new Map(platform.storage.values);

  await pickBackupText(platform, 'Shopping list\n- milk\n- eggs\n');

  expect(screen.getByRole('heading', { name: "This file isn't a valid backup" })).toBeOnTheScreen();
  expect(screen.getByText(/It wasn’t exported by Hanjul/)).toBeOnTheScreen();
  expect(platform.storage.values).toEqual(storedValues);
});
