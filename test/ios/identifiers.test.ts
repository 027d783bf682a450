import { PRODUCT_IDS } from '@/domain/billing/products';
import { SYNC_ERROR_CODES } from '@/services/sync/sync-store';
import packageConfig from '../../package.json';
import { findAll, listIosFiles, readIosFile } from './files';

const xcconfig = readIosFile('Hanjul.xcconfig');

/** Returns the string that follows `key`, or the first string of the array that follows it. */
function getPlistValue(file, key) {
  const [value] = findAll(readIosFile(file), new RegExp(`<key>${key}</key>\\s*(?:<array>\\s*)?<string>(.*?)<`, 'g'));
  return value;
}

it.each([
  ['Hanjul/Info.plist', 'HanjulAppGroup', 'HANJUL_APP_GROUP'],
  ['HanjulWidget/Info.plist', 'HanjulAppGroup', 'HANJUL_APP_GROUP'],
  ['Hanjul/Hanjul.entitlements', 'com.apple.security.application-groups', 'HANJUL_APP_GROUP'],
  ['HanjulWidget/HanjulWidget.entitlements', 'com.apple.security.application-groups', 'HANJUL_APP_GROUP'],
  ['Hanjul/Info.plist', 'HanjulICloudContainer', 'HANJUL_ICLOUD_CONTAINER'],
  ['Hanjul/Hanjul.entitlements', 'com.apple.developer.icloud-container-identifiers', 'HANJUL_ICLOUD_CONTAINER'],
  ['Hanjul/Info.plist', 'HanjulRefreshTaskId', 'HANJUL_REFRESH_TASK_ID'],
  ['Hanjul/Info.plist', 'BGTaskSchedulerPermittedIdentifiers', 'HANJUL_REFRESH_TASK_ID'],
])('%s takes %s from the setting %s', (file, key, setting) => {
  expect(getPlistValue(file, key)).toBe(`$(${setting})`);
  expect(xcconfig).toContain(`\n${setting} = `);
});

it('has each Info.plist value that Swift requires', () => {
  const sources = listIosFiles('Hanjul', /\.swift$/).map(readIosFile);
  const keys = findAll(sources.join('\n'), /getRequiredString\("(\w+)"\)/g);

  expect(keys).toContain('HanjulICloudContainer');
  expect(keys.filter((key) => !getPlistValue('Hanjul/Info.plist', key))).toEqual([]);
});

it('has the purpose string that App Store Connect requires of an app that links react-native-share', () => {
  expect(getPlistValue('Hanjul/Info.plist', 'NSPhotoLibraryUsageDescription')).toMatch(/photos/);
});

it("has package.json's version", () => {
  expect(findAll(xcconfig, /^MARKETING_VERSION = (.+)$/gm)).toEqual([packageConfig.version]);
});

it('mounts the component that main.tsx registers', () => {
  const [moduleName] = findAll(readIosFile('Hanjul/App/ReactRuntime.swift'), /withModuleName: "(\w+)"/g);

  expect(readIosFile('../src/main.tsx')).toContain(`registerComponent('${moduleName}',`);
});

it('registers the URL scheme of the links that it creates', () => {
  const schemes = findAll(readIosFile('HanjulKit/Sources/HanjulKit/DeepLink.swift'), /scheme = "(\w+)"/g);

  expect(schemes).toEqual([getPlistValue('Hanjul/Info.plist', 'CFBundleURLSchemes')]);
});

it("sells the billing service's products in the StoreKit configuration", () => {
  const { products } = JSON.parse(readIosFile('Hanjul.storekit'));

  expect(products.map((product) => product.productID)).toEqual(PRODUCT_IDS);
});

it("reports the sync engine's error codes", () => {
  expect(findAll(readIosFile('Hanjul/Sync/SyncFailure.swift'), /^ +case (\w+)$/gm)).toEqual(SYNC_ERROR_CODES);
});

it.each([...listIosFiles('Hanjul', /\.xcstrings$/), ...listIosFiles('HanjulWidget', /\.xcstrings$/)])(
  '%s translates every string into Korean',
  (file) => {
    const { strings } = JSON.parse(readIosFile(file));

    expect(Object.keys(strings).filter((key) => !strings[key].localizations?.ko)).toEqual([]);
  },
);
