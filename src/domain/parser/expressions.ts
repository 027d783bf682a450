// What the rules of both languages produce and the resolver reads. No expression depends on the current date.
import type { LocalDate } from '@/domain/calendar';
import type { Repeat } from '@/domain/repeat';
import type { Condition } from './context';
import type { TextRange } from './types';

export type DayPart = 'dawn' | 'morning' | 'midday' | 'afternoon' | 'evening' | 'night';

/** As a day of the month or as the ordinal of a weekday. */
export const LAST = -1;

export interface Duration {
  months?: number;
  days?: number;
  businessDays?: number;
  minutes?: number;
}

/** With no field, the first month in which the day is still ahead. */
export interface MonthExpression {
  /** 1 to 12. */
  month?: number;
  year?: number;
  yearOffset?: number;
  monthOffset?: number;
}

export type DayInMonth = number | { ordinal: number; weekday: number };

interface Qualifiers {
  /** For words that also have another meaning: where in a line they count. */
  requires?: Condition;
  /** Gives the time, or settles AM/PM: "tonight", "every morning", "3 in the afternoon". */
  dayPart?: DayPart;
}

export type DateExpression = Qualifiers &
  (
    | ({ type: 'offset'; from?: DateExpression } & Duration)
    | { type: 'weekday'; weekday: number; modifier?: 'this' | 'next' }
    /** With no `weekday`, the first day of the week. */
    | { type: 'week'; weekOffset: number; weekday?: number }
    /** With no `weekday`, Saturday. */
    | { type: 'weekend'; weekOffset: number; weekday?: number }
    | { type: 'endOfWeek'; weekOffset: number }
    | ({ type: 'dayInMonth'; day: DayInMonth } & MonthExpression)
  );

export interface ClockTime {
  hour: number;
  /** Negative in "quarter to five". */
  minute: number;
  /** `24h` marks an hour with a leading zero. */
  meridiem?: 'am' | 'pm' | '24h';
}

export type TimeExpression = Qualifiers &
  (({ type: 'clock' } & ClockTime) | { type: 'dayPart' } | { type: 'offset'; minutes: number });

/** `sameWeekday` and `sameDayOfMonth` take their day from the due date. */
export type RepeatExpression = Qualifiers & {
  repeat: Repeat | { kind: 'sameWeekday' } | { kind: 'sameDayOfMonth' };
  /** "Every other Tuesday" is every 14 days from a Tuesday. */
  startWeekday?: number;
};

export type Meaning = {
  /** The phrase includes a preposition or particle of time. */
  hasMarker?: boolean;
  /** The phrase names an end ("until Friday"), so it cannot start a repeat. */
  isEndDate?: boolean;
} & (
  | { kind: 'date'; expression: DateExpression }
  | { kind: 'time'; expression: TimeExpression }
  | { kind: 'repeat'; expression: RepeatExpression }
  /** Looks like a schedule but stays in the title, whole: "every year", "last Friday". */
  | { kind: 'excluded'; expression?: undefined }
);

export const EXCLUDED: Meaning = { kind: 'excluded', expression: undefined };

export type Phrase = Meaning &
  TextRange & {
    /** Token indices. `endIndex` is exclusive. */
    firstIndex: number;
    endIndex: number;
    /** Set on a date phrase after recognition. */
    resolvedDate: LocalDate | null;
  };
