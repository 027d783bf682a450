import type { IconVariant } from '@/domain/settings';

/** The Home Screen icon. `light` is the primary icon. */
export interface AppIcon {
  getVariant(): Promise<IconVariant>;
  /** iOS shows an alert on success. Rejects if the system refuses, as it does while the app is not active. */
  setVariant(variant: IconVariant): Promise<void>;
}
