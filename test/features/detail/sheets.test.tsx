import { screen } from '@testing-library/react-native';
import { NO_REMINDER } from '@/domain/records';
import { openDetail, submitText, TODAY, typeText } from '../../support/detail';
import { createRepeatRule, createTag } from '../../support/records';
import { press } from '../../support/render-app';
import { pressAndSettle } from '../../support/settings';

async function chooseOption(rowName: RegExp, optionName: string | RegExp) {
  await pressAndSettle(rowName);
  await pressAndSettle(optionName, 'radio');
}

describe('When', () => {
  const FIELD = 'Type a date or time';

  it.each([
    ['Today', TODAY],
    ['Tomorrow', '2027-01-12'],
    ['Next week', '2027-01-18'],
  ])('moves the date to %s and keeps the time', async (title, expectedDate) => {
    const detail = await openDetail({ todo: { dueDate: '2027-01-14', dueTime: '15:00' } });

    await chooseOption(/^When/, new RegExp(`^${title}`));

    expect(detail.getTodo()).toMatchObject({ dueDate: expectedDate, dueTime: '15:00' });
  });

  describe('No date', () => {
    const rule = createRepeatRule({ kind: 'daily' });
    const todo = { dueDate: TODAY, dueTime: '21:00', timeAmbiguous: true, repeatRuleId: rule.id, reminderOffsetMin: 5 };

    it('also removes the time, the repeat and the reminder', async () => {
      const detail = await openDetail({ todo, records: { repeatRules: [rule] } });

      await chooseOption(/^When/, 'No date');

      expect(detail.getTodo()).toMatchObject({
        dueDate: null,
        dueTime: null,
        timeAmbiguous: false,
        repeatRuleId: null,
        reminderOffsetMin: null,
      });
    });

    it('can be undone', async () => {
      const detail = await openDetail({ todo, records: { repeatRules: [rule] } });
      await chooseOption(/^When/, 'No date');

      await press('Undo');

      expect(detail.getTodo()).toMatchObject(todo);
      expect(detail.getRepeat()).toMatchObject({ deletedAt: null });
    });
  });

  it('reads a typed line with the parser', async () => {
    await openDetail();
    await pressAndSettle(/^When/);

    await submitText(FIELD, '금요일 오후 3시');

    expect(screen.getByRole('button', { name: 'When, Fri, Jan 15, 3:00 PM' })).toBeOnTheScreen();
  });

  it('says so when a line has no date or time', async () => {
    const detail = await openDetail();
    await pressAndSettle(/^When/);

    await submitText(FIELD, 'whenever');

    expect(screen.getByText(/^That isn’t a date or time/)).toBeOnTheScreen();
    expect(detail.getTodo()).toEqual(detail.initialTodo);
  });

  it('opens the Paywall for a typed advanced repeat', async () => {
    const detail = await openDetail();
    await pressAndSettle(/^When/);

    await submitText(FIELD, 'every Wed/Fri 4pm');
    await pressAndSettle('Save without the repeat');

    expect(detail.getTodo()).toMatchObject({ dueDate: TODAY, dueTime: '16:00', repeatRuleId: null });
  });

  it('clears the time and keeps the date', async () => {
    const detail = await openDetail({ todo: { dueTime: '21:00', timeAmbiguous: true } });
    await pressAndSettle(/^When/);

    await press('Clear the time, 9:00 PM');

    expect(detail.getTodo()).toMatchObject({ dueDate: TODAY, dueTime: null, timeAmbiguous: false });
  });

  it('flips an ambiguous time', async () => {
    const detail = await openDetail({ todo: { dueTime: '21:00', timeAmbiguous: true } });
    await pressAndSettle(/^When/);

    await press('Change to 9:00 AM');

    expect(detail.getTodo()).toMatchObject({ dueDate: TODAY, dueTime: '09:00', timeAmbiguous: true });
  });

  it('offers no flip for a time that is not ambiguous', async () => {
    await openDetail({ todo: { dueTime: '21:00' } });

    await pressAndSettle(/^When/);

    expect(screen.queryByRole('button', { name: /^Change to/ })).toBeNull();
  });
});

describe('Repeat', () => {
  it.each([
    ['Every day', { kind: 'daily' }, TODAY],
    ['Weekdays', { kind: 'weekdays' }, TODAY],
    ['Every Monday', { kind: 'weekly', weekdays: [1] }, TODAY],
    ['Monthly on the 11th', { kind: 'monthlyDay', dayOfMonth: 11 }, TODAY],
    ['Last Monday of the month', { kind: 'monthlyLastWeekday', weekdays: [1] }, '2027-01-25'],
  ])('sets "%s" and its first date on an undated to-do', async (title, expectedRepeat, expectedDate) => {
    const detail = await openDetail({ todo: { dueDate: null }, isPro: true });

    await chooseOption(/^Repeat/, title);

    expect(detail.getRepeat()).toMatchObject(expectedRepeat);
    expect(detail.getTodo().dueDate).toBe(expectedDate);
  });

  it('sets chosen days', async () => {
    const detail = await openDetail({ isPro: true });
    await chooseOption(/^Repeat/, 'On chosen days');

    for (const day of ['Monday', 'Friday', 'Wednesday']) await press(day, 'checkbox');
    await press('Set repeat');

    expect(detail.getRepeat()).toMatchObject({ kind: 'weekdaySet', weekdays: [3, 5] });
    expect(detail.getTodo().dueDate).toBe('2027-01-13');
  });

  it('needs at least one chosen day', async () => {
    await openDetail({ isPro: true });
    await chooseOption(/^Repeat/, 'On chosen days');

    await press('Monday', 'checkbox');

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Set repeat' })).toBeDisabled();
  });

  it('steps from a typed interval', async () => {
    const detail = await openDetail({ isPro: true });
    await chooseOption(/^Repeat/, 'Every few days');

    await typeText('Number of days', '44');
    await press('More days');
    await press('Set repeat');

    expect(detail.getRepeat()).toMatchObject({ kind: 'everyNDays', interval: 45 });
  });

  it('completes the choice of an advanced repeat after a purchase', async () => {
    const detail = await openDetail();
    await chooseOption(/^Repeat/, 'Every few days, Pro');
    await pressAndSettle('Set repeat');

    await pressAndSettle('Buy for $4.99');

    expect(detail.getRepeat()).toMatchObject({ kind: 'everyNDays', interval: 2 });
  });

  it('changes nothing when the Paywall is closed', async () => {
    const detail = await openDetail();
    await chooseOption(/^Repeat/, 'Last Monday of the month, Pro');

    await pressAndSettle('Close');

    expect(detail.getTodo()).toEqual(detail.initialTodo);
  });

  it('lets a user without Pro remove an advanced repeat, and keeps the date', async () => {
    const rule = createRepeatRule({ kind: 'everyNDays', interval: 3 });
    const detail = await openDetail({ todo: { repeatRuleId: rule.id }, records: { repeatRules: [rule] } });

    await chooseOption(/^Repeat/, 'Never');

    expect(detail.getTodo()).toMatchObject({ dueDate: TODAY, repeatRuleId: null });
  });
});

describe('Tags', () => {
  const FIELD = 'Find or create a tag';
  const [home, work] = [createTag('home'), createTag('work')];

  async function openTags() {
    const detail = await openDetail({ todo: { tagIds: [work.id] }, records: { tags: [home, work] } });
    await pressAndSettle(/^Tags, #work/);
    return detail;
  }

  it('adds and removes existing tags', async () => {
    const detail = await openTags();

    await press('home', 'checkbox');
    await press('work', 'checkbox');

    expect(detail.getTagNames()).toEqual(['home']);
  });

  it('creates a tag', async () => {
    const detail = await openTags();

    await typeText(FIELD, '#장보기');
    await press('Create #장보기');

    expect(detail.getTagNames()).toEqual(['work', '장보기']);
  });

  it('reuses a tag whose name differs only in case', async () => {
    const detail = await openTags();

    await submitText(FIELD, 'HOME');

    expect(detail.getTodo().tagIds).toEqual([work.id, home.id]);
  });

  it.each([
    ['two words', 'A tag name can’t have spaces or # in it.'],
    ['a'.repeat(31), 'A tag name can have up to 30 characters.'],
  ])('refuses the name "%s" with a message', async (name, message) => {
    const detail = await openTags();

    await submitText(FIELD, name);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(detail.getTagNames()).toEqual(['work']);
  });
});

describe('Reminder', () => {
  it.each([
    ['None', NO_REMINDER],
    ['At the time', null],
    ['5 min before', 5],
    ['1 hour before', 60],
    ['1 day before', 1440],
  ])('stores "%s" on a timed to-do as the offset %s', async (title, expectedOffset) => {
    const detail = await openDetail({ todo: { dueTime: '15:00' } });

    await chooseOption(/^Reminder/, title);

    expect(detail.getTodo().reminderOffsetMin).toBe(expectedOffset);
  });

  it('schedules the reminder of an untimed to-do from the untimed reminder time', async () => {
    const { app } = await openDetail({ todo: { dueDate: '2027-01-12' } });

    await chooseOption(/^Reminder/, 'On the day');

    expect(app.platform.notifier.pendingReminders).toMatchObject([{ fireDate: '2027-01-12', fireTime: '09:00' }]);
  });

  it('sends an undated to-do to the When sheet', async () => {
    await openDetail({ todo: { dueDate: null } });
    await pressAndSettle(/^Reminder/);

    await pressAndSettle('Choose a date');

    expect(screen.getByRole('heading', { name: 'When' })).toBeOnTheScreen();
  });

  it('offers the permission prompt for a reminder that was not set on this device', async () => {
    const { app } = await openDetail({ todo: { dueTime: '15:00' } });

    await pressAndSettle('Allow notifications');

    expect(app.platform.notifier.pendingReminders).toMatchObject([{ fireTime: '15:00' }]);
  });
});
