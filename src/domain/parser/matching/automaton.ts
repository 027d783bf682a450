// Follows all rules at once, as a lazily built DFA: a state holds every partly matched rule,
// and a transition is computed the first time that it is taken. After that it is a map lookup.
import type { Term } from './dictionary';
import type { GrammarNode, NodeList } from './grammar-node';

/** One way through the grammar. */
interface Thread {
  /** The nodes that are still to be matched. */
  remainder: NodeList;
  /** The action nodes that were passed, last first. */
  trail: NodeList;
  /** The index of the option taken at each choice, one character each. The lowest rank takes precedence. */
  rank: string;
}

/** A complete way through the grammar, which its guards and `build` functions may still reject. */
export interface Derivation {
  actionNodes: GrammarNode[];
  rank: string;
}

export interface State {
  threads: Thread[];
  /** In rank order. Computed by `getDerivations`. */
  derivations: Derivation[] | undefined;
  transitions: Map<Starters, State | null>;
}

/** The nodes whose match can begin with a given term. Terms such as "monday" and "friday" share one set. */
type Starters = ReadonlySet<GrammarNode>;

const terminalIds = new Map<GrammarNode, number>();
const startersByTerminalIds = new Map<string, Starters>();
const startersByTerm = new Map<Term, Starters>();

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
  startersByTerm.set(term, starters);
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

function createState(threads: Thread[]): State {
  return { threads, derivations: undefined, transitions: new Map() };
}

export function createStartState(grammar: GrammarNode): State {
  return createState([{ remainder: { node: grammar, next: null }, trail: null, rank: '' }]);
}

/** Returns null if no rule continues with `term`. */
export function getNextState(state: State, term: Term): State | null {
  const starters = startersByTerm.get(term) ?? findStarters(term);
  let nextState = state.transitions.get(starters);
  if (nextState === undefined) {
    const threads = advanceThreads(state, starters);
    nextState = threads.length > 0 ? createState(threads) : null;
    state.transitions.set(starters, nextState);
  }
  return nextState;
}

function createDerivation({ trail, rank }: Thread): Derivation {
  const actionNodes = [];
  for (let item = trail; item; item = item.next) actionNodes.push(item.node);
  return { actionNodes: actionNodes.reverse(), rank };
}

export function getDerivations(state: State): readonly Derivation[] {
  return (state.derivations ??= advanceThreads(state, null).map(createDerivation));
}
