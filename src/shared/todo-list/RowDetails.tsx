import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/shared/theme/theme';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import type { RowDetail } from './use-row-details';

export function RowDetails({ details, isDimmed }: { details: RowDetail[]; isDimmed: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.details}>
      {details.map(({ key, icon, text, color = colors.secondaryText }) => (
        <View key={key} style={styles.detail}>
          {icon && <Icon name={icon} size={14} color={colors.secondaryText} />}
          {text !== undefined && (
            <Text variant="caption" color={isDimmed ? colors.secondaryText : color} style={styles.text}>
              {text}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 9, marginTop: 2 },
  detail: { flexDirection: 'row', alignItems: 'center', gap: 3, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
