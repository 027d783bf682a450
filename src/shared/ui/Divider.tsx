import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/shared/theme/theme';

export function Divider({ leftInset = 0 }: { leftInset?: number }): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height: 1, marginLeft: leftInset, backgroundColor: colors.divider }} />;
}
