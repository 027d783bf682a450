import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

const SPRING = { duration: 220, dampingRatio: 0.7, reduceMotion: ReduceMotion.Never };

interface Props extends ViewProps {
  initialScale?: number;
}

/** Scales and fades its children in when it mounts. With Reduce Motion it only fades. */
export function ScaleIn({ initialScale = 0.85, style, ...props }: Props): ReactElement {
  const startScale = useReducedMotion() ? 1 : initialScale;
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withSpring(1, SPRING)), [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get()),
    transform: [{ scale: startScale + (1 - startScale) * progress.get() }],
  }));
  return <Animated.View style={[style, animatedStyle]} {...props} />;
}
