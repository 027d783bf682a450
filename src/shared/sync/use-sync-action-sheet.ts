import { useState } from 'react';
import { isActionStatus, type ActionStatus, type SyncStatus } from '@/services/sync/sync-status';
import type { SyncActionSheetProps } from './SyncActionSheet';

/** The sheet closes when `status` changes. Its reason outlives the status, so it keeps its text while it closes. */
export function useSyncActionSheet(status: SyncStatus): { sheetProps: SyncActionSheetProps | null; openSheet(): void } {
  const [reason, setReason] = useState<ActionStatus | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  if (isOpen && reason !== status) setIsOpen(false);

  return {
    sheetProps: reason && { reason, isOpen, onClose: () => setIsOpen(false) },
    openSheet() {
      if (!isActionStatus(status)) return;
      setReason(status);
      setIsOpen(true);
    },
  };
}
