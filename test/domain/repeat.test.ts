import { createWeekdayRepeat, getFirstOccurrence, getNextOccurrence, type Repeat } from '@/domain/repeat';

const DAY_31: Repeat = { kind: 'monthlyDay', dayOfMonth: 31 };
const LAST_FRIDAY: Repeat = { kind: 'monthlyLastWeekday', weekdays: [5] };
const MON_WED_FRI: Repeat = { kind: 'weekdaySet', weekdays: [1, 3, 5] };
const EVERY_3_DAYS: Repeat = { kind: 'everyNDays', interval: 3 };

describe('getNextOccurrence', () => {
  it.each<[Repeat, string, string]>([
    [{ kind: 'daily' }, '2027-12-31', '2028-01-01'],
    [{ kind: 'daily' }, '2028-02-28', '2028-02-29'],
    [{ kind: 'weekdays' }, '2027-01-15', '2027-01-18'],
    [{ kind: 'weekly', weekdays: [2] }, '2027-01-12', '2027-01-19'],
    [MON_WED_FRI, '2027-01-11', '2027-01-13'],
    [MON_WED_FRI, '2027-01-15', '2027-01-18'],
    [DAY_31, '2027-01-31', '2027-02-28'],
    [DAY_31, '2027-02-28', '2027-03-31'],
    [DAY_31, '2028-01-31', '2028-02-29'],
    [DAY_31, '2100-01-31', '2100-02-28'],
    [DAY_31, '2027-12-31', '2028-01-31'],
    [EVERY_3_DAYS, '2027-02-27', '2027-03-02'],
    [LAST_FRIDAY, '2027-01-29', '2027-02-26'],
    [LAST_FRIDAY, '2027-03-26', '2027-04-30'],
  ])('follows %j from %s to %s', (repeat, dueDate, expected) => {
    expect(getNextOccurrence(repeat, dueDate, dueDate)).toBe(expected);
  });

  it('skips missed occurrences but not that of the completion day', () => {
    expect(getNextOccurrence({ kind: 'daily' }, '2027-01-05', '2027-01-11')).toBe('2027-01-11');
  });

  it('counts from the due date after an early completion', () => {
    expect(getNextOccurrence({ kind: 'daily' }, '2027-01-15', '2027-01-11')).toBe('2027-01-16');
  });

  it.each([
    ['2027-01-08', '2027-01-10'],
    ['2027-01-10', '2027-01-10'],
    ['2027-01-11', '2027-01-13'],
  ])('keeps the phase of everyNDays from January 1 when completed on %s', (completionDate, expected) => {
    expect(getNextOccurrence(EVERY_3_DAYS, '2027-01-01', completionDate)).toBe(expected);
  });
});

it.each<[Repeat, string]>([
  [{ kind: 'weekly', weekdays: [1] }, '2027-01-11'],
  [{ kind: 'weekly', weekdays: [0] }, '2027-01-17'],
  [{ kind: 'monthlyDay', dayOfMonth: 10 }, '2027-02-10'],
  [LAST_FRIDAY, '2027-01-29'],
])('starts %j from Monday January 11 on %s', (repeat, expected) => {
  expect(getFirstOccurrence(repeat, '2027-01-11')).toBe(expected);
});

it.each([
  [[2], { kind: 'weekly', weekdays: [2] }],
  [[5, 1, 3, 1], MON_WED_FRI],
  [[1, 2, 3, 4, 5], { kind: 'weekdays' }],
  [[0, 1, 2, 3, 4, 5, 6], { kind: 'daily' }],
])('creates the most basic repeat for the weekdays %j', (weekdays, expected) => {
  expect(createWeekdayRepeat(weekdays)).toEqual(expected);
});
