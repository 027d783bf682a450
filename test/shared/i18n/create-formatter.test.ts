import type { Locale } from '@/domain/formatter';
import type { Repeat } from '@/domain/repeat';
import { createFormatter } from '@/shared/i18n/create-formatter';
import { createI18n } from '@/shared/i18n/i18n';

const buildFormatter = (language: Locale['language'], uses24HourClock = false) =>
  createFormatter(createI18n(language), { language, uses24HourClock });
const formatters = [buildFormatter('en'), buildFormatter('ko')];

it.each([
  ['00:05', '12:05 AM', '오전 12:05'],
  ['12:00', '12:00 PM', '오후 12:00'],
  ['21:30', '9:30 PM', '오후 9:30'],
])('formats the time %s', (time, ...expected) => {
  expect(formatters.map((formatter) => formatter.formatTime(time))).toEqual(expected);
});

it('follows the 24-hour setting', () => {
  expect(buildFormatter('en', true).formatTime('21:30')).toBe('21:30');
});

it.each([
  ['2027-01-10', 'Yesterday', '어제'],
  ['2027-01-15', 'Fri, Jan 15', '1월 15일 (금)'],
  ['2028-02-29', 'Feb 29, 2028', '2028년 2월 29일'],
])('formats the date %s on 2027-01-11', (date, ...expected) => {
  expect(formatters.map((formatter) => formatter.formatRelativeDate(date, '2027-01-11', 'weekdayMonthDay'))).toEqual(
    expected,
  );
});

it.each<[Repeat, string, string]>([
  [{ kind: 'weekly', weekdays: [1] }, 'Every Monday', '매주 월요일'],
  [{ kind: 'weekdaySet', weekdays: [0, 6] }, 'Sat, Sun', '매주 토, 일'],
  [{ kind: 'monthlyDay', dayOfMonth: 22 }, 'Monthly on the 22nd', '매달 22일'],
  [{ kind: 'everyNDays', interval: 3 }, 'Every 3 days', '3일마다'],
  [{ kind: 'everyNDays', interval: 14 }, 'Every 2 weeks', '2주마다'],
  [{ kind: 'monthlyLastWeekday', weekdays: [5] }, 'Last Friday of the month', '매달 마지막 금요일'],
])('formats the repeat %j', (repeat, ...expected) => {
  expect(formatters.map((formatter) => formatter.formatRepeat(repeat))).toEqual(expected);
});
