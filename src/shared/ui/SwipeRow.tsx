import { useEffect, useRef, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useTheme } from '@/shared/theme/theme';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ACTION_WIDTH = 76;
/** A closed row ignores a drag to the right, which belongs to the back swipe. */
const UNREACHABLE_OFFSET = 10_000;

export interface SwipeAction {
  label: string;
  icon: IconName;
  tone: 'accent' | 'danger';
  onPress: () => void;
}

interface Props {
  /** A recycled row closes when this changes. */
  itemId: string;
  actions: SwipeAction[];
  /** Needs an opaque background. */
  children: ReactNode;
}

/** Offers `actions` to VoiceOver. Spread the result on the row's accessible element. */
export function getAccessibilityActionProps(actions: Pick<SwipeAction, 'label' | 'onPress'>[]): AccessibilityProps & {
  onAccessibilityAction: (event: { nativeEvent: { actionName: string } }) => void;
} {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: (event) => actions.find(({ label }) => label === event.nativeEvent.actionName)?.onPress(),
  };
}

// As in the system's lists, opening a row closes the previous one.
let openRow: RefObject<SwipeableMethods | null> | null = null;

export function closeOpenRow(): void {
  openRow?.current?.close();
}

function setOpenRow(row: RefObject<SwipeableMethods | null>): void {
  if (openRow !== row) closeOpenRow();
  openRow = row;
}

export function SwipeRow({ itemId, actions, children }: Props): ReactElement {
  const { colors, accent } = useTheme();
  const swipeable = useRef<SwipeableMethods>(null);
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const isOpen = openItemId === itemId;
  if (openItemId !== null && !isOpen) setOpenItemId(null);
  useEffect(() => {
    if (openRow === swipeable) swipeable.current?.reset();
  }, [itemId]);

  function revealActions(): void {
    setOpenRow(swipeable);
    setOpenItemId(itemId);
  }

  function runAction(action: SwipeAction): void {
    swipeable.current?.close();
    action.onPress();
  }

  // The buttons mount only when a swipe starts, which keeps scrolling cheap.
  const renderActions = (): ReactElement => (
    <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
      {isOpen &&
        actions.map((action) => (
          <Touchable
            key={action.label}
            label={action.label}
            onPress={() => runAction(action)}
            style={[styles.action, { backgroundColor: action.tone === 'danger' ? colors.danger : accent.text }]}
          >
            <Icon name={action.icon} size={20} color={colors.onAccent} />
            <Text variant="tab" color={colors.onAccent} allowFontScaling={false}>
              {action.label}
            </Text>
          </Touchable>
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      dragOffsetFromLeft={isOpen ? undefined : UNREACHABLE_OFFSET}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={revealActions}
      onSwipeableClose={() => setOpenItemId(null)}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
