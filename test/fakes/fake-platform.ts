import type { Platform } from '@/app/platform';
import type { Locale } from '@/domain/formatter';
import { createFakeNotifier } from '../../dev/fakes/fake-notifier';
import { version } from '../../package.json';
import { createFakeAppGroup } from './fake-app-group';
import { createFakeAppIcon } from './fake-app-icon';
import { createFakeBackupFiles } from './fake-backup-files';
import { createFakeBilling } from './fake-billing';
import { createFakeClock } from './fake-clock';
import { createFakeCloud } from './fake-cloud';
import { createFakeLifecycle } from './fake-lifecycle';
import { createFakeLinks } from './fake-links';
import { createFakeStorage } from './fake-storage';

export type FakePlatform = ReturnType<typeof createFakePlatform>;

/** One device. Devices that share `cloud` sync with each other. */
export function createFakePlatform({ clock = createFakeClock(), cloud = createFakeCloud() } = {}) {
  const haptics = { impactCount: 0, playLightImpact: () => void haptics.impactCount++ };
  return {
    appGroup: createFakeAppGroup(),
    appIcon: createFakeAppIcon(),
    appVersion: version,
    backupFiles: createFakeBackupFiles(),
    backupStorage: createFakeStorage(),
    billing: createFakeBilling(),
    clock,
    haptics,
    legacyStorage: createFakeStorage(),
    lifecycle: createFakeLifecycle(),
    links: createFakeLinks(),
    locale: { language: 'en', uses24HourClock: false } as Locale,
    notifier: createFakeNotifier({ clock }),
    storage: createFakeStorage(),
    syncStore: cloud.createSyncStore(),
  } satisfies Platform;
}
