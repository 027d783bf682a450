import type { CaseTables } from './parser-case';

export const RESOLUTION: CaseTables = {
  'next weekday is strictly after today': [
    { line: 'gym next Tue', title: 'gym', date: '2027-01-12' },
    { line: '다음 화요일 운동', title: '운동', date: '2027-01-12' },
  ],
  'next week is the following calendar week': [
    { line: 'gym Tue next week', title: 'gym', date: '2027-01-19' },
    { line: '다음 주 화요일 운동', title: '운동', date: '2027-01-19' },
  ],
  'an hour with no AM/PM is guessed': [
    { line: 'gym tomorrow at 9', title: 'gym', date: '2027-01-12', time: '09:00', ambiguous: true },
    { line: 'gym tomorrow at 6', title: 'gym', date: '2027-01-12', time: '18:00', ambiguous: true },
    { line: 'gym at 9', title: 'gym', date: '2027-01-11', time: '21:00', ambiguous: true },
    { line: 'gym at 11', title: 'gym', date: '2027-01-11', time: '11:00', ambiguous: true },
    { line: 'gym 9:30', title: 'gym', date: '2027-01-11', time: '21:30', ambiguous: true },
  ],
  'a leading zero, the 24-hour clock and a day part are not ambiguous': [
    { line: 'gym 09:30', title: 'gym', date: '2027-01-12', time: '09:30' },
    { line: 'gym 18:45', title: 'gym', date: '2027-01-11', time: '18:45' },
    { line: 'gym tonight at 8:15', title: 'gym', date: '2027-01-11', time: '20:15' },
  ],
  'a time that has passed': [
    { line: 'gym Monday 9am', title: 'gym', date: '2027-01-18', time: '09:00' },
    { line: 'gym every day 8am', title: 'gym', date: '2027-01-12', time: '08:00', repeat: { kind: 'daily' } },
    {
      line: 'gym every week 8am',
      title: 'gym',
      date: '2027-01-18',
      time: '08:00',
      repeat: { kind: 'weekly', weekdays: [1] },
    },
    { line: 'gym today 9am', title: 'gym', date: '2027-01-11', time: '09:00' },
    { line: 'gym 10am', title: 'gym', date: '2027-01-12', time: '10:00' },
  ],
  midnight: [
    { line: 'submit midnight', title: 'submit', date: '2027-01-12', time: '00:00' },
    { line: 'submit Friday midnight', title: 'submit', date: '2027-01-15', time: '23:59' },
    { line: '금요일 자정까지 제출', title: '제출', date: '2027-01-15', time: '23:59' },
  ],
  'a repeat with no day takes it from the due date': [
    { line: 'review every week', title: 'review', date: '2027-01-11', repeat: { kind: 'weekly', weekdays: [1] } },
    { line: '매주 회고', title: '회고', date: '2027-01-11', repeat: { kind: 'weekly', weekdays: [1] } },
    {
      line: 'Friday review every week',
      title: 'review',
      date: '2027-01-15',
      repeat: { kind: 'weekly', weekdays: [5] },
    },
    { line: 'rent every month', title: 'rent', date: '2027-01-11', repeat: { kind: 'monthlyDay', dayOfMonth: 11 } },
    { line: '매달 월세', title: '월세', date: '2027-01-11', repeat: { kind: 'monthlyDay', dayOfMonth: 11 } },
  ],
  'a repeat takes its most basic kind': [
    { line: 'work every Mon, Tue, Wed, Thu, Fri', title: 'work', date: '2027-01-11', repeat: { kind: 'weekdays' } },
    { line: 'stretch every 1 day', title: 'stretch', date: '2027-01-11', repeat: { kind: 'daily' } },
  ],
  'an end date does not start a repeat': [
    {
      line: 'revise every day until Friday',
      title: 'revise until Friday',
      date: '2027-01-11',
      repeat: { kind: 'daily' },
    },
    { line: '금요일까지 매일 복습', title: '금요일까지 복습', date: '2027-01-11', repeat: { kind: 'daily' } },
  ],
  'February 29': [{ line: 'party Feb 29', title: 'party', date: '2028-02-29' }],
  'two dates or two times': [
    { line: 'move meeting from Tuesday to Friday', title: 'move meeting from Tuesday', date: '2027-01-15' },
    { line: 'move call from 3pm to 5pm', title: 'move call from 3pm', date: '2027-01-11', time: '17:00' },
    { line: 'Thursday book Saturday tickets tomorrow', title: 'Thursday book Saturday tickets', date: '2027-01-12' },
    { line: 'Thursday book Saturday tickets', title: 'book Saturday tickets', date: '2027-01-14' },
    { line: 'swap Tuesday shift and Thursday shift', title: 'swap Tuesday shift and shift', date: '2027-01-14' },
    {
      line: 'Thursday book tickets tomorrow 3pm #fun',
      title: 'Thursday book tickets',
      date: '2027-01-12',
      time: '15:00',
      tags: ['fun'],
    },
    {
      line: '#fun 3pm Thursday book Saturday tickets',
      title: 'book Saturday tickets',
      date: '2027-01-14',
      time: '15:00',
      tags: ['fun'],
    },
    { line: 'Friday menu to Sam in 20 min', title: 'Friday menu to Sam', date: '2027-01-11', time: '10:20' },
  ],
};
