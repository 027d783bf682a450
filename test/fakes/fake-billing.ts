import { PRO_PRODUCT_ID } from '@/domain/billing/products';
import type { Billing, PurchaseResult, RestoreResult, Transaction } from '@/services/billing/billing';
import { createEmitter } from '@/services/emitter';

export interface FakeBilling extends Billing {
  /** The App Store account's latest transaction by product id. */
  readonly account: Map<string, Transaction>;
  displayPrice: string;
  purchaseStatus: PurchaseResult['status'];
  restoreStatus: RestoreResult['status'];
  /** While false, every call rejects. */
  isReachable: boolean;
  /** Awaited before each reply. */
  waitForReply: () => Promise<void>;
  /** Delivers a purchase as an update: an approved pending purchase, or one from another device. */
  deliverPurchase(productId?: string): void;
  refundPurchase(productId?: string): void;
  /** Empties the device's cache as a reinstall can: `getEntitlements` returns nothing until `restorePurchases`. */
  clearDeviceCache(): void;
}

export function createFakeBilling(account = new Map<string, Transaction>()): FakeBilling {
  const { subscribe, emit } = createEmitter<Transaction>();
  let isCached = true;

  async function connectToStore(): Promise<void> {
    await billing.waitForReply();
    if (!billing.isReachable) throw new Error('Simulated App Store connection failure.');
  }

  function addPurchase(productId: string): Transaction {
    const transactionId = String(Math.max(1000, ...[...account.values()].map((t) => Number(t.transactionId))) + 1);
    const transaction = { transactionId, productId, isRevoked: false };
    account.set(productId, transaction);
    return transaction;
  }

  const billing: FakeBilling = {
    account,
    displayPrice: '$4.99',
    purchaseStatus: 'success',
    restoreStatus: 'success',
    isReachable: true,
    waitForReply: () => Promise.resolve(),
    subscribe,
    async getProduct() {
      await connectToStore();
      return { displayPrice: billing.displayPrice };
    },
    async buyProduct(productId) {
      await connectToStore();
      const status = billing.purchaseStatus;
      return status === 'success' ? { status, transactionId: addPurchase(productId).transactionId } : { status };
    },
    async restorePurchases() {
      await connectToStore();
      if (billing.restoreStatus === 'success') isCached = true;
      return { status: billing.restoreStatus };
    },
    async getEntitlements(productIds) {
      if (!billing.isReachable) throw new Error('Simulated App Store connection failure.');
      return isCached ? productIds.flatMap((productId) => account.get(productId) ?? []) : [];
    },
    deliverPurchase: (productId = PRO_PRODUCT_ID) => emit(addPurchase(productId)),
    refundPurchase(productId = PRO_PRODUCT_ID) {
      const purchase = account.get(productId);
      if (!purchase) return;
      const revocation = { ...purchase, isRevoked: true };
      account.set(productId, revocation);
      emit(revocation);
    },
    clearDeviceCache() {
      isCached = false;
    },
  };
  return billing;
}
