import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, type Accent } from '@/shared/theme/theme';
import { RADIUS, SIZE } from '@/shared/theme/tokens';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** Defaults to the accent. */
  palette?: Pick<Accent, 'fill' | 'tint'>;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, palette, children }: Props): ReactElement {
  const { colors, accent } = useTheme();
  const { fill, tint } = palette ?? accent;
  return (
    <View style={styles.container}>
      <View style={[styles.circle, { backgroundColor: tint }]}>
        <Icon name={icon} size={38} color={fill} />
      </View>
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      <Text variant="callout" color={colors.secondaryText} style={styles.text}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 6, paddingHorizontal: SIZE.screenMargin, paddingVertical: 24 },
  circle: {
    width: 72,
    height: 72,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 9,
  },
  text: { textAlign: 'center' },
  actions: { alignItems: 'center', gap: 8, marginTop: 10, maxWidth: '100%' },
});
