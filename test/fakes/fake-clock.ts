import { tzOffset } from '@date-fns/tz';
import { toInstant, type Clock } from '@/domain/clock';
import { createEmitter } from '@/services/emitter';

export interface FakeClock extends Clock {
  /** Sets the local time, given as `YYYY-MM-DDTHH:mm`, and notifies subscribers. */
  setLocalTime(localTime: string): void;
  /** Keeps the instant, changes the IANA time zone and notifies subscribers. */
  setTimeZone(timeZone: string): void;
  /** Lets time pass without a notification. */
  advanceTime(durationMs: number): void;
}

interface FakeClockOptions {
  localTime?: string;
  timeZone?: string;
  /** Makes the clock run: it advances by the difference between calls of this function. */
  getElapsedMs?: () => number;
}

/** By default the clock stands still at 10:00 on Monday 2027-01-11 in Seoul. */
export function createFakeClock({
  localTime = '2027-01-11T10:00',
  timeZone = 'Asia/Seoul',
  getElapsedMs = () => 0,
}: FakeClockOptions = {}): FakeClock {
  const { subscribe, emit } = createEmitter();
  let currentTimeZone = timeZone;
  let origin = 0;

  const clock: FakeClock = {
    subscribe,
    getInstant: () => origin + getElapsedMs(),
    getUtcOffset: (instant) => tzOffset(currentTimeZone, new Date(instant)),
    setLocalTime(value) {
      origin = toInstant(clock, value.slice(0, 10), value.slice(11, 16)) - getElapsedMs();
      emit();
    },
    setTimeZone(value) {
      currentTimeZone = value;
      emit();
    },
    advanceTime(durationMs) {
      origin += durationMs;
    },
  };
  clock.setLocalTime(localTime);
  return clock;
}
