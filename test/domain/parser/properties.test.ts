import fc from 'fast-check';
import { getDateParts, isValidDate } from '@/domain/calendar';
import type { ParseOptions, Span } from '@/domain/parser';
import { getFirstOccurrence } from '@/domain/repeat';
import { validateTagName } from '@/domain/tag-name';
import { ALL_CASES } from './cases';
import { parse } from './parse';

const LINES = ALL_CASES.map(({ line }) => line);
const WORDS = [...new Set(LINES.flatMap((line) => line.split(' ')))];

const validLine = fc.constantFrom(...LINES);
const word = fc.oneof(
  { arbitrary: fc.constantFrom(...WORDS), weight: 8 },
  { arbitrary: fc.nat(10_000).map(String), weight: 1 },
  { arbitrary: fc.string({ unit: 'binary', maxLength: 3 }), weight: 1 },
);
const separator = fc.constantFrom(' ', ' ', ' ', ' ', '', ', ', '-', '. ', '\n');

const anyLine = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.array(fc.tuple(word, separator), { maxLength: 8 }).map((pairs) => pairs.flat().join('')),
  fc.array(validLine, { minLength: 1, maxLength: 3 }).map((lines) => lines.join(' ')),
);

const anyOptions = fc.record({
  now: fc.date({ min: new Date(2024, 0, 1), max: new Date(2040, 0, 1), noInvalidDate: true }),
  language: fc.constantFrom('auto', 'auto', 'en', 'ko'),
  weekStart: fc.nat(6),
  isMeridiemFlipped: fc.boolean(),
});

function checkProperty(assertion: (line: string, options: Partial<ParseOptions>) => void) {
  fc.assert(fc.property(anyLine, anyOptions, assertion), { seed: 20270111, numRuns: 1500 });
}

function getLettersAndDigits(text: string) {
  return text.normalize('NFD').replace(/[^\p{L}\p{N}]/gu, '');
}

test('no string makes the parser throw', () => {
  checkProperty((line, options) => expect(() => parse(line, options)).not.toThrow());
});

test('no prefix of a valid line makes the parser throw', () => {
  const prefixes = LINES.map((line) => line.normalize('NFD')).flatMap((line) =>
    Array.from(line, (_, index) => line.slice(0, index)),
  );
  expect(() => new Set(prefixes).forEach((prefix) => parse(prefix))).not.toThrow();
});

test('spans are in range, in order and do not overlap', () => {
  checkProperty((line, options) => {
    let previousEnd = 0;
    for (const { start, end } of parse(line, options).spans) {
      expect(start).toBeGreaterThanOrEqual(previousEnd);
      expect(end).toBeGreaterThan(start);
      previousEnd = end;
    }
    expect(previousEnd).toBeLessThanOrEqual(line.length);
  });
});

test('the title has every word that is outside the spans', () => {
  checkProperty((line, options) => {
    const { title, spans } = parse(line, options);
    const remainder = spans.reduceRight((text, { start, end }) => text.slice(0, start) + text.slice(end), line);
    expect(getLettersAndDigits(title)).toBe(getLettersAndDigits(remainder));
  });
});

test('dismissing every chip gives the line back', () => {
  checkProperty((line, options) => {
    const dismissedRanges: Span[] = [];
    let result = parse(line, options);
    while (result.spans.length > 0) {
      dismissedRanges.push(...result.spans);
      result = parse(line, { ...options, dismissedRanges });
    }
    const title = line.trim().replace(/\s+/g, ' ').normalize('NFC');
    expect(result).toEqual({ title, date: null, time: null, ambiguous: false, tags: [], repeat: null, spans: [] });
  });
});

test('a recognised date is a real date and not in the past', () => {
  checkProperty((line, options) => {
    const { date } = parse(line, options);
    if (date === null) return;
    const { year, month, day } = getDateParts(date);
    expect(date).toMatch(/^\d{4}-\d\d-\d\d$/);
    expect(isValidDate(year, month, day)).toBe(true);
    expect(new Date(year, month - 1, day + 1).getTime()).toBeGreaterThan(options.now!.getTime());
  });
});

test('a recognised time is a real time and comes with a date', () => {
  checkProperty((line, options) => {
    const { date, time } = parse(line, options);
    if (time !== null) expect(`${date} ${time}`).toMatch(/^[\d-]+ ([01]\d|2[0-3]):[0-5]\d$/);
  });
});

test('a repeat is due on one of its occurrences', () => {
  checkProperty((line, options) => {
    const { date, repeat } = parse(line, options);
    if (repeat) expect(getFirstOccurrence(repeat, date!)).toBe(date);
  });
});

test('every tag has a valid name', () => {
  checkProperty((line, options) => {
    expect(parse(line, options).tags.filter(validateTagName)).toEqual([]);
  });
});
