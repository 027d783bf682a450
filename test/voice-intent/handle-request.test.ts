import { addDays } from '@/domain/calendar';
import { SYSTEM_REMINDER_LIMIT } from '@/domain/reminders/reminder';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { handleRequest } from '@/voice-intent';
import { createSnapshotText, createVoiceRequest } from '../support/voice';

const KOREAN = { locale: { language: 'ko', uses24HourClock: false } };
const PRO = { snapshotText: createSnapshotText({ proUnlocked: true }) };

const sendLine = (text, fields = {}) => JSON.parse(handleRequest(JSON.stringify(createVoiceRequest(text, fields))));
const getInput = (response) => JSON.parse(response.entryText).input;

describe('the queue entry', () => {
  it('holds the parsed line', () => {
    expect(getInput(sendLine('tomorrow 3pm #work report'))).toEqual({
      title: 'report',
      date: '2027-01-12',
      time: '15:00',
      ambiguous: false,
      tags: ['work'],
      repeat: null,
    });
  });

  it('is due today if the line has no date', () => {
    expect(getInput(sendLine('buy milk')).date).toBe('2027-01-11');
  });

  it('counts from the local date', () => {
    expect(getInput(sendLine('report tomorrow', { utcOffset: -480 })).date).toBe('2027-01-11');
  });

  it('uses the parser settings of the snapshot', () => {
    const snapshotText = createSnapshotText({ parseSettings: { ...DEFAULT_SETTINGS, morningTime: '06:30' } });
    expect(getInput(sendLine('run tomorrow morning', { snapshotText })).time).toBe('06:30');
  });

  it.each([
    ['missing', undefined],
    ['damaged', '{"version":1,"parseSe'],
    ['of another version', '{"version":2}'],
  ])('uses the default settings if the snapshot is %s', (_, snapshotText) => {
    expect(getInput(sendLine('run tomorrow morning', { snapshotText })).time).toBe('09:00');
  });
});

describe('an advanced repeat', () => {
  const line = 'gym every Mon/Wed/Fri';

  it('is saved with Pro', () => {
    expect(getInput(sendLine(line, PRO)).repeat).toEqual({ kind: 'weekdaySet', weekdays: [1, 3, 5] });
  });

  it('is left out without Pro', () => {
    expect(getInput(sendLine(line))).toMatchObject({ title: 'gym', date: '2027-01-11', repeat: null });
  });

  it('is reported as left out, on screen and in speech', () => {
    expect(sendLine(line).confirmation).toMatchObject({
      headline: 'Added for today. That repeat needs Pro, so it won’t repeat.',
      spokenText: 'Added “gym” for today. That repeat needs Pro, so it won’t repeat.',
      repeatLabel: null,
    });
  });
});

describe('the intent asks again', () => {
  it.each(['', '  ', 'tomorrow 3pm #work'])('for the line %j, which has no title', (text) => {
    expect(sendLine(text)).toEqual({ status: 'needsText', prompt: expect.stringContaining('didn’t catch') });
  });

  it.each([501, 5000])('for a title of %i characters', (length) => {
    expect(sendLine('a'.repeat(length))).toEqual({ status: 'needsText', prompt: expect.stringContaining('too long') });
  });
});

describe('the confirmation', () => {
  it('has the parsed summary', () => {
    expect(sendLine('tomorrow 3pm #work report').confirmation).toEqual({
      headline: 'Added for tomorrow at 3:00 PM.',
      spokenText: 'Added “report” for tomorrow at 3:00 PM. Tagged work.',
      title: 'report',
      dueLabel: 'Tomorrow 3:00 PM',
      repeatLabel: null,
      tags: [{ name: 'work', colorIndex: 1 }],
      warning: null,
    });
  });

  it.each([
    ['rent on Jan 31', {}, 'Added “rent” for Sunday, January 31.'],
    ['visa on Jan 3', {}, 'Added “visa” for Jan 3, 2028.'],
    ['stretch every day', {}, 'Added “stretch” for today. Repeat: Every day.'],
    ['call at 6pm', { locale: { language: 'en', uses24HourClock: true } }, 'Added “call” for today at 18:00.'],
    ['내일 오후 3시 #장보기 우유', KOREAN, '‘우유’, 내일 오후 3:00 할 일로 추가했어요. 장보기 태그를 붙였어요.'],
    ['$t(added) {{when}} $& "x"', {}, 'Added “$t(added) {{when}} $& "x"” for today.'],
  ])('speaks %j', (text, fields, expected) => {
    expect(sendLine(text, fields).confirmation.spokenText).toBe(expected);
  });

  it('shows an existing tag in its own spelling and colour', () => {
    const snapshotText = createSnapshotText({ tags: [{ id: 'a', name: 'Work', colorIndex: 5, omittedCount: 0 }] });
    expect(sendLine('report #work', { snapshotText }).confirmation.tags).toEqual([{ name: 'Work', colorIndex: 5 }]);
  });
});

describe('the reminders', () => {
  const getFireDates = (response) => response.reminders.scheduled.map(({ fireDate }) => fireDate);

  it.each(['buy milk', 'stand-up today 9am', 'stand-up today 10am'])('are empty for %j', (text) => {
    expect(sendLine(text).reminders).toEqual({ cancelledIds: [], scheduled: [] });
  });

  it('include the next occurrences of a repeat', () => {
    expect(getFireDates(sendLine('bins every Tuesday 8pm')).slice(0, 2)).toEqual(['2027-01-12', '2027-01-19']);
  });

  it('replace the latest pending one when the system limit is reached', () => {
    const pendingReminders = Array.from({ length: SYSTEM_REMINDER_LIMIT }, (_, index) => ({
      id: `pending-${index}`,
      fireDate: addDays('2027-01-12', index),
      fireTime: '09:00',
    }));

    expect(sendLine('report tomorrow 3pm', { pendingReminders }).reminders).toMatchObject({
      cancelledIds: ['pending-63'],
      scheduled: [{ title: 'report' }],
    });
  });

  it.each([
    ['denied', 'Reminders are off in system settings'],
    ['notDetermined', 'To allow reminders, set one in Hanjul'],
  ])('are replaced by a warning when the permission is %s', (permission, warning) => {
    expect(sendLine('report tomorrow 3pm', { permission })).toMatchObject({
      reminders: { scheduled: [] },
      confirmation: { warning },
    });
  });

  it('cause no warning for a to-do that has none', () => {
    expect(sendLine('buy milk', { permission: 'denied' }).confirmation.warning).toBeNull();
  });
});
