import { hasTextBetween } from './context';
import { createMatcher } from './matching/matcher';
import { literal, type Guard, type Pattern } from './pattern';

/** A `distance` that reaches back to the verb of a clause. */
export const CLAUSE_LENGTH = 10;

export const noSpace: Guard = (tokens, index) => tokens[index]?.hasSpaceBefore === false;

export const lineStart: Guard = (_tokens, index) => index === 0;

/** Holds if only punctuation and tags follow. */
export const lineEnd: Guard = (tokens, index) => !hasTextBetween(tokens, index, tokens.length);

export const wordEnd: Guard = (tokens, index) => {
  const token = tokens[index];
  return !token || token.hasSpaceBefore || token.type === 'symbol';
};

export function before(next: string | Pattern<unknown>): Guard {
  const matcher = createMatcher<unknown>(typeof next === 'string' ? literal(next) : next);
  return (tokens, index) => matcher(tokens, index) !== undefined;
}

/** Holds if one of `words` is among the last `distance` tokens. */
export function after(words: string, distance = 1): Guard {
  const wordSet = new Set(words.split('|'));
  return (tokens, index) => {
    for (let position = Math.max(0, index - distance); position < index; position++) {
      if (wordSet.has(tokens[position]?.text ?? '')) return true;
    }
    return false;
  };
}

export function negate(guard: Guard): Guard {
  return (tokens, index) => !guard(tokens, index);
}

export function notBefore(next: string | Pattern<unknown>): Guard {
  return negate(before(next));
}

export function notAfter(words: string, distance = 1): Guard {
  return negate(after(words, distance));
}
