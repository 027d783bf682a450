import { act, screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../fakes/fake-platform';
import type { FakeBilling } from '../../fakes/fake-billing';
import { advanceTimers, press, renderApp } from '../../support/render-app';
import { pressAndSettle } from '../../support/settings';

const BUY = 'Buy for $4.99';
const neverReply = () => new Promise<void>(() => undefined);
const getButton = (name: string) => screen.getByRole('button', { name });
const queryPaywall = () => screen.queryByRole('heading', { name: 'Hanjul Pro' });

async function openPaywall(billingState: Partial<FakeBilling> = {}, isPro = false) {
  const platform = createFakePlatform();
  Object.assign(platform.billing, billingState);
  await renderApp({ platform, isPro });
  await press('Settings');
  await pressAndSettle(/^Hanjul Pro/);
  return platform.billing;
}

it('shows that the price is loading', async () => {
  await openPaywall({ waitForReply: neverReply });

  expect(getButton('Getting the price…')).toBeBusy();
});

it('shows the price from the store', async () => {
  await openPaywall({ displayPrice: '₩6,600' });

  expect(getButton('Buy for ₩6,600')).toBeEnabled();
});

it('offers to save without the repeat only when a repeat opened it', async () => {
  await openPaywall();

  expect(screen.queryByRole('button', { name: 'Save without the repeat' })).toBeNull();
});

it.each([
  ['unreachable', { isReachable: false }],
  ['too slow', { waitForReply: neverReply }],
])('shows an error and keeps Buy and Restore available when the store is %s', async (_, billingState) => {
  await openPaywall(billingState);
  await advanceTimers(10_000);

  expect(screen.getByText('Can’t reach the App Store.')).toBeOnTheScreen();
  expect(getButton('Buy Hanjul Pro')).toBeEnabled();
  expect(getButton('Restore purchase')).toBeEnabled();
});

it('loads the price on Try again', async () => {
  const billing = await openPaywall({ isReachable: false });
  billing.isReachable = true;

  await pressAndSettle('Try again');

  expect(getButton(BUY)).toBeEnabled();
});

it('blocks Buy and Restore during a purchase', async () => {
  const billing = await openPaywall();
  billing.waitForReply = neverReply;

  await pressAndSettle(BUY);

  expect(getButton('Buying…')).toBeDisabled();
  expect(getButton('Restore purchase')).toBeDisabled();
});

it('returns to the screen that opened it after a purchase', async () => {
  await openPaywall();

  await pressAndSettle(BUY);

  expect(queryPaywall()).toBeNull();
  expect(getButton('Hanjul Pro, Unlocked. Thank you!')).toBeOnTheScreen();
});

it('shows no error for a cancelled purchase', async () => {
  await openPaywall({ purchaseStatus: 'cancelled' });

  await pressAndSettle(BUY);

  expect(screen.queryByText(/didn’t go through/)).toBeNull();
  expect(getButton(BUY)).toBeEnabled();
});

it('shows a failed purchase and keeps Buy available', async () => {
  await openPaywall({ purchaseStatus: 'failed' });

  await pressAndSettle(BUY);

  expect(screen.getByText(/didn’t go through/)).toBeOnTheScreen();
  expect(getButton(BUY)).toBeEnabled();
});

it('shows a pending purchase as waiting and closes when it is approved', async () => {
  const billing = await openPaywall({ purchaseStatus: 'pending' });
  await pressAndSettle(BUY);
  expect(screen.getByText(/^Waiting for approval\. Pro unlocks/)).toBeOnTheScreen();

  await act(async () => billing.deliverPurchase());
  await advanceTimers();

  expect(queryPaywall()).toBeNull();
});

it.each([
  ['success', /^Nothing to restore/],
  ['failed', /^Couldn’t restore/],
] as const)('explains a restore that ends in %s without a purchase', async (restoreStatus, message) => {
  await openPaywall({ restoreStatus });

  await pressAndSettle('Restore purchase');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('offers nothing to buy to a user who has Pro', async () => {
  await openPaywall({}, true);

  expect(screen.getByText('It’s all yours. Thank you!')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: BUY })).toBeNull();
});
