import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ICONS, type IconName } from './icons';

interface Props {
  name: IconName;
  color: string;
  size?: number;
}

export function Icon({ name, color, size = 22 }: Props): ReactElement {
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph width={size} height={size} fill={color} />
    </View>
  );
}
