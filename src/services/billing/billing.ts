import type { Transaction } from '@/domain/billing/entitlement';
import type { Unsubscribe } from '@/services/emitter';

export type { Transaction };

export interface Product {
  /** The price as the store formats it for the user's storefront, such as "$4.99". */
  displayPrice: string;
}

export type PurchaseResult =
  | { status: 'success'; transactionId: string }
  /** `pending` waits for an approval, such as Ask to Buy. `failed` includes an unverified transaction. */
  | { status: 'cancelled' | 'pending' | 'failed' };

export interface RestoreResult {
  status: 'success' | 'cancelled' | 'failed';
}

/** The App Store. It reports only verified transactions, and finishes each of them. */
export interface Billing {
  /** Rejects if the store is unreachable or does not know `productId`. */
  getProduct(productId: string): Promise<Product>;
  /** A rejection counts as `failed`. */
  buyProduct(productId: string): Promise<PurchaseResult>;
  /** Reloads the account's transactions for `getEntitlements`. Prompts for credentials. A rejection counts as `failed`. */
  restorePurchases(): Promise<RestoreResult>;
  /** Returns the latest transaction of each of `productIds` that has one, revoked or not. Can be empty offline. */
  getEntitlements(productIds: readonly string[]): Promise<Transaction[]>;
  /** Calls `listener` for an approved pending purchase, a purchase on another device, and a revocation. */
  subscribe(listener: (transaction: Transaction) => void): Unsubscribe;
}
