import { FAKE_SYNC_MODES } from '../../test/fakes/fake-cloud';

/** The values of each URL parameter. The first one is the default. */
export const OPTION_VALUES = {
  scheme: ['system', 'light', 'dark'],
  language: ['system', 'en', 'ko'],
  hours: ['12', '24'],
  /** `auto` is the bare app in a narrow window and a framed iPhone in a wide one. */
  device: ['auto', 'iphone', 'ipad', 'window'],
  secondDevice: ['off', 'on'],
  storage: ['working', 'failsWrites', 'failsReads'],
  icloud: FAKE_SYNC_MODES,
  purchase: ['success', 'cancelled', 'pending', 'failed'],
  appStore: ['reachable', 'unreachable', 'slow'],
  permission: ['granted', 'denied', 'notDetermined'],
  pro: ['off', 'on'],
} as const;

export type Options = { [Name in keyof typeof OPTION_VALUES]: (typeof OPTION_VALUES)[Name][number] };

export function readUrlParameter(name: string): string | null {
  return new URLSearchParams(location.search).get(name);
}

/** Null removes the parameter. */
export function writeUrlParameter(name: string, value: string | null): void {
  const url = new URL(location.href);
  if (value === null) url.searchParams.delete(name);
  else url.searchParams.set(name, value);
  history.replaceState(null, '', url);
}

export function readOptions(): Options {
  const entries = Object.entries(OPTION_VALUES).map(([name, values]) => [
    name,
    values.find((value) => value === readUrlParameter(name)) ?? values[0],
  ]);
  return Object.fromEntries(entries);
}
