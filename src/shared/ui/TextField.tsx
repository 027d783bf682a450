import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputInstance, type TextInputProps } from 'react-native';
import { useTheme } from '@/shared/theme/theme';
import { TYPOGRAPHY } from '@/shared/theme/tokens';
import { MAX_FONT_SCALE, type TextVariant } from './Text';

// `value` and `maxLength` are excluded because both break Korean composition on iOS.
// To replace the text, change `key` and `defaultValue`.
interface Props extends Omit<TextInputProps, 'value' | 'maxLength' | 'children'> {
  ref?: Ref<TextInputInstance>;
  label: string;
  variant?: TextVariant;
}

/** An uncontrolled text input with no background. */
export function TextField({ label, variant = 'body', style, ...props }: Props): ReactElement {
  const { colors, accent, scheme } = useTheme();
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      selectionColor={accent.fill}
      keyboardAppearance={scheme}
      style={[styles[variant], !props.multiline && styles.singleLine, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  // A line height shifts the text of a single-line iOS field off its centre.
  singleLine: { lineHeight: undefined, minWidth: 0 },
});
