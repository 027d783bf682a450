import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '@/shared/hooks/use-services';
import type { Drafts } from './use-drafts';

interface LeaveGuard {
  /** True while the user is asked whether to discard text that cannot be saved. */
  isAsking: boolean;
  cancelLeave(): void;
  confirmLeave(): void;
}

/** Saves the drafts when the user leaves the screen or the app, and holds the screen while one cannot be saved. */
export function useLeaveGuard(drafts: Drafts): LeaveGuard {
  const navigation = useNavigation();
  const { lifecycle } = useServices();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  const saveDrafts = useEffectEvent(drafts.saveAll);
  // Behind the Paywall, the title's draft waits for the outcome.
  useEffect(
    () => lifecycle.subscribe((state) => state === 'background' && navigation.isFocused() && saveDrafts()),
    [lifecycle, navigation],
  );
  useEffect(() => navigation.addListener('beforeRemove', () => saveDrafts()), [navigation]);

  usePreventRemove(drafts.getUnsavableDrafts().length > 0, ({ data }) => {
    // Deleting the to-do discards the drafts and leaves before the next render lifts the guard.
    if (drafts.getUnsavableDrafts().length === 0) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isAsking: blockedAction !== null,
    cancelLeave: () => setBlockedAction(null),
    confirmLeave() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
  };
}
