import { ENGLISH_DATES } from './english-dates';
import { ENGLISH_REPEATS } from './english-repeats';
import { ENGLISH_SENTENCES } from './english-sentences';
import { ENGLISH_TIMES } from './english-times';
import { KOREAN_DATES } from './korean-dates';
import { KOREAN_REPEATS } from './korean-repeats';
import { KOREAN_SENTENCES } from './korean-sentences';
import { KOREAN_TIMES } from './korean-times';
import type { CaseTables, ParserCase } from './parser-case';
import { RESOLUTION } from './resolution';
import { UNPARSED_LINES } from './unparsed-lines';
import { WHOLE_LINES } from './whole-lines';

export { DEFAULT_OPTIONS, getExpectedResult, type ParserCase } from './parser-case';

export const CASE_GROUPS: Record<string, CaseTables> = {
  'English dates': ENGLISH_DATES,
  'English times': ENGLISH_TIMES,
  'English repeats': ENGLISH_REPEATS,
  'English sentences': ENGLISH_SENTENCES,
  'Korean dates': KOREAN_DATES,
  'Korean times': KOREAN_TIMES,
  'Korean repeats': KOREAN_REPEATS,
  'Korean sentences': KOREAN_SENTENCES,
  resolution: RESOLUTION,
  'whole lines': WHOLE_LINES,
  'lines that stay as typed': UNPARSED_LINES,
};

export const ALL_CASES: ParserCase[] = Object.values(CASE_GROUPS).flatMap((tables) => Object.values(tables).flat());
