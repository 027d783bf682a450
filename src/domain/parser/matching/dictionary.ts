// Holds the words of all rules, so that each word of a line is looked up once and not once per rule.
// Rules add their words while their modules load. Entries are indexed when a line first needs them.
import type { Token } from '@/domain/parser/tokenizer';
import type { GrammarNode } from './grammar-node';

/** A word, a fixed phrase or a number. */
export interface Term {
  /** Its value in each terminal that accepts it. */
  values: Map<GrammarNode, unknown>;
  /** Filled in by the automaton. */
  starters: ReadonlySet<GrammarNode> | undefined;
}

export interface TermMatch {
  term: Term;
  /** The index of the first token after the term. */
  end: number;
}

interface Entry {
  text: string;
  terminal: GrammarNode;
  value: unknown;
  next: Entry | undefined;
}

/** A trie over token texts. */
interface TrieNode {
  term: Term | undefined;
  /** By a next token that may follow a space. */
  spacedChildren: Map<string, TrieNode> | undefined;
  /** By a next token that must follow with no space. */
  attachedChildren: Map<string, TrieNode> | undefined;
}

const MAX_DIGIT_COUNT = 4;
const TRIE_KEY = / ?(?:'s\b|[a-z]+|\d+|.)/g;
const NO_TERMS: readonly TermMatch[] = [];

const unindexedEntriesByInitial = new Map<string, Entry>();
const trieNodesByFirstToken = new Map<string, TrieNode>();
const digitReaders = new Map<GrammarNode, (text: string) => unknown>();
const termsByNumber = new Map<string, Term>();

export function addWords(alternatives: string, terminal: GrammarNode, value: unknown): void {
  alternatives.split('|').forEach((text) => {
    const initial = text.charAt(0);
    unindexedEntriesByInitial.set(initial, { text, terminal, value, next: unindexedEntriesByInitial.get(initial) });
  });
}

export function addDigitReader(terminal: GrammarNode, read: (text: string) => unknown): void {
  digitReaders.set(terminal, read);
}

function getOrAddChild(children: Map<string, TrieNode>, key: string): TrieNode {
  const child = children.get(key) ?? { term: undefined, spacedChildren: undefined, attachedChildren: undefined };
  children.set(key, child);
  return child;
}

function indexEntry({ text, terminal, value }: Entry): void {
  const keys = text.match(TRIE_KEY) ?? [text];
  const node = keys
    .slice(1)
    .reduce(
      (parent, key) =>
        key.startsWith(' ')
          ? getOrAddChild((parent.spacedChildren ??= new Map()), key.slice(1))
          : getOrAddChild((parent.attachedChildren ??= new Map()), key),
      getOrAddChild(trieNodesByFirstToken, keys[0]),
    );
  node.term ??= { values: new Map(), starters: undefined };
  node.term.values.set(terminal, value);
}

function findTrieNode(text: string): TrieNode | undefined {
  const node = trieNodesByFirstToken.get(text);
  const entries = node ? undefined : unindexedEntriesByInitial.get(text.charAt(0));
  if (!entries) return node;
  unindexedEntriesByInitial.delete(text.charAt(0));
  for (let entry: Entry | undefined = entries; entry; entry = entry.next) indexEntry(entry);
  return trieNodesByFirstToken.get(text);
}

function createNumberTerm(text: string): Term {
  const term: Term = { values: new Map(), starters: undefined };
  digitReaders.forEach((read, terminal) => {
    const value = read(text);
    if (value !== null) term.values.set(terminal, value);
  });
  termsByNumber.set(text, term);
  return term;
}

function collectTerms(node: TrieNode, tokens: readonly Token[], end: number, matches: TermMatch[]): void {
  if (node.term) matches.push({ term: node.term, end });
  const token = tokens[end];
  if (!token) return;
  const spacedChild = node.spacedChildren?.get(token.text);
  if (spacedChild) collectTerms(spacedChild, tokens, end + 1, matches);
  const attachedChild = !token.hasSpaceBefore && node.attachedChildren?.get(token.text);
  if (attachedChild) collectTerms(attachedChild, tokens, end + 1, matches);
}

/** Returns the terms that start at `tokens[index]`, and keeps them on that token. */
export function findTerms(tokens: readonly Token[], index: number): readonly TermMatch[] {
  const token = tokens[index];
  if (!token) return NO_TERMS;
  if (token.terms) return token.terms;

  const node = findTrieNode(token.text);
  const isNumber = token.type === 'number' && token.text.length <= MAX_DIGIT_COUNT;
  if (!node && !isNumber) return (token.terms = NO_TERMS);

  const matches = isNumber
    ? [{ term: termsByNumber.get(token.text) ?? createNumberTerm(token.text), end: index + 1 }]
    : [];
  if (node) collectTerms(node, tokens, index + 1, matches);
  token.terms = matches;
  return matches;
}
