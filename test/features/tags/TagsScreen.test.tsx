import { act, fireEvent, screen } from '@testing-library/react-native';
import { deleteTag } from '@/domain/tags';
import { createTag, createTodo } from '../../support/records';
import {
  advanceTimers,
  press,
  renderApp,
  runAccessibilityAction,
  submitLine,
  typeLine,
  getBarField,
} from '../../support/render-app';

const work = createTag('work');
const home = createTag('home');
const todos = [work, home].map((tag) => createTodo({ title: `For ${tag.name}`, tagIds: [tag.id] }));

async function renderTags() {
  const app = await renderApp({ records: { tags: [work, home], todos } });
  await press('Tags', 'tab');
  return app;
}

describe('the tag editor', () => {
  async function openEditor() {
    const app = await renderTags();
    await runAccessibilityAction('work, 1 open', 'Edit tag');
    return app;
  }

  async function pressAndClose(name: string) {
    await press(name);
    await advanceTimers();
  }

  it('renames a tag', async () => {
    await openEditor();

    fireEvent.changeText(screen.getByLabelText('Tag name'), '#office ');
    await pressAndClose('Save');

    expect(screen.getByRole('button', { name: 'office, 1 open' })).toBeOnTheScreen();
  });

  it("changes a tag's colour", async () => {
    const app = await openEditor();

    await press('Red', 'radio');
    await pressAndClose('Save');

    expect(app.services.store.getState().records.tags.get(work.id)?.colorIndex).toBe(4);
  });

  it('explains an invalid name and blocks Save', async () => {
    await openEditor();

    fireEvent.changeText(screen.getByLabelText('Tag name'), 'day job');

    expect(screen.getByText('A tag name can’t have spaces or # in it.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('offers to merge into a tag with the same name', async () => {
    await openEditor();

    fireEvent.changeText(screen.getByLabelText('Tag name'), 'HOME');
    await pressAndClose('Merge into #home');

    expect(screen.getByRole('button', { name: 'home, 2 open' })).toBeOnTheScreen();
    expect(screen.getByText('1 tag')).toBeOnTheScreen();
  });

  it('deletes a tag and restores it on its to-dos with Undo', async () => {
    await openEditor();

    await pressAndClose('Delete tag');
    expect(screen.getByText('1 tag')).toBeOnTheScreen();
    await press('Undo');

    expect(screen.getByRole('button', { name: 'work, 1 open' })).toBeOnTheScreen();
  });
});

describe('the tag list', () => {
  it('gives its tag to a new line', async () => {
    await renderTags();
    await press('work, 1 open');

    await submitLine('book a room');

    expect(screen.getByRole('checkbox', { name: 'book a room' })).toBeOnTheScreen();
    expect(screen.getByText('2 open')).toBeOnTheScreen();
  });

  it('keeps an unsubmitted line after going back', async () => {
    await renderTags();
    await press('work, 1 open');
    await typeLine('book a room');

    await press('Back');
    await press('work, 1 open');

    expect(getBarField()).toHaveDisplayValue('book a room');
  });

  it('says so when its tag is deleted elsewhere', async () => {
    const { store, clock } = (await renderTags()).services;
    await press('work, 1 open');

    await act(async () => store.commit({ changes: deleteTag(store.getState().records, work.id, clock.getInstant()) }));

    expect(screen.getByText('This tag was deleted')).toBeOnTheScreen();
  });
});
