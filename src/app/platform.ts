import type { Clock } from '@/domain/clock';
import type { Locale } from '@/domain/formatter';
import type { BackupFiles } from '@/services/backup/backup-files';
import type { AppIcon } from '@/services/billing/app-icon';
import type { Billing } from '@/services/billing/billing';
import type { Unsubscribe } from '@/services/emitter';
import type { Haptics } from '@/services/haptics';
import type { Lifecycle } from '@/services/lifecycle';
import type { Notifier } from '@/services/reminders/notifier';
import type { KeyValueStorage } from '@/services/store/write-buffer';
import type { SyncStore } from '@/services/sync/sync-store';
import type { AppGroup } from '@/services/widgets/app-group';

export interface Links {
  /** Calls `listener` with each `hanjul://` URL, starting with the one that opened the app. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}

/** Everything that differs between the phone, the preview and a test. */
export interface Platform {
  appGroup: AppGroup;
  appIcon: AppIcon;
  appVersion: string;
  backupFiles: BackupFiles;
  backupStorage: KeyValueStorage;
  billing: Billing;
  clock: Clock;
  haptics: Haptics;
  legacyStorage: Pick<KeyValueStorage, 'getMany'>;
  lifecycle: Lifecycle;
  links: Links;
  locale: Locale;
  notifier: Notifier;
  storage: KeyValueStorage;
  syncStore: SyncStore;
}
