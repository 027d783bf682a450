import type { Instant } from './clock';
import {
  deleteRecord,
  editRecord,
  RECORD_TYPES,
  type BaseRecord,
  type RecordByType,
  type Records,
  type RecordType,
} from './records';

/** The new versions of the records that an action creates, edits or deletes. */
export type Changes = { readonly [Type in RecordType]?: readonly RecordByType[Type][] };

/** A mutable copy of the records, in which a batch of actions sees the changes of the earlier ones. */
export interface Draft {
  readonly records: Records;
  applyChanges(changes: Changes): void;
  /** Returns the last version of each changed record. */
  getChanges(): Changes;
}

export type MutableRecords = { [Type in RecordType]: Map<string, RecordByType[Type]> };

export function createEmptyRecords(): MutableRecords {
  return { todos: new Map(), subtasks: new Map(), tags: new Map(), repeatRules: new Map() };
}

/** Builds `Changes` by calling `getRecords` for each record type. */
export function buildChanges(getRecords: <Type extends RecordType>(type: Type) => RecordByType[Type][]): Changes {
  return Object.fromEntries(RECORD_TYPES.map((type) => [type, getRecords(type)]));
}

export function toChanges(records: MutableRecords): Changes {
  return buildChanges((type) => [...records[type].values()]);
}

export function getChangedRecords<Type extends RecordType>(
  changes: Changes,
  type: Type,
): readonly RecordByType[Type][] {
  return changes[type] ?? [];
}

export function hasChanges(changes: Changes): boolean {
  return RECORD_TYPES.some((type) => getChangedRecords(changes, type).length > 0);
}

export function combineChanges(...changesList: Changes[]): Changes {
  return buildChanges((type) => changesList.flatMap((changes) => getChangedRecords(changes, type)));
}

function setRecords<T extends BaseRecord>(table: Map<string, T>, changed: readonly T[]): Map<string, T> {
  for (const record of changed) table.set(record.id, record);
  return table;
}

/** Whatever has no changes keeps its identity, so values derived from it stay cached. */
export function applyChanges(records: Records, changes: Changes): Records {
  if (!hasChanges(changes)) return records;
  const applyToTable = <T extends BaseRecord>(table: ReadonlyMap<string, T>, changed: readonly T[] = []) =>
    changed.length === 0 ? table : setRecords(new Map(table), changed);
  return {
    todos: applyToTable(records.todos, changes.todos),
    subtasks: applyToTable(records.subtasks, changes.subtasks),
    tags: applyToTable(records.tags, changes.tags),
    repeatRules: applyToTable(records.repeatRules, changes.repeatRules),
  };
}

export function createDraft(base: Records): Draft {
  const records: MutableRecords = {
    todos: new Map(base.todos),
    subtasks: new Map(base.subtasks),
    tags: new Map(base.tags),
    repeatRules: new Map(base.repeatRules),
  };
  const changed = createEmptyRecords();

  function applyToType<Type extends RecordType>(changes: Changes, type: Type): void {
    setRecords(records[type], getChangedRecords(changes, type));
    setRecords(changed[type], getChangedRecords(changes, type));
  }

  return {
    records,
    applyChanges: (changes) => RECORD_TYPES.forEach((type) => applyToType(changes, type)),
    getChanges: () => toChanges(changed),
  };
}

/**
 * Undoes `changes`, which were applied to `before`. Only the fields that they changed are restored,
 * so an edit that reached `current` in the meantime stays.
 */
export function revertChanges(current: Records, before: Records, changes: Changes, now: Instant): Changes {
  return buildChanges((type) =>
    getChangedRecords(changes, type).map((changed) => {
      const latest = current[type].get(changed.id) ?? changed;
      const original = before[type].get(changed.id);
      return original ? editRecord(latest, pickDifferentFields(original, changed), now) : deleteRecord(latest, now);
    }),
  );
}

function pickDifferentFields<T extends BaseRecord>(record: T, other: T): Partial<T> {
  const entries = Object.entries(record).filter(([field, value]) => value !== other[field as keyof T]);
  return Object.fromEntries(entries) as Partial<T>;
}
