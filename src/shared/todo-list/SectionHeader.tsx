import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/shared/theme/theme';
import { SIZE } from '@/shared/theme/tokens';
import { Divider } from '@/shared/ui/Divider';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

export interface SectionHeaderProps {
  title: string;
  subtitle?: string;
  tone?: 'text' | 'secondaryText' | 'danger';
  disclosure?: { isExpanded: boolean; onToggle: () => void };
}

export function SectionHeader({ title, subtitle, tone = 'text', disclosure }: SectionHeaderProps): ReactElement {
  const { colors } = useTheme();
  const label = subtitle === undefined ? title : `${title}, ${subtitle}`;
  const content = (
    <>
      <Text variant="section" color={colors[tone]}>
        {title}
      </Text>
      <Text variant="callout" color={colors.secondaryText} style={styles.subtitle}>
        {subtitle}
      </Text>
    </>
  );

  return (
    <View style={styles.header}>
      {disclosure ? (
        <Touchable label={label} aria-expanded={disclosure.isExpanded} onPress={disclosure.onToggle} style={styles.row}>
          {content}
          <Icon
            name={disclosure.isExpanded ? 'keyboardArrowUp' : 'keyboardArrowDown'}
            size={20}
            color={colors.control}
          />
        </Touchable>
      ) : (
        <View accessible role="heading" aria-label={label} style={styles.row}>
          {content}
        </View>
      )}
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SIZE.screenMargin },
  row: { flexDirection: 'row', alignItems: 'center', gap: 7, paddingTop: 18, paddingBottom: 7 },
  subtitle: { flex: 1 },
});
