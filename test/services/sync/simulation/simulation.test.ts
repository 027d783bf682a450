import { getNextOccurrenceId, hasLaterOccurrence, isUntouched, isWithdrawn } from '@/domain/completion';
import { findRepeatRule, isLive, type BaseRecord } from '@/domain/records';
import { getTagKey } from '@/domain/tag-name';
import { getTagIndex } from '@/domain/tags';
import { createSimulation, type Round } from './simulation';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 0);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 40);
const ROUND_COUNT = 2;

// The simulation decides when a run starts, so no timer ever fires.
jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });

function expectEqualDevices({ devices }: Round) {
  for (const device of devices) {
    expect(device.getStatus()).toBe('synced');
    expect(device.getRecords()).toEqual(devices[0]!.getRecords());
  }
}

/** Leaves out the timestamps, which a merge may change. */
function getContent(record: BaseRecord & { completedAt?: number | null }) {
  const timestamps = { createdAt: 0, updatedAt: 0, deletedAt: 0, completedAt: 0 };
  return { ...record, ...timestamps, isCompleted: Boolean(record.completedAt), isDeleted: !isLive(record) };
}

function expectNoLostEdit({ devices, edits, hasSkippedPastPurge, wasZoneReplaced }: Round) {
  const records = devices[0]!.getRecords();
  for (const { type, record, scope } of edits) {
    const current = records[type].get(record.id);
    // A new zone cannot tell a purged record from one that it never had.
    const isPurgeable = hasSkippedPastPurge && !isLive(record);
    if (isPurgeable && (current === undefined || wasZoneReplaced)) continue;
    const { isCompleted, isDeleted, ...fields } = getContent(record);
    expect(current ? getContent(current) : {}).toMatchObject({
      id: record.id,
      isCompleted,
      isDeleted,
      ...(scope === 'record' && fields),
    });
  }
}

function expectNoDuplicateTag({ devices }: Round) {
  const keys = getTagIndex(devices[0]!.getRecords().tags).tags.map(({ name }) => getTagKey(name));
  expect(keys).toEqual([...new Set(keys)]);
}

function expectOneNextOccurrence({ devices, hasSkippedPastPurge, subtaskEditTodoIds }: Round) {
  const records = devices[0]!.getRecords();
  const faults = [...records.todos.values()].filter(isLive).flatMap((source) => {
    const next = records.todos.get(getNextOccurrenceId(source.id));
    // The purge of a deleted subtask makes an occurrence that was correctly kept look untouched.
    const mayBeKept = hasSkippedPastPurge && subtaskEditTodoIds.has(next?.id);
    const isDuplicate = source.completedAt === null && next && isLive(next) && isUntouched(records, next) && !mayBeKept;
    const isNextAbsent = next ? isWithdrawn(next) && !hasLaterOccurrence(records, next) : !hasSkippedPastPurge;
    const isEnded = source.completedAt !== null && findRepeatRule(records, source) && isNextAbsent;
    return isDuplicate || isEnded ? [{ fault: isDuplicate ? 'duplicate' : 'ended', source, next }] : [];
  });
  expect(faults).toEqual([]);
}

it.each(Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index))('seed %i', async (seed) => {
  const trace: string[] = [];
  const simulation = await createSimulation(seed, trace);
  try {
    for (let index = 0; index < ROUND_COUNT; index++) {
      const round = await simulation.runRound();
      expectEqualDevices(round);
      expectNoLostEdit(round);
      expectNoDuplicateTag(round);
      expectOneNextOccurrence(round);
    }
  } finally {
    simulation.stopDevices();
    if (SEED_COUNT === 1) console.log(trace.join('\n'));
  }
});
