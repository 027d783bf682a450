import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncHint } from '@/shared/sync/SyncHint';
import { IconButton } from '@/shared/ui/IconButton';
import { LargeTitle } from './LargeTitle';

export function TabHeader({ title, subtitle }: { title: string; subtitle: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <LargeTitle
        title={title}
        subtitle={subtitle}
        accessory={
          <IconButton icon="settings" label={t('screen.settings')} onPress={() => navigation.navigate('Settings')} />
        }
      />
      <SyncHint />
    </>
  );
}
