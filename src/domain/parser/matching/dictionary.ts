// Holds the words of all rules, so that a token costs one lookup and not one per rule.
// Rules only list their words at load. A word is indexed when a line first has a token with its initial.
import type { Token } from '@/domain/parser/tokenizer';
import {
  addOption,
  createBuildNode,
  createChoiceNode,
  createSequenceNode,
  createTerminalNode,
  type ChoiceNode,
  type GrammarNode,
} from './grammar-node';

/** What the grammar knows about one token text. */
export interface Term {
  /** The terminals that accept the token, with its value in each. */
  values: Map<GrammarNode, unknown>;
  /** Accepts the token as a part of a longer word, such as "week" in "next week". */
  partTerminal: GrammarNode | undefined;
  /** The same, but only with no space before it, such as 일 in 내일. */
  attachedPartTerminal: GrammarNode | undefined;
  /** All words that start with the token are indexed, and so are its values as a number. */
  isComplete: boolean;
  /** The automaton sets these on first use: for the token after a space, and with no space before it. */
  spacedStarters: ReadonlySet<GrammarNode> | undefined;
  attachedStarters: ReadonlySet<GrammarNode> | undefined;
}

/** A choice between `terminal`, which accepts all words of one token, and a sequence for each longer word. */
export interface WordList {
  node: ChoiceNode;
  terminal: GrammarNode;
  hasValue: boolean;
}

interface PendingWord {
  text: string;
  value: unknown;
  list: WordList;
  next: PendingWord | undefined;
}

const MAX_DIGIT_COUNT = 4;
/** Splits a word as the tokenizer splits a line, and keeps the space before each token. */
const TOKEN = / ?(?:'s\b|[a-z]+|\d+|.)/g;

const pendingWordsByInitial = new Map<string, PendingWord>();
const digitReaders = new Map<GrammarNode, (text: string) => unknown>();
const termsByText = new Map<string, Term>();

export function createWordList(hasValue: boolean): WordList {
  const terminal = createTerminalNode(hasValue);
  return { node: createChoiceNode([terminal]), terminal, hasValue };
}

/** Makes `list` accept each of the `|`-separated `alternatives`. */
export function addWords(list: WordList, alternatives: string, value: unknown): void {
  alternatives.split('|').forEach((text) => {
    const initial = text.charAt(0);
    pendingWordsByInitial.set(initial, { text, value, list, next: pendingWordsByInitial.get(initial) });
  });
}

/** Makes `terminal` accept each number for which `read` does not return null. */
export function addDigitReader(terminal: GrammarNode, read: (text: string) => unknown): void {
  digitReaders.set(terminal, read);
}

function getOrAddTerm(text: string): Term {
  let term = termsByText.get(text);
  if (!term) {
    term = {
      values: new Map(),
      partTerminal: undefined,
      attachedPartTerminal: undefined,
      isComplete: false,
      spacedStarters: undefined,
      attachedStarters: undefined,
    };
    termsByText.set(text, term);
  }
  return term;
}

function getPartTerminal(part: string, index: number): GrammarNode {
  const term = getOrAddTerm(part.trimStart());
  const key = index === 0 || part.startsWith(' ') ? 'partTerminal' : 'attachedPartTerminal';
  // A line may already have had this token, and its starters do not include a terminal that is added now.
  if (!term[key]) term.spacedStarters = term.attachedStarters = undefined;
  return (term[key] ??= createTerminalNode(false));
}

function indexWord({ text, value, list }: PendingWord): void {
  const parts = text.match(TOKEN) ?? [];
  if (parts.length === 1) {
    getOrAddTerm(text).values.set(list.terminal, value);
    return;
  }
  const nodes = parts.map(getPartTerminal);
  if (list.hasValue) nodes.push(createBuildNode(() => value, 0));
  addOption(list.node, createSequenceNode(nodes));
}

function completeTerm({ type, text }: Token): Term | undefined {
  const initial = text.charAt(0);
  for (let word = pendingWordsByInitial.get(initial); word; word = word.next) indexWord(word);
  pendingWordsByInitial.delete(initial);

  const isNumber = type === 'number' && text.length <= MAX_DIGIT_COUNT;
  const term = isNumber ? getOrAddTerm(text) : termsByText.get(text);
  if (!term) return undefined;
  if (isNumber) {
    digitReaders.forEach((read, terminal) => {
      const value = read(text);
      if (value !== null) term.values.set(terminal, value);
    });
  }
  term.isComplete = true;
  return term;
}

/** Returns undefined for a token that no rule has. */
export function findTerm(token: Token): Term | undefined {
  const { text } = token;
  const term = termsByText.get(text);
  if (term) return term.isComplete ? term : completeTerm(token);
  return token.type === 'number' || pendingWordsByInitial.has(text.charAt(0)) ? completeTerm(token) : undefined;
}
