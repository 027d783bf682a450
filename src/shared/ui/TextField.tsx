import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, type TextInputInstance, type TextInputProps } from 'react-native';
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
export function TextField({
  label,
  variant = 'body',
  style,
  defaultValue,
  onChangeText,
  ...props
}: Props): ReactElement {
  const { colors, accent, scheme } = useTheme();
  const { fontScale } = useWindowDimensions();
  const color = StyleSheet.flatten(style)?.color ?? colors.text;

  // When its colour or font size changes, the native field resets to `defaultValue` and sends no event.
  // So `defaultValue` catches up with the typed text at that moment, and at no other.
  const appearance = `${String(color)} ${fontScale}`;
  const [typedText, setTypedText] = useState(defaultValue);
  const [applied, setApplied] = useState({ appearance, defaultValue });
  if (applied.appearance !== appearance) setApplied({ appearance, defaultValue: typedText });

  function changeText(text: string): void {
    setTypedText(text);
    onChangeText?.(text);
  }

  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      selectionColor={accent.fill}
      keyboardAppearance={scheme}
      defaultValue={applied.defaultValue}
      onChangeText={changeText}
      style={[styles[variant], !props.multiline && styles.singleLine, { color }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  // A line height shifts the text of a single-line iOS field off its centre.
  singleLine: { lineHeight: undefined, minWidth: 0 },
});
