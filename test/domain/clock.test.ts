import { MS_PER_HOUR } from '@/domain/calendar';
import { getMoment, getToday, toInstant } from '@/domain/clock';
import { createFakeClock } from '../fakes/fake-clock';

const newYork = createFakeClock({ timeZone: 'America/New_York' });

it.each([
  ['Asia/Seoul', '2027-01-11', '10:00'],
  ['America/Los_Angeles', '2027-01-10', '17:00'],
  ['Asia/Kathmandu', '2027-01-11', '06:45'],
])('reads 01:00 UTC on January 11 in %s as %s %s', (timeZone, date, time) => {
  expect(getMoment(createFakeClock({ timeZone }), Date.UTC(2027, 0, 11, 1))).toMatchObject({ date, time });
});

it('gives the day on which DST starts 23 hours', () => {
  expect(toInstant(newYork, '2027-03-15', '00:00') - toInstant(newYork, '2027-03-14', '00:00')).toBe(23 * MS_PER_HOUR);
});

it('moves a time that DST skips forward by the gap', () => {
  expect(getMoment(newYork, toInstant(newYork, '2027-03-14', '02:30')).time).toBe('03:30');
});

it('resolves a time that DST repeats to its first instant', () => {
  expect(toInstant(newYork, '2027-11-07', '01:30')).toBe(Date.UTC(2027, 10, 7, 5, 30));
});

it('starts a day without a midnight at 01:00', () => {
  const clock = createFakeClock({ timeZone: 'America/Santiago', localTime: '2027-09-05T12:00' });

  expect(getMoment(clock, getToday(clock).startsAt)).toMatchObject({ date: '2027-09-05', time: '01:00' });
});
