import { isAdvancedRepeat, type Repeat } from './repeat';
import { DEFAULT_SETTINGS, type IconVariant, type Settings } from './settings';

export interface Entitlement {
  proUnlocked: boolean;
  source: 'purchase' | 'legacyMigration' | null;
  transactionId: string | null;
}

export const FREE_ENTITLEMENT: Entitlement = { proUnlocked: false, source: null, transactionId: null };

export type Choice =
  | { kind: 'repeat'; repeat: Repeat }
  | { kind: 'accent'; accentIndex: number }
  | { kind: 'icon'; iconVariant: IconVariant }
  | { kind: 'widgetSource'; source: 'today' | 'tag' };

/** The one function that decides what needs Pro: returns true if `entitlement` does not allow `choice`. */
export function needsPro(entitlement: Pick<Entitlement, 'proUnlocked'>, choice: Choice): boolean {
  if (entitlement.proUnlocked) return false;
  switch (choice.kind) {
    case 'repeat':
      return isAdvancedRepeat(choice.repeat);
    case 'accent':
      return choice.accentIndex !== DEFAULT_SETTINGS.accentIndex;
    case 'icon':
      return choice.iconVariant !== DEFAULT_SETTINGS.iconVariant;
    case 'widgetSource':
      return choice.source === 'tag';
  }
}

/** Returns the accent to draw. The chosen one stays in `settings` while Pro is missing. */
export function getEffectiveAccentIndex({ accentIndex }: Settings, entitlement: Entitlement): number {
  return needsPro(entitlement, { kind: 'accent', accentIndex }) ? DEFAULT_SETTINGS.accentIndex : accentIndex;
}

/** Returns the icon to show. The chosen one stays in `settings` while Pro is missing. */
export function getEffectiveIconVariant({ iconVariant }: Settings, entitlement: Entitlement): IconVariant {
  return needsPro(entitlement, { kind: 'icon', iconVariant }) ? DEFAULT_SETTINGS.iconVariant : iconVariant;
}
