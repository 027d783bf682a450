import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import type { IconVariant } from '@/domain/settings';
import { useTheme } from '@/shared/theme/theme';
import { ACCENTS, SURFACES } from '@/shared/theme/tokens';

// The icon's colours are the same in both schemes and with every accent.
const PALETTES = {
  light: { background: ACCENTS[0].light.fill, mark: SURFACES.light.onAccent },
  dark: { background: SURFACES.dark.background, mark: ACCENTS[0].dark.fill },
};

/** The Home Screen icon. */
export function AppLogo({ size, variant = 'light' }: { size: number; variant?: IconVariant }): ReactElement {
  const { colors, scheme } = useTheme();
  const { background, mark } = PALETTES[variant];
  const outline = scheme === 'dark' && variant === 'dark' ? colors.control : background;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect x={1} y={1} width={98} height={98} rx={22} fill={background} stroke={outline} strokeWidth={2} />
        <Path
          d="M31 43 44 56 70 27M29 74H71"
          fill="none"
          stroke={mark}
          strokeWidth={9}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
