// Finds the longest match of a pattern (grammar-node.ts) that starts at a given token.
//
// 1. Forwards: dictionary.ts looks up each token, and automaton.ts takes one transition for it, until no rule
//    continues. No rule's own code runs yet.
// 2. Backwards: each state on the way lists its derivations, the complete ways through the grammar that end there.
//    derivation.ts runs the guards and `build` functions of one. The first that they accept is the match.
//
// In "at 3 in Leeds" the automaton reads "at 3 in", because "at 3 in the afternoon" is a phrase. That state has no
// derivation, so the match is the first accepted derivation of the state before it, "at 3".
//
// The dictionary, the states and the compiled derivations are built on first use and kept. Values never are.
import type { Pattern } from '@/domain/parser/pattern';
import type { Token } from '@/domain/parser/tokenizer';
import { createStartState, findFirstDerivation, getNextState, type State } from './automaton';
import { compileTrail, type Input } from './derivation';
import { findTerm, type Term } from './dictionary';

export interface Match<Value> {
  value: Value;
  /** The index of the first token after the match. */
  end: number;
}

/** Returns the longest match that starts at `tokens[start]` and ends at or before `maxEnd`. */
export type Matcher<Value> = (tokens: readonly Token[], start: number, maxEnd?: number) => Match<Value> | undefined;

export function createMatcher<Value>(pattern: Pattern<Value>): Matcher<Value> {
  let startState: State | undefined;
  // Each call overwrites these. A guard may call another matcher but never this one, as the grammar has no cycle.
  const terms: Term[] = [];
  const input: Input = { tokens: [], start: 0, terms };

  return (tokens, start, maxEnd) => {
    let state = (startState ??= createStartState(pattern));
    let end = start;
    while (end !== maxEnd) {
      const token = tokens[end];
      const term = token && findTerm(token);
      const nextState = term && getNextState(state, term, token.hasSpaceBefore);
      if (!nextState) break;
      terms[end - start] = term;
      state = nextState;
      end++;
    }

    for (; state.previous; state = state.previous, end--) {
      let derivation = state.firstDerivation === undefined ? findFirstDerivation(state) : state.firstDerivation;
      for (; derivation; derivation = derivation.next) {
        input.tokens = tokens;
        input.start = start;
        const value = (derivation.evaluate ??= compileTrail(derivation.trail, input))() as Value | null;
        if (value !== null) return { value, end };
      }
    }
    return undefined;
  };
}
