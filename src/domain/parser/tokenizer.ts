import type { TermMatch } from './matching/dictionary';
import type { TextRange } from './types';

/** `verbatim` is text that is never parsed: a URL, an email address or a quotation. */
export type TokenType = 'word' | 'number' | 'syllable' | 'symbol' | 'tag' | 'verbatim';

export interface Token extends TextRange {
  type: TokenType;
  /** Lower case, half-width and composed. */
  text: string;
  hasSpaceBefore: boolean;
  /** The dictionary terms that start here, once they have been looked up. */
  terms: readonly TermMatch[] | undefined;
}

const FULL_WIDTH_OFFSET = 0xfee0;

const PLAIN_LINE = /^[ -~가-힣]*$/;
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

function isDigit(character: string): boolean {
  return character >= '0' && character <= '9';
}

function createToken(type: TokenType, text: string, start: number, end: number): Token {
  return { type, text, start, end, hasSpaceBefore: false, terms: undefined };
}

function readWith(expression: RegExp, type: TokenType, line: string, start: number): Token | undefined {
  expression.lastIndex = start;
  if (!expression.test(line)) return undefined;
  const end = expression.lastIndex;
  return createToken(type, line.slice(start, end), start, end);
}

function readNumber(line: string, start: number): Token {
  let end = start + 1;
  while (isDigit(line.charAt(end))) end++;
  return createToken('number', line.slice(start, end), start, end);
}

function readTag(line: string, start: number, previous: Token | undefined): Token | undefined {
  const startsWord = previous?.end !== start || previous.type === 'tag' || '([{,;'.includes(previous.text);
  const tag = startsWord ? readWith(TAG, 'tag', line, start) : undefined;
  return tag && !NUMBERING.test(tag.text) ? tag : undefined;
}

function readDecomposedSyllable(line: string, start: number): Token | undefined {
  const syllable = readWith(DECOMPOSED_SYLLABLE, 'syllable', line, start);
  return syllable && { ...syllable, text: syllable.text.normalize('NFC') };
}

/** Returns undefined for a symbol. */
function readToken(line: string, start: number, previous: Token | undefined): Token | undefined {
  const character = line.charAt(start);
  // Korean spacing is free, so each syllable is a token.
  if (character >= '가' && character <= '힣') return createToken('syllable', character, start, start + 1);
  if (isDigit(character)) return readNumber(line, start);
  if (character === '#') return readTag(line, start, previous);
  if (character === '@') return readWith(EMAIL_DOMAIN, 'verbatim', line, start);
  const url = character === 'h' || character === 'w' ? readWith(WEB_ADDRESS, 'verbatim', line, start) : undefined;
  return (
    url ??
    readWith(WORD, 'word', line, start) ??
    readDecomposedSyllable(line, start) ??
    readWith(QUOTATION, 'verbatim', line, start)
  );
}

export function tokenize(text: string): Token[] {
  const line = normalizeCharacters(text);
  const tokens: Token[] = [];
  let previous: Token | undefined;
  let offset = 0;
  while (offset < line.length) {
    if (line[offset] === ' ') {
      offset++;
      continue;
    }
    const token = readToken(line, offset, previous) ?? createToken('symbol', line.charAt(offset), offset, offset + 1);
    token.hasSpaceBefore = previous?.end !== offset;
    tokens.push(token);
    previous = token;
    offset = token.end;
  }
  return tokens;
}
