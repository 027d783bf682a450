import { useNavigation } from '@react-navigation/native';
import { createContext, useCallback, useContext, useEffect } from 'react';
import { createEmitter } from '@/services/emitter';
import { useToasts } from '@/shared/screen/toasts';
import type { StackParams } from './routes';

export type PaywallOutcome = 'unlocked' | 'savedWithoutRepeat' | 'closed';

/** Carries the outcome from the Paywall to the screen that opened it, because route params must be serializable. */
export const PaywallOutcomeContext = createContext(createEmitter<PaywallOutcome>());

/** Returns a function that opens the Paywall and resolves when it closes. */
export function useOpenPaywall(): (params?: StackParams['Paywall']) => Promise<PaywallOutcome> {
  const navigation = useNavigation();
  const outcomes = useContext(PaywallOutcomeContext);
  const { hideToast } = useToasts();
  return useCallback(
    (params) =>
      new Promise((resolve) => {
        // A double tap opens one Paywall, whose outcome must complete one action.
        outcomes.emit('closed');
        const unsubscribe = outcomes.subscribe((outcome) => {
          unsubscribe();
          resolve(outcome);
        });
        // It would cover the Paywall's buttons.
        hideToast();
        navigation.navigate('Paywall', params);
      }),
    [navigation, outcomes, hideToast],
  );
}

/** For the Paywall: returns a function that reports an outcome and goes back. Leaving any other way is `closed`. */
export function useClosePaywall(): (outcome: PaywallOutcome) => void {
  const navigation = useNavigation();
  const outcomes = useContext(PaywallOutcomeContext);
  useEffect(() => () => outcomes.emit('closed'), [outcomes]);
  return useCallback(
    (outcome) => {
      outcomes.emit(outcome);
      navigation.goBack();
    },
    [navigation, outcomes],
  );
}
