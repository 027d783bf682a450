// Follows all rules at once, as a DFA over tokens that is built on demand. A state holds every partly matched rule.
// A transition is computed the first time that it is taken, and after that it is one map lookup.
import type { Derivation } from './derivation';
import type { Term } from './dictionary';
import type { GrammarNode, NodeList } from './grammar-node';

/** The nodes whose match can begin with a given token. Computing a transition skips all other nodes. */
type Starters = ReadonlySet<GrammarNode>;

/** What is still to be matched: `nodes` from `index` on, and then the rest of the enclosing sequence. */
type Remainder = { nodes: readonly GrammarNode[]; index: number; outer: Remainder } | null;

/** One partial way through the grammar. */
interface Thread {
  remainder: Remainder;
  /** The terminal, guard and build nodes that were passed, last first. */
  trail: NodeList;
}

export interface State {
  /** In order of precedence. */
  threads: Thread[];
  /** The state one token earlier. States form a tree, whose root is the start state. */
  previous: State | null;
  /** Null where no rule continues. */
  transitions: Map<Starters, State | null>;
  /** Undefined until `findFirstDerivation` sets it. */
  firstDerivation: Derivation | null | undefined;
}

const terminalIds = new Map<GrammarNode, number>();
const startersByTerminalIds = new Map<string, Starters>();

/** Tokens that the same terminals accept, such as "oct" and "nov", share one set and so share their states. */
function findStarters(term: Term, hasSpaceBefore: boolean): Starters {
  const terminals = [...term.values.keys()];
  if (term.partTerminal) terminals.push(term.partTerminal);
  if (term.attachedPartTerminal && !hasSpaceBefore) terminals.push(term.attachedPartTerminal);
  terminals.forEach((terminal) => terminalIds.set(terminal, terminalIds.get(terminal) ?? terminalIds.size));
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

/**
 * Returns each way in which `threads` consume one token that has `starters`, in order of precedence.
 * With null for `starters`, returns each way in which they reach the end of the grammar without a token.
 */
function advanceThreads(threads: readonly Thread[], starters: Starters | null): Thread[] {
  const advancedThreads: Thread[] = [];

  function visitRemainder(remainder: Remainder, trail: NodeList): void {
    if (remainder) visitSequence(remainder.nodes, remainder.index, remainder.outer, trail);
    else if (!starters) advancedThreads.push({ remainder, trail });
  }

  function visitSequence(nodes: readonly GrammarNode[], index: number, outer: Remainder, trail: NodeList): void {
    const node = nodes[index];
    if (!node) visitRemainder(outer, trail);
    else if (node.canBeEmpty || starters?.has(node))
      visitNode(node, index + 1 < nodes.length ? { nodes, index: index + 1, outer } : outer, trail);
  }

  function visitNode(node: GrammarNode, remainder: Remainder, trail: NodeList): void {
    const { type } = node;
    if (type === 'choice') {
      const { children } = node;
      for (let index = 0, option = children[0]; option; option = children[++index]) {
        if (option.canBeEmpty || starters?.has(option)) visitNode(option, remainder, trail);
      }
    } else if (type === 'sequence') {
      visitSequence(node.children, 0, remainder, trail);
    } else if (type === 'terminal') {
      advancedThreads.push({ remainder, trail: { node, next: trail } });
    } else {
      visitRemainder(remainder, { node, next: trail });
    }
  }

  threads.forEach(({ remainder, trail }) => visitRemainder(remainder, trail));
  return advancedThreads;
}

function createState(threads: Thread[], previous: State | null): State {
  return { threads, previous, transitions: new Map(), firstDerivation: undefined };
}

export function createStartState(grammar: GrammarNode): State {
  return createState([{ remainder: { nodes: [grammar], index: 0, outer: null }, trail: null }], null);
}

/** Returns null if no rule continues with a token of `term`. */
export function getNextState(state: State, term: Term, hasSpaceBefore: boolean): State | null {
  const starters = hasSpaceBefore
    ? (term.spacedStarters ??= findStarters(term, true))
    : (term.attachedStarters ??= findStarters(term, false));
  let nextState = state.transitions.get(starters);
  if (nextState === undefined) {
    const threads = advanceThreads(state.threads, starters);
    nextState = threads.length > 0 ? createState(threads, state) : null;
    state.transitions.set(starters, nextState);
  }
  return nextState;
}

/** Returns the first of the derivations that end in `state`, in order of precedence. */
export function findFirstDerivation(state: State): Derivation | null {
  state.firstDerivation = advanceThreads(state.threads, null).reduceRight<Derivation | null>(
    (next, { trail }) => ({ trail, next, evaluate: undefined }),
    null,
  );
  return state.firstDerivation;
}
