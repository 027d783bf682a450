import { noSpace } from '@/domain/parser/guards';
import { lexicon, oneOf, optional, rule } from '@/domain/parser/pattern';

const sinoUnit = lexicon<number>({ 일: 1, 이: 2, 삼: 3, 사: 4, 오: 5, 육: 6, 칠: 7, 팔: 8, 구: 9 });
const sinoTens = oneOf(
  lexicon({ 십: 10 }),
  rule([sinoUnit, noSpace, '십'], (unit) => unit * 10),
);

/** 일 to 구십구, and 백 */
export const sinoNumber = oneOf(
  sinoUnit,
  rule([sinoTens, optional(sinoUnit)], (tens, unit = 0) => tens + unit),
  lexicon({ 백: 100 }),
);

const nativeUnit = lexicon<number>({
  한: 1,
  두: 2,
  '세|석': 3,
  '네|넉': 4,
  다섯: 5,
  여섯: 6,
  일곱: 7,
  '여덟|여덜': 8,
  아홉: 9,
});
const nativeTens = lexicon<number>({ 열: 10, '스물|스무': 20, 서른: 30, 마흔: 40 });

/** 한 to 마흔아홉, in the forms that come before a counter */
export const nativeNumber = oneOf(
  nativeUnit,
  rule([nativeTens, optional(nativeUnit)], (tens, unit = 0) => tens + unit),
);
