import { MS_PER_DAY, MS_PER_MINUTE } from '@/domain/calendar';
import { createFakeClock } from '../../../fakes/fake-clock';
import { createFakeCloud, FAKE_SYNC_MODES } from '../../../fakes/fake-cloud';
import { launchDevice, relaunchDevice } from '../../../support/sync';
import { createEditLog } from './edit-log';
import { createNetwork, waitForIdle } from './network';
import { createRandom } from './random';
import { performUserAction } from './user-actions';

const STEP_COUNT = 60;

export type Round = Awaited<ReturnType<Awaited<ReturnType<typeof createSimulation>>['runRound']>>;

/** Three started devices and one cloud. `trace` receives a line for each event. */
export async function createSimulation(seed: number, trace: string[]) {
  const random = createRandom(seed);
  const cloud = createFakeCloud();
  const syncStores = [cloud.createSyncStore(), cloud.createSyncStore(), cloud.createSyncStore()];
  await syncStores[0]!.createZone();
  const network = createNetwork(random, syncStores, (line) => trace.push(line));
  const devices = await Promise.all(syncStores.map((syncStore) => launchDevice(syncStore, createFakeClock())));
  const stopFunctions = devices.map(({ service }) => service.start());
  if (random.getBoolean(0.3)) devices[2]!.clock.advanceTime(-MS_PER_DAY);
  const advanceClocks = (durationMs: number) => devices.forEach(({ clock }) => clock.advanceTime(durationMs));
  const subtaskEditTodoIds = new Set<string | undefined>();
  let hasSkippedPastPurge = false;

  function changeZone(change: (zone: ReturnType<typeof cloud.getZone>) => void) {
    try {
      change(cloud.getZone());
    } catch {
      // The zone is deleted.
    }
  }

  async function restoreNetwork() {
    for (const { syncStore, service } of devices) {
      syncStore.setMode('online');
      service.setEnabled(true);
    }
    for (let pass = 0; pass < 3; pass++) {
      for (const { service, getStatus, runSync } of devices) {
        if (getStatus() === 'cloudDataDeleted') service.confirmUpload();
        void runSync();
      }
      await network.deliverAllMessages();
    }
  }

  /** Runs random steps from a state in which the devices are equal, then restores the network. */
  async function runRound() {
    const editLog = createEditLog(devices[0]!.getRecords());
    let wasZoneReplaced = false;

    for (let step = 0; step < STEP_COUNT; step++) {
      const index = random.getInteger(devices.length);
      const device = devices[index]!;
      const steps = {
        performAction() {
          const before = device.getRecords();
          const action = performUserAction(device, random, `text ${trace.length}`);
          trace.push(`  ${action.name} ${action.todoId}`);
          editLog.logAction(before, device.getRecords(), action.name === 'tapWidget');
          if (action.name.endsWith('Subtask')) subtaskEditTodoIds.add(action.todoId);
        },
        startSync: () => void device.runSync(),
        async deliverMessages() {
          for (let count = random.getInteger(12); count >= 0; count--) await network.deliverMessage();
        },
        setMode: () => device.syncStore.setMode(random.getBoolean(0.5) ? 'online' : random.pickItem(FAKE_SYNC_MODES)!),
        setEnabled: () => device.service.setEnabled(random.getBoolean(0.6)),
        async relaunch() {
          stopFunctions[index]!();
          devices[index] = await relaunchDevice(device);
          stopFunctions[index] = devices[index].service.start();
        },
        setLimits: () =>
          changeZone((zone) => {
            zone.maxPageSize = 1 + random.getInteger(8);
            zone.maxRequestItemCount = 1 + random.getInteger(8);
          }),
        expireTokens: () => changeZone((zone) => zone.expireTokens()),
        async skipPastPurge() {
          await network.deliverAllMessages();
          advanceClocks(35 * MS_PER_DAY);
          hasSkippedPastPurge = true;
        },
        replaceZone() {
          wasZoneReplaced = true;
          if (random.getBoolean(0.5)) cloud.deleteZone(random.pickItem(['zoneNotFound', 'userDeletedZone'] as const)!);
          else changeZone((zone) => zone.getRecords().forEach(({ id }) => zone.deleteRecords([id])));
        },
      };
      const name = random.pickWeighted<keyof typeof steps>([
        [70, 'performAction'],
        [36, 'startSync'],
        [60, 'deliverMessages'],
        [12, 'setMode'],
        [2, 'setEnabled'],
        [8, 'relaunch'],
        [4, 'setLimits'],
        [2, 'expireTokens'],
        [1, 'skipPastPurge'],
        [1, 'replaceZone'],
      ]);
      trace.push(`${index} ${name}`);
      advanceClocks(random.getInteger(3) * MS_PER_MINUTE);
      devices.forEach(({ getRecords }) => editLog.logTombstones(getRecords()));
      await steps[name]();
      await waitForIdle();
    }

    devices.forEach(({ getRecords }) => editLog.logTombstones(getRecords()));
    trace.push('restoreNetwork');
    await restoreNetwork();
    return {
      devices,
      edits: editLog.getConflictFreeEdits(hasSkippedPastPurge),
      subtaskEditTodoIds,
      hasSkippedPastPurge,
      wasZoneReplaced,
    };
  }

  return { runRound, stopDevices: () => stopFunctions.forEach((stop) => stop()) };
}
