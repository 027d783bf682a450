import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NavigationBar } from '@/shared/screen/NavigationBar';
import { Screen } from '@/shared/screen/Screen';
import { useScrollEdge } from '@/shared/screen/use-scroll-edge';
import { SyncSection } from '@/shared/sync/SyncSection';
import { AboutSection } from './components/AboutSection';
import { AppearanceSection } from './components/AppearanceSection';
import { BackupSection } from './components/BackupSection';
import { ProSection } from './components/ProSection';
import { RestoreSection } from './components/RestoreSection';
import { TypingSection } from './components/TypingSection';

export function SettingsScreen(): ReactElement {
  const scrollEdge = useScrollEdge();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  return (
    <Screen variant="grouped">
      <NavigationBar title={t('screen.settings')} />
      <ScrollView
        {...scrollEdge}
        scrollEventThrottle={16}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 24 }]}
      >
        <ProSection />
        <AppearanceSection />
        <TypingSection />
        <SyncSection />
        <BackupSection />
        <RestoreSection />
        <AboutSection />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, paddingHorizontal: 16, paddingTop: 8 },
});
