import { literal, type Guard, type Pattern } from './pattern';

const MAX_WORD_DISTANCE = 10;

export const noSpace: Guard = (tokens, index) => tokens[index]?.hasSpaceBefore === false;

export const lineStart: Guard = (_tokens, index) => index === 0;

export const wordEnd: Guard = (tokens, index) => {
  const token = tokens[index];
  return !token || token.hasSpaceBefore || token.type === 'symbol';
};

export function not(guard: Guard): Guard {
  return (tokens, index) => !guard(tokens, index);
}

export function before(next: string | Pattern<unknown>): Guard {
  const pattern = typeof next === 'string' ? literal(next) : next;
  return (tokens, index) => pattern.match(tokens, index).length > 0;
}

export function notBefore(next: string | Pattern<unknown>): Guard {
  return not(before(next));
}

/** Fails if one of `words` is among the last `distance` tokens. */
export function notAfter(words: string, distance = MAX_WORD_DISTANCE): Guard {
  const wordSet = new Set(words.split('|'));
  return (tokens, index) => !tokens.slice(Math.max(0, index - distance), index).some(({ text }) => wordSet.has(text));
}
