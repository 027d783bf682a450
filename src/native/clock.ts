import type { Clock } from '@/domain/clock';
import NativeClock from './specs/NativeClock';
import { toUnsubscribe } from './subscription';

export const clock: Clock = {
  getInstant: () => Date.now(),
  getUtcOffset: NativeClock.getUtcOffset,
  subscribe: (listener) => toUnsubscribe(NativeClock.onChange(listener)),
};
