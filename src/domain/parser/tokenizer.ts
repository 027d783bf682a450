import type { TextRange } from './types';

/** `verbatim` is text that is never parsed: a URL, an email address or a quotation. */
export type TokenType = 'word' | 'number' | 'syllable' | 'symbol' | 'tag' | 'verbatim';

export interface Token extends TextRange {
  type: TokenType;
  /** Lower case, half-width and composed. */
  text: string;
  hasSpaceBefore: boolean;
}

const FULL_WIDTH_OFFSET = 0xfee0;
const LETTER = 'a-z\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u10ff\\u1e00-\\u1fff\\u3040-\\u30ff\\u4e00-\\u9fff';

// Korean spacing is free, so Hangul is split into syllables, each either composed (NFC) or decomposed (NFD).
const TOKEN_SOURCES: readonly (readonly [TokenType, string])[] = [
  ['verbatim', '(?:https?://|www\\.)\\S+|"[^"\\s][^"]*"|“[^“”]+”|[「『《][^「『《」』》]+[」』》]'],
  ['word', `[${LETTER}]+|'s(?![a-z])`],
  ['number', '\\d+'],
  ['syllable', '[가-힣]|[\\u1100-\\u1112][\\u1161-\\u1175][\\u11a8-\\u11c2]?'],
  ['symbol', '\\S'],
];
const TOKEN = new RegExp(TOKEN_SOURCES.map(([, source]) => `(${source})`).join('|'), 'g');

/** A name ends at white space or punctuation, and its last character is not a period, colon or apostrophe. */
const TAG = /#[^\s#,;!?()[\]{}"“”、。…]*[^\s#,;!?()[\]{}"“”、。….:']/y;
const NUMBERING = /^#[\d!-/:-@[-`{-~\ufe0f\u20e3]+$/;
const EMAIL_DOMAIN = /@[a-z\d-]+(?:\.[a-z\d-]+)*\.[a-z]{2,}/y;

/** Replaces upper-case, full-width and typographic characters one for one, so that offsets do not change. */
function normalizeCharacters(text: string): string {
  return text
    .replace(/[！-～]/g, (character) => String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .replace(/[A-Z]+/g, (letters) => letters.toLowerCase())
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[‐-—−]/g, '-')
    .replace(/[〜∼]/g, '~')
    .replace(/[\u200b\ufeff]/g, ' ');
}

function matchAt(expression: RegExp, text: string, offset: number): string | undefined {
  expression.lastIndex = offset;
  return expression.exec(text)?.[0];
}

function readTag(line: string, offset: number, previous: Token | undefined): string | undefined {
  const startsWord = previous?.end !== offset || previous.type === 'tag' || '([{,;'.includes(previous.text);
  const tag = startsWord ? matchAt(TAG, line, offset) : undefined;
  return tag && !NUMBERING.test(tag) ? tag : undefined;
}

function readToken(line: string, previous: Token | undefined): Token | undefined {
  TOKEN.lastIndex = previous?.end ?? 0;
  const match = TOKEN.exec(line);
  if (!match) return undefined;

  const start = match.index;
  const tag = match[0] === '#' ? readTag(line, start, previous) : undefined;
  const emailDomain = match[0] === '@' ? matchAt(EMAIL_DOMAIN, line, start) : undefined;
  const source = tag ?? emailDomain ?? match[0];
  const matchedType = TOKEN_SOURCES[match.indexOf(match[0], 1) - 1]?.[0] ?? 'symbol';
  const type = tag ? 'tag' : emailDomain ? 'verbatim' : matchedType;
  const text = type === 'syllable' && source.length > 1 ? source.normalize('NFC') : source;
  return { type, text, start, end: start + source.length, hasSpaceBefore: previous?.end !== start };
}

export function tokenize(text: string): Token[] {
  const line = normalizeCharacters(text);
  const tokens: Token[] = [];
  for (let token = readToken(line, undefined); token; token = readToken(line, token)) tokens.push(token);
  return tokens;
}
