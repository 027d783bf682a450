import { getFocusedRouteNameFromRoute, useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TAB_TITLE_KEYS, type TabParams } from '@/shared/navigation/routes';
import { useTheme } from '@/shared/theme/theme';
import { SIZE } from '@/shared/theme/tokens';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

/** The system's bars also stop growing before body text does. */
export const MAX_BAR_FONT_SCALE = 1.3;

interface Props {
  title?: string;
  accessory?: ReactNode;
}

/** The top of a pushed screen. The back button names the tab that it returns to. */
export function NavigationBar({ title, accessory }: Props): ReactElement {
  const { accent } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const previousTab = usePreviousTab();

  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <Touchable label={t('back')} onPress={navigation.goBack} style={styles.back}>
          <Icon name="arrowBackIosNew" size={20} color={accent.text} />
          <Text color={accent.text} numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t(previousTab ? TAB_TITLE_KEYS[previousTab] : 'back')}
          </Text>
        </Touchable>
      </View>
      {title !== undefined && (
        <Text role="heading" variant="headline" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.end]}>{accessory}</View>
    </View>
  );
}

function usePreviousTab(): keyof TabParams | null {
  const { key } = useRoute();
  return useNavigationState(({ routes }) => {
    const previousRoute = routes[routes.findIndex((route) => route.key === key) - 1];
    if (previousRoute?.name !== 'Tabs') return null;
    return (getFocusedRouteNameFromRoute(previousRoute) ?? 'Today') as keyof TabParams;
  });
}

const styles = StyleSheet.create({
  bar: { minHeight: SIZE.minTouchTarget, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  side: { flex: 1, flexDirection: 'row' },
  end: { justifyContent: 'flex-end' },
  back: { minHeight: SIZE.minTouchTarget, flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 7 },
});
