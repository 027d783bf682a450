import type { Unsubscribe } from '@/services/emitter';
import NativeLifecycle from './specs/NativeLifecycle';
import { toUnsubscribe } from './subscription';

/** The links of widgets and notifications. Swift holds the latest one until there is a listener. */
export const links = {
  subscribe(listener: (url: string) => void): Unsubscribe {
    async function deliverLink(): Promise<void> {
      const url = await NativeLifecycle.takeLink();
      if (url !== null) listener(url);
    }
    const subscription = NativeLifecycle.onLink(deliverLink);
    void deliverLink();
    return toUnsubscribe(subscription);
  },
};
