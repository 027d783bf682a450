import type { i18n as I18n } from 'i18next';
import { createObservable, type Observable, type Unsubscribe } from '@/services/emitter';
import type { Services } from '@/services/services';
import { createI18n } from '@/shared/i18n/i18n';
import type { Links, Platform } from './platform';
import { createServices, refreshServices, runBackgroundTask, startServices } from './services';

export type LaunchState =
  { status: 'loading' } | { status: 'failed'; error: unknown } | { status: 'ready'; services: Services };

export interface AppRuntime {
  i18n: I18n;
  links: Links;
  launchState: Observable<LaunchState>;
  /** Resolves when the store is open or has failed to open. Tries again if it has failed. */
  launch(): Promise<void>;
  stop(): void;
}

/** Opens the store and starts the services outside React, because a background launch mounts no component. */
export function startApp(platform: Platform): AppRuntime {
  const i18n = createI18n(platform.locale.language);
  const launchState = createObservable<LaunchState>({ status: 'loading' });
  let stopServices: Unsubscribe | undefined;
  let attempt = openServices();

  async function openServices(): Promise<void> {
    launchState.setValue({ status: 'loading' });
    try {
      const services = await createServices(platform, i18n);
      stopServices = startServices(services);
      launchState.setValue({ status: 'ready', services });
      void refreshServices(services);
    } catch (error) {
      launchState.setValue({ status: 'failed', error });
    }
  }

  function launch(): Promise<void> {
    if (launchState.getValue().status === 'failed') attempt = openServices();
    return attempt;
  }

  // A background launch before the first unlock cannot read the store, and the same process can then be opened.
  const unsubscribe = platform.lifecycle.subscribe((state) => void (state === 'foreground' && launch()));
  platform.lifecycle.setBackgroundTask(async () => {
    await launch();
    const state = launchState.getValue();
    if (state.status === 'ready') await runBackgroundTask(state.services);
  });

  return {
    i18n,
    links: platform.links,
    launchState,
    launch,
    stop() {
      unsubscribe();
      stopServices?.();
    },
  };
}
