import { useNavigation } from '@react-navigation/native';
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

/** A link to Settings, shown only while sync cannot go on without the user. */
export function SyncHint(): ReactElement | null {
  const { t } = useTranslation('sync');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const status = useObservable(useServices().sync.status);
  const hasSynced = useStoreSelector((state) => state.settings.lastSyncAt !== null);

  // Someone who has never used iCloud has nothing to fix.
  if (!isActionStatus(status) || (status === 'signedOut' && !hasSynced)) return null;
  const statusLabel = t(`status.${status}`);
  return (
    <Touchable
      label={t('hintLabel', { status: statusLabel })}
      onPress={() => navigation.navigate('Settings')}
      hitSlop={(SIZE.minTouchTarget - SIZE.chip) / 2}
      style={[styles.hint, { backgroundColor: colors.warningTint }]}
    >
      <Icon name="cloudAlert" size={18} color={colors.warning} />
      <Text variant="chip" color={colors.warning} style={styles.label}>
        {statusLabel}
      </Text>
      <Icon name="chevronRight" size={16} color={colors.warning} />
    </Touchable>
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
