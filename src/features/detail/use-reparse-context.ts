import { getMoment } from '@/domain/clock';
import type { ReparseContext } from '@/domain/detail/reparse';
import { useServices } from '@/shared/hooks/use-services';

/** Returns a function that reads the to-do, the settings and the clock at the time of the call. */
export function useReparseContext(todoId: string): () => ReparseContext {
  const { store, clock } = useServices();
  return () => {
    const { records, settings } = store.getState();
    return { todo: records.todos.get(todoId) ?? { dueDate: null }, settings, now: getMoment(clock) };
  };
}
