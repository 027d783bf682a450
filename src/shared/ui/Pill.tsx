import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Accent } from '@/shared/theme/theme';
import { RADIUS, SIZE } from '@/shared/theme/tokens';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { ScaleIn } from './ScaleIn';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Extends a chip's touch target to the minimum height. */
export const PILL_HIT_SLOP = {
  top: (SIZE.minTouchTarget - SIZE.chip) / 2,
  bottom: (SIZE.minTouchTarget - SIZE.chip) / 2,
};

interface Props {
  text: string;
  /** What VoiceOver reads. Defaults to `text`. */
  label?: string;
  icon?: IconName;
  palette: Pick<Accent, 'text' | 'tint'>;
  onPress: () => void;
  /** Shows × to say that a press removes the pill. */
  isDismissible?: boolean;
  /** A control of its own between the text and the ×. */
  children?: ReactNode;
}

export function Pill({ text, label = text, icon, palette, onPress, isDismissible, children }: Props): ReactElement {
  const closeIcon = isDismissible && <Icon name="close" size={15} color={palette.text} />;
  return (
    <ScaleIn style={[styles.pill, { backgroundColor: palette.tint }]}>
      <Touchable label={label} onPress={onPress} hitSlop={PILL_HIT_SLOP} style={[styles.body, !children && styles.end]}>
        {icon && <Icon name={icon} size={16} color={palette.text} />}
        <Text variant="chip" color={palette.text} numberOfLines={1} style={styles.text}>
          {text}
        </Text>
        {!children && closeIcon}
      </Touchable>
      {children}
      {children && (
        <Touchable
          aria-hidden
          tabIndex={-1}
          label={label}
          onPress={onPress}
          hitSlop={PILL_HIT_SLOP}
          style={[styles.close, styles.end]}
        >
          {closeIcon}
        </Touchable>
      )}
    </ScaleIn>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'row', maxWidth: '100%', minHeight: SIZE.chip, borderRadius: RADIUS.pill },
  body: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 5,
    paddingLeft: 11,
    paddingRight: 8,
    paddingVertical: 4,
  },
  text: { flexShrink: 1 },
  close: { justifyContent: 'center', paddingLeft: 6 },
  end: { paddingRight: 11 },
});
