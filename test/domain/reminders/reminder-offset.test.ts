import { NO_REMINDER } from '@/domain/records';
import { getReminderOffset } from '@/domain/reminders/reminder-offset';

it.each([
  ['a timed to-do by default', '2027-01-12', '15:00', null, 0],
  ['an untimed to-do by default', '2027-01-12', null, null, null],
  ['a timed to-do with an offset', '2027-01-12', '15:00', 30, 30],
  ['an untimed to-do with an offset', '2027-01-12', null, 0, 0],
  ['a to-do whose reminder is off', '2027-01-12', '15:00', NO_REMINDER, null],
  ['a to-do without a date', null, null, 15, null],
])('returns the effective offset of %s', (_, dueDate, dueTime, reminderOffsetMin, expected) => {
  expect(getReminderOffset({ dueDate, dueTime, reminderOffsetMin })).toBe(expected);
});
