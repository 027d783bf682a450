import { createContext, useCallback, useContext, useEffect, useState, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { ROW_PAUSE_MS } from './use-paused-ids';

const MOVE_DURATION_MS = 280;
const MOVE_TRANSITION = LinearTransition.duration(MOVE_DURATION_MS);

export const CellAnimationContext = createContext(false);

/** Scrolling repositions recycled cells, so cells animate only for a moment after the user changes the list. */
export function useCellAnimation(): { isEnabled: boolean; enable: () => void; disable: () => void } {
  const [changeCount, setChangeCount] = useState(0);
  const enable = useCallback(() => setChangeCount((count) => count + 1), []);
  const disable = useCallback(() => setChangeCount(0), []);
  useEffect(() => {
    if (changeCount === 0) return;
    const timer = setTimeout(disable, ROW_PAUSE_MS + 2 * MOVE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [changeCount, disable]);
  return { isEnabled: changeCount > 0, enable, disable };
}

/** A list cell that slides to its new position. */
export function AnimatedCell(props: ViewProps): ReactElement {
  return <Animated.View {...props} layout={useContext(CellAnimationContext) ? MOVE_TRANSITION : undefined} />;
}
