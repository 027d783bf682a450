// Turns one complete way through the grammar into a function that runs its guards and `build` functions.
import type { Token } from '@/domain/parser/tokenizer';
import type { Term } from './dictionary';
import type { Build, GrammarNode, Guard, NodeList } from './grammar-node';

/** The tokens that a matcher is reading. */
export interface Input {
  tokens: readonly Token[];
  start: number;
  /** `terms[i]` belongs to `tokens[start + i]`. */
  terms: readonly Term[];
}

/** Returns a value from the current contents of an `Input`, or null if a guard or a `build` function rejects them. */
export type Evaluator = () => unknown;

export interface Derivation {
  /** The terminal, guard and build nodes that were passed, last first. */
  trail: NodeList;
  /** The derivation of the same state that is next in precedence. */
  next: Derivation | null;
  /** Most derivations are never tried, so the matcher compiles `trail` on first use. */
  evaluate: Evaluator | undefined;
}

/** Most rules have at most two values, and these are passed without an array. */
function createRuleEvaluator(build: Build, parts: readonly Evaluator[]): Evaluator {
  const evaluateFirst = parts[0];
  const evaluateSecond = parts[1];
  if (!evaluateFirst) return build;
  if (!evaluateSecond) {
    return () => {
      const value = evaluateFirst();
      return value === null ? null : build(value);
    };
  }
  if (parts.length === 2) {
    return () => {
      const first = evaluateFirst();
      const second = first === null ? null : evaluateSecond();
      return second === null ? null : build(first, second);
    };
  }
  return () => {
    const values = parts.map((evaluate) => evaluate());
    return values.includes(null) ? null : build(...values);
  };
}

/** From its start, a trail is in postfix order: the parts of a rule, and then its build node. */
export function compileTrail(trail: NodeList, input: Input): Evaluator {
  const { terms } = input;
  const nodes: GrammarNode[] = [];
  for (let item = trail; item; item = item.next) nodes.push(item.node);

  const stack: Evaluator[] = [];
  const guards: { test: Guard; offset: number }[] = [];
  let tokenCount = 0;
  nodes.reverse().forEach((node) => {
    const offset = tokenCount;
    if (node.type === 'terminal') {
      if (node.hasValue) stack.push(() => terms[offset]?.values.get(node));
      tokenCount++;
    } else if (node.type === 'guard') {
      guards.push({ test: node.test, offset });
    } else if (node.type === 'build') {
      stack.push(createRuleEvaluator(node.build, stack.splice(stack.length - node.valueCount)));
    }
  });

  // The guards run first, from left to right, so that no value is built for a match that they reject.
  return guards.reduceRight<Evaluator>(
    (evaluateRest, { test, offset }) =>
      () =>
        test(input.tokens, input.start + offset) ? evaluateRest() : null,
    stack[0] ?? (() => undefined),
  );
}
