import { findGrantedEntitlement, resolveEntitlement, type Transaction } from '@/domain/billing/entitlement';
import { getEffectiveIconVariant } from '@/domain/pro';
import { PRO_PRODUCT_ID, PRODUCT_IDS } from '@/domain/billing/products';
import type { IconVariant } from '@/domain/settings';
import { createObservable, type Observable, type Unsubscribe } from '@/services/emitter';
import type { BackgroundService } from '@/services/lifecycle';
import { createSerialTask } from '@/services/serial-task';
import type { Store } from '@/services/store/store';
import type { AppIcon } from './app-icon';
import type { Billing, Product, PurchaseResult } from './billing';

export const PRODUCT_TIMEOUT_MS = 10_000;

export type PurchaseOutcome = PurchaseResult['status'];
export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'cancelled' | 'failed';

export interface BillingService extends BackgroundService {
  /** Rejects if the store is unreachable or does not reply within `PRODUCT_TIMEOUT_MS`. */
  getProProduct(): Promise<Product>;
  buyPro(): Promise<PurchaseOutcome>;
  restorePro(): Promise<RestoreOutcome>;
  /** True while a purchase waits for approval. StoreKit cannot list these, so a relaunch resets it. */
  isPurchasePending: Observable<boolean>;
  /** Rejects, and keeps the setting, if the system refuses the icon. */
  selectIcon(iconVariant: IconVariant): Promise<void>;
}

interface Dependencies {
  store: Store;
  billing: Billing;
  appIcon: AppIcon;
}

export function createBillingService({ store, billing, appIcon }: Dependencies): BillingService {
  const isPurchasePending = createObservable(false);

  function applyTransactions(transactions: Transaction[]): void {
    const stored = store.getState().entitlement;
    const entitlement = resolveEntitlement(stored, transactions);
    if (entitlement.proUnlocked) isPurchasePending.setValue(false);
    if (entitlement.transactionId !== stored.transactionId) store.commit({ entitlement });
  }

  // A failed reply counts as an empty one, which keeps the stored entitlement.
  const readTransactions = (): Promise<Transaction[]> => billing.getEntitlements(PRODUCT_IDS).catch(() => []);

  async function handleUpdate(transaction: Transaction): Promise<void> {
    // After a refund, the user can still own the other product.
    const knownTransactions = transaction.isRevoked ? await readTransactions() : [];
    const others = knownTransactions.filter(({ transactionId }) => transactionId !== transaction.transactionId);
    applyTransactions([transaction, ...others]);
  }

  function getProProduct(): Promise<Product> {
    return new Promise((resolve, reject) => {
      const timeoutError = new Error(`getProduct did not settle within ${PRODUCT_TIMEOUT_MS} ms.`);
      const timer = setTimeout(() => reject(timeoutError), PRODUCT_TIMEOUT_MS);
      billing
        .getProduct(PRO_PRODUCT_ID)
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });
  }

  async function buyPro(): Promise<PurchaseOutcome> {
    const result = await billing.buyProduct(PRO_PRODUCT_ID).catch((): PurchaseResult => ({ status: 'failed' }));
    if (result.status === 'pending') isPurchasePending.setValue(true);
    if (result.status === 'success') {
      applyTransactions([{ transactionId: result.transactionId, productId: PRO_PRODUCT_ID, isRevoked: false }]);
    }
    return result.status;
  }

  async function restorePro(): Promise<RestoreOutcome> {
    try {
      const { status } = await billing.restorePurchases();
      if (status !== 'success') return status;
      const transactions = await billing.getEntitlements(PRODUCT_IDS);
      applyTransactions(transactions);
      return findGrantedEntitlement(transactions) ? 'restored' : 'nothingToRestore';
    } catch {
      return 'failed';
    }
  }

  function getEffectiveIcon(): IconVariant {
    const { entitlement, settings } = store.getState();
    return getEffectiveIconVariant(settings, entitlement);
  }

  /** Makes the Home Screen follow a refund, a restored purchase or a restored backup. */
  const updateIcon = createSerialTask(async () => {
    try {
      if ((await appIcon.getVariant()) !== getEffectiveIcon()) await appIcon.setVariant(getEffectiveIcon());
    } catch {
      // iOS refuses while the app is in the background. The next `refresh` tries again.
    }
  });

  async function selectIcon(iconVariant: IconVariant): Promise<void> {
    // After a purchase, `updateIcon` can already be setting an icon that was chosen before a refund.
    await updateIcon();
    if ((await appIcon.getVariant()) !== iconVariant) await appIcon.setVariant(iconVariant);
    store.commit({ settings: { iconVariant } });
  }

  function start(): Unsubscribe {
    let lastIcon = getEffectiveIcon();
    const unsubscribeFromBilling = billing.subscribe((transaction) => void handleUpdate(transaction));
    const unsubscribeFromStore = store.subscribe(() => {
      if (getEffectiveIcon() === lastIcon) return;
      lastIcon = getEffectiveIcon();
      void updateIcon();
    });
    return () => {
      unsubscribeFromBilling();
      unsubscribeFromStore();
    };
  }

  async function refresh(): Promise<void> {
    applyTransactions(await readTransactions());
    await updateIcon();
  }

  return { start, refresh, getProProduct, buyPro, restorePro, isPurchasePending, selectIcon };
}
