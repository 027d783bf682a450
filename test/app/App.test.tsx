import { act, screen } from '@testing-library/react-native';
import { createFakePlatform } from '../fakes/fake-platform';
import { createTag, createTodo } from '../support/records';
import { advanceTimers, closeApp, press, renderApp, submitLine } from '../support/render-app';

async function createPlatformWithTodo() {
  const app = await renderApp();
  await submitLine('buy milk');
  await closeApp(app);
  return app.platform;
}

it('shows the same to-dos after a relaunch', async () => {
  await renderApp({ platform: await createPlatformWithTodo() });

  expect(screen.getByRole('checkbox', { name: 'buy milk' })).toBeOnTheScreen();
});

it('shows a failed write until a retry saves it', async () => {
  const { platform } = await renderApp();
  platform.storage.failsWrites = true;
  await submitLine('buy milk');
  expect(screen.getByText(/aren’t saved yet/)).toBeOnTheScreen();

  platform.storage.failsWrites = false;
  await press('Try again');

  expect(screen.queryByText(/aren’t saved yet/)).not.toBeOnTheScreen();
  expect([...platform.storage.values.values()].join()).toContain('buy milk');
});

describe('a failed read', () => {
  it('shows an error screen and writes nothing', async () => {
    const platform = await createPlatformWithTodo();
    const writeCount = platform.storage.writes.length;
    platform.storage.failsReads = true;

    await renderApp({ platform });
    await advanceTimers();

    expect(screen.getByText('Couldn’t open your to-dos')).toBeOnTheScreen();
    expect(platform.storage.writes).toHaveLength(writeCount);
  });

  it('is retried from that screen', async () => {
    const platform = await createPlatformWithTodo();
    platform.storage.failsReads = true;
    await renderApp({ platform });

    platform.storage.failsReads = false;
    await press('Try again');

    expect(screen.getByRole('checkbox', { name: 'buy milk' })).toBeOnTheScreen();
  });
});

describe('a link', () => {
  const tag = createTag('work');
  const todo = createTodo({ title: 'Send the report', tagIds: [tag.id] });
  const records = { tags: [tag], todos: [todo] };

  it('opens Detail from a cold start', async () => {
    const platform = createFakePlatform();
    platform.links.openUrl(`hanjul://todo/${todo.id}`);

    await renderApp({ platform, records });

    expect(screen.getByDisplayValue('Send the report')).toBeOnTheScreen();
  });

  it("opens a tag's list", async () => {
    const { platform } = await renderApp({ records });

    await act(async () => platform.links.openUrl(`hanjul://tag/${tag.id}?add=1`));

    expect(screen.getByPlaceholderText('Add to #work')).toBeOnTheScreen();
  });

  it('returns to Today from another screen', async () => {
    const { platform } = await renderApp({ records });
    await press('Tags', 'tab');
    await press('Settings');

    await act(async () => platform.links.openUrl('hanjul://today?add=1'));

    expect(screen.getByText('Nothing for today')).toBeOnTheScreen();
  });

  it('is ignored when it is not one of the app', async () => {
    const { platform } = await renderApp({ records });

    await act(async () => platform.links.openUrl('hanjul://todo/%zz/..'));

    expect(screen.getByText('Nothing for today')).toBeOnTheScreen();
  });
});
