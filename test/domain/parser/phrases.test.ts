import { ALL_CASES, CASE_GROUPS, getExpectedResult } from './cases';
import { parse } from './parse';

describe.each(Object.entries(CASE_GROUPS))('%s', (_group, tables) => {
  describe.each(Object.entries(tables))('%s', (_family, cases) => {
    test.each(cases)('$line', (parserCase) => {
      expect(parse(parserCase.line)).toEqual({ ...getExpectedResult(parserCase), spans: expect.any(Array) });
    });
  });
});

describe('every case gives the same schedule and title', () => {
  const toFullWidth = (character: string) => String.fromCharCode(character.charCodeAt(0) + 0xfee0);
  const normalize = (text: string) =>
    text
      .normalize('NFKC')
      .replaceAll('’', "'")
      .toLowerCase()
      .replace(/[.,]+$/, '');

  function summarize(line: string) {
    const { title, tags, date, time, ambiguous, repeat } = parse(line);
    return {
      title: normalize(title),
      tags: tags.map(normalize),
      date,
      time,
      ambiguous,
      repeat,
    };
  }

  test.each<[string, (line: string) => string]>([
    ['in upper case', (line) => line.toUpperCase()],
    ['with extra spaces', (line) => ` ${line.replaceAll(' ', '  ')} `],
    ['with a final period', (line) => (/[.!]$/.test(line) ? line : `${line}.`)],
    ['with a final comma', (line) => (/[.!]$/.test(line) ? line : `${line},`)],
    ['with curly apostrophes', (line) => line.replaceAll("'", '’')],
    ['with full-width digits and ＃', (line) => line.replace(/[\d#]/g, toFullWidth)],
    ['with decomposed Hangul', (line) => line.normalize('NFD')],
  ])('%s', (_name, transform) => {
    for (const { line } of ALL_CASES) expect(summarize(transform(line))).toEqual(summarize(line));
  });
});
