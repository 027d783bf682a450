// Holds the words of all rules, so that a token costs one lookup and not one per rule.
// At load, rules only append their words to one string. A word is indexed when a line first has its initial.
import type { Token } from '@/domain/parser/tokenizer';
import {
  createBuildNode,
  createChoiceNode,
  createSequenceNode,
  createTerminalNode,
  insertOption,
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

/** The words of one `addWords` call. They end at the offset `end` of `allWords`. */
interface Section {
  end: number;
  list: WordList;
  value: unknown;
}

const MAX_DIGIT_COUNT = 4;
/** Splits a word as the tokenizer splits a line, and keeps the space before each token. */
const TOKEN = / ?(?:'s\b|[a-z]+|\d+|.)/g;

/** As in `|today|tomorrow|next week|`. */
let allWords = '|';
const sections: Section[] = [];
const indexedInitials = new Set<string>();
const digitReaders = new Map<GrammarNode, (text: string) => unknown>();
const termsByText = new Map<string, Term>();

export function createWordList(hasValue: boolean): WordList {
  const terminal = createTerminalNode(hasValue);
  return { node: createChoiceNode([terminal]), terminal, hasValue };
}

/** Makes `list` accept each of the `|`-separated `alternatives`. Call it at load, before any line is parsed. */
export function addWords(list: WordList, alternatives: string, value: unknown): void {
  allWords += `${alternatives}|`;
  sections.push({ end: allWords.length - 1, list, value });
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

/** `part` is the token at `index` of a longer word, with the space before it if it has one. */
function getPartTerminal(part: string, index: number): GrammarNode {
  const term = getOrAddTerm(part.trimStart());
  const key = index === 0 || part.startsWith(' ') ? 'partTerminal' : 'attachedPartTerminal';
  // Starters that were computed for an earlier line lack a terminal that is added now.
  if (!term[key]) term.spacedStarters = term.attachedStarters = undefined;
  return (term[key] ??= createTerminalNode(false));
}

function indexWord(text: string, { list, value }: Section): void {
  const parts = text.match(TOKEN) ?? [];
  if (parts.length === 1) {
    getOrAddTerm(text).values.set(list.terminal, value);
    return;
  }
  const nodes = parts.map(getPartTerminal);
  if (list.hasValue) nodes.push(createBuildNode(() => value, 0));
  // A longer word takes precedence: 이따가 is not 이따 and the particle 가.
  const index = list.node.children.findIndex(
    (option) => option.type !== 'sequence' || option.children.length < nodes.length,
  );
  insertOption(list.node, createSequenceNode(nodes), index);
}

function indexWordsWithInitial(initial: string): void {
  indexedInitials.add(initial);
  const prefix = `|${initial}`;
  let sectionIndex = 0;
  for (let offset = allWords.indexOf(prefix); offset >= 0; offset = allWords.indexOf(prefix, offset + 1)) {
    let section = sections[sectionIndex];
    while (section && section.end <= offset) section = sections[++sectionIndex];
    if (section) indexWord(allWords.slice(offset + 1, allWords.indexOf('|', offset + 1)), section);
  }
}

function completeTerm({ type, text }: Token): Term | undefined {
  const initial = text.charAt(0);
  if (!indexedInitials.has(initial)) indexWordsWithInitial(initial);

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
  return token.type === 'number' || !indexedInitials.has(text.charAt(0)) ? completeTerm(token) : undefined;
}
