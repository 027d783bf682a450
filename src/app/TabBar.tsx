import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '@/shared/hooks/use-is-wide';
import { TAB_TITLE_KEYS, type TabParams } from '@/shared/navigation/routes';
import { MAX_BAR_FONT_SCALE } from '@/shared/screen/NavigationBar';
import { useTheme } from '@/shared/theme/theme';
import { RADIUS, SIZE } from '@/shared/theme/tokens';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

const TAB_ICONS = {
  Today: { icon: 'sunny', selectedIcon: 'sunnyFill' },
  Upcoming: { icon: 'calendarMonth', selectedIcon: 'calendarMonthFill' },
  Tags: { icon: 'sell', selectedIcon: 'sellFill' },
} as const;

const SIDEBAR_WIDTH = 220;

/** The tab bar, which is a sidebar in a wide window. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors, accent } = useTheme();
  const { t } = useTranslation();
  const isWide = useIsWide();
  const barStyle = isWide
    ? [
        styles.sidebar,
        {
          width: SIDEBAR_WIDTH + insets.left,
          paddingTop: insets.top + 12,
          paddingLeft: insets.left + 12,
          backgroundColor: colors.groupedBackground,
        },
      ]
    : [styles.bottomBar, { paddingBottom: insets.bottom, backgroundColor: colors.background }];

  return (
    <View role="tablist" style={[barStyle, { borderColor: colors.divider }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const isSelected = index === state.index;
        const title = t(TAB_TITLE_KEYS[name]);
        const selectTab = (): void => {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(name);
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={title}
            // iOS has no trait for the role.
            accessibilityValue={{ text: t('tabPosition', { position: index + 1, tabCount: state.routes.length }) }}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            onPress={selectTab}
            style={isWide ? [styles.sidebarTab, isSelected && { backgroundColor: accent.tint }] : styles.bottomTab}
          >
            <Icon
              name={TAB_ICONS[name][isSelected ? 'selectedIcon' : 'icon']}
              size={isWide ? 22 : 26}
              color={isSelected ? accent.fill : colors.secondaryText}
            />
            <Text
              variant={isWide ? 'headline' : 'tab'}
              color={isSelected ? accent.text : colors.secondaryText}
              maxFontSizeMultiplier={isWide ? MAX_BAR_FONT_SCALE : 1}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bottomBar: { flexDirection: 'row', borderTopWidth: 1 },
  bottomTab: { flex: 1, height: 49, alignItems: 'center', justifyContent: 'center', gap: 1, paddingTop: 3 },
  sidebar: { gap: 4, borderRightWidth: 1, paddingRight: 12 },
  sidebarTab: {
    minHeight: SIZE.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: RADIUS.toast,
    paddingHorizontal: 12,
  },
});
