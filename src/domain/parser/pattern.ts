// The combinators that the rules are written in. A pattern returns every way in which it matches.
import type { Token } from './tokenizer';

export interface Match<Value> {
  value: Value;
  /** The index of the first token after the match. */
  end: number;
}

export interface Pattern<Value> {
  /** The keys of the tokens that a match can start with, which lets `oneOf` skip all other patterns. */
  firstKeys: readonly string[];
  isOptional?: boolean;
  match(tokens: readonly Token[], index: number): readonly Match<Value>[];
}

/** Tests the position before `tokens[index]` and consumes nothing. */
export type Guard = (tokens: readonly Token[], index: number) => boolean;

/** A string lists alternatives, as in `'in|within'`. In square brackets it is optional: `'[on|by]'`. */
type Part = string | Guard | Pattern<unknown>;

/** The values of the parts that are patterns. Strings and guards have none. */
type Values<Parts> = Parts extends readonly [infer First, ...infer Rest]
  ? First extends Pattern<infer Value>
    ? [Value, ...Values<Rest>]
    : Values<Rest>
  : [];

const NUMBER_KEY = '0';
const NO_MATCHES: readonly never[] = [];

function getTokenKey(token: Token | undefined): string {
  return token?.type === 'number' ? NUMBER_KEY : (token?.text ?? '');
}

function getTextKey(text: string): string {
  if (text >= '0' && text < ':') return NUMBER_KEY;
  return /^'?[a-z]+/.exec(text)?.[0] ?? text.charAt(0);
}

function addToGroup<Item>(groups: Map<string, Item[]>, key: string, item: Item): void {
  const group = groups.get(key);
  if (!group) groups.set(key, [item]);
  else if (!group.includes(item)) group.push(item);
}

/** Returns the index after `text`, or -1. The tokens may have a space only where `text` has one. */
function findTextEnd(text: string, tokens: readonly Token[], start: number): number {
  let index = start;
  for (let offset = 0; offset < text.length; index++) {
    const token = tokens[index];
    if (!token) return -1;
    if (text[offset] === ' ') offset++;
    else if (token.hasSpaceBefore && index > start) return -1;
    if (!text.startsWith(token.text, offset)) return -1;
    offset += token.text.length;
  }
  return index;
}

/** Matches a key of `table` and gives its value. A key lists lower-case alternatives: `{ 'tue|tues': 2 }`. */
export function lexicon<const Value>(table: Record<string, Value>): Pattern<Value> {
  const entriesByKey = new Map<string, { text: string; value: Value }[]>();
  for (const [alternatives, value] of Object.entries(table)) {
    for (const text of alternatives.split('|')) addToGroup(entriesByKey, getTextKey(text), { text, value });
  }
  return {
    firstKeys: [...entriesByKey.keys()],
    match(tokens, index) {
      const entries = entriesByKey.get(getTokenKey(tokens[index]));
      if (!entries) return NO_MATCHES;
      return entries
        .map(({ text, value }) => ({ value, end: findTextEnd(text, tokens, index) }))
        .filter(({ end }) => end >= 0);
    },
  };
}

export function literal(alternatives: string): Pattern<true> {
  return lexicon({ [alternatives]: true });
}

/** Matches one run of digits, for which `read` returns a value or null. */
export function digits<Value>(read: (text: string) => Value | null): Pattern<Value> {
  return {
    firstKeys: [NUMBER_KEY],
    match(tokens, index) {
      const token = tokens[index];
      const value = token?.type === 'number' ? read(token.text) : null;
      return value === null ? NO_MATCHES : [{ value, end: index + 1 }];
    },
  };
}

export function optional<Value>(pattern: Pattern<Value>): Pattern<Value | undefined> {
  return {
    firstKeys: pattern.firstKeys,
    isOptional: true,
    match: (tokens, index) => [...pattern.match(tokens, index), { value: undefined, end: index }],
  };
}

/** Matches any of `patterns`, none of which may be optional. Of two matches of one length, the earlier wins. */
export function oneOf<Value>(...patterns: Pattern<Value>[]): Pattern<Value> {
  const patternsByKey = new Map<string, Pattern<Value>[]>();
  for (const pattern of patterns) {
    for (const key of pattern.firstKeys) addToGroup(patternsByKey, key, pattern);
  }
  return {
    firstKeys: [...patternsByKey.keys()],
    match: (tokens, index) =>
      patternsByKey.get(getTokenKey(tokens[index]))?.flatMap((pattern) => pattern.match(tokens, index)) ?? NO_MATCHES,
  };
}

type Step = Guard | { pattern: Pattern<unknown>; hasValue: boolean };

function createStep(part: Part): Step {
  if (typeof part === 'function') return part;
  if (typeof part !== 'string') return { pattern: part, hasValue: true };
  return { pattern: part.startsWith('[') ? optional(literal(part.slice(1, -1))) : literal(part), hasValue: false };
}

function getFirstKeys(steps: readonly Step[]): readonly string[] {
  let keys: readonly string[] = [];
  for (const step of steps) {
    if (typeof step === 'function') continue;
    keys = keys.concat(step.pattern.firstKeys);
    if (!step.pattern.isOptional) break;
  }
  return keys;
}

/** Matches `parts` in order, with or without spaces between them. `build` returns null to reject a match. */
export function rule<const Parts extends readonly Part[], const Value>(
  parts: Parts,
  build: (...values: Values<Parts>) => Value | null,
): Pattern<Value> {
  const steps = parts.map(createStep);

  function matchSteps(
    tokens: readonly Token[],
    index: number,
    stepIndex: number,
    values: unknown[],
    matches: Match<Value>[],
  ) {
    const step = steps[stepIndex];
    if (!step) {
      const value = build(...(values as Values<Parts>));
      if (value !== null) matches.push({ value, end: index });
    } else if (typeof step === 'function') {
      if (step(tokens, index)) matchSteps(tokens, index, stepIndex + 1, values, matches);
    } else {
      for (const { value, end } of step.pattern.match(tokens, index)) {
        matchSteps(tokens, end, stepIndex + 1, step.hasValue ? [...values, value] : values, matches);
      }
    }
    return matches;
  }

  return { firstKeys: getFirstKeys(steps), match: (tokens, index) => matchSteps(tokens, index, 0, [], []) };
}

/** Matches `first` and then `next` up to `maxLength - 1` times. The limit keeps parsing linear. */
export function list<Value>(first: Pattern<Value>, next: Pattern<Value>, maxLength: number): Pattern<Value[]> {
  return {
    firstKeys: first.firstKeys,
    match(tokens, index) {
      const matches = first.match(tokens, index).map(({ value, end }) => ({ value: [value], end }));
      // The loop also visits the longer matches that it appends.
      for (const { value: items, end } of matches) {
        if (items.length === maxLength) continue;
        for (const item of next.match(tokens, end)) matches.push({ value: [...items, item.value], end: item.end });
      }
      return matches;
    },
  };
}
