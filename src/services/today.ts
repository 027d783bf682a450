import { addDays } from '@/domain/calendar';
import { getToday, toInstant, type Clock, type Day } from '@/domain/clock';
import { createObservable, type Observable } from './emitter';
import type { BackgroundService } from './lifecycle';

export type TodayService = BackgroundService & Observable<Day>;

/** Tracks the current day across midnight, clock changes and time-zone changes. */
export function createTodayService({ clock }: { clock: Clock }): TodayService {
  const today = createObservable(getToday(clock));
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;

  function updateDay(): void {
    const day = getToday(clock);
    const previousDay = today.getValue();
    if (day.date !== previousDay.date || day.startsAt !== previousDay.startsAt) today.setValue(day);
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(updateDay, toInstant(clock, addDays(day.date, 1), '00:00') - clock.getInstant());
  }

  return {
    getValue: today.getValue,
    subscribe: today.subscribe,
    // Timers do not run while the app is suspended.
    refresh: async () => updateDay(),
    start() {
      const unsubscribe = clock.subscribe(updateDay);
      return () => {
        unsubscribe();
        clearTimeout(midnightTimer);
      };
    },
  };
}
