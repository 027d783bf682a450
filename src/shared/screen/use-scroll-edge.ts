import { useState } from 'react';
import type { ScrollEvent, ViewStyle } from 'react-native';
import { useTheme } from '@/shared/theme/theme';

/** Returns the props that give a list a top hairline while its rows are scrolled under the header. */
export function useScrollEdge(): { style: ViewStyle; onScroll: (event: ScrollEvent) => void } {
  const { colors } = useTheme();
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    style: { borderTopWidth: 1, borderTopColor: isScrolled ? colors.divider : 'transparent' },
    onScroll: (event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0),
  };
}
