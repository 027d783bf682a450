import type { ReactElement } from 'react';
import { LEGACY_PRODUCT_ID, PRODUCT_IDS } from '@/domain/billing/products';
import { Action, OptionSelect, PanelSection, type PanelProps } from '../shell/controls';

const LEGACY_VALUES = {
  todos: JSON.stringify([
    { id: 1, title: 'Renew passport', done: false, memo: 'Bring two photos', tagIds: [1] },
    { id: 2, title: '관리비 내기', done: false, dueAt: '2025-12-25', tagIds: [2] },
    { id: 3, title: 'Book flights', done: true, tagIds: [1] },
  ]),
  tags: JSON.stringify([
    { id: 1, name: 'summer trip' },
    { id: 2, name: '집' },
  ]),
};

export function ProPanel({ preview }: PanelProps): ReactElement {
  const { device } = preview;
  const { billing, legacyStorage } = device.platform;

  async function refundPurchases(): Promise<void> {
    await preview.setOption('pro', 'off');
    PRODUCT_IDS.forEach((productId) => billing.refundPurchase(productId));
  }

  async function reinstallApp(): Promise<void> {
    billing.clearDeviceCache();
    await device.reinstallApp();
  }

  async function upgradeFromLegacyVersion(): Promise<void> {
    await legacyStorage.setMany(LEGACY_VALUES);
    await device.reinstallApp();
    await device.runtime.getValue()?.launch();
    // Otherwise every later reinstall would migrate them again.
    await legacyStorage.removeMany(Object.keys(LEGACY_VALUES));
    billing.deliverPurchase(LEGACY_PRODUCT_ID);
  }

  return (
    <PanelSection title="Pro and backup">
      <OptionSelect preview={preview} name="purchase" label="Purchase outcome" />
      <OptionSelect preview={preview} name="appStore" label="App Store" />
      <div className="panel-actions">
        <Action label="Approve a purchase" onClick={() => billing.deliverPurchase()} />
        <Action label="Refund" onClick={refundPurchases} />
        <Action label="Reinstall" onClick={reinstallApp} />
        <Action label="Upgrade from the earlier version" onClick={upgradeFromLegacyVersion} />
      </div>
      <p className="panel-note">
        After a reinstall, Pro returns with Restore purchase. The earlier version brings three to-dos and its ad
        removal. In Settings, Export downloads a real file and Import reads one.
      </p>
    </PanelSection>
  );
}
