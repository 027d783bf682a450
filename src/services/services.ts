import type { Clock } from '@/domain/clock';
import type { Formatter } from '@/domain/formatter';
import type { BackupService } from './backup/backup-service';
import type { BillingService } from './billing/billing-service';
import type { Haptics } from './haptics';
import type { Lifecycle } from './lifecycle';
import type { ReminderService } from './reminders/reminder-service';
import type { Store } from './store/store';
import type { SyncService } from './sync/sync-service';
import type { TodayService } from './today';
import type { WidgetService } from './widgets/widget-service';

/** What screens get from `useServices`. */
export interface Services {
  appVersion: string;
  clock: Clock;
  formatter: Formatter;
  haptics: Haptics;
  lifecycle: Lifecycle;
  store: Store;
  backup: BackupService;
  billing: BillingService;
  reminders: ReminderService;
  sync: SyncService;
  today: TodayService;
  widgets: WidgetService;
}
