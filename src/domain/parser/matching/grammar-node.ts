// A grammar is an acyclic graph of these nodes, which pattern.ts builds. matcher.ts explains how it is run.
import type { Token } from '@/domain/parser/tokenizer';

/** Tests the position before `tokens[index]` and consumes nothing. */
export type Guard = (tokens: readonly Token[], index: number) => boolean;

/** Combines the values of a rule's parts. Returns null to reject the match. */
export type Build = (...values: unknown[]) => unknown;

export type NodeList = { node: GrammarNode; next: NodeList } | null;

interface NodeBase {
  /** The node can match without consuming a token. */
  canBeEmpty: boolean;
  /** The parents whose match can begin with a match of this node. */
  beginningOf: NodeList;
}

/** An earlier option takes precedence. */
export type ChoiceNode = NodeBase & { type: 'choice'; children: GrammarNode[] };

export type GrammarNode =
  | ChoiceNode
  | (NodeBase & { type: 'sequence'; children: readonly GrammarNode[] })
  | (NodeBase & { type: 'terminal'; hasValue: boolean })
  | (NodeBase & { type: 'guard'; test: Guard })
  | (NodeBase & { type: 'build'; build: Build; valueCount: number });

/** Consumes one token. The dictionary holds which tokens it accepts, and their values. */
export function createTerminalNode(hasValue: boolean): GrammarNode {
  return { type: 'terminal', canBeEmpty: false, beginningOf: null, hasValue };
}

export function createGuardNode(test: Guard): GrammarNode {
  return { type: 'guard', canBeEmpty: true, beginningOf: null, test };
}

/** Ends a rule: replaces the last `valueCount` values with the result of `build`. */
export function createBuildNode(build: Build, valueCount: number): GrammarNode {
  return { type: 'build', canBeEmpty: true, beginningOf: null, build, valueCount };
}

export function createChoiceNode(children: GrammarNode[]): ChoiceNode {
  const node: ChoiceNode = { type: 'choice', canBeEmpty: false, beginningOf: null, children };
  for (let index = 0, child = children[0]; child; child = children[++index]) {
    child.beginningOf = { node, next: child.beginningOf };
    if (child.canBeEmpty) node.canBeEmpty = true;
  }
  return node;
}

/** `option` must consume a token, because the parents of `choice` are not updated. */
export function insertOption(choice: ChoiceNode, option: GrammarNode, index: number): void {
  choice.children.splice(index, 0, option);
  option.beginningOf = { node: choice, next: option.beginningOf };
}

/** A sequence can begin with any child up to the first one that cannot be empty. */
export function createSequenceNode(children: readonly GrammarNode[]): GrammarNode {
  const node: GrammarNode = { type: 'sequence', canBeEmpty: true, beginningOf: null, children };
  for (let index = 0, child = children[0]; child && node.canBeEmpty; child = children[++index]) {
    child.beginningOf = { node, next: child.beginningOf };
    node.canBeEmpty = child.canBeEmpty;
  }
  return node;
}
