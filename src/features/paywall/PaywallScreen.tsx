import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useIsWide } from '@/shared/hooks/use-is-wide';
import { useStoreSelector } from '@/shared/hooks/use-services';
import { useClosePaywall } from '@/shared/navigation/paywall';
import type { StackScreenProps } from '@/shared/navigation/routes';
import { Screen } from '@/shared/screen/Screen';
import { useToasts } from '@/shared/screen/toasts';
import { useTheme } from '@/shared/theme/theme';
import { SIZE } from '@/shared/theme/tokens';
import { AppLogo } from '@/shared/ui/AppLogo';
import { Button } from '@/shared/ui/Button';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';
import { FeatureList } from './FeatureList';
import { PurchaseActions } from './PurchaseActions';

// Window heights in points, divided by the text scale.
const MIN_HEIGHT_FOR_PINNED_ACTIONS = 560;
const MIN_HEIGHT_FOR_LARGE_LOGO = 740;

export function PaywallScreen({ route }: StackScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation(['paywall', 'common']);
  const { colors } = useTheme();
  const { showToast } = useToasts();
  const closePaywall = useClosePaywall();
  const isWide = useIsWide();
  const scaledHeight = useSafeAreaFrame().height / useWindowDimensions().fontScale;
  const isPro = useStoreSelector((state) => state.entitlement.proUnlocked);
  const [wasProOnOpen] = useState(isPro);
  const isAlreadyPro = isPro && wasProOnOpen;

  // One path for a purchase, a restore and an approval that arrives while the Paywall is open.
  const isNewlyUnlocked = isPro && !wasProOnOpen;
  useEffect(() => {
    if (!isNewlyUnlocked) return;
    showToast({ message: t('unlocked') });
    closePaywall('unlocked');
  }, [isNewlyUnlocked, showToast, closePaywall, t]);

  const pinsActions = !isWide && scaledHeight >= MIN_HEIGHT_FOR_PINNED_ACTIONS;
  const isCompact = scaledHeight < MIN_HEIGHT_FOR_LARGE_LOGO;
  const actions = (
    <View style={[styles.column, styles.actions]}>
      {isAlreadyPro ? (
        <Button label={t('common:done')} onPress={() => closePaywall('unlocked')} />
      ) : (
        <PurchaseActions
          onSaveWithoutRepeat={
            route.params?.canSaveWithoutRepeat ? () => closePaywall('savedWithoutRepeat') : undefined
          }
        />
      )}
    </View>
  );

  return (
    <Screen>
      <View style={styles.close}>
        <IconButton icon="close" label={t('common:close')} onPress={() => closePaywall('closed')} />
      </View>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={!pinsActions && styles.centeredContent}>
        <View style={[styles.column, styles.offer, isCompact && styles.compactOffer]}>
          <View style={styles.header}>
            <AppLogo size={isCompact ? 60 : 84} />
            <Text role="heading" variant="largeTitle" style={[styles.centered, !isCompact && styles.title]}>
              {t('title')}
            </Text>
            <Text color={colors.secondaryText} style={styles.centered}>
              {t(isAlreadyPro ? 'ownedTagline' : 'tagline')}
            </Text>
          </View>
          <FeatureList isOwned={isAlreadyPro} isCompact={isCompact} />
        </View>
        {!pinsActions && actions}
      </ScrollView>
      {pinsActions && actions}
    </Screen>
  );
}

const styles = StyleSheet.create({
  close: { position: 'absolute', zIndex: 1, top: 0, right: SIZE.screenMargin - 2 },
  centeredContent: { flexGrow: 1, justifyContent: 'center', gap: 16 },
  column: { width: '100%', maxWidth: 440, alignSelf: 'center', paddingHorizontal: SIZE.screenMargin },
  offer: { gap: 28, paddingTop: 46, paddingBottom: 16 },
  compactOffer: { gap: 18, paddingTop: 14, paddingBottom: 4 },
  header: { alignItems: 'center', gap: 6 },
  title: { marginTop: 12 },
  centered: { textAlign: 'center' },
  actions: { gap: 10, paddingTop: 8, paddingBottom: 12 },
});
