import { needsPro, type Entitlement } from '@/domain/pro';
import { DEFAULT_SETTINGS, type IconVariant, type Settings } from '@/domain/settings';

/** Returns the icon to show. The chosen one stays in `settings` while Pro is missing. */
export function getEffectiveIconVariant({ iconVariant }: Settings, entitlement: Entitlement): IconVariant {
  return needsPro(entitlement, { kind: 'icon', iconVariant }) ? DEFAULT_SETTINGS.iconVariant : iconVariant;
}
