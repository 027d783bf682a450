import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useObservable, useServices } from '@/shared/hooks/use-services';
import { Banner } from '@/shared/ui/Banner';
import { useToasts } from './toasts';
import { ToastView } from './ToastView';

/** The write failure and the toast, floating at the bottom of the focused screen's content. */
export function Notices(): ReactElement | null {
  const { store } = useServices();
  const { t } = useTranslation();
  const toast = useObservable(useToasts().current);
  const hasWriteFailed = useObservable(store.hasWriteFailed);
  if (!useIsFocused() || (!toast && !hasWriteFailed)) return null;

  return (
    <View style={styles.notices}>
      {hasWriteFailed && (
        <Banner
          tone="danger"
          icon="error"
          message={t('writeFailed')}
          action={{ label: t('retry'), onPress: store.startWrite }}
        />
      )}
      {toast && <ToastView toast={toast} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { position: 'absolute', left: 16, right: 16, bottom: 4, gap: 8 },
});
