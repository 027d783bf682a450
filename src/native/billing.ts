import type { Billing } from '@/services/billing/billing';
import NativeBilling from './specs/NativeBilling';
import { toUnsubscribe } from './subscription';

export const billing: Billing = {
  getProduct: NativeBilling.getProduct,
  buyProduct: NativeBilling.buyProduct,
  restorePurchases: NativeBilling.restorePurchases,
  getEntitlements: NativeBilling.getEntitlements,
  subscribe: (listener) => toUnsubscribe(NativeBilling.onTransaction(listener)),
};
