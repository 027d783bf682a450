import type { Locale } from '@/domain/formatter';
import type { AppIcon } from '@/services/billing/app-icon';
import type { Haptics } from '@/services/haptics';
import NativeDevice from './specs/NativeDevice';

export const locale: Locale = NativeDevice.getLocale();

export const appVersion: string = NativeDevice.getAppVersion();

export const haptics: Haptics = { playLightImpact: () => NativeDevice.playLightImpact() };

export const appIcon: AppIcon = { getVariant: NativeDevice.getIconVariant, setVariant: NativeDevice.setIconVariant };
