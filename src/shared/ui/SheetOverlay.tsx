import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, Pressable, ScrollView, StyleSheet, View, type ViewInstance } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useIsWide } from '@/shared/hooks/use-is-wide';
import { useTheme } from '@/shared/theme/theme';
import { RADIUS, SIZE } from '@/shared/theme/tokens';
import { Text } from './Text';

export const SHEET_ANIMATION_MS = 240;

const TIMING = { duration: SHEET_ANIMATION_MS, easing: Easing.out(Easing.cubic), reduceMotion: ReduceMotion.Never };
const CLOSE_DRAG_DISTANCE = 80;
const CLOSE_DRAG_VELOCITY = 800;

interface Props {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function SheetOverlay({ isVisible, title, onClose, children }: Props): ReactElement {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const usesFade = useReducedMotion() || isWide;
  const bottomInset = isWide ? 0 : insets.bottom;

  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  useEffect(() => progress.set(withTiming(isVisible ? 1 : 0, TIMING)), [isVisible, progress]);

  const header = useRef<ViewInstance>(null);
  useEffect(() => {
    if (isVisible && header.current) AccessibilityInfo.sendAccessibilityEvent(header.current, 'focus');
  }, [isVisible]);

  /** A tap that is meant to lower the keyboard must not discard what the user typed. */
  function handleBackdropPress(): void {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onClose();
  }

  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: (event) => dragOffset.set(Math.max(0, event.translationY)),
    onDeactivate: (event) => {
      if (event.translationY > CLOSE_DRAG_DISTANCE || event.velocityY > CLOSE_DRAG_VELOCITY) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0, TIMING));
    },
  });
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const cardStyle = useAnimatedStyle(() => ({
    opacity: usesFade ? progress.get() : 1,
    transform: [{ translateY: `${usesFade ? 0 : (1 - progress.get()) * 100}%` }, { translateY: dragOffset.get() }],
  }));

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isVisible}
      aria-hidden={!isVisible}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.overlay, !isVisible && styles.inert]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, backdropStyle]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={[styles.container, isWide && styles.wideContainer, { paddingTop: insets.top + 12 }]}
      >
        <Pressable
          role="button"
          aria-label={t('close')}
          onPress={handleBackdropPress}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View style={[styles.card, isWide && styles.wideCard, { backgroundColor: colors.card }, cardStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View ref={header} accessible role="heading" collapsable={false} style={styles.header}>
              {!isWide && <View style={[styles.grabber, { backgroundColor: colors.divider }]} />}
              <Text variant="title">{title}</Text>
            </View>
          </GestureDetector>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, { paddingBottom: bottomInset + (isWide ? 20 : 12) }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
  container: { flex: 1, justifyContent: 'flex-end' },
  wideContainer: { justifyContent: 'center', alignItems: 'center' },
  card: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet, overflow: 'hidden' },
  wideCard: { width: 440, borderRadius: RADIUS.sheet, marginBottom: 12 },
  header: { paddingHorizontal: SIZE.screenMargin, paddingTop: 28, paddingBottom: 12 },
  grabber: { position: 'absolute', top: 8, alignSelf: 'center', width: 36, height: 5, borderRadius: RADIUS.pill },
  content: { gap: 12, paddingHorizontal: SIZE.screenMargin },
});
