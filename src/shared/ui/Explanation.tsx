import type { ReactElement } from 'react';
import { useTheme } from '@/shared/theme/theme';
import { Text } from './Text';

/** A sheet's secondary text. */
export function Explanation({ children }: { children: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Text variant="callout" color={colors.secondaryText}>
      {children}
    </Text>
  );
}
