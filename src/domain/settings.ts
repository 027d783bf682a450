import type { LocalTime } from './calendar';
import type { Instant } from './clock';

export type IconVariant = 'light' | 'dark';
export type ParseLanguage = 'auto' | 'en' | 'ko';

/** Stored on the device and never synced. */
export interface Settings {
  accentIndex: number;
  iconVariant: IconVariant;
  parseLang: ParseLanguage;
  morningTime: LocalTime;
  eveningTime: LocalTime;
  untimedReminderTime: LocalTime;
  /** 0 is Sunday. */
  weekStart: number;
  syncEnabled: boolean;
  lastSyncAt: Instant | null;
}

export const DEFAULT_SETTINGS: Settings = {
  accentIndex: 0,
  iconVariant: 'light',
  parseLang: 'auto',
  morningTime: '09:00',
  eveningTime: '19:00',
  untimedReminderTime: '09:00',
  weekStart: 1,
  syncEnabled: true,
  lastSyncAt: null,
};
