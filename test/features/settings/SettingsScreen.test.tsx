import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { LEGACY_PRODUCT_ID } from '@/domain/billing/products';
import { createFakePlatform } from '../../fakes/fake-platform';
import { press, renderApp, submitLine, type AppOptions } from '../../support/render-app';
import { pressAndSettle } from '../../support/settings';

const getRadio = (name: string) => screen.getByRole('radio', { name });

async function openSettings(options?: AppOptions) {
  const app = await renderApp(options);
  await press('Settings');
  return { ...app, getTodos: () => app.getTodos(), getSettings: () => app.services.store.getState().settings };
}

describe('appearance', () => {
  it('applies an accent with Pro', async () => {
    const app = await openSettings({ isPro: true });

    await press('Red', 'radio');

    expect(app.getSettings().accentIndex).toBe(4);
  });

  it('applies the accent that opened the Paywall after a purchase', async () => {
    await openSettings();
    await pressAndSettle('Red', 'radio');

    await pressAndSettle('Buy for $4.99');

    expect(getRadio('Red')).toBeChecked();
  });

  it('keeps the accent when the Paywall is closed', async () => {
    const app = await openSettings();
    await pressAndSettle('Red', 'radio');

    await pressAndSettle('Close');

    expect(app.getSettings().accentIndex).toBe(0);
  });

  it('shows the default accent after a refund', async () => {
    const { platform } = await openSettings();
    await act(async () => platform.billing.deliverPurchase());
    await press('Red', 'radio');

    await act(async () => platform.billing.refundPurchase());

    expect(getRadio('Mint')).toBeChecked();
  });

  it('sets the icon that opened the Paywall after a purchase', async () => {
    const { platform } = await openSettings();
    await pressAndSettle('Dark icon', 'radio');

    await pressAndSettle('Buy for $4.99');

    expect(platform.appIcon.variant).toBe('dark');
    expect(getRadio('Dark icon')).toBeChecked();
  });

  it('says so when the system refuses the icon', async () => {
    const { platform } = await openSettings({ isPro: true });
    platform.appIcon.refusesChanges = true;

    await pressAndSettle('Dark icon', 'radio');

    expect(screen.getByText(/^Couldn’t change the icon/)).toBeOnTheScreen();
    expect(getRadio('Light icon')).toBeChecked();
  });
});

describe('typing', () => {
  it.each([
    ['Language, Auto', '한국어', { parseLang: 'ko' }],
    ['Week starts on, Monday', 'Sunday', { weekStart: 0 }],
    ['Morning, 9:00 AM', '12', { morningTime: '00:00' }],
    ['Morning, 9:00 AM', 'PM', { morningTime: '21:00' }],
    ['Evening, 7:00 PM', '8', { eveningTime: '20:00' }],
    ['Untimed reminders, 9:00 AM', ':45', { untimedReminderTime: '09:45' }],
  ])('changes "%s" with the choice "%s"', async (row, choice, expected) => {
    const app = await openSettings();

    await press(row);
    await press(choice, 'radio');

    expect(app.getSettings()).toMatchObject(expected);
  });

  it('offers 24 hours on a 24-hour clock', async () => {
    const platform = createFakePlatform();
    platform.locale.uses24HourClock = true;
    const app = await openSettings({ platform });

    await press('Evening, 19:00');
    await press('23', 'radio');

    expect(app.getSettings().eveningTime).toBe('23:00');
  });

  it('uses a new morning time for the next line', async () => {
    const app = await openSettings();
    await press('Morning, 9:00 AM');
    await press('7', 'radio');
    await pressAndSettle('Done');
    await pressAndSettle('Back');

    await submitLine('run tomorrow morning');

    expect(app.getTodos()).toMatchObject([{ title: 'run', dueTime: '07:00' }]);
  });
});

describe('Pro', () => {
  it('says that an earlier purchase includes Pro', async () => {
    const platform = createFakePlatform();
    platform.billing.deliverPurchase(LEGACY_PRODUCT_ID);

    await openSettings({ platform });

    expect(screen.getByText('Included with your earlier purchase')).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await openSettings();

    await pressAndSettle('Restore purchase');

    expect(screen.getByText(/^Nothing to restore/)).toBeOnTheScreen();
  });
});

describe('about', () => {
  it('shows the version', async () => {
    await openSettings({ platform: { ...createFakePlatform(), appVersion: '2.3.4' } });

    expect(screen.getByText('2.3.4')).toBeOnTheScreen();
  });

  it('links to the licence of the icons', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await openSettings();

    await press('Licences');
    await pressAndSettle('Apache License 2.0', 'link');

    expect(openUrl).toHaveBeenCalledWith('https://www.apache.org/licenses/LICENSE-2.0');
  });
});
