import { screen } from '@testing-library/react-native';
import { createRepeatRule, createTag } from '../../support/records';
import { blurField, openDetail, submitText, TODAY, typeText } from '../../support/detail';
import { advanceTimers, closeApp, launchApp, press } from '../../support/render-app';
import { pressAndSettle } from '../../support/settings';

describe('saving', () => {
  it('saves a field when it loses the focus', async () => {
    const detail = await openDetail();

    await typeText('Notes', 'As a PDF');
    await blurField('Notes');

    expect(detail.getTodo().notes).toBe('As a PDF');
  });

  it('saves every field on going back mid-edit', async () => {
    const detail = await openDetail();
    await typeText('Title', 'Annual report 4pm');
    await typeText('Notes', 'As a PDF');
    await typeText('Add a subtask', 'Proofread');

    await pressAndSettle('Back');

    expect(detail.getTodo()).toMatchObject({ title: 'Annual report', dueTime: '16:00', notes: 'As a PDF' });
    expect(detail.getSubtaskTitles()).toEqual(['Proofread']);
    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  it('keeps an edit across a relaunch after the app entered the background mid-edit', async () => {
    const detail = await openDetail();
    await typeText('Notes', 'As a PDF');

    await detail.enterBackground();
    await closeApp(detail.app);

    const relaunched = await launchApp({ platform: detail.app.platform });
    expect(relaunched.getTodos()).toMatchObject([{ notes: 'As a PDF' }]);
  });

  it('writes nothing when no text was changed', async () => {
    const detail = await openDetail({ todo: { title: 'Plan Friday' } });
    await typeText('Title', 'Plan Friday!');
    await typeText('Title', 'Plan Friday');

    await pressAndSettle('Back');

    expect(detail.getTodo()).toEqual(detail.initialTodo);
  });

  it('stores blank notes as none', async () => {
    const detail = await openDetail({ todo: { notes: 'Old' } });
    await typeText('Notes', ' \n');

    await press('Done');

    expect(detail.getTodo().notes).toBeNull();
  });

  it('copies unsaved notes to the next occurrence on a check', async () => {
    const rule = createRepeatRule({ kind: 'daily' });
    const detail = await openDetail({ todo: { repeatRuleId: rule.id }, records: { repeatRules: [rule] } });
    await typeText('Notes', 'As a PDF');

    await press('Report', 'checkbox');

    expect(detail.app.getTodos()).toMatchObject([
      { dueDate: TODAY, completedAt: expect.any(Number) },
      { dueDate: '2027-01-12', notes: 'As a PDF' },
    ]);
  });
});

describe('a sync merge while Detail is open', () => {
  it('shows in a field that is not being edited', async () => {
    const detail = await openDetail();
    await typeText('Notes', 'Mine');

    detail.mergeRemoteEdit({ title: 'Theirs', notes: 'Their notes' });

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Theirs');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Mine');
  });

  it('is not undone by an edit of another field', async () => {
    const detail = await openDetail();
    await typeText('Notes', 'Mine');
    detail.mergeRemoteEdit({ title: 'Theirs', dueTime: '18:00' });

    await pressAndSettle('Back');

    expect(detail.getTodo()).toMatchObject({ title: 'Theirs', dueTime: '18:00', notes: 'Mine' });
  });

  it('keeps its title when the local edit only added a phrase', async () => {
    const detail = await openDetail();
    await typeText('Title', 'Report tomorrow');
    detail.mergeRemoteEdit({ title: 'Theirs' });

    await press('Done');

    expect(detail.getTodo()).toMatchObject({ title: 'Theirs', dueDate: '2027-01-12' });
  });
});

describe('the title', () => {
  it('replaces only the fields that its new phrases name', async () => {
    const tag = createTag('work');
    const detail = await openDetail({ todo: { dueTime: '15:00', tagIds: [tag.id] }, records: { tags: [tag] } });

    await submitText('Title', 'Report tomorrow #finance');

    expect(detail.getTodo()).toMatchObject({ title: 'Report', dueDate: '2027-01-12', dueTime: '15:00' });
    expect(detail.getTagNames()).toEqual(['work', 'finance']);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Report');
  });

  it('keeps a phrase of the saved title as text', async () => {
    const detail = await openDetail({ todo: { title: 'Plan Friday' } });

    await submitText('Title', 'Please plan Friday');

    expect(detail.getTodo()).toMatchObject({ title: 'Please plan Friday', dueDate: TODAY });
  });

  it('keeps the phrase of a removed chip as text', async () => {
    const detail = await openDetail();
    await typeText('Title', 'Report tomorrow');

    await press('Remove Tomorrow');
    await press('Done');

    expect(detail.getTodo()).toMatchObject({ title: 'Report tomorrow', dueDate: TODAY });
  });

  it('saves a flipped time on the same date', async () => {
    const detail = await openDetail();
    await typeText('Title', 'Report at 9');

    await press('Change to 9:00 AM');
    await press('Done');

    expect(detail.getTodo()).toMatchObject({ dueDate: TODAY, dueTime: '09:00', timeAmbiguous: true });
  });
});

describe('an advanced repeat in the title, without Pro', () => {
  const TEXT = 'Report every Wed/Fri';

  it('is set after a purchase, also if the app entered the background meanwhile', async () => {
    const detail = await openDetail();
    await submitText('Title', TEXT);
    await detail.enterBackground();

    await pressAndSettle('Buy for $4.99');

    expect(detail.getTodo()).toMatchObject({ title: 'Report', dueDate: '2027-01-13' });
    expect(detail.getRepeat()).toMatchObject({ kind: 'weekdaySet', weekdays: [3, 5] });
  });

  it('leaves the date as it is when saved without the repeat', async () => {
    const detail = await openDetail();
    await submitText('Title', `Annual ${TEXT}`);

    await pressAndSettle('Save without the repeat');

    expect(detail.getTodo()).toMatchObject({ title: 'Annual Report', dueDate: TODAY, repeatRuleId: null });
  });

  it('is still typed after the Paywall is closed', async () => {
    const detail = await openDetail();
    await submitText('Title', TEXT);

    await pressAndSettle('Close');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(TEXT);
    expect(detail.getTodo()).toEqual(detail.initialTodo);
  });

  it('stays in the title as text on going back', async () => {
    const detail = await openDetail();
    await typeText('Title', TEXT);

    await pressAndSettle('Back');

    expect(detail.getTodo()).toMatchObject({ title: TEXT, dueDate: TODAY, repeatRuleId: null });
    expect(screen.getByText('That repeat needs Pro, so it stays in the title')).toBeOnTheScreen();
  });
});

describe('text that cannot be saved', () => {
  it.each([
    ['Title', '', 'Add a few words about what to do.'],
    ['Title', 'tomorrow', 'Add a few words about what to do.'],
    ['Title', '가'.repeat(501), 'Up to 500 characters fit here. This has 501.'],
    ['Add a subtask', '🙂'.repeat(201), 'Up to 200 characters fit here. This has 201.'],
    ['Notes', 'a'.repeat(100_001), 'Up to 100000 characters fit here. This has 100001.'],
  ])('stays whole in the field "%s" with a message (case %#)', async (label, text, message) => {
    const detail = await openDetail();
    await typeText(label, text);

    await press('Done');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    expect(detail.getTodo()).toEqual(detail.initialTodo);
    expect(detail.getSubtasks()).toEqual([]);
  });

  it('holds the screen when the user keeps editing', async () => {
    await openDetail();
    await typeText('Title', 'a'.repeat(501));

    await pressAndSettle('Back');
    await pressAndSettle('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('a'.repeat(501));
  });

  it('is the only text that Discard drops', async () => {
    const detail = await openDetail();
    await typeText('Title', '');
    await typeText('Notes', 'As a PDF');

    await pressAndSettle('Back');
    await pressAndSettle('Discard');

    expect(screen.queryByLabelText('Title')).toBeNull();
    expect(detail.getTodo()).toMatchObject({ title: 'Report', notes: 'As a PDF' });
  });
});

describe('Delete', () => {
  it('goes back without a question, even from an invalid title', async () => {
    const detail = await openDetail();
    await typeText('Title', '');

    await pressAndSettle('Delete to-do');

    expect(screen.queryByLabelText('Title')).toBeNull();
    expect(detail.app.getTodos()).toEqual([]);
  });

  it('is undone with the latest text and the subtasks', async () => {
    const detail = await openDetail({ subtaskTitles: ['Proofread'] });
    await typeText('Notes', 'As a PDF');
    await pressAndSettle('Delete to-do');

    await press('Undo');

    expect(detail.app.getTodos()).toMatchObject([{ title: 'Report', notes: 'As a PDF' }]);
    expect(detail.getSubtaskTitles()).toEqual(['Proofread']);
  });
});

describe('a to-do that is deleted elsewhere', () => {
  async function deleteWhileTyping() {
    const detail = await openDetail();
    await typeText('Notes', 'As a PDF');
    detail.mergeRemoteEdit({ deletedAt: detail.app.platform.clock.getInstant() });
    await advanceTimers();
    return detail;
  }

  it('says so and shows the typed text', async () => {
    await deleteWhileTyping();

    expect(screen.getByRole('heading', { name: 'This to-do was deleted' })).toBeOnTheScreen();
    expect(screen.getByText('As a PDF')).toBeOnTheScreen();
  });

  it('is restored with the typed text', async () => {
    const detail = await deleteWhileTyping();

    await press('Restore to-do');

    expect(detail.getTodo()).toMatchObject({ deletedAt: null, notes: 'As a PDF' });
  });

  it('asks before going back loses the typed text', async () => {
    const detail = await deleteWhileTyping();

    await pressAndSettle('Back');

    expect(screen.getByRole('heading', { name: 'Discard your edit?' })).toBeOnTheScreen();
    expect(detail.app.getTodos()).toEqual([]);
  });
});
