import { MS_PER_DAY } from '@/domain/calendar';
import { createTodayService } from '@/services/today';
import { createFakeClock } from '../fakes/fake-clock';

jest.useFakeTimers();

function startTodayService() {
  const clock = createFakeClock();
  const today = createTodayService({ clock });
  today.start();
  return { clock, today };
}

it('follows a clock that is set back', () => {
  const { clock, today } = startTodayService();

  clock.setLocalTime('2027-01-09T10:00');

  expect(today.getValue().date).toBe('2027-01-09');
});

it('changes the day on a refresh after the app was suspended over midnight', async () => {
  const { clock, today } = startTodayService();
  clock.advanceTime(MS_PER_DAY);

  await today.refresh();

  expect(today.getValue().date).toBe('2027-01-12');
});
