import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { VoiceRequest } from '@/domain/voice/types';
import { SNAPSHOT_VERSION, type WidgetSnapshot } from '@/domain/widgets/snapshot';

/** By default: 10:00 on Monday 2027-01-11 in Seoul, in English, before the app has written a snapshot. */
export function createVoiceRequest(text: string, fields: Partial<VoiceRequest> = {}): VoiceRequest {
  return {
    text,
    todoId: '0b9f3c1e-5d2a-4c7b-8e61-3f4a9d0c2b17',
    instant: Date.UTC(2027, 0, 11, 1),
    utcOffset: 540,
    locale: { language: 'en', uses24HourClock: false },
    permission: 'granted',
    pendingReminders: [],
    ...fields,
  };
}

/** Returns a snapshot with only the fields that the voice intent reads. */
export function createSnapshotText(fields: Partial<WidgetSnapshot>): string {
  const { untimedReminderTime } = DEFAULT_SETTINGS;
  const defaults = { proUnlocked: false, parseSettings: DEFAULT_SETTINGS, untimedReminderTime, tags: [] };
  return JSON.stringify({ version: SNAPSHOT_VERSION, ...defaults, ...fields });
}
