import type { CaseTables } from './parser-case';

export const KOREAN_REPEATS: CaseTables = {
  'basic repeat': [
    { line: '매일 은행 가기', title: '은행 가기', date: '2027-01-11', repeat: { kind: 'daily' } },
    { line: '날마다 은행 가기', title: '은행 가기', date: '2027-01-11', repeat: { kind: 'daily' } },
    { line: '아침마다 은행 가기', title: '은행 가기', date: '2027-01-12', time: '09:00', repeat: { kind: 'daily' } },
    {
      line: '매일 밤 11시 은행 가기',
      title: '은행 가기',
      date: '2027-01-11',
      time: '23:00',
      repeat: { kind: 'daily' },
    },
    { line: '평일마다 은행 가기', title: '은행 가기', date: '2027-01-11', repeat: { kind: 'weekdays' } },
    { line: '매주 월~금 은행 가기', title: '은행 가기', date: '2027-01-11', repeat: { kind: 'weekdays' } },
    {
      line: '평일 아침 7시 은행 가기',
      title: '은행 가기',
      date: '2027-01-12',
      time: '07:00',
      repeat: { kind: 'weekdays' },
    },
    {
      line: '매주 화요일 은행 가기',
      title: '은행 가기',
      date: '2027-01-12',
      repeat: { kind: 'weekly', weekdays: [2] },
    },
    { line: '화요일마다 은행 가기', title: '은행 가기', date: '2027-01-12', repeat: { kind: 'weekly', weekdays: [2] } },
    {
      line: '매달 25일 은행 가기',
      title: '은행 가기',
      date: '2027-01-25',
      repeat: { kind: 'monthlyDay', dayOfMonth: 25 },
    },
    {
      line: '매월 1일에 은행 가기',
      title: '은행 가기',
      date: '2027-02-01',
      repeat: { kind: 'monthlyDay', dayOfMonth: 1 },
    },
    {
      line: '매월 말일 은행 가기',
      title: '은행 가기',
      date: '2027-01-31',
      repeat: { kind: 'monthlyDay', dayOfMonth: 31 },
    },
  ],
  'advanced repeat': [
    {
      line: '매주 월수금 은행 가기',
      title: '은행 가기',
      date: '2027-01-11',
      repeat: { kind: 'weekdaySet', weekdays: [1, 3, 5] },
    },
    {
      line: '매주 화, 목 은행 가기',
      title: '은행 가기',
      date: '2027-01-12',
      repeat: { kind: 'weekdaySet', weekdays: [2, 4] },
    },
    {
      line: '매주 화요일과 목요일 은행 가기',
      title: '은행 가기',
      date: '2027-01-12',
      repeat: { kind: 'weekdaySet', weekdays: [2, 4] },
    },
    {
      line: '월수금 저녁 8시 은행 가기',
      title: '은행 가기',
      date: '2027-01-11',
      time: '20:00',
      repeat: { kind: 'weekdaySet', weekdays: [1, 3, 5] },
    },
    {
      line: '주말마다 은행 가기',
      title: '은행 가기',
      date: '2027-01-16',
      repeat: { kind: 'weekdaySet', weekdays: [0, 6] },
    },
    { line: '3일마다 은행 가기', title: '은행 가기', date: '2027-01-11', repeat: { kind: 'everyNDays', interval: 3 } },
    { line: '이틀마다 은행 가기', title: '은행 가기', date: '2027-01-11', repeat: { kind: 'everyNDays', interval: 2 } },
    {
      line: '사흘에 한 번씩 은행 가기',
      title: '은행 가기',
      date: '2027-01-11',
      repeat: { kind: 'everyNDays', interval: 3 },
    },
    { line: '격일 은행 가기', title: '은행 가기', date: '2027-01-11', repeat: { kind: 'everyNDays', interval: 2 } },
    { line: '격주 은행 가기', title: '은행 가기', date: '2027-01-11', repeat: { kind: 'everyNDays', interval: 14 } },
    {
      line: '격주 금요일 은행 가기',
      title: '은행 가기',
      date: '2027-01-15',
      repeat: { kind: 'everyNDays', interval: 14 },
    },
    {
      line: '매달 마지막 금요일 은행 가기',
      title: '은행 가기',
      date: '2027-01-29',
      repeat: { kind: 'monthlyLastWeekday', weekdays: [5] },
    },
  ],
  'repeat with a start': [
    { line: '내일부터 매일 은행 가기', title: '은행 가기', date: '2027-01-12', repeat: { kind: 'daily' } },
    {
      line: '다음 주부터 매주 수요일 은행 가기',
      title: '은행 가기',
      date: '2027-01-20',
      repeat: { kind: 'weekly', weekdays: [3] },
    },
  ],
};
