import type { Tag } from '@/domain/records';
import { getTagKey } from '@/domain/tag-name';

const MAX_SUGGESTION_COUNT = 8;
const WORD_BEFORE_CURSOR = /(?:^|\s)[#＃]([^\s#＃]*)$/;

// Indexed by the offset of a final consonant from U+11A8.
const FINAL_CONSONANTS =
  'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ'.split(' ');
const COMPOUND_VOWELS: Record<string, string> = {
  ᅪ: 'ㅗㅏ',
  ᅫ: 'ㅗㅐ',
  ᅬ: 'ㅗㅣ',
  ᅯ: 'ㅜㅓ',
  ᅰ: 'ㅜㅔ',
  ᅱ: 'ㅜㅣ',
  ᅴ: 'ㅡㅣ',
};

export interface TagSuggestion {
  tag: Tag;
  /** The line with the tag completed. */
  text: string;
}

/** Returns the existing tags that complete the `#word` before `cursorIndex`. */
export function suggestTags(text: string, cursorIndex: number, tags: readonly Tag[]): TagSuggestion[] {
  const prefix = WORD_BEFORE_CURSOR.exec(text.slice(0, cursorIndex))?.[1];
  if (prefix === undefined) return [];
  const textBefore = text.slice(0, cursorIndex - prefix.length);
  const textAfter = text.slice(cursorIndex).replace(/^\S*\s?/, '');
  const keystrokes = toKeystrokes(prefix);
  return tags
    .filter((tag) => getTagKey(tag.name) !== getTagKey(prefix) && toKeystrokes(tag.name).startsWith(keystrokes))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((tag) => ({ tag, text: `${textBefore}${tag.name} ${textAfter}` }));
}

/** Splits Hangul into keystrokes, so that each intermediate form of a syllable (ㅎ, 호, 회, 횟) is a prefix of 회사. */
function toKeystrokes(name: string): string {
  return getTagKey(name)
    .normalize('NFD')
    .replace(/[\u11A8-\u11C2]/g, (consonant) => FINAL_CONSONANTS[consonant.charCodeAt(0) - 0x11a8] ?? consonant)
    .replace(/[\u116A-\u1174]/g, (vowel) => COMPOUND_VOWELS[vowel] ?? vowel)
    .normalize('NFKD');
}
