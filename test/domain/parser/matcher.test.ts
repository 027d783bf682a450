import { createMatcher } from '@/domain/parser/matching/matcher';
import { digits, lexicon, literal, oneOf, optional, rule, type Pattern } from '@/domain/parser/pattern';
import { tokenize } from '@/domain/parser/tokenizer';

// All words are listed at load, as in the real rules, because the dictionary indexes an initial only once.
const period = lexicon({ next: 'one token', 'next week': 'two tokens', 내일: 'attached' });
const twin = oneOf(lexicon({ twin: 'first' }), lexicon({ twin: 'second' }));
const evenDays = oneOf(
  rule([digits(Number), 'days'], (count) => (count % 2 === 0 ? 'even days' : null)),
  rule([digits(Number)], () => 'number'),
);
const shorterFirst = rule([lexicon({ 이따: 'short', 이따가: 'long' }), optional(literal('가'))], (value) => value);
const longerFirst = rule([lexicon({ 이따가: 'long', 이따: 'short' }), optional(literal('가'))], (value) => value);
const lateWord = oneOf(lexicon({ quarter: 'alone' }), lexicon({ 'fiscal quarter': 'as a part' }));

function matchLine<Value>(pattern: Pattern<Value>, line: string) {
  return createMatcher(pattern)(tokenize(line).tokens, 0);
}

test('takes the longest match', () => {
  expect(matchLine(period, 'next week')).toEqual({ value: 'two tokens', end: 2 });
});

test('allows a space only where the word has one', () => {
  expect(matchLine(period, '내일')).toEqual({ value: 'attached', end: 2 });
  expect(matchLine(period, '내 일')).toBeUndefined();
});

test('prefers the earlier option of two with one length', () => {
  expect(matchLine(twin, 'twin')?.value).toBe('first');
});

test('falls back to a shorter match when build rejects the longest', () => {
  expect(matchLine(evenDays, '3 days')).toEqual({ value: 'number', end: 1 });
});

test('prefers the longer word of a list, in whichever order the list has them', () => {
  expect(matchLine(shorterFirst, '이따가')?.value).toBe('long');
  expect(matchLine(longerFirst, '이따가')?.value).toBe('long');
});

test('matches a word whose last token an earlier line had alone', () => {
  expect(matchLine(lateWord, 'quarter')?.value).toBe('alone');
  expect(matchLine(lateWord, 'fiscal quarter')?.value).toBe('as a part');
});
