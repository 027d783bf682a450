import { needsPro } from '@/domain/pro';
import type { Repeat } from '@/domain/repeat';
import { useOpenPaywall } from '@/shared/navigation/paywall';
import { useServices } from './use-services';

interface Outcomes {
  onAllowed: () => void;
  /** Makes the Paywall offer "Save without the repeat". */
  onSaveWithoutRepeat?: () => void;
}

interface RepeatPaywall {
  isLocked(repeat: Repeat | null | undefined): boolean;
  /** Calls `onAllowed` at once if `repeat` is not locked, and otherwise after the Paywall has unlocked it. */
  requestRepeat(repeat: Repeat | null | undefined, outcomes: Outcomes): void;
}

export function useRepeatPaywall(): RepeatPaywall {
  const { store } = useServices();
  const openPaywall = useOpenPaywall();

  const isLocked: RepeatPaywall['isLocked'] = (repeat) =>
    !!repeat && needsPro(store.getState().entitlement, { kind: 'repeat', repeat });

  return {
    isLocked,
    requestRepeat(repeat, { onAllowed, onSaveWithoutRepeat }) {
      if (!isLocked(repeat)) return onAllowed();
      void openPaywall({ canSaveWithoutRepeat: onSaveWithoutRepeat !== undefined }).then((outcome) => {
        if (outcome === 'unlocked') onAllowed();
        if (outcome === 'savedWithoutRepeat') onSaveWithoutRepeat?.();
      });
    },
  };
}
