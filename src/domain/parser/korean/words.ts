import type { Context } from '@/domain/parser/context';
import type { DayPart } from '@/domain/parser/expressions';
import { noSpace, notBefore } from '@/domain/parser/guards';
import { lexicon, literal, sequence } from '@/domain/parser/pattern';

/** Each of these is also an ordinary word or the start of one. */
export const weekdayInitial = lexicon<number>({ 일: 0, 월: 1, 화: 2, 수: 3, 목: 4, 금: 5, 토: 6 });

/** An initial alone. With a syllable that looks like a particle it is another word: 화분, 수도, 토의. */
export const loneWeekdayInitial = sequence(
  weekdayInitial,
  notBefore(sequence(noSpace, literal('은|도|만|로|의|이|가|과|자|치|분|용|인|중|경|내|요|야|임'))),
);

export const weekday = sequence(weekdayInitial, noSpace, '요일|욜|요날');

export const dayPart = lexicon<DayPart>({
  새벽: 'dawn',
  '아침|오전|아침 일찍|이른 아침|오전 일찍': 'morning',
  '점심|낮|점심 시간|한낮': 'midday',
  '오후|늦은 오후|오후 늦게': 'afternoon',
  '저녁|저녁 늦게|늦은 저녁|초저녁': 'evening',
  '밤|밤 늦게|늦은 밤': 'night',
});

/** Returns a test of whether the next word starts with one of `stems`, because particles and endings attach to it. */
export function createNextWordTest(stems: string): (context: Context) => boolean {
  const stemList = stems.split('|');
  return ({ nextWord }) => stemList.some((stem) => nextWord.startsWith(stem));
}
