import type { TextRange } from '@/domain/parser';

/** The text of a one-line field, with what the user has corrected through its chips. */
export interface Line {
  text: string;
  /** The end of the last edit, which is where the user types. */
  cursorIndex: number;
  dismissedRanges: readonly TextRange[];
  /** The phrase whose AM/PM guess is flipped. */
  flippedRange: TextRange | null;
  dismissedDefaults: readonly ('date' | 'tag')[];
}

export const EMPTY_LINE: Line = {
  text: '',
  cursorIndex: 0,
  dismissedRanges: [],
  flippedRange: null,
  dismissedDefaults: [],
};

const PHRASE_CONTINUATION = /[\p{L}\p{N}:]/u;

/** Sets the text. A correction moves with its phrase, and is dropped when that phrase is edited. */
export function editLine(line: Line, text: string): Line {
  if (text.trim() === '') return { ...EMPTY_LINE, text };
  const moveRange = (range: TextRange): TextRange | null => findRangeAfterEdit(range, line.text, text);
  return {
    ...line,
    text,
    cursorIndex: findEditEnd(line.text, text),
    dismissedRanges: line.dismissedRanges.flatMap((range) => moveRange(range) ?? []),
    flippedRange: line.flippedRange && moveRange(line.flippedRange),
  };
}

function findEditEnd(oldText: string, newText: string): number {
  let editStart = 0;
  while (editStart < oldText.length && oldText[editStart] === newText[editStart]) editStart++;
  const maxSuffixLength = Math.min(oldText.length, newText.length) - editStart;
  let suffixLength = 0;
  while (suffixLength < maxSuffixLength && oldText.at(-1 - suffixLength) === newText.at(-1 - suffixLength))
    suffixLength++;
  return newText.length - suffixLength;
}

function findRangeAfterEdit(range: TextRange, oldText: string, newText: string): TextRange | null {
  const isEditBeforeRange = newText.endsWith(oldText.slice(range.start));
  const isEditAfterRange = newText.startsWith(oldText.slice(0, range.end));
  if (isEditAfterRange) {
    const nextCharacter = newText.charAt(range.end);
    const isExtended = nextCharacter !== oldText.charAt(range.end) && PHRASE_CONTINUATION.test(nextCharacter);
    if (!isExtended) return range;
  }
  const offset = newText.length - oldText.length;
  return isEditBeforeRange ? { start: range.start + offset, end: range.end + offset } : null;
}
