import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/shared/hooks/use-services';
import { useTheme } from '@/shared/theme/theme';
import { RADIUS, SIZE } from '@/shared/theme/tokens';
import { Icon } from './Icon';
import { ScaleIn } from './ScaleIn';
import { Touchable } from './Touchable';

/** The space between the circle and each edge of the touch target. */
export const CHECKBOX_PADDING = (SIZE.minTouchTarget - SIZE.checkbox) / 2;

interface Props {
  label: string;
  isChecked: boolean;
  /** From `useCheckAnimation`. */
  isAnimating: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, isAnimating, onChange }: Props): ReactElement {
  const { colors, accent } = useTheme();
  const { haptics } = useServices();
  const Fill = isAnimating ? ScaleIn : View;

  function toggleChecked(): void {
    if (!isChecked) haptics.playLightImpact();
    onChange(!isChecked);
  }

  return (
    <Touchable role="checkbox" label={label} aria-checked={isChecked} onPress={toggleChecked} style={styles.target}>
      <View style={[styles.circle, styles.outline, { borderColor: isChecked ? accent.fill : colors.control }]} />
      {isChecked && (
        <Fill style={[styles.circle, { backgroundColor: accent.fill }]}>
          <Icon name="check" size={19} color={colors.onAccent} />
        </Fill>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: SIZE.minTouchTarget, height: SIZE.minTouchTarget },
  circle: {
    position: 'absolute',
    top: CHECKBOX_PADDING,
    left: CHECKBOX_PADDING,
    width: SIZE.checkbox,
    height: SIZE.checkbox,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outline: { borderWidth: 1.5 },
});
