import { getChangedRecords, type Changes } from '@/domain/changes';
import { RECORD_TYPES, type RecordByType, type Records, type RecordType } from '@/domain/records';
import type { RecordRef } from '@/services/store/state';

/** Returns the existing records of `type` among `refs`. */
export function findRecords<Type extends RecordType>(
  records: Records,
  type: Type,
  refs: readonly RecordRef[],
): RecordByType[Type][] {
  return refs.filter((ref) => ref.type === type).flatMap(({ id }) => records[type].get(id) ?? []);
}

export function getRecordRefs(changes: Changes): RecordRef[] {
  return RECORD_TYPES.flatMap((type) => getChangedRecords(changes, type).map(({ id }) => ({ type, id })));
}
