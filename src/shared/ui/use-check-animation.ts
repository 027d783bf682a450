import { useEffect, useState } from 'react';

export const CHECK_ANIMATION_MS = 350;

/**
 * Returns true for a moment after `isChecked` becomes true. A change of `itemId` does not count,
 * so a recycled list row does not animate.
 */
export function useCheckAnimation(itemId: string, isChecked: boolean): boolean {
  const [state, setState] = useState({ itemId, isChecked, isAnimating: false });
  if (state.itemId !== itemId || state.isChecked !== isChecked) {
    setState({ itemId, isChecked, isAnimating: isChecked && state.itemId === itemId });
  }

  useEffect(() => {
    if (!state.isAnimating) return;
    const timer = setTimeout(() => setState({ ...state, isAnimating: false }), CHECK_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [state]);

  return state.isAnimating;
}
