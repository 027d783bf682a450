import { parseJson } from '@/domain/json';
import { FREE_ENTITLEMENT } from '@/domain/pro';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { SNAPSHOT_VERSION, type WidgetSnapshot } from '@/domain/widgets/snapshot';

export type VoiceSettings = Pick<WidgetSnapshot, 'proUnlocked' | 'parseSettings' | 'untimedReminderTime' | 'tags'>;

const DEFAULT_VOICE_SETTINGS: VoiceSettings = {
  proUnlocked: FREE_ENTITLEMENT.proUnlocked,
  parseSettings: DEFAULT_SETTINGS,
  untimedReminderTime: DEFAULT_SETTINGS.untimedReminderTime,
  tags: [],
};

/** Returns the defaults for a snapshot that is missing, damaged or of another version, so that no add is lost. */
export function readVoiceSettings(snapshotText = ''): VoiceSettings {
  const snapshot = parseJson(snapshotText) as WidgetSnapshot | null | undefined;
  return snapshot?.version === SNAPSHOT_VERSION ? snapshot : DEFAULT_VOICE_SETTINGS;
}
