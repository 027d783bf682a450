import { MAX_LINE_LENGTH } from '@/domain/parser';
import { parse } from './parse';

describe('the AM/PM flip', () => {
  const flipped = { isMeridiemFlipped: true };

  test('moves a time with no date to tomorrow when it has passed', () => {
    expect(parse('call at 9', flipped)).toMatchObject({ date: '2027-01-12', time: '09:00', ambiguous: true });
  });

  test('keeps a named date', () => {
    expect(parse('call fri at 9', flipped)).toMatchObject({ date: '2027-01-15', time: '21:00' });
  });

  test('keeps a named date on which the time has passed', () => {
    expect(parse('call Monday at 9', flipped)).toMatchObject({ date: '2027-01-11', time: '09:00' });
  });

  test('moves a repeat to its first occurrence that is still ahead', () => {
    expect(parse('call every Monday at 9', flipped)).toMatchObject({ date: '2027-01-18', time: '09:00' });
  });

  test('does not change a time that is not ambiguous', () => {
    expect(parse('call 3pm', flipped)).toMatchObject({ time: '15:00', ambiguous: false });
  });
});

describe('language', () => {
  test('en leaves Korean in the title', () => {
    expect(parse('내일 report 3pm', { language: 'en' })).toMatchObject({ title: '내일 report', time: '15:00' });
  });

  test('ko leaves English in the title', () => {
    expect(parse('내일 report 3pm', { language: 'ko' })).toMatchObject({ title: 'report 3pm', time: null });
  });

  test.each(['en', 'ko'] as const)('%s reads dates and times in digits', (language) => {
    expect(parse('12/24 18:45 party', { language })).toMatchObject({ date: '2027-12-24', time: '18:45' });
  });
});

test.each([
  ['run tomorrow morning', '06:30'],
  ['내일 아침 달리기', '06:30'],
  ['run tonight', '21:15'],
  ['저녁에 달리기', '21:15'],
])('"%s" takes its time from the settings', (line, time) => {
  expect(parse(line, { morningTime: '06:30', eveningTime: '21:15' }).time).toBe(time);
});

describe('on Sunday 2027-01-17', () => {
  test.each([
    ['next week', 1, '2027-01-18'],
    ['next week', 0, '2027-01-24'],
    ['Tue next week', 1, '2027-01-19'],
    ['Tue next week', 0, '2027-01-26'],
    ['this weekend', 0, '2027-01-17'],
    ['next weekend', 0, '2027-01-23'],
    ['이번 주 화요일', 0, '2027-01-19'],
    ['이번 주 화요일', 1, null],
    ['in 1 business day', 1, '2027-01-18'],
  ])('"%s" with week start %i is %s', (line, weekStart, date) => {
    expect(parse(line, { now: new Date(2027, 0, 17, 10, 0), weekStart }).date).toBe(date);
  });
});

test('"Sunday this week" is the coming Sunday when the week starts on Sunday', () => {
  expect(parse('Sunday this week', { weekStart: 0 }).date).toBe('2027-01-17');
});

test('the Sunday of next weekend follows its Saturday when the week starts on Sunday', () => {
  expect(parse('다음 주말 일요일', { weekStart: 0 }).date).toBe('2027-01-24');
});

test.each([
  ['in a month', new Date(2027, 0, 31, 10, 0), '2027-02-28', null],
  ['on the 30th', new Date(2027, 0, 31, 10, 0), '2027-03-30', null],
  ['next month', new Date(2027, 11, 31, 10, 0), '2028-01-01', null],
  ['in 20 min', new Date(2027, 11, 31, 23, 50), '2028-01-01', '00:10'],
  ['밤 1시', new Date(2027, 0, 11, 0, 30), '2027-01-11', '01:00'],
  ['Feb 29', new Date(2096, 2, 1, 10, 0), '2104-02-29', null],
])('"%s" at %s crosses the calendar boundary correctly', (line, now, date, time) => {
  expect(parse(line, { now })).toMatchObject({ date, time });
});

describe('line length', () => {
  test('a line at the limit is parsed', () => {
    expect(parse(' tomorrow'.padStart(MAX_LINE_LENGTH, 'a')).date).toBe('2027-01-12');
  });

  test('a line over the limit comes back unparsed', () => {
    const line = ' tomorrow'.padStart(MAX_LINE_LENGTH + 1, 'a');
    expect(parse(line)).toMatchObject({ title: line, date: null, spans: [] });
  });
});
