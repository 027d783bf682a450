import { screen } from '@testing-library/react-native';
import type { WidgetList } from '../../dev/widgets/widget-content';
import { createWidgetExtension } from '../../dev/widgets/widget-extension';
import { createTodo } from '../support/records';
import { advanceTimers, closeApp, renderApp } from '../support/render-app';

const todos = ['Stand-up', 'Report', 'Call mom'].map((title, sortIndex) =>
  createTodo({ title, sortIndex, dueDate: '2027-01-11' }),
);

/** Closes the app and taps the first circle of a Today widget that shows three items. */
async function tapFirstCircle() {
  const app = await renderApp({ records: { todos } });
  await closeApp(app);
  const { platform } = app;
  const extension = createWidgetExtension(platform.appGroup, platform.clock);
  const getItems = () => (extension.getContent({ kind: 'today' }) as WidgetList).items;
  extension.toggleItem(getItems()[0]);
  return { platform, getItems };
}

it('strikes the tapped item through in the widget while the app is closed', async () => {
  const { getItems } = await tapFirstCircle();

  expect(getItems()).toMatchObject([
    { title: 'Stand-up', isCompleted: true },
    { title: 'Report', isCompleted: false },
    { title: 'Call mom', isCompleted: false },
  ]);
});

it('shows the item completed and struck through in Today when the app opens', async () => {
  const { platform } = await tapFirstCircle();

  await renderApp({ platform });
  await advanceTimers();

  expect(screen.getByRole('checkbox', { name: 'Stand-up' })).toBeChecked();
  expect(screen.getByText('Stand-up')).toHaveStyle({ textDecorationLine: 'line-through' });
  expect(screen.getByRole('checkbox', { name: 'Report' })).not.toBeChecked();
});
