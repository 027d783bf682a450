import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '@/shared/theme/theme';
import { Text } from './Text';
import { CHECK_ANIMATION_MS } from './use-check-animation';

interface Props {
  text: string;
  isStruck: boolean;
  /** From `useCheckAnimation`. */
  isAnimating: boolean;
  numberOfLines?: number;
}

export function StrikethroughText({ text, isStruck, isAnimating, numberOfLines }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <Text
        numberOfLines={numberOfLines}
        color={isStruck ? colors.secondaryText : colors.text}
        style={isStruck && !isAnimating && styles.struck}
      >
        {text}
      </Text>
      {isAnimating && <AnimatedStroke text={text} numberOfLines={numberOfLines} />}
    </View>
  );
}

/**
 * Reveals a transparent, struck-through copy of the text from left to right, which also follows wrapped lines.
 * The clipping view slides in while its content slides by the opposite amount.
 */
function AnimatedStroke({ text, numberOfLines }: Pick<Props, 'text' | 'numberOfLines'>): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const hiddenPercent = useSharedValue(100);
  useEffect(
    () => hiddenPercent.set(withTiming(0, { duration: CHECK_ANIMATION_MS, reduceMotion: ReduceMotion.Never })),
    [hiddenPercent],
  );
  const clipStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? { opacity: 1 - hiddenPercent.get() / 100 }
      : { transform: [{ translateX: `${-hiddenPercent.get()}%` }] },
  );
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${isMotionReduced ? 0 : hiddenPercent.get()}%` }],
  }));

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}>
      <Animated.View style={contentStyle}>
        <Text
          numberOfLines={numberOfLines}
          color="transparent"
          style={[styles.struck, { textDecorationColor: colors.secondaryText }]}
        >
          {text}
        </Text>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'flex-start', maxWidth: '100%' },
  struck: { textDecorationLine: 'line-through' },
  clip: { overflow: 'hidden' },
});
