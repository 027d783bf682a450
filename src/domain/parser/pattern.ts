// The combinators that the rules are written in. They only describe a grammar: matching/ runs it.
import { addDigitReader, addWords } from './matching/dictionary';
import {
  createActionNode,
  createChoiceNode,
  createSequenceNode,
  type GrammarNode,
  type Guard,
} from './matching/grammar-node';

export type { Guard };

export interface Pattern<Value> {
  node: GrammarNode;
  /** Never set: it only carries the type of a match's value. */
  valueType?: [Value];
}

/** A string lists alternatives, as in `'in|within'`. In square brackets it is optional: `'[on|by]'`. */
type Part = string | Guard | Pattern<unknown>;

/** The values of the parts that are patterns. Strings and guards have none. */
type Values<Parts> = Parts extends readonly [infer First, ...infer Rest]
  ? First extends Pattern<infer Value>
    ? [Value, ...Values<Rest>]
    : Values<Rest>
  : [];

type OnlyValue<Parts> = Values<Parts> extends [infer Value] ? Value : never;

const NOTHING = createSequenceNode([]);
const UNDEFINED_VALUE = createActionNode({ type: 'build', valueCount: 0, build: () => undefined });

const nodesByText = new Map<string, GrammarNode>();

/**
 * Matches a key of `table` and gives its value. A key lists lower-case alternatives: `{ 'tue|tues': 2 }`.
 * The line may have a space only where the key has one.
 */
export function lexicon<const Value>(table: Record<string, Value>): Pattern<Value> {
  const node = createActionNode({ type: 'terminal', hasValue: true });
  for (const alternatives in table) addWords(alternatives, node, table[alternatives]);
  return { node };
}

export function literal(alternatives: string): Pattern<true> {
  return lexicon({ [alternatives]: true });
}

/** Matches a run of up to 4 digits, for which `read` returns a value or null. */
export function digits<Value>(read: (text: string) => Value | null): Pattern<Value> {
  const node = createActionNode({ type: 'terminal', hasValue: true });
  addDigitReader(node, read);
  return { node };
}

/** Of two matches of one length, that of the earlier option wins. */
export function oneOf<Value>(...options: Pattern<Value>[]): Pattern<Value> {
  return { node: createChoiceNode(options.map(({ node }) => node)) };
}

export function optional<Value>(pattern: Pattern<Value>): Pattern<Value | undefined> {
  return { node: createChoiceNode([pattern.node, UNDEFINED_VALUE]) };
}

function createTextNode(text: string): GrammarNode {
  if (text.startsWith('[')) return createChoiceNode([getPartNode(text.slice(1, -1)), NOTHING]);
  const node = createActionNode({ type: 'terminal', hasValue: false });
  addWords(text, node, true);
  return node;
}

function getPartNode(part: Part): GrammarNode {
  if (typeof part === 'function') return createActionNode({ type: 'guard', test: part });
  if (typeof part !== 'string') return part.node;
  const node = nodesByText.get(part) ?? createTextNode(part);
  nodesByText.set(part, node);
  return node;
}

/** Matches `parts` in order, with or without spaces between them. `build` returns null to reject a match. */
export function rule<const Parts extends readonly Part[], const Value>(
  parts: Parts,
  build: (...values: Values<Parts>) => Value | null,
): Pattern<Value> {
  const valueCount = parts.filter((part) => typeof part === 'object').length;
  const buildNode = createActionNode({ type: 'build', valueCount, build: build as (...values: unknown[]) => unknown });
  return { node: createSequenceNode(parts.map(getPartNode).concat(buildNode)) };
}

/** Matches `parts` in order and gives the value of the one part that is a pattern. */
export function sequence<const Parts extends readonly Part[]>(...parts: Parts): Pattern<OnlyValue<Parts>> {
  return { node: createSequenceNode(parts.map(getPartNode)) };
}

/** Matches 1 to `maxLength` items. The limit keeps parsing linear. */
export function list<Value>(item: Pattern<Value>, separator: string, maxLength: number): Pattern<Value[]> {
  const rest: Pattern<Value[] | undefined> =
    maxLength > 1 ? optional(sequence(separator, list(item, separator, maxLength - 1))) : { node: UNDEFINED_VALUE };
  return rule([item, rest], (value, values): Value[] => (values ? [value, ...values] : [value]));
}
