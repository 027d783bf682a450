import { FREE_ENTITLEMENT, type Entitlement } from '@/domain/pro';
import { LEGACY_PRODUCT_ID, PRO_PRODUCT_ID } from './products';

export interface Transaction {
  transactionId: string;
  productId: string;
  /** True after a refund, or after Family Sharing access ends. */
  isRevoked: boolean;
}

/** In order of precedence. */
const SOURCES = [
  { source: 'purchase', productId: PRO_PRODUCT_ID },
  { source: 'legacyMigration', productId: LEGACY_PRODUCT_ID },
] as const;

/** Returns the entitlement that `transactions` grant, or null if they grant none. */
export function findGrantedEntitlement(transactions: readonly Transaction[]): Entitlement | null {
  for (const { source, productId } of SOURCES) {
    const owned = transactions.find((transaction) => transaction.productId === productId && !transaction.isRevoked);
    if (owned) return { proUnlocked: true, source, transactionId: owned.transactionId };
  }
  return null;
}

/** Only a revocation of the product that granted `stored` removes it: the store can reply with nothing while offline. */
export function resolveEntitlement(stored: Entitlement, transactions: readonly Transaction[]): Entitlement {
  const storedProductId = SOURCES.find(({ source }) => source === stored.source)?.productId;
  const isRevoked = transactions.some(({ productId, isRevoked }) => isRevoked && productId === storedProductId);
  return findGrantedEntitlement(transactions) ?? (isRevoked ? FREE_ENTITLEMENT : stored);
}
