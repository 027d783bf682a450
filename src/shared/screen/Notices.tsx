import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useObservable, useServices } from '@/shared/hooks/use-services';
import { Banner } from '@/shared/ui/Banner';
import { useToasts } from './toasts';
import { ToastView } from './ToastView';

/** The write failure and the toast, on the focused screen only. */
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
  notices: { gap: 8, paddingBottom: 4 },
});
