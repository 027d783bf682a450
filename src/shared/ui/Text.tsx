import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useTheme } from '@/shared/theme/theme';
import { TYPOGRAPHY } from '@/shared/theme/tokens';

export type TextVariant = keyof typeof TYPOGRAPHY;

/** The largest Dynamic Type factor that the layouts are built for. */
export const MAX_FONT_SCALE = 2;

interface Props extends TextProps {
  variant?: TextVariant;
  /** A colour from the theme. Defaults to `colors.text`. */
  color?: string;
}

export function Text({ variant = 'body', color, style, ...props }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      style={[styles[variant], { color: color ?? colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create(TYPOGRAPHY);
