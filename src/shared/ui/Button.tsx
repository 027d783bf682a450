import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '@/shared/theme/theme';
import { RADIUS, SIZE } from '@/shared/theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'destructive' | 'link' | 'destructiveLink';
  state?: 'enabled' | 'disabled' | 'busy';
}

export function Button({ label, onPress, variant = 'primary', state = 'enabled' }: Props): ReactElement {
  const { colors, accent } = useTheme();
  const { backgroundColor, color } = {
    primary: { backgroundColor: accent.text, color: colors.onAccent },
    secondary: { backgroundColor: colors.field, color: colors.text },
    destructive: { backgroundColor: colors.dangerTint, color: colors.danger },
    link: { backgroundColor: undefined, color: accent.text },
    destructiveLink: { backgroundColor: undefined, color: colors.danger },
  }[variant];
  const isFilled = backgroundColor !== undefined;

  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={state !== 'enabled'}
      aria-busy={state === 'busy'}
      style={[styles.button, isFilled && styles.filled, { backgroundColor }]}
    >
      {state === 'busy' && <ActivityIndicator aria-hidden color={color} />}
      <Text variant={isFilled ? 'headline' : 'body'} color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 8,
  },
  filled: { minHeight: SIZE.button, borderRadius: RADIUS.button },
  label: { flexShrink: 1, textAlign: 'center' },
});
