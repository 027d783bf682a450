import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isActionStatus } from '@/services/sync/sync-status';
import { useObservable, useServices, useStoreSelector } from '@/shared/hooks/use-services';
import { useTheme } from '@/shared/theme/theme';
import { RADIUS, SIZE } from '@/shared/theme/tokens';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { SyncActionSheet } from './SyncActionSheet';
import { useSyncActionSheet } from './use-sync-action-sheet';

/** Shown only while sync cannot go on without the user. A tap explains what to do. */
export function SyncHint(): ReactElement {
  const { t } = useTranslation('sync');
  const { colors } = useTheme();
  const status = useObservable(useServices().sync.status);
  const hasSynced = useStoreSelector((state) => state.settings.lastSyncAt !== null);
  const { sheetProps, openSheet } = useSyncActionSheet(status);

  // Someone who has never used iCloud has nothing to fix.
  const isVisible = isActionStatus(status) && (status !== 'signedOut' || hasSynced);
  return (
    <>
      {isVisible && (
        <Touchable
          label={t('hintLabel', { status: t(`status.${status}`) })}
          onPress={openSheet}
          hitSlop={(SIZE.minTouchTarget - SIZE.chip) / 2}
          style={[styles.hint, { backgroundColor: colors.warningTint }]}
        >
          <Icon name="cloudAlert" size={18} color={colors.warning} />
          <Text variant="chip" color={colors.warning} style={styles.label}>
            {t(`status.${status}`)}
          </Text>
          <Icon name="chevronRight" size={16} color={colors.warning} />
        </Touchable>
      )}
      {sheetProps && <SyncActionSheet {...sheetProps} />}
    </>
  );
}

const styles = StyleSheet.create({
  hint: {
    alignSelf: 'flex-start',
    minHeight: SIZE.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginHorizontal: SIZE.screenMargin,
    marginVertical: 6,
    paddingLeft: 12,
    paddingRight: 8,
    paddingVertical: 4,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
