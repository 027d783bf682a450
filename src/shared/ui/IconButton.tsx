import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/shared/theme/theme';
import { RADIUS, SIZE } from '@/shared/theme/tokens';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'plain';
}

export function IconButton({ icon, label, onPress, variant = 'filled' }: Props): ReactElement {
  const { colors, accent } = useTheme();
  const isFilled = variant === 'filled';
  return (
    <Touchable label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.circle, isFilled && { backgroundColor: colors.field }]}>
        <Icon name={icon} color={isFilled ? colors.secondaryText : accent.text} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: SIZE.minTouchTarget, height: SIZE.minTouchTarget, padding: 2 },
  circle: { flex: 1, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
