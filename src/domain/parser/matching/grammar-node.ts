import type { Token } from '@/domain/parser/tokenizer';

/** Tests the position before `tokens[index]` and consumes nothing. */
export type Guard = (tokens: readonly Token[], index: number) => boolean;

/** What a match runs, in order, to compute its value on a stack. A terminal consumes one term. */
export type Action =
  | { type: 'terminal'; hasValue: boolean }
  | { type: 'guard'; test: Guard }
  | { type: 'build'; valueCount: number; build: (...values: unknown[]) => unknown };

export type NodeList = { node: GrammarNode; next: NodeList } | null;

export interface GrammarNode {
  type: 'action' | 'choice' | 'sequence';
  action: Action | null;
  children: readonly GrammarNode[];
  canBeEmpty: boolean;
  /** The nodes whose match can begin with a match of this node. */
  beginningOf: NodeList;
}

const NO_CHILDREN: readonly GrammarNode[] = [];

export function createActionNode(action: Action): GrammarNode {
  return { type: 'action', action, children: NO_CHILDREN, canBeEmpty: action.type !== 'terminal', beginningOf: null };
}

export function createChoiceNode(children: readonly GrammarNode[]): GrammarNode {
  const node: GrammarNode = { type: 'choice', action: null, children, canBeEmpty: false, beginningOf: null };
  children.forEach((child) => {
    child.beginningOf = { node, next: child.beginningOf };
    node.canBeEmpty ||= child.canBeEmpty;
  });
  return node;
}

export function createSequenceNode(children: readonly GrammarNode[]): GrammarNode {
  const node: GrammarNode = { type: 'sequence', action: null, children, canBeEmpty: true, beginningOf: null };
  children.forEach((child) => {
    if (!node.canBeEmpty) return;
    child.beginningOf = { node, next: child.beginningOf };
    node.canBeEmpty = child.canBeEmpty;
  });
  return node;
}
