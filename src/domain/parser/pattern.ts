// The combinators that the rules are written in. They only describe a grammar: matching/ runs it.
import { addDigitReader, addWords, createWordList } from './matching/dictionary';
import {
  createBuildNode,
  createChoiceNode,
  createGuardNode,
  createSequenceNode,
  createTerminalNode,
  type Build,
  type GrammarNode,
  type Guard,
} from './matching/grammar-node';

export type { Guard };

export type Pattern<Value> = GrammarNode & {
  /** Never set: it only carries the type of a match's value. */
  valueType?: [Value];
};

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
const UNDEFINED_VALUE = createBuildNode(() => undefined, 0);

/** Rules that have the same string or guard share its node. */
const nodesByPart = new Map<string | Guard, GrammarNode>();

/**
 * Matches a key of `table` and gives its value. A key lists lower-case alternatives: `{ 'tue|tues': 2 }`.
 * The line may have a space only where the key has one.
 */
export function lexicon<const Value>(table: Record<string, Value>): Pattern<Value> {
  const words = createWordList(true);
  for (const alternatives in table) addWords(words, alternatives, table[alternatives]);
  return words.node;
}

export function literal(alternatives: string): Pattern<true> {
  return lexicon({ [alternatives]: true });
}

/** Matches a run of up to 4 digits, for which `read` returns a value or null. */
export function digits<Value>(read: (text: string) => Value | null): Pattern<Value> {
  const node = createTerminalNode(true);
  addDigitReader(node, read);
  return node;
}

/** Of two matches of one length, that of the earlier option wins. */
export function oneOf<Value>(...options: Pattern<Value>[]): Pattern<Value> {
  return createChoiceNode(options);
}

export function optional<Value>(pattern: Pattern<Value>): Pattern<Value | undefined> {
  return createChoiceNode([pattern, UNDEFINED_VALUE]);
}

function createTextNode(text: string): GrammarNode {
  if (text.startsWith('[')) return createChoiceNode([getPartNode(text.slice(1, -1)), NOTHING]);
  const words = createWordList(false);
  addWords(words, text, true);
  return words.node;
}

function countPattern(count: number, part: Part): number {
  return typeof part === 'object' ? count + 1 : count;
}

function getPartNode(part: Part): GrammarNode {
  if (typeof part === 'object') return part;
  let node = nodesByPart.get(part);
  if (!node) {
    node = typeof part === 'string' ? createTextNode(part) : createGuardNode(part);
    nodesByPart.set(part, node);
  }
  return node;
}

/** Matches `parts` in order, with or without spaces between them. `build` returns null to reject a match. */
export function rule<const Parts extends readonly Part[], const Value>(
  parts: Parts,
  build: (...values: Values<Parts>) => Value | null,
): Pattern<Value> {
  const buildNode = createBuildNode(build as Build, parts.reduce(countPattern, 0));
  return createSequenceNode(parts.map(getPartNode).concat(buildNode));
}

/** Matches `parts` in order and gives the value of the one part that is a pattern. */
export function sequence<const Parts extends readonly Part[]>(...parts: Parts): Pattern<OnlyValue<Parts>> {
  return createSequenceNode(parts.map(getPartNode));
}

/** Matches 1 to `maxLength` items. The limit keeps parsing linear. */
export function list<Value>(item: Pattern<Value>, separator: string, maxLength: number): Pattern<Value[]> {
  const rest: Pattern<Value[] | undefined> =
    maxLength > 1 ? optional(sequence(separator, list(item, separator, maxLength - 1))) : UNDEFINED_VALUE;
  return rule([item, rest], (value, values): Value[] => (values ? [value, ...values] : [value]));
}
