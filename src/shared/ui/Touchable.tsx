import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  /** What VoiceOver reads. */
  label: string;
  style?: ViewProps['style'];
}

/** The base of every control: it has a role and a label, and dims while pressed or disabled. */
export function Touchable({ label, style, ...props }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [style, (pressed || props.disabled) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.55 },
});
