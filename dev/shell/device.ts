import type { Platform } from '@/app/platform';
import { startApp, type AppRuntime } from '@/app/start-app';
import type { Changes } from '@/domain/changes';
import { createObservable, type Observable } from '@/services/emitter';
import { openStore } from '@/services/store/store';
import type { FakePlatform } from '../../test/fakes/fake-platform';

type StorageKey = 'storage' | 'backupStorage' | 'backupFiles';
export type DevicePlatform = Omit<FakePlatform, StorageKey> & Pick<Platform, StorageKey>;

export interface Device {
  name: string;
  platform: DevicePlatform;
  /** Null while the app is closed. */
  runtime: Observable<AppRuntime | null>;
  openApp(): void;
  /** Sends the app to the background and terminates it. */
  closeApp(): Promise<void>;
  /** Opens the app with a link, as a widget or a notification does. */
  openUrl(url: string): void;
  /** Deletes the app's data on this device, stores `records` and opens the app. */
  reinstallApp(records?: Changes): Promise<void>;
}

const BACKGROUND_TIME_MS = 100;

export function createDevice(name: string, platform: DevicePlatform): Device {
  const runtime = createObservable<AppRuntime | null>(null);

  function openApp(): void {
    if (runtime.getValue()) return;
    const nextRuntime = startApp(platform);
    runtime.setValue(nextRuntime);
    void nextRuntime.launch().then(() => platform.lifecycle.setState('foreground'));
  }

  async function closeApp(): Promise<void> {
    const runningApp = runtime.getValue();
    if (!runningApp) return;
    platform.lifecycle.setState('background');
    await new Promise((resolve) => setTimeout(resolve, BACKGROUND_TIME_MS));
    runningApp.stop();
    runtime.setValue(null);
  }

  return {
    name,
    platform,
    runtime,
    openApp,
    closeApp,
    openUrl(url) {
      openApp();
      platform.links.openUrl(url);
    },
    async reinstallApp(records = {}) {
      await closeApp();
      for (const storage of [platform.storage, platform.backupStorage])
        await storage.removeMany(await storage.getAllKeys());
      platform.appGroup.files.clear();
      const store = await openStore(platform.storage);
      store.commit({ changes: records });
      await store.flush();
      openApp();
    },
  };
}
