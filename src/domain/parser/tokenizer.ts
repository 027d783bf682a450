import type { TextRange } from './types';

/** `verbatim` is text that is never parsed: a URL, an email address or a quotation. */
export type TokenType = 'word' | 'number' | 'syllable' | 'symbol' | 'tag' | 'verbatim';

export interface Token extends TextRange {
  type: TokenType;
  /** Lower case, half-width and composed. */
  text: string;
  hasSpaceBefore: boolean;
}

export interface TokenizedLine {
  tokens: Token[];
  /** The tokens of type `tag`. */
  tags: Token[];
}

const FULL_WIDTH_OFFSET = 0xfee0;
const SPACE = ' '.charCodeAt(0);
const FIRST_DIGIT = '0'.charCodeAt(0);
const LAST_DIGIT = '9'.charCodeAt(0);
const FIRST_LETTER = 'a'.charCodeAt(0);
const LAST_LETTER = 'z'.charCodeAt(0);
const LETTER_H = 'h'.charCodeAt(0);
const LETTER_W = 'w'.charCodeAt(0);
const FIRST_SYLLABLE = '가'.charCodeAt(0);
const LAST_SYLLABLE = '힣'.charCodeAt(0);

/** These never start a longer token. */
const COMMON_SYMBOLS = ',.:/-~()';
const PLAIN_LINE = /^[ -~가-힣]*$/;
const NUMBER = /\d+/y;
const WORD = /[a-z\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u10ff\u1e00-\u1fff\u3040-\u30ff\u4e00-\u9fff]+|'s(?![a-z])/y;
const DECOMPOSED_SYLLABLE = /[\u1100-\u1112][\u1161-\u1175][\u11a8-\u11c2]?/y;
const WEB_ADDRESS = /(?:https?:\/\/|www\.)\S+/y;
const EMAIL_DOMAIN = /@[a-z\d-]+(?:\.[a-z\d-]+)*\.[a-z]{2,}/y;
const QUOTATION = /"[^"\s][^"]*"|“[^“”]+”|[「『《][^「『《」』》]+[」』》]/y;
/** A name ends at white space or punctuation, and its last character is not a period, colon or apostrophe. */
const TAG = /#[^\s#,;!?()[\]{}"“”、。…]*[^\s#,;!?()[\]{}"“”、。….:']/y;
/** "#123", "#1-2" and the keycap emoji are not tags. */
const NUMBERING = /^#[\d!-/:-@[-`{-~]+$|^#\ufe0f/;

/** Replaces upper-case, full-width and typographic characters one for one, so that offsets do not change. */
function normalizeCharacters(text: string): string {
  if (PLAIN_LINE.test(text)) return text.toLowerCase();
  return text
    .replace(/[！-～]/g, (character) => String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .replace(/[A-Z]+/g, (letters) => letters.toLowerCase())
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[‐-—−]/g, '-')
    .replace(/[〜∼]/g, '~')
    .replace(/[\s\u200b]/g, ' ');
}

/** Returns the offset at which the sticky `expression` ends if it matches at `start`, and otherwise 0. */
function findMatchEnd(expression: RegExp, line: string, start: number): number {
  expression.lastIndex = start;
  return expression.test(line) ? expression.lastIndex : 0;
}

function findTagEnd(line: string, start: number, previous: Token | undefined): number {
  const startsWord = previous?.end !== start || previous.type === 'tag' || '([{,;'.includes(previous.text);
  const end = startsWord ? findMatchEnd(TAG, line, start) : 0;
  return end && NUMBERING.test(line.slice(start, end)) ? 0 : end;
}

/** Reads a token that does not start with a digit, a letter from a to z or a composed syllable. */
function readOtherToken(line: string, start: number, previous: Token | undefined): Token {
  const character = line.charAt(start);
  const createToken = (type: TokenType, end: number, text = line.slice(start, end)): Token => ({
    type,
    text,
    start,
    end,
    hasSpaceBefore: previous?.end !== start,
  });
  if (COMMON_SYMBOLS.includes(character)) return createToken('symbol', start + 1);

  const tagEnd = character === '#' && findTagEnd(line, start, previous);
  if (tagEnd) return createToken('tag', tagEnd);
  const wordEnd = findMatchEnd(WORD, line, start);
  if (wordEnd) return createToken('word', wordEnd);
  const syllableEnd = findMatchEnd(DECOMPOSED_SYLLABLE, line, start);
  if (syllableEnd) return createToken('syllable', syllableEnd, line.slice(start, syllableEnd).normalize('NFC'));
  const verbatimEnd = findMatchEnd(character === '@' ? EMAIL_DOMAIN : QUOTATION, line, start);
  return verbatimEnd ? createToken('verbatim', verbatimEnd) : createToken('symbol', start + 1);
}

export function tokenize(text: string): TokenizedLine {
  const line = normalizeCharacters(text);
  const { length } = line;
  const tokens: Token[] = [];
  const tags: Token[] = [];
  let start = 0;
  let end = -1;
  while (start < length) {
    const code = line.charCodeAt(start);
    if (code === SPACE) {
      start++;
      continue;
    }
    const hasSpaceBefore = start !== end;
    if (code >= FIRST_SYLLABLE && code <= LAST_SYLLABLE) {
      // Korean spacing is free, so each syllable is a token.
      end = start + 1;
      tokens.push({ type: 'syllable', text: line.charAt(start), start, end, hasSpaceBefore });
    } else if (code >= FIRST_LETTER && code <= LAST_LETTER) {
      // Only "http" and "www" start a URL.
      const urlEnd = code === LETTER_H || code === LETTER_W ? findMatchEnd(WEB_ADDRESS, line, start) : 0;
      end = urlEnd || findMatchEnd(WORD, line, start);
      tokens.push({ type: urlEnd ? 'verbatim' : 'word', text: line.slice(start, end), start, end, hasSpaceBefore });
    } else if (code >= FIRST_DIGIT && code <= LAST_DIGIT) {
      end = findMatchEnd(NUMBER, line, start);
      tokens.push({ type: 'number', text: line.slice(start, end), start, end, hasSpaceBefore });
    } else {
      const token = readOtherToken(line, start, tokens[tokens.length - 1]);
      end = token.end;
      tokens.push(token);
      if (token.type === 'tag') tags.push(token);
    }
    start = end;
  }
  return { tokens, tags };
}
