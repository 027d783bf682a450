import { LEGACY_PRODUCT_ID } from '@/domain/billing/products';
import { FREE_ENTITLEMENT } from '@/domain/pro';
import { createBillingService, PRODUCT_TIMEOUT_MS } from '@/services/billing/billing-service';
import { openStore } from '@/services/store/store';
import { createFakeAppIcon } from '../../fakes/fake-app-icon';
import { createFakeBilling } from '../../fakes/fake-billing';
import { createFakeStorage } from '../../fakes/fake-storage';

async function launchApp({ billing = createFakeBilling(), storage = createFakeStorage() } = {}) {
  const store = await openStore(storage);
  const appIcon = createFakeAppIcon();
  const service = createBillingService({ store, billing, appIcon });
  const stopService = service.start();
  await service.refresh();
  return { service, store, storage, billing, appIcon, stopService, getEntitlement: () => store.getState().entitlement };
}

async function launchProApp() {
  const app = await launchApp();
  await app.service.buyPro();
  await app.store.flush();
  return app;
}

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => jest.useFakeTimers());

describe('price', () => {
  it('comes from the store', async () => {
    const { service, billing } = await launchApp();
    billing.displayPrice = '₩6,600';

    expect(await service.getProProduct()).toEqual({ displayPrice: '₩6,600' });
  });

  it('times out when the store does not reply', async () => {
    const { service, billing } = await launchApp();
    billing.waitForReply = () => new Promise(() => undefined);

    const product = service.getProProduct();
    jest.advanceTimersByTime(PRODUCT_TIMEOUT_MS);

    await expect(product).rejects.toThrow('did not settle');
  });
});

describe('buyPro', () => {
  it('stores the purchase', async () => {
    const { getEntitlement } = await launchProApp();

    expect(getEntitlement()).toEqual({ proUnlocked: true, source: 'purchase', transactionId: '1001' });
  });

  it.each(['cancelled', 'pending', 'failed'] as const)('does not unlock on a %s purchase', async (status) => {
    const { service, billing, getEntitlement } = await launchApp();
    billing.purchaseStatus = status;

    expect(await service.buyPro()).toBe(status);
    expect(getEntitlement()).toEqual(FREE_ENTITLEMENT);
  });

  it('fails when the store is unreachable', async () => {
    const { service, billing } = await launchApp();
    billing.isReachable = false;

    expect(await service.buyPro()).toBe('failed');
  });

  it('waits for a pending purchase and unlocks when its transaction arrives', async () => {
    const { service, billing, getEntitlement } = await launchApp();
    billing.purchaseStatus = 'pending';
    await service.buyPro();
    expect(service.isPurchasePending.getValue()).toBe(true);

    billing.deliverPurchase();
    await flushPromises();

    expect(getEntitlement().proUnlocked).toBe(true);
    expect(service.isPurchasePending.getValue()).toBe(false);
  });
});

describe('restorePro', () => {
  it('unlocks after a reinstall', async () => {
    const { billing } = await launchProApp();
    billing.clearDeviceCache();
    const { service, getEntitlement } = await launchApp({ billing });

    expect(await service.restorePro()).toBe('restored');
    expect(getEntitlement().proUnlocked).toBe(true);
  });

  it('finds nothing to restore without a purchase', async () => {
    expect(await (await launchApp()).service.restorePro()).toBe('nothingToRestore');
  });

  it('finds nothing to restore after a refund', async () => {
    const { service, billing } = await launchProApp();
    billing.refundPurchase();

    expect(await service.restorePro()).toBe('nothingToRestore');
  });

  it.each(['cancelled', 'failed'] as const)('reports a %s restore', async (status) => {
    const { service, billing } = await launchApp();
    billing.restoreStatus = status;

    expect(await service.restorePro()).toBe(status);
  });
});

describe('the stored entitlement', () => {
  it('survives a launch with the store unreachable', async () => {
    const { storage, billing } = await launchProApp();
    billing.isReachable = false;

    expect((await launchApp({ storage, billing })).getEntitlement().proUnlocked).toBe(true);
  });

  it('survives an empty reply', async () => {
    const { storage } = await launchProApp();

    expect((await launchApp({ storage })).getEntitlement().proUnlocked).toBe(true);
  });

  it('is removed by a refund', async () => {
    const { billing, getEntitlement } = await launchProApp();

    billing.refundPurchase();
    await flushPromises();

    expect(getEntitlement()).toEqual(FREE_ENTITLEMENT);
  });

  it('is removed at launch by a refund that happened while the app was closed', async () => {
    const { storage, billing, stopService } = await launchProApp();
    stopService();
    billing.refundPurchase();

    expect((await launchApp({ storage, billing })).getEntitlement()).toEqual(FREE_ENTITLEMENT);
  });

  it('is not written again by a refresh that changes nothing', async () => {
    const { service, store } = await launchProApp();
    const state = store.getState();

    await service.refresh();

    expect(store.getState()).toBe(state);
  });
});

describe('an earlier ad-removal purchase', () => {
  it('becomes Pro at launch', async () => {
    const billing = createFakeBilling();
    billing.deliverPurchase(LEGACY_PRODUCT_ID);

    expect((await launchApp({ billing })).getEntitlement()).toMatchObject({
      proUnlocked: true,
      source: 'legacyMigration',
    });
  });

  it('keeps Pro after a refund of Pro itself', async () => {
    const { billing, service, getEntitlement } = await launchApp();
    billing.deliverPurchase(LEGACY_PRODUCT_ID);
    await service.buyPro();

    billing.refundPurchase();
    await flushPromises();

    expect(getEntitlement()).toMatchObject({ proUnlocked: true, source: 'legacyMigration' });
  });
});

describe('the app icon', () => {
  it('keeps the setting when the system refuses the icon', async () => {
    const { service, store, appIcon } = await launchProApp();
    appIcon.refusesChanges = true;

    await expect(service.selectIcon('dark')).rejects.toThrow();
    expect(store.getState().settings.iconVariant).toBe('light');
  });

  it('follows a setting that a backup restores', async () => {
    const { store, appIcon } = await launchProApp();

    store.commit({ settings: { iconVariant: 'dark' } });
    await flushPromises();

    expect(appIcon.variant).toBe('dark');
  });

  it('returns to the default at the next refresh after a refund in the background', async () => {
    const { service, billing, appIcon } = await launchProApp();
    await service.selectIcon('dark');
    appIcon.refusesChanges = true;
    billing.refundPurchase();
    await flushPromises();
    appIcon.refusesChanges = false;

    await service.refresh();

    expect(appIcon.variant).toBe('light');
  });
});
