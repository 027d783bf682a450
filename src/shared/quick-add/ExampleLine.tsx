import type { ReactElement, RefObject } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/shared/theme/theme';
import { RADIUS, SIZE } from '@/shared/theme/tokens';
import { PILL_HIT_SLOP } from '@/shared/ui/Pill';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import type { QuickAddBarHandle } from './QuickAddBar';

/** An example in an empty state. A tap puts it into the bar. */
export function ExampleLine({ text, bar }: { text: string; bar: RefObject<QuickAddBarHandle | null> }): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      label={text}
      onPress={() => bar.current?.replaceText(text)}
      hitSlop={PILL_HIT_SLOP}
      style={[styles.example, { backgroundColor: colors.field }]}
    >
      <Text variant="callout">{text}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  example: {
    maxWidth: '100%',
    minHeight: SIZE.chip,
    justifyContent: 'center',
    borderRadius: RADIUS.sheet,
    paddingHorizontal: 14,
    paddingVertical: 4,
  },
});
