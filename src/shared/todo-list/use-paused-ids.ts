import { useCallback, useEffect, useState } from 'react';
import type { PausedIds } from '@/domain/lists';

export const ROW_PAUSE_MS = 900;

const NO_IDS: PausedIds = new Set();

/** Keeps checked rows in position until the user stops checking, so that no row moves under a finger. */
export function usePausedIds(): { pausedIds: PausedIds; pauseRow: (todoId: string) => void } {
  const [pausedIds, setPausedIds] = useState(NO_IDS);
  useEffect(() => {
    if (pausedIds.size === 0) return;
    const timer = setTimeout(() => setPausedIds(NO_IDS), ROW_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [pausedIds]);
  const pauseRow = useCallback((todoId: string) => setPausedIds((ids) => new Set(ids).add(todoId)), []);
  return { pausedIds, pauseRow };
}
