import {
  createTime,
  fromEpochDay,
  getDateParts,
  getTimeParts,
  MS_PER_DAY,
  MS_PER_MINUTE,
  toEpochDay,
  type LocalDate,
  type LocalTime,
} from './calendar';

/** Milliseconds since the Unix epoch. */
export type Instant = number;

/**
 * The only source of the current time and time zone. Hermes keeps the old zone in `Date` after the user travels,
 * so no other code reads `Date.now()` or the local offset.
 */
export interface Clock {
  getInstant(): Instant;
  /** Returns the minutes by which local time is ahead of UTC at `instant`. */
  getUtcOffset(instant: Instant): number;
  /** Calls `listener` when the system time or the time zone changes. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

/** An instant with its local date and time. */
export interface Moment {
  instant: Instant;
  date: LocalDate;
  time: LocalTime;
}

/** A local date with its first instant. */
export interface Day {
  date: LocalDate;
  startsAt: Instant;
}

export function getMoment(clock: Clock, instant: Instant = clock.getInstant()): Moment {
  const wallClockMs = instant + clock.getUtcOffset(instant) * MS_PER_MINUTE;
  const wallClock = new Date(wallClockMs);
  return {
    instant,
    date: fromEpochDay(Math.floor(wallClockMs / MS_PER_DAY)),
    time: createTime(wallClock.getUTCHours(), wallClock.getUTCMinutes()),
  };
}

export function getMinuteOfDay(time: LocalTime): number {
  const { hour, minute } = getTimeParts(time);
  return hour * 60 + minute;
}

/** Returns the milliseconds from 1970-01-01 00:00 to `date` and `time`, without a time zone. */
export function toWallClockMs(date: LocalDate, time: LocalTime): number {
  return toEpochDay(date) * MS_PER_DAY + getMinuteOfDay(time) * MS_PER_MINUTE;
}

/** A time that DST repeats resolves to its first instant; a time that DST skips moves forward by the gap. */
export function toInstant(clock: Clock, date: LocalDate, time: LocalTime): Instant {
  const wallClockMs = toWallClockMs(date, time);
  const applyOffset = (offset: number): Instant => wallClockMs - offset * MS_PER_MINUTE;
  const isInEffect = (offset: number): boolean => clock.getUtcOffset(applyOffset(offset)) === offset;
  const offsetBefore = clock.getUtcOffset(wallClockMs - MS_PER_DAY);
  const offsetAfter = clock.getUtcOffset(wallClockMs + MS_PER_DAY);
  return applyOffset([offsetBefore, offsetAfter].find(isInEffect) ?? offsetBefore);
}

export function getToday(clock: Clock): Day {
  const { date } = getMoment(clock);
  return { date, startsAt: toInstant(clock, date, '00:00') };
}

/** Returns a `Date` whose local getters give `date` and `time`, for functions that read a `Date` as local time. */
export function toWallClockDate(date: LocalDate, time: LocalTime): Date {
  const { year, month, day } = getDateParts(date);
  const { hour, minute } = getTimeParts(time);
  return new Date(year, month - 1, day, hour, minute);
}
