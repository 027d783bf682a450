import type { Links } from '@/app/platform';

export interface FakeLinks extends Links {
  /** Like the phone, it keeps the URL until the app subscribes. */
  openUrl(url: string): void;
}

export function createFakeLinks(): FakeLinks {
  let listener: ((url: string) => void) | null = null;
  let waitingUrl: string | null = null;
  return {
    openUrl(url) {
      if (listener) listener(url);
      else waitingUrl = url;
    },
    subscribe(nextListener) {
      listener = nextListener;
      if (waitingUrl !== null) listener(waitingUrl);
      waitingUrl = null;
      return () => (listener = null);
    },
  };
}
