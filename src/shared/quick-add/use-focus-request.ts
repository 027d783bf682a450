import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import { useEffect, type RefObject } from 'react';
import type { ListParams } from '@/shared/navigation/routes';
import type { QuickAddBarHandle } from './QuickAddBar';

type ListRoutes = Record<string, ListParams | undefined>;

/** Focuses the bar each time a link opens the screen with `focusesBar`. */
export function useFocusRequest(bar: RefObject<QuickAddBarHandle | null>): void {
  const navigation = useNavigation<NavigationProp<ListRoutes>>();
  const isRequested = useRoute<RouteProp<ListRoutes>>().params?.focusesBar;
  useEffect(() => {
    if (!isRequested) return;
    bar.current?.focusField();
    navigation.setParams({ focusesBar: false });
  }, [isRequested, bar, navigation]);
}
