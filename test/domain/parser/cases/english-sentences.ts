import type { CaseTables } from './parser-case';

export const ENGLISH_SENTENCES: CaseTables = {
  'a bare hour or ordinal before a pronoun, verb or adverb': [
    { line: 'meet at 4 okay?', title: 'meet okay?', date: '2027-01-11', time: '16:00', ambiguous: true },
    {
      line: 'dinner at 7 sounds good',
      title: 'dinner sounds good',
      date: '2027-01-11',
      time: '19:00',
      ambiguous: true,
    },
    { line: 'the 15th works for me', title: 'works for me', date: '2027-01-15' },
    { line: 'away on the 27th unfortunately', title: 'away unfortunately', date: '2027-01-27' },
  ],
  'a proposal or an announcement': [
    { line: 'how about Friday', title: 'how about', date: '2027-01-15' },
    { line: 'what about 3pm', title: 'what about', date: '2027-01-11', time: '15:00' },
    { line: 'as of March 1 park outside', title: 'park outside', date: '2027-03-01' },
    { line: 'prices rise from next month', title: 'prices rise', date: '2027-02-01' },
    { line: 'meet the deadline of March 3', title: 'meet the deadline of', date: '2027-03-03' },
  ],
  'a particle or adverb that belongs to the verb': [
    { line: 'stop by tomorrow', title: 'stop by', date: '2027-01-12' },
    { line: 'drop by at 5', title: 'drop by', date: '2027-01-11', time: '17:00', ambiguous: true },
    { line: 'be around Thursday', title: 'be around', date: '2027-01-14' },
    { line: 'leave early tomorrow', title: 'leave early', date: '2027-01-12' },
    { line: 'work late tonight', title: 'work late', date: '2027-01-11', time: '19:00' },
  ],
  'a date as calendars and notices write it': [
    { line: 'demo Thu 21', title: 'demo', date: '2027-01-21' },
    { line: 'demo Thu 21 at 3pm', title: 'demo', date: '2027-01-21', time: '15:00' },
    { line: 'audit the week of March 8', title: 'audit', date: '2027-03-08' },
    { line: 'visa on 12 Feb 28', title: 'visa', date: '2028-02-12' },
    { line: 'book room 12 Feb 28', title: 'book room 12', date: '2027-02-28' },
  ],
  'a spoken period or offset': [
    { line: 'reply by the end of today', title: 'reply', date: '2027-01-11' },
    { line: "menu by week's end", title: 'menu', date: '2027-01-15' },
    { line: "reconcile at month's end", title: 'reconcile', date: '2027-01-31' },
    { line: 'call sometime this week', title: 'call', date: '2027-01-15' },
    { line: 'check in a day or two', title: 'check', date: '2027-01-12' },
    { line: 'payday two weeks on Friday', title: 'payday', date: '2027-01-29' },
    { line: 'renew in a hundred and twenty days', title: 'renew', date: '2027-05-11' },
  ],
  'a spoken time': [
    { line: 'dinner tomorrow 6', title: 'dinner', date: '2027-01-12', time: '18:00', ambiguous: true },
    { line: 'twenty to nine tonight film', title: 'film', date: '2027-01-11', time: '20:40' },
    { line: 'set an alarm for 6', title: 'set an alarm', date: '2027-01-11', time: '18:00', ambiguous: true },
    { line: 'run at 7 in the am', title: 'run', date: '2027-01-12', time: '07:00' },
    { line: 'tea tomorrow mid-afternoon', title: 'tea', date: '2027-01-12', time: '15:00' },
    { line: 'train tomorrow at 650', title: 'train', date: '2027-01-12', time: '18:50', ambiguous: true },
  ],
  'a repeat in shorthand': [
    {
      line: 'gym Mon Wed Fri 6pm',
      title: 'gym',
      date: '2027-01-11',
      time: '18:00',
      repeat: { kind: 'weekdaySet', weekdays: [1, 3, 5] },
    },
    { line: 'gym every M/W/F', title: 'gym', date: '2027-01-11', repeat: { kind: 'weekdaySet', weekdays: [1, 3, 5] } },
    {
      line: 'cleaner alternate Wednesdays',
      title: 'cleaner',
      date: '2027-01-13',
      repeat: { kind: 'everyNDays', interval: 14 },
    },
  ],
};
