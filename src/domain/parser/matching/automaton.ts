// Follows all rules at once, as a lazily built DFA: a state holds every partly matched rule,
// and a transition is computed the first time that it is taken. After that it is a map lookup.
import type { Term } from './dictionary';
import type { Action, GrammarNode, NodeList } from './grammar-node';

/** One way through the grammar. */
interface Thread {
  /** The nodes that are still to be matched. */
  remainder: NodeList;
  /** The action nodes that were passed, last first. */
  trail: NodeList;
  /** The index of the option taken at each choice, one character each. The lowest rank takes precedence. */
  rank: string;
}

/** An action of a derivation, in a linked list. `termIndex` counts the terms before it. */
interface Instruction {
  action: Action;
  node: GrammarNode;
  termIndex: number;
  next: Instruction | null;
}

/** A complete way through the grammar, which its guards and `build` functions may still reject. */
export interface Derivation {
  instructions: Instruction | null;
  rank: string;
  /** The derivation of the same state that is next in rank. */
  next: Derivation | null;
}

export interface State {
  threads: Thread[];
  termCount: number;
  /** Undefined until `getFirstDerivation` computes it. */
  firstDerivation: Derivation | null | undefined;
  transitions: Map<Starters, State | null>;
}

/** The nodes whose match can begin with a given term. Terms such as "monday" and "friday" share one set. */
type Starters = ReadonlySet<GrammarNode>;

const terminalIds = new Map<GrammarNode, number>();
const startersByTerminalIds = new Map<string, Starters>();

function findStarters(term: Term): Starters {
  const terminals = [...term.values.keys()];
  for (const terminal of terminals) terminalIds.set(terminal, terminalIds.get(terminal) ?? terminalIds.size);
  const key = terminals.map((terminal) => terminalIds.get(terminal)).join();

  let starters = startersByTerminalIds.get(key);
  if (!starters) {
    const nodes = new Set(terminals);
    // `forEach` also visits the nodes that are added while it runs.
    nodes.forEach((node) => {
      for (let item = node.beginningOf; item; item = item.next) nodes.add(item.node);
    });
    starters = nodes;
    startersByTerminalIds.set(key, starters);
  }
  return starters;
}

/** Adds to `threads` each way in which `remainder` consumes one term, or reaches its end if `starters` is null. */
function advance(
  remainder: NodeList,
  trail: NodeList,
  rank: string,
  starters: Starters | null,
  threads: Thread[],
): void {
  if (!remainder) {
    if (!starters) threads.push({ remainder, trail, rank });
    return;
  }
  const { node, next } = remainder;
  if (!node.canBeEmpty && !starters?.has(node)) return;

  if (node.type === 'choice') {
    node.children.forEach((option, index) => {
      if (!option.canBeEmpty && !starters?.has(option)) return;
      advance({ node: option, next }, trail, rank + String.fromCharCode(index), starters, threads);
    });
  } else if (node.type === 'sequence') {
    advance(
      node.children.reduceRight<NodeList>((rest, child) => ({ node: child, next: rest }), next),
      trail,
      rank,
      starters,
      threads,
    );
  } else if (node.canBeEmpty) {
    advance(next, { node, next: trail }, rank, starters, threads);
  } else {
    threads.push({ remainder: next, trail: { node, next: trail }, rank });
  }
}

function advanceThreads(state: State, starters: Starters | null): Thread[] {
  const threads: Thread[] = [];
  for (const { remainder, trail, rank } of state.threads) advance(remainder, trail, rank, starters, threads);
  return threads;
}

function createState(threads: Thread[], termCount: number): State {
  return { threads, termCount, firstDerivation: undefined, transitions: new Map() };
}

export function createStartState(grammar: GrammarNode): State {
  return createState([{ remainder: { node: grammar, next: null }, trail: null, rank: '' }], 0);
}

/** Returns null if no rule continues with `term`. */
export function getNextState(state: State, term: Term): State | null {
  const starters = (term.starters ??= findStarters(term));
  let nextState = state.transitions.get(starters);
  if (nextState === undefined) {
    const threads = advanceThreads(state, starters);
    nextState = threads.length > 0 ? createState(threads, state.termCount + 1) : null;
    state.transitions.set(starters, nextState);
  }
  return nextState;
}

/** Reverses `trail`, and leaves out the terminals that have no value. */
function compileInstructions(trail: NodeList, termCount: number): Instruction | null {
  let instructions: Instruction | null = null;
  let termIndex = termCount;
  for (let item = trail; item?.node.action; item = item.next) {
    const { action } = item.node;
    if (action.type === 'terminal') termIndex--;
    if (action.type !== 'terminal' || action.hasValue)
      instructions = { action, node: item.node, termIndex, next: instructions };
  }
  return instructions;
}

export function getFirstDerivation(state: State): Derivation | null {
  if (state.firstDerivation !== undefined) return state.firstDerivation;
  state.firstDerivation = advanceThreads(state, null).reduceRight<Derivation | null>(
    (next, { trail, rank }) => ({ instructions: compileInstructions(trail, state.termCount), rank, next }),
    null,
  );
  return state.firstDerivation;
}
