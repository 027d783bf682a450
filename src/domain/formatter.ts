import type { LocalDate, LocalTime } from './calendar';
import type { Repeat } from './repeat';

/** The system's language and hour cycle. iOS restarts the app when its language changes. */
export interface Locale {
  language: 'en' | 'ko';
  uses24HourClock: boolean;
}

export type DateStyle =
  /** Sun */
  | 'shortWeekday'
  /** Sunday */
  | 'weekday'
  /** Jan 31 */
  | 'monthDay'
  /** Jan 31, 2028 */
  | 'yearMonthDay'
  /** Sun, Jan 31 */
  | 'weekdayMonthDay'
  /** Sunday, January 31 */
  | 'full';

/** Turns dates, times and repeats into text in the user's locale. */
export interface Formatter {
  readonly locale: Locale;
  formatDate(date: LocalDate, style: DateStyle): string;
  /** Yesterday, Today or Tomorrow; otherwise `date` in `style`, with the year if it differs from that of `today`. */
  formatRelativeDate(date: LocalDate, today: LocalDate, style?: 'monthDay' | 'weekdayMonthDay'): string;
  /** 3:00 PM, or 15:00. */
  formatTime(time: LocalTime): string;
  /** 3:00, or 15:00. */
  formatTimeWithoutMeridiem(time: LocalTime): string;
  /** `weekday` 0 is Sunday. */
  formatWeekday(weekday: number, style: 'shortWeekday' | 'weekday'): string;
  formatRepeat(repeat: Repeat): string;
}
