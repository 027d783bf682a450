// Finds the longest match with the automaton, then runs the guards and `build` functions of that match alone.
import type { Pattern } from '@/domain/parser/pattern';
import type { Token } from '@/domain/parser/tokenizer';
import { createStartState, getFirstDerivation, getNextState, type Derivation, type State } from './automaton';
import { findTerms, type TermMatch } from './dictionary';

export interface Match<Value> {
  value: Value;
  /** The index of the first token after the match. */
  end: number;
  rank: string;
}

/** Returns the longest match that starts at `tokens[index]` and ends at or before `maxEnd`. */
export type Matcher<Value> = (tokens: readonly Token[], index: number, maxEnd?: number) => Match<Value> | undefined;

const INITIAL_STACK_CAPACITY = 8;

interface Search {
  tokens: readonly Token[];
  start: number;
  maxEnd: number;
  /** The terms from `start` on. Only the first `termCount` of the current state belong to it. */
  path: TermMatch[];
  best: Match<unknown> | undefined;
}

/** Returns null if a guard or a `build` function rejects the derivation. */
function evaluate({ instructions }: Derivation, { tokens, start, path }: Search): unknown {
  const stack = new Array<unknown>(INITIAL_STACK_CAPACITY);
  let size = 0;
  for (let instruction = instructions; instruction; instruction = instruction.next) {
    const { action, node, termIndex } = instruction;
    if (action.type === 'terminal') {
      stack[size++] = path[termIndex]?.term.values.get(node);
    } else if (action.type === 'build') {
      const { build, valueCount } = action;
      size -= valueCount;
      const value = valueCount === 1 ? build(stack[size]) : build(...stack.slice(size, size + valueCount));
      if (value === null) return null;
      stack[size++] = value;
    } else if (!action.test(tokens, termIndex === 0 ? start : (path[termIndex - 1]?.end ?? start))) {
      return null;
    }
  }
  return stack[0];
}

/** Makes a match that ends in `state` the best one, if it is longer or takes precedence. */
function tryDerivations(state: State, end: number, search: Search): void {
  const { best } = search;
  for (let derivation = getFirstDerivation(state); derivation; derivation = derivation.next) {
    if (best?.end === end && best.rank <= derivation.rank) return;
    const value = evaluate(derivation, search);
    if (value === null) continue;
    search.best = { value, end, rank: derivation.rank };
    return;
  }
}

/** Tries every term at `index`, because terms overlap: "next week" is also "next" and "week". */
function searchFrom(state: State, index: number, search: Search): void {
  const matches = findTerms(search.tokens, index);
  // Longer terms come last. Trying them first spares the evaluation of shorter matches.
  for (let position = matches.length - 1; position >= 0; position--) {
    const match = matches[position];
    const nextState = match && match.end <= search.maxEnd && getNextState(state, match.term);
    if (!nextState) continue;
    search.path[state.termCount] = match;
    if (match.end < search.maxEnd) searchFrom(nextState, match.end, search);
    if (!search.best || search.best.end <= match.end) tryDerivations(nextState, match.end, search);
  }
}

export function createMatcher<Value>({ node }: Pattern<Value>): Matcher<Value> {
  const startState = createStartState(node);
  return (tokens, start, maxEnd = tokens.length) => {
    const search: Search = { tokens, start, maxEnd, path: [], best: undefined };
    searchFrom(startState, start, search);
    return search.best as Match<Value> | undefined;
  };
}
