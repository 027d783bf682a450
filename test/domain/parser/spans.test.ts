import type { Span } from '@/domain/parser';
import { parse } from './parse';

function getSpanTexts(line: string) {
  return parse(line).spans.map(({ kind, start, end }) => [kind, line.slice(start, end)]);
}

function parseWithout(line: string, kind: Span['kind']) {
  return parse(line, { dismissedRanges: parse(line).spans.filter((span) => span.kind === kind) });
}

describe('spans', () => {
  test('include the preposition', () => {
    expect(getSpanTexts('call by Friday at 9')).toEqual([
      ['date', 'by Friday'],
      ['time', 'at 9'],
    ]);
  });

  test('include the particle', () => {
    expect(getSpanTexts('매주 화요일 오후 3시에 회의')).toEqual([
      ['repeat', '매주 화요일'],
      ['time', '오후 3시에'],
    ]);
  });

  test('mark every occurrence of a tag', () => {
    expect(getSpanTexts('mow #Yard #yard,')).toEqual([
      ['tag', '#Yard'],
      ['tag', '#yard'],
    ]);
  });

  test('count UTF-16 units of the text as typed', () => {
    const tomorrow = '내일'.normalize('NFD');
    expect(getSpanTexts(`🎉 ${tomorrow} 파티`)).toEqual([['date', tomorrow]]);
  });
});

test('the title is composed', () => {
  expect(parse('내일 파티'.normalize('NFD')).title).toBe('파티');
});

describe('dismissal', () => {
  test('of the date keeps the time', () => {
    expect(parseWithout('call tomorrow at 9', 'date')).toMatchObject({
      title: 'call tomorrow',
      date: '2027-01-11',
      time: '21:00',
    });
  });

  test('of the time keeps the date', () => {
    expect(parseWithout('call tomorrow at 9', 'time')).toMatchObject({
      title: 'call at 9',
      date: '2027-01-12',
      time: null,
    });
  });

  test('of the date keeps a time that counted only beside it', () => {
    expect(parseWithout('call tomorrow at 9 Sam', 'date').time).toBe('21:00');
  });

  test('of the time does not bring back the default time of "tonight"', () => {
    expect(parseWithout('call tonight at 8', 'time')).toMatchObject({ date: '2027-01-11', time: null });
  });

  test('of the winning date lets the other date win', () => {
    expect(parseWithout('Thursday book tickets tomorrow', 'date')).toMatchObject({
      title: 'book tickets tomorrow',
      date: '2027-01-14',
    });
  });

  test('of a repeat does not turn its weekday into a date', () => {
    expect(parseWithout('gym every Tuesday', 'repeat')).toMatchObject({ title: 'gym every Tuesday', date: null });
  });

  test('of part of a phrase dismisses all of it', () => {
    expect(parse('Thursday next week', { dismissedRanges: [{ start: 0, end: 8 }] }).spans).toEqual([]);
  });

  test('of a tag does not turn its name into a date', () => {
    expect(parseWithout('plan #tomorrow', 'tag')).toMatchObject({ title: 'plan #tomorrow', date: null, tags: [] });
  });
});
