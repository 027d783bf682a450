import { PRO_PRODUCT_ID } from '@/domain/billing/products';
import { getMoment } from '@/domain/clock';
import type { Locale } from '@/domain/formatter';
import { createObservable, type Observable } from '@/services/emitter';
import { createFakeAppGroup } from '../../test/fakes/fake-app-group';
import { createFakeBilling } from '../../test/fakes/fake-billing';
import { createFakeClock, type FakeClock } from '../../test/fakes/fake-clock';
import { createFakeCloud, type FakeCloud } from '../../test/fakes/fake-cloud';
import { createFakePlatform } from '../../test/fakes/fake-platform';
import { createBrowserBackupFiles } from '../pro/browser-backup-files';
import { createSampleData, DATA_SETS, type DataSet } from '../sample-data';
import { createBrowserStorage, createPersistentMap } from './browser-storage';
import { createDevice, type Device, type DevicePlatform } from './device';
import { readOptions, readUrlParameter, writeUrlParameter, type Options } from './options';

export interface Preview {
  clock: FakeClock;
  cloud: FakeCloud;
  /** Keeps its data across reloads. */
  device: Device;
  /** Starts empty at each reload, and runs only while the `secondDevice` option is on. */
  secondDevice: Device;
  options: Observable<Options>;
  /** Applies an option and writes it to the URL. */
  setOption<Name extends keyof Options>(name: Name, value: Options[Name]): Promise<void>;
  /** Replaces the data of both devices and of the cloud. */
  loadDataSet(dataSet: DataSet): Promise<void>;
}

const VISITED_KEY = 'hanjul-visited';
const SLOW_REPLY_MS = 4000;

export async function createPreview(): Promise<Preview> {
  const options = createObservable(readOptions());
  const clock = createRunningClock();
  const cloud = createFakeCloud();
  const getStorageMode = (): Options['storage'] => options.getValue().storage;
  const device = createDevice('iPhone', {
    ...createFakePlatform({ clock, cloud }),
    appGroup: createFakeAppGroup(createPersistentMap('hanjul-app-group')),
    backupFiles: createBrowserBackupFiles(),
    backupStorage: createBrowserStorage('hanjul-backup', getStorageMode),
    billing: createFakeBilling(createPersistentMap('hanjul-app-store')),
    storage: createBrowserStorage('hanjul', getStorageMode),
  });
  const secondDevice = createDevice('Second device', createFakePlatform({ clock, cloud }));

  function applyOptions(): void {
    device.platform.locale = secondDevice.platform.locale = getLocale(options.getValue());
    document.documentElement.lang = device.platform.locale.language;
    applyPlatformOptions(device.platform, options.getValue());
  }

  async function updateSecondDevice(): Promise<void> {
    if (options.getValue().secondDevice === 'on') secondDevice.openApp();
    else await secondDevice.closeApp();
  }

  async function setOption<Name extends keyof Options>(name: Name, value: Options[Name]): Promise<void> {
    // The app reads the locale at launch, as it does on iOS.
    const needsRestart = name === 'language' || name === 'hours' || value === 'failsReads';
    if (needsRestart) await Promise.all([device.closeApp(), secondDevice.closeApp()]);
    writeUrlParameter(name, value);
    options.setValue({ ...options.getValue(), [name]: value });
    applyOptions();
    if (needsRestart) device.openApp();
    await updateSecondDevice();
  }

  async function loadDataSet(dataSet: DataSet): Promise<void> {
    await Promise.all([device.closeApp(), secondDevice.closeApp()]);
    cloud.deleteZone('zoneNotFound');
    await secondDevice.reinstallApp();
    await updateSecondDevice();
    await device.reinstallApp(createSampleData(dataSet, device.platform.locale.language, getMoment(clock)));
    localStorage.setItem(VISITED_KEY, 'true');
  }

  applyOptions();
  const dataSet = DATA_SETS.find((name) => name === readUrlParameter('data'));
  // Removed so that a reload keeps what the user has added since.
  writeUrlParameter('data', null);
  const needsData = dataSet !== undefined || localStorage.getItem(VISITED_KEY) === null;
  if (needsData) {
    const requestedOptions = options.getValue();
    options.setValue({ ...requestedOptions, storage: 'working' });
    await loadDataSet(dataSet ?? 'sample');
    if (requestedOptions.storage !== 'working') await setOption('storage', requestedOptions.storage);
  }
  device.openApp();
  await updateSecondDevice();
  document.addEventListener('visibilitychange', () =>
    device.platform.lifecycle.setState(document.hidden ? 'background' : 'foreground'),
  );

  return { clock, cloud, device, secondDevice, options, setOption, loadDataSet };
}

/** Starts at the `now` parameter (`YYYY-MM-DDTHH:mm`), or else at the real time. */
function createRunningClock(): FakeClock {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const clock = createFakeClock({ timeZone, getElapsedMs: Date.now });
  const localTime = readUrlParameter('now');
  if (localTime) clock.setLocalTime(localTime);
  else clock.advanceTime(Date.now() - clock.getInstant());
  return clock;
}

function getLocale({ language, hours }: Options): Locale {
  const systemLanguage = navigator.language.startsWith('ko') ? 'ko' : 'en';
  return { language: language === 'system' ? systemLanguage : language, uses24HourClock: hours === '24' };
}

function applyPlatformOptions({ syncStore, billing, notifier }: DevicePlatform, options: Options): void {
  if (syncStore.mode !== options.icloud) syncStore.setMode(options.icloud);
  notifier.setPermission(options.permission);
  billing.purchaseStatus = options.purchase;
  billing.isReachable = options.appStore !== 'unreachable';
  billing.waitForReply = () =>
    new Promise((resolve) => setTimeout(resolve, options.appStore === 'slow' ? SLOW_REPLY_MS : 0));
  if (options.pro === 'on' && billing.account.get(PRO_PRODUCT_ID)?.isRevoked !== false) billing.deliverPurchase();
}
