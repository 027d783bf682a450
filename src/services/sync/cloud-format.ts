// The records in the cloud. docs/sync.md describes them.
import { v4 as createUuid } from 'uuid';
import type { z } from 'zod';
import { parseJson } from '@/domain/json';
import { repeatRuleSchema, subtaskSchema, tagSchema, todoSchema } from '@/domain/record-schemas';
import type { BaseRecord, RecordByType, RecordType } from '@/domain/records';
import type { CloudRecord } from './sync-store';

/** Raise it for every new field, value or record type: an earlier app version would drop what it does not know. */
export const CLOUD_FORMAT_VERSION = 1;

export const ZONE_MARKER_ID = 'zone-marker';

const CLOUD_TYPES: Record<RecordType, string> = {
  todos: 'Todo',
  subtasks: 'Subtask',
  tags: 'Tag',
  repeatRules: 'RepeatRule',
};

const SCHEMAS: { [Type in RecordType]: z.ZodType<RecordByType[Type]> } = {
  todos: todoSchema,
  subtasks: subtaskSchema,
  tags: tagSchema,
  repeatRules: repeatRuleSchema,
};

/** Includes the type, because a record name is unique across the types of a zone. */
export function getCloudId(type: RecordType, id: string): string {
  return `${CLOUD_TYPES[type]}-${id}`;
}

export function encodeRecord(type: RecordType, record: BaseRecord): CloudRecord {
  return {
    id: getCloudId(type, record.id),
    type: CLOUD_TYPES[type],
    updatedAt: record.updatedAt,
    version: CLOUD_FORMAT_VERSION,
    payload: JSON.stringify(record),
  };
}

export function isNewerFormat(cloudRecord: CloudRecord): boolean {
  return cloudRecord.version > CLOUD_FORMAT_VERSION;
}

/** Returns null if `cloudRecord` has another type or a newer format, or is damaged. */
export function decodeRecord<Type extends RecordType>(type: Type, cloudRecord: CloudRecord): RecordByType[Type] | null {
  if (cloudRecord.type !== CLOUD_TYPES[type] || isNewerFormat(cloudRecord)) return null;
  const record = SCHEMAS[type].safeParse(parseJson(cloudRecord.payload)).data;
  const matchesFields = record?.updatedAt === cloudRecord.updatedAt && getCloudId(type, record.id) === cloudRecord.id;
  return matchesFields ? record : null;
}

/** The marker is written once for each zone. Its payload is the zone's generation, which is only ever compared. */
export function createZoneMarker(): CloudRecord {
  const payload = JSON.stringify({ generation: createUuid() });
  return { id: ZONE_MARKER_ID, type: 'ZoneMarker', updatedAt: 0, version: CLOUD_FORMAT_VERSION, payload };
}
