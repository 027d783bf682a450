import type { TextRange } from '@/domain/parser';

/** The text of a one-line field, with what the user has corrected through its chips. */
export interface Line {
  text: string;
  dismissedRanges: readonly TextRange[];
  /** The phrase whose AM/PM guess is flipped. */
  flippedRange: TextRange | null;
  dismissedDefaults: readonly ('date' | 'tag')[];
}

export const EMPTY_LINE: Line = { text: '', dismissedRanges: [], flippedRange: null, dismissedDefaults: [] };

const PHRASE_CONTINUATION = /[\p{L}\p{N}:]/u;

/** Sets the text. A correction moves with its phrase, and is dropped when that phrase is edited. */
export function editLine(line: Line, text: string): Line {
  if (text.trim() === '') return { ...EMPTY_LINE, text };
  const moveRange = (range: TextRange): TextRange | null => findRangeAfterEdit(range, line.text, text);
  return {
    ...line,
    text,
    dismissedRanges: line.dismissedRanges.flatMap((range) => moveRange(range) ?? []),
    flippedRange: line.flippedRange && moveRange(line.flippedRange),
  };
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
