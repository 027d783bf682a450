import { expect, openPreview, PANEL_VIEWPORT, submitLine, test } from './fixtures';

test.use({ viewport: PANEL_VIEWPORT });

test('offline changes on two devices are exchanged after the reconnect', async ({ page }) => {
  const phone = page.getByRole('region', { name: 'iPhone' });
  const secondDevice = page.getByRole('region', { name: 'Second device' });
  const network = page.getByRole('combobox', { name: 'iCloud', exact: true });
  await openPreview(page, { data: 'empty', secondDevice: 'on' });
  await submitLine(phone, 'Water the plants');
  await expect(secondDevice.getByRole('checkbox', { name: 'Water the plants' })).toBeVisible();

  await network.selectOption('offline');
  await submitLine(phone, '우유 사기');
  await secondDevice.getByRole('checkbox', { name: 'Water the plants' }).click();
  await phone.getByRole('button', { name: 'Settings' }).click();
  await expect(phone.getByText('Waiting to sync')).toBeVisible();
  await network.selectOption('online');

  await expect(phone.getByText('Synced just now')).toBeVisible();
  await expect(secondDevice.getByRole('checkbox', { name: '우유 사기' })).toBeVisible();
  await phone.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(phone.getByRole('checkbox', { name: 'Water the plants' })).toBeChecked();
});
