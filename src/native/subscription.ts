import type { EventSubscription } from 'react-native';
import type { Unsubscribe } from '@/services/emitter';

export function toUnsubscribe(subscription: EventSubscription): Unsubscribe {
  return () => subscription.remove();
}
