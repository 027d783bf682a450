import type { i18n as I18n } from 'i18next';
import { createBackupService } from '@/services/backup/backup-service';
import { createBillingService } from '@/services/billing/billing-service';
import type { Unsubscribe } from '@/services/emitter';
import { migrateLegacyData } from '@/services/legacy/migrate-legacy-data';
import { createReminderService } from '@/services/reminders/reminder-service';
import type { Services } from '@/services/services';
import { openStore } from '@/services/store/store';
import { createSyncService } from '@/services/sync/sync-service';
import { createTodayService } from '@/services/today';
import { createWidgetService } from '@/services/widgets/widget-service';
import { createFormatter } from '@/shared/i18n/create-formatter';
import type { Platform } from './platform';

/** Rejects if the store cannot be read. */
export async function createServices(platform: Platform, i18n: I18n): Promise<Services> {
  const store = await openStore(platform.storage);
  const formatter = createFormatter(i18n, platform.locale);
  const dependencies = { ...platform, store, formatter };
  await migrateLegacyData(dependencies);

  const { appVersion, clock, haptics, lifecycle } = platform;
  return {
    appVersion,
    clock,
    formatter,
    haptics,
    lifecycle,
    store,
    backup: createBackupService(dependencies),
    billing: createBillingService(dependencies),
    reminders: createReminderService(dependencies),
    sync: createSyncService(dependencies),
    today: createTodayService(dependencies),
    widgets: createWidgetService(dependencies),
  };
}

export function startServices(services: Services): Unsubscribe {
  const { billing, reminders, sync, today, widgets, lifecycle, store } = services;
  const stopFunctions = [billing, reminders, sync, today, widgets].map((service) => service.start());
  const unsubscribe = lifecycle.subscribe((state) => {
    store.startWrite();
    if (state === 'foreground') void refreshServices(services);
  });
  return () => [unsubscribe, ...stopFunctions].forEach((stop) => stop());
}

/** Merges the pending queue first, because sync and reminders depend on its taps. Nothing else waits for the network. */
export async function refreshServices({ billing, reminders, sync, today, widgets }: Services): Promise<void> {
  await Promise.all([today.refresh(), widgets.refresh()]);
  await Promise.all([billing.refresh(), reminders.refresh(), sync.refresh()]);
}

/** The system suspends the app when this resolves, so it also writes what the pulled changes would trigger later. */
export async function runBackgroundTask(services: Services): Promise<void> {
  await refreshServices(services);
  await Promise.all([services.widgets.flushSnapshot(), services.reminders.refresh()]);
  await services.store.flush();
}
