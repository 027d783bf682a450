import type { IconVariant } from '@/domain/settings';
import type { AppIcon } from '@/services/billing/app-icon';

export interface FakeAppIcon extends AppIcon {
  variant: IconVariant;
  refusesChanges: boolean;
}

export function createFakeAppIcon(): FakeAppIcon {
  const appIcon: FakeAppIcon = {
    variant: 'light',
    refusesChanges: false,
    getVariant: async () => appIcon.variant,
    async setVariant(variant) {
      if (appIcon.refusesChanges) throw new Error(`Simulated refusal of icon variant "${variant}".`);
      appIcon.variant = variant;
    },
  };
  return appIcon;
}
