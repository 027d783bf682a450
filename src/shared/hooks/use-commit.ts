import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { revertChanges, type Changes } from '@/domain/changes';
import { getMoment, type Moment } from '@/domain/clock';
import type { Records } from '@/domain/records';
import { useToasts } from '@/shared/screen/toasts';
import { useServices } from './use-services';

type Action = (records: Records, now: Moment) => Changes;

/** Returns a function that runs a domain action on the current records. With `undoMessage`, a toast offers Undo. */
export function useCommit(): (action: Action, undoMessage?: string) => void {
  const { store, clock } = useServices();
  const { showToast } = useToasts();
  const { t } = useTranslation();

  return useCallback(
    (action, undoMessage) => {
      const before = store.getState().records;
      const changes = action(before, getMoment(clock));
      store.commit({ changes });
      if (undoMessage === undefined) return;
      const undoChanges = (): void =>
        store.commit({ changes: revertChanges(store.getState().records, before, changes, clock.getInstant()) });
      showToast({ message: undoMessage, action: { label: t('undo'), onPress: undoChanges } });
    },
    [store, clock, showToast, t],
  );
}
