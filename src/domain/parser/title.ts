// Builds the title from the text between the spans.
import type { TextRange } from './types';

const SEPARATORS = new Set(',，、;:：-–—~·|/');
const SENTENCE_ENDS = new Set('.。．');
const CLOSING_BRACKETS: Record<string, string> = { '(': ')', '[': ']', '{': '}', '（': '）', '<': '>' };

/** Punctuation that closes a clause and so takes no space before it. */
const CLOSING_PUNCTUATION = /^[,.;:!?)\]}，、。）]+(?:\s|$)/;
/** Is in NFC, has no white space but spaces, and has no punctuation at either end. */
const PLAIN_PART = /^[\w가-힣](?:[ -~가-힣]*[\w가-힣])?$/;
const ABBREVIATION = /(?:\.[a-z]?|\b(?:etc|inc|ltd|co|corp|jr|sr|dr|st|ave))\.$/i;

function isSeparator(character: string): boolean {
  return SEPARATORS.has(character);
}

function trimSeparatorsAtEnd(text: string): string {
  let end = text.length;
  // A slash that touches the word before it is part of that word, as at the end of a URL.
  const isUrlEnd = () => text.charAt(end - 1) === '/' && text.charAt(end - 2) !== ' ';
  while (end > 0 && !isUrlEnd() && (isSeparator(text.charAt(end - 1)) || text.charAt(end - 1) === ' ')) end--;
  return text.slice(0, end);
}

/** Keeps a symbol that starts a word, as in ".env" and "-5". */
function trimPunctuationAtStart(text: string): string {
  return text.replace(/^[,，、;:：.。．!?…~]*(?:\s+[-–—~·|/,;:.]+(?=\s|$))*/, '');
}

/** Joins the text on the two sides of a removed phrase, without the punctuation that only set the phrase apart. */
function joinAroundPhrase(textBefore: string, textAfter: string): string {
  const left = textBefore.trimEnd();
  const right = textAfter.trimStart();
  if (right === '') return left;
  const lastCharacter = left.slice(-1);
  const closingBracket = CLOSING_BRACKETS[lastCharacter];
  if (closingBracket && right.startsWith(closingBracket)) return joinAroundPhrase(left.slice(0, -1), right.slice(1));
  if (closingBracket) return left + trimPunctuationAtStart(textAfter).trimStart();
  if (left === '' || SENTENCE_ENDS.has(lastCharacter)) return `${left} ${trimPunctuationAtStart(textAfter)}`;
  if (CLOSING_PUNCTUATION.test(right)) return trimSeparatorsAtEnd(left) + right;
  if (isSeparator(lastCharacter)) return `${left} ${trimPunctuationAtStart(textAfter)}`;
  return `${left} ${right}`;
}

function trimFinalPunctuation(title: string): string {
  const hasFinalPeriod = SENTENCE_ENDS.has(title.slice(-1)) && !ABBREVIATION.test(title.slice(-6));
  return trimSeparatorsAtEnd(hasFinalPeriod ? title.slice(0, -1) : title);
}

function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s{2,}|[^\S ]/g, ' ');
}

/** Joins the parts of `text` around `spans` with spaces. Returns undefined if one of them may need tidying. */
function joinPlainParts(text: string, spans: readonly TextRange[]): string | undefined {
  let title = '';
  let start = 0;
  for (let index = 0; start < text.length; index++) {
    const span = spans[index];
    const part = text.slice(start, span?.start).trim();
    start = span ? span.end : text.length;
    if (part === '') continue;
    if (!PLAIN_PART.test(part) || part.includes('  ')) return undefined;
    title = title === '' ? part : `${title} ${part}`;
  }
  return title;
}

/** `spans` must be in text order. With no spans, only the white space changes. */
export function buildTitle(text: string, spans: readonly TextRange[]): string {
  // Most lines have no punctuation beside a phrase.
  const plainTitle = joinPlainParts(text, spans);
  if (plainTitle !== undefined) return plainTitle;

  if (spans.length === 0) return collapseWhitespace(text).normalize('NFC');
  const joined = spans.reduce(
    (title, { end }, index) => joinAroundPhrase(title, text.slice(end, spans[index + 1]?.start)),
    text.slice(0, spans[0]?.start),
  );
  return trimFinalPunctuation(collapseWhitespace(joined)).normalize('NFC');
}
