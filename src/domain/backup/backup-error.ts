import type { RecordType } from '@/domain/records';

export interface RecordPosition {
  type: RecordType;
  /** The index in the file's list of that type. */
  index: number;
}

export type BackupProblem =
  | { kind: 'tooLarge' | 'unreadable' | 'empty' | 'damaged' | 'notBackup' | 'newerVersion' }
  | { kind: 'duplicateId'; record: RecordPosition }
  /** `record` is null for a field outside the record lists. `value` is undefined for a missing field. */
  | { kind: 'invalidField'; record: RecordPosition | null; field: string; value: unknown };

/** Says why a file cannot be imported. */
export class BackupError extends Error {
  constructor(readonly problem: BackupProblem) {
    super(`The backup was rejected: ${JSON.stringify(problem)}`);
  }
}
