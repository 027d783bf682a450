import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/shared/theme/theme';
import { RADIUS } from '@/shared/theme/tokens';
import { DividedList } from './DividedList';
import { Text } from './Text';

export const GROUP_PADDING = 16;

interface Props {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of rows on a grouped screen, with a divider between its children. */
export function Group({ title, footer, children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text role="heading" variant="caption" color={colors.secondaryText} style={styles.caption}>
          {title}
        </Text>
      )}
      <DividedList leftInset={GROUP_PADDING} style={[styles.card, { backgroundColor: colors.card }]}>
        {children}
      </DividedList>
      {footer !== undefined && (
        <Text variant="caption" color={colors.secondaryText} style={styles.caption}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 7 },
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
  caption: { paddingHorizontal: GROUP_PADDING },
});
