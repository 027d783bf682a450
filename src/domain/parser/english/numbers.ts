import { noSpace } from '@/domain/parser/guards';
import { integer } from '@/domain/parser/numeric';
import { lexicon, oneOf, rule, sequence, type Pattern } from '@/domain/parser/pattern';

/** Gives the words of `names` the values `first`, `first + step` and so on. */
function countFrom(first: number, names: string, step = 1): Pattern<number> {
  return lexicon(Object.fromEntries(names.split(' ').map((name, index) => [name, first + index * step])));
}

export const oneToNine = countFrom(1, 'one two three four five six seven eight nine');
const tenToNineteen = countFrom(10, 'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen');
const tens = countFrom(20, 'twenty thirty forty|fourty fifty sixty seventy eighty ninety', 10);

export const numberWord = oneOf(
  oneToNine,
  tenToNineteen,
  tens,
  rule([tens, '[-]', oneToNine], (ten, unit) => ten + unit),
);

const firstToNinth = countFrom(1, 'first second third fourth fifth sixth seventh eighth ninth');

export const ordinalWord = oneOf(
  firstToNinth,
  countFrom(10, 'tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth'),
  countFrom(20, 'twentieth thirtieth', 10),
  rule([tens, '[-]', firstToNinth], (ten, unit) => ten + unit),
);

export const ordinalInDigits = sequence(integer(1, 99), noSpace, 'st|nd|rd|th');

export const ordinal = oneOf(ordinalInDigits, ordinalWord);
