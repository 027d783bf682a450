import { SyncError } from '@/services/sync/sync-store';
import type { FakeSyncStore } from '../../../fakes/fake-cloud';
import type { Random } from './random';

const FAILURE_PROBABILITY = 0.04;

/** Lets every promise chain run until it waits for the network. */
export function waitForIdle() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Holds each request and each response until the simulation delivers it, in random order and with random losses. */
export function createNetwork(random: Random, syncStores: FakeSyncStore[], log: (line: string) => void) {
  const messages: ((isLost: boolean) => void)[] = [];
  const waitForDelivery = (description: string) =>
    new Promise<void>((resolve, reject) =>
      messages.push((isLost) => {
        log(`${description}${isLost ? ' lost' : ''}`);
        if (isLost) reject(new SyncError('offline'));
        else resolve();
      }),
    );

  syncStores.forEach((syncStore, index) => {
    syncStore.interceptCall = async (method, sendRequest) => {
      await waitForDelivery(`${index} ${method} request`);
      const result = sendRequest();
      await waitForDelivery(`${index} ${method} response`);
      return result;
    };
  });

  async function deliverMessage(failureProbability = FAILURE_PROBABILITY) {
    messages.splice(random.getInteger(messages.length), 1)[0]?.(random.getBoolean(failureProbability));
    await waitForIdle();
  }

  return {
    deliverMessage,
    async deliverAllMessages() {
      await waitForIdle();
      for (let count = 0; messages.length > 0; count++) {
        if (count > 5000) throw new Error('The devices keep sending requests.');
        await deliverMessage(0);
      }
    },
  };
}
