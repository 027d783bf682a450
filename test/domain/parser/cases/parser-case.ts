import type { ParseOptions, ParseResult } from '@/domain/parser';

/** Monday 2027-01-11, 10:00. Every case is parsed with these options. */
export const DEFAULT_OPTIONS: ParseOptions = {
  now: new Date(2027, 0, 11, 10, 0),
  language: 'auto',
  morningTime: '09:00',
  eveningTime: '19:00',
  weekStart: 1,
};

/** A field that is left out is expected to be empty. */
export type ParserCase = { line: string; title: string } & Partial<Omit<ParseResult, 'spans'>>;

/** Cases by phrase family. */
export type CaseTables = Record<string, ParserCase[]>;

export function createUnparsedCases(lines: string[]): ParserCase[] {
  return lines.map((line) => ({ line, title: line }));
}

export function getExpectedResult({
  title,
  date = null,
  time = null,
  ambiguous = false,
  tags = [],
  repeat = null,
}: ParserCase): Omit<ParseResult, 'spans'> {
  return { title, date, time, ambiguous, tags, repeat };
}
