import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getEffectiveIconVariant, needsPro, type Choice } from '@/domain/pro';
import { useServices, useStoreSelector } from '@/shared/hooks/use-services';
import { useOpenPaywall } from '@/shared/navigation/paywall';
import { useToasts } from '@/shared/screen/toasts';
import { useTheme } from '@/shared/theme/theme';
import { AppLogo } from '@/shared/ui/AppLogo';
import { ColorPicker } from '@/shared/ui/ColorPicker';
import { Group, GROUP_PADDING } from '@/shared/ui/Group';
import { ProBadge } from '@/shared/ui/ProBadge';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

const ICON_VARIANTS = ['light', 'dark'] as const;

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation('settings');
  const { accent, accentIndex: selectedAccentIndex } = useTheme();
  const { store, billing } = useServices();
  const { showToast } = useToasts();
  const openPaywall = useOpenPaywall();
  const entitlement = useStoreSelector((state) => state.entitlement);
  const selectedIcon = useStoreSelector((state) => getEffectiveIconVariant(state.settings, state.entitlement));
  const iconChange = useMutation({
    mutationFn: billing.selectIcon,
    onError: () => showToast({ message: t('iconFailed') }),
  });

  /** A choice that needs Pro is applied once the Paywall unlocks it. */
  async function applyChoice(choice: Choice, apply: () => void): Promise<void> {
    if (!needsPro(entitlement, choice) || (await openPaywall()) === 'unlocked') apply();
  }

  const renderTitle = (title: string): ReactElement => (
    <View style={styles.title}>
      <Text style={styles.titleText}>{title}</Text>
      {!entitlement.proUnlocked && <ProBadge />}
    </View>
  );

  return (
    <Group title={t('appearance')}>
      <View style={styles.accentRow}>
        {renderTitle(t('accent'))}
        <ColorPicker
          label={t('accent')}
          selectedIndex={selectedAccentIndex}
          onSelect={(accentIndex) =>
            applyChoice({ kind: 'accent', accentIndex }, () => store.commit({ settings: { accentIndex } }))
          }
        />
      </View>
      <View style={styles.iconRow}>
        {renderTitle(t('appIcon'))}
        <View role="radiogroup" aria-label={t('appIcon')} style={styles.icons}>
          {ICON_VARIANTS.map((iconVariant) => (
            <Touchable
              key={iconVariant}
              role="radio"
              label={t(`icon.${iconVariant}`)}
              aria-checked={iconVariant === selectedIcon}
              onPress={() => applyChoice({ kind: 'icon', iconVariant }, () => iconChange.mutate(iconVariant))}
              style={[styles.icon, iconVariant === selectedIcon && { borderColor: accent.fill }]}
            >
              <AppLogo size={38} variant={iconVariant} />
            </Touchable>
          ))}
        </View>
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1, minHeight: 25, flexDirection: 'row', alignItems: 'center', gap: 8 },
  titleText: { flexShrink: 1 },
  accentRow: { gap: 4, paddingHorizontal: GROUP_PADDING, paddingTop: 11, paddingBottom: 8 },
  iconRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 12,
    paddingVertical: 8,
    paddingLeft: GROUP_PADDING,
    paddingRight: 12,
  },
  icons: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  icon: { padding: 2, borderWidth: 2, borderRadius: 13, borderColor: 'transparent' },
});
