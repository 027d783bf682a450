import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useObservable, useServices, useStoreSelector } from '@/shared/hooks/use-services';
import { useOpenPaywall } from '@/shared/navigation/paywall';
import { useTheme } from '@/shared/theme/theme';
import { AppLogo } from '@/shared/ui/AppLogo';
import { Group, GROUP_PADDING } from '@/shared/ui/Group';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

export function ProSection(): ReactElement {
  const { t } = useTranslation(['settings', 'paywall']);
  const { colors } = useTheme();
  const openPaywall = useOpenPaywall();
  const source = useStoreSelector((state) => state.entitlement.source);
  const isPurchasePending = useObservable(useServices().billing.isPurchasePending);
  const title = t('paywall:title');
  const status = t(`proStatus.${source ?? (isPurchasePending ? 'pending' : 'free')}`);

  return (
    <Group>
      <Touchable label={`${title}, ${status}`} onPress={() => void openPaywall()} style={styles.row}>
        <AppLogo size={46} />
        <View style={styles.texts}>
          <Text variant="headline">{title}</Text>
          <Text variant="caption" color={colors.secondaryText}>
            {status}
          </Text>
        </View>
        <Icon name="chevronRight" size={20} color={colors.control} />
      </Touchable>
    </Group>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 14,
    paddingLeft: GROUP_PADDING,
    paddingRight: 11,
  },
  texts: { flex: 1, gap: 2 },
});
