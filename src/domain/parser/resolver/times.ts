// Times are minutes from the start of the due date here. A night can run past `MINUTES_PER_DAY`.
import { createTime, getTimeParts, MINUTES_PER_DAY, type LocalTime } from '@/domain/calendar';
import { type ClockTime, type DayPart } from '@/domain/parser/expressions';
import type { ParseOptions } from '@/domain/parser/types';

export const MINUTES_PER_HALF_DAY = 12 * 60;

const FIRST_MORNING_HOUR = 7;

/** A day part settles AM/PM by covering the 12 hours from this hour: at night, 11 is 23:00 and 1 is 25:00. */
const FIRST_HOURS: Record<DayPart, number> = { dawn: 0, morning: 0, midday: 9, afternoon: 12, evening: 13, night: 18 };

function toMinutes(time: LocalTime): number {
  const { hour, minute } = getTimeParts(time);
  return hour * 60 + minute;
}

export function toLocalTime(minutes: number): LocalTime {
  return createTime(Math.floor(minutes / 60) % 24, minutes % 60);
}

export function getDayPartMinutes(dayPart: DayPart, { morningTime, eveningTime }: ParseOptions): number {
  const times = {
    dawn: '06:00',
    morning: morningTime,
    midday: '12:00',
    afternoon: '15:00',
    evening: eveningTime,
    night: eveningTime,
  };
  return toMinutes(times[dayPart]);
}

function getSettledHour({ hour, meridiem }: ClockTime, dayPart: DayPart | undefined): number | null {
  if (hour > 12) return hour;
  if (meridiem || hour === 0) {
    const hourOfDay = meridiem === '24h' ? hour : (hour % 12) + (meridiem === 'pm' ? 12 : 0);
    if (dayPart === 'night' && hourOfDay < 6) return hourOfDay + 24;
    // "오후 03:30" has a leading zero but is not on the 24-hour clock.
    if (meridiem !== '24h' || !dayPart) return hourOfDay;
  }
  if (!dayPart) return null;
  const firstHour = dayPart === 'night' && hour === 5 ? 17 : FIRST_HOURS[dayPart];
  return firstHour + ((hour - firstHour + 24) % 12);
}

/** Returns null if the time could be AM or PM. */
export function getSettledMinutes(clock: ClockTime, dayPart: DayPart | undefined): number | null {
  const hour = getSettledHour(clock, dayPart);
  if (hour === null) return null;
  const minutes = hour * 60 + clock.minute;
  return minutes < 0 ? minutes + MINUTES_PER_DAY : minutes;
}

/** Hours 7 to 11 are AM if that is later than `elapsedMinutes`. All other hours are PM. */
export function guessMinutes({ hour, minute }: ClockTime, elapsedMinutes: number): number {
  const morningMinutes = (hour * 60 + minute) % MINUTES_PER_HALF_DAY;
  const isMorning = morningMinutes >= FIRST_MORNING_HOUR * 60 && morningMinutes > elapsedMinutes;
  return isMorning ? morningMinutes : morningMinutes + MINUTES_PER_HALF_DAY;
}
