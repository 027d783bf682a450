import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/shared/theme/theme';
import { Text } from './Text';

export function ProBadge(): ReactElement {
  const { accent } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={[styles.badge, { backgroundColor: accent.tint }]}>
      <Text variant="tab" color={accent.text} style={styles.text}>
        {t('pro')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: 7, paddingHorizontal: 7, paddingVertical: 6 },
  text: { textTransform: 'uppercase' },
});
