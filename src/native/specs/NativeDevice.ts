import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  getLocale(): { language: 'en' | 'ko'; uses24HourClock: boolean };
  getAppVersion(): string;
  playLightImpact(): void;
  getIconVariant(): Promise<'light' | 'dark'>;
  setIconVariant(variant: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('HanjulDevice');
