import { PortalProvider } from '@gorhom/portal';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  CommonActions,
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { DetailScreen } from '@/features/detail/DetailScreen';
import { PaywallScreen } from '@/features/paywall/PaywallScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { TagListScreen } from '@/features/tags/TagListScreen';
import { TagsScreen } from '@/features/tags/TagsScreen';
import { TodayScreen } from '@/features/today/TodayScreen';
import { UpcomingScreen } from '@/features/upcoming/UpcomingScreen';
import { useIsWide } from '@/shared/hooks/use-is-wide';
import { useServices } from '@/shared/hooks/use-services';
import type { StackParams, TabParams } from '@/shared/navigation/routes';
import { useTheme } from '@/shared/theme/theme';
import { closeOpenRow } from '@/shared/ui/SwipeRow';
import { resolveLink } from './links';
import type { Links } from './platform';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<StackParams>();
const Tab = createBottomTabNavigator<TabParams>();

export function Navigation({ links }: { links: Links }): ReactElement {
  const { scheme, colors } = useTheme();
  const { store, widgets } = useServices();
  const navigation = useNavigationContainerRef<StackParams>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    return links.subscribe(async (url) => {
      // The link can name a to-do that is still in the pending queue.
      await widgets.refresh();
      const route = resolveLink(url, store.getState().records);
      if (route) navigation.dispatch(CommonActions.navigate(route.name, route.params, { pop: true }));
    });
  }, [isReady, links, navigation, store, widgets]);

  const theme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={{ enabled: false }}
      onStateChange={closeOpenRow}
      onReady={() => setIsReady(true)}
    >
      <PortalProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="TagList" component={TagListScreen} getId={({ params }) => params.tagId} />
          <Stack.Screen name="Detail" component={DetailScreen} getId={({ params }) => params.todoId} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={{ animation: 'slide_from_bottom', animationDuration: 300 }}
          />
        </Stack.Navigator>
      </PortalProvider>
    </NavigationContainer>
  );
}

function Tabs(): ReactElement {
  const tabBarPosition = useIsWide() ? 'left' : 'bottom';
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false, tabBarPosition }}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Upcoming" component={UpcomingScreen} />
      <Tab.Screen name="Tags" component={TagsScreen} />
    </Tab.Navigator>
  );
}
