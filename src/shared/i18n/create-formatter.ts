import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import type { i18n as I18n } from 'i18next';
import {
  addDays,
  countDaysBetween,
  createDate,
  getDateParts,
  getTimeParts,
  type LocalDate,
  type LocalTime,
} from '@/domain/calendar';
import { toWallClockDate } from '@/domain/clock';
import type { DateStyle, Formatter, Locale } from '@/domain/formatter';
import type { Repeat } from '@/domain/repeat';

const DATE_LOCALES = { en: enUS, ko };
const REFERENCE_SUNDAY = '2023-01-01';

export function createFormatter(i18n: I18n, locale: Locale): Formatter {
  const t = i18n.getFixedT(null, 'format');
  const dateLocale = DATE_LOCALES[locale.language];
  const relativeDayNames = new Map([
    [-1, t('yesterday')],
    [0, t('today')],
    [1, t('tomorrow')],
  ]);

  // Lists, widgets and reminders format the same few dates and times for many to-dos.
  const cache = new Map<string, string>();
  function getCachedText(key: string, createText: () => string): string {
    const text = cache.get(key) ?? createText();
    cache.set(key, text);
    return text;
  }

  function formatDate(date: LocalDate, style: DateStyle | 'dayOfMonth'): string {
    return getCachedText(style + date, () =>
      format(toWallClockDate(date, '12:00'), t(`pattern.${style}`), { locale: dateLocale }),
    );
  }

  function formatRelativeDate(date: LocalDate, today: LocalDate, style: DateStyle = 'monthDay'): string {
    const isSameYear = getDateParts(date).year === getDateParts(today).year;
    return relativeDayNames.get(countDaysBetween(today, date)) ?? formatDate(date, isSameYear ? style : 'yearMonthDay');
  }

  function formatTimeWithoutMeridiem(time: LocalTime): string {
    return locale.uses24HourClock ? time : `${getTimeParts(time).hour % 12 || 12}${time.slice(2)}`;
  }

  function formatTime(time: LocalTime): string {
    if (locale.uses24HourClock) return time;
    return getCachedText(time, () =>
      t('timeWithMeridiem', { time: formatTimeWithoutMeridiem(time), meridiem: t(time < '12:00' ? 'am' : 'pm') }),
    );
  }

  function formatWeekday(weekday: number, style: 'shortWeekday' | 'weekday'): string {
    return formatDate(addDays(REFERENCE_SUNDAY, weekday), style);
  }

  /** Lists Sunday last, so that a weekend reads "Sat, Sun". */
  function formatWeekdays(weekdays: number[], style: 'shortWeekday' | 'weekday'): string {
    return [...weekdays]
      .sort((a, b) => (a || 7) - (b || 7))
      .map((weekday) => formatWeekday(weekday, style))
      .join(', ');
  }

  function formatRepeat(repeat: Repeat): string {
    switch (repeat.kind) {
      case 'daily':
      case 'weekdays':
        return t(`repeat.${repeat.kind}`);
      case 'weekly':
      case 'monthlyLastWeekday':
        return t(`repeat.${repeat.kind}`, { weekday: formatWeekdays(repeat.weekdays, 'weekday') });
      case 'weekdaySet':
        return t('repeat.weekdaySet', { weekdays: formatWeekdays(repeat.weekdays, 'shortWeekday') });
      case 'monthlyDay':
        return t('repeat.monthlyDay', { day: formatDate(createDate(2023, 1, repeat.dayOfMonth), 'dayOfMonth') });
      case 'everyNDays':
        return repeat.interval > 7 && repeat.interval % 7 === 0
          ? t('repeat.everyNWeeks', { weekCount: repeat.interval / 7 })
          : t('repeat.everyNDays', { dayCount: repeat.interval });
    }
  }

  return { locale, formatDate, formatRelativeDate, formatTime, formatTimeWithoutMeridiem, formatWeekday, formatRepeat };
}
