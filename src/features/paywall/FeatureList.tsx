import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/shared/theme/theme';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';

const FEATURES = [
  { name: 'repeats', icon: 'repeat', colorIndex: 0 },
  { name: 'widgets', icon: 'widgetsFill', colorIndex: 1 },
  { name: 'accents', icon: 'paletteFill', colorIndex: 3 },
  { name: 'icons', icon: 'bedtimeFill', colorIndex: 5 },
] as const;

export function FeatureList({ isOwned, isCompact }: { isOwned: boolean; isCompact: boolean }): ReactElement {
  const { t } = useTranslation('paywall');
  const { colors, accent, getAccent } = useTheme();
  return (
    <View role="list" style={[styles.list, isCompact && styles.compactList]}>
      {FEATURES.map(({ name, icon, colorIndex }) => (
        <View key={name} role="listitem" accessible style={styles.feature}>
          <View style={[styles.tile, { backgroundColor: getAccent(colorIndex).tint }]}>
            <Icon name={icon} color={getAccent(colorIndex).text} />
          </View>
          <View style={styles.texts}>
            <Text variant="headline">{t(`feature.${name}.title`)}</Text>
            <Text variant="callout" color={colors.secondaryText}>
              {t(`feature.${name}.detail`)}
            </Text>
          </View>
          {isOwned && <Icon name="check" color={accent.fill} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 18, paddingLeft: 8 },
  compactList: { gap: 12 },
  feature: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  tile: { width: 44, height: 44, borderRadius: 12, alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1 },
});
