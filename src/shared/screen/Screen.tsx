import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '@/shared/hooks/use-is-wide';
import { useTheme } from '@/shared/theme/theme';
import { SIZE } from '@/shared/theme/tokens';
import { Notices } from './Notices';

interface Props {
  /** The content of a `grouped` screen scrolls under the home indicator and the keyboard, and adds its own insets. */
  variant?: 'plain' | 'grouped';
  /** Stays below the content and the toast. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: a centred column that stays clear of the safe areas and the keyboard. */
export function Screen({ variant = 'plain', footer, children }: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const isGrouped = variant === 'grouped';
  // The tab bar covers the bottom inset, and the sidebar the left one.
  const bottom = isGrouped || (isTab && !isWide) ? 0 : insets.bottom;
  const left = isTab && isWide ? 0 : insets.left;

  return (
    <KeyboardAvoidingView
      enabled={!isGrouped}
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.fill, { backgroundColor: isGrouped ? colors.groupedBackground : colors.background }]}
    >
      <View
        style={[
          styles.safeArea,
          { marginTop: insets.top, marginRight: insets.right, marginBottom: bottom, marginLeft: left },
        ]}
      >
        <View style={styles.column}>
          <View style={styles.fill}>
            {children}
            <KeyboardStickyView
              enabled={isGrouped}
              offset={{ opened: insets.bottom }}
              style={[styles.notices, { bottom: isGrouped ? insets.bottom : 0 }]}
            >
              <Notices />
            </KeyboardStickyView>
          </View>
          {footer}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notices: { position: 'absolute', left: 16, right: 16 },
  safeArea: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: SIZE.maxContentWidth },
});
