import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../fakes/fake-platform';
import { closeApp, press, renderApp } from '../support/render-app';
import { pressAndSettle } from '../support/settings';

async function buyReinstallAndRestore() {
  const firstInstall = await renderApp();
  await press('Settings');
  await pressAndSettle(/^Hanjul Pro/);
  await pressAndSettle('Buy for $4.99');
  await closeApp(firstInstall);

  const { billing } = firstInstall.platform;
  billing.clearDeviceCache();
  const app = await renderApp({ platform: { ...createFakePlatform(), billing } });
  expect(app.services.store.getState().entitlement.proUnlocked).toBe(false);
  await press('Settings');
  await pressAndSettle('Restore purchase');
  return app;
}

it('unlocks Pro after a reinstall', async () => {
  const app = await buyReinstallAndRestore();

  expect(app.services.store.getState().entitlement.proUnlocked).toBe(true);
  expect(screen.getByText('Your purchase is restored')).toBeOnTheScreen();
});

it('makes the accent colours available', async () => {
  await buyReinstallAndRestore();

  await press('Purple', 'radio');

  expect(screen.getByRole('radio', { name: 'Purple' })).toBeChecked();
});

it('unlocks the per-tag widgets', async () => {
  const app = await buyReinstallAndRestore();

  expect(app.platform.appGroup.getSnapshot()).toMatchObject({ proUnlocked: true });
});
