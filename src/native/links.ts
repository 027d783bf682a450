import type { Unsubscribe } from '@/services/emitter';
import NativeLifecycle from './specs/NativeLifecycle';
import { toUnsubscribe } from './subscription';

/** The links of widgets and notifications, in the shape that React Navigation's `linking` option takes. */
export const links = {
  getInitialURL: (): Promise<string | null> => NativeLifecycle.takeLink(),
  subscribe(listener: (url: string) => void): Unsubscribe {
    async function deliverLink(): Promise<void> {
      const url = await NativeLifecycle.takeLink();
      if (url !== null) listener(url);
    }
    const subscription = NativeLifecycle.onLink(deliverLink);
    // A link can arrive between `getInitialURL` and this call.
    void deliverLink();
    return toUnsubscribe(subscription);
  },
};
