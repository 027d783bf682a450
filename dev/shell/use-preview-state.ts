import { useEffect, useState, useSyncExternalStore } from 'react';
import { getMoment, type Clock, type Moment } from '@/domain/clock';
import { useObservable } from '@/shared/hooks/use-services';
import type { ColorScheme } from '@/shared/theme/theme';
import type { Preview } from './preview';

const darkSchemeQuery = matchMedia('(prefers-color-scheme: dark)');

function subscribeToSystemScheme(listener: () => void): () => void {
  darkSchemeQuery.addEventListener('change', listener);
  return () => darkSchemeQuery.removeEventListener('change', listener);
}

export function usePreviewScheme(preview: Preview): ColorScheme {
  const { scheme } = useObservable(preview.options);
  const systemScheme = useSyncExternalStore(subscribeToSystemScheme, () => darkSchemeQuery.matches) ? 'dark' : 'light';
  return scheme === 'system' ? systemScheme : scheme;
}

/** Returns the current time, and re-renders when the minute changes or the clock is set. */
export function useMoment(clock: Clock): Moment {
  const [moment, setMoment] = useState(() => getMoment(clock));
  useEffect(() => {
    function updateMoment(): void {
      const next = getMoment(clock);
      setMoment((current) => (current.date === next.date && current.time === next.time ? current : next));
    }
    const timer = setInterval(updateMoment, 1000);
    const unsubscribe = clock.subscribe(updateMoment);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock]);
  return moment;
}
