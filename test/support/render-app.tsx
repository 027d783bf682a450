import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '@/app/App';
import { startApp, type AppRuntime } from '@/app/start-app';
import type { Changes } from '@/domain/changes';
import type { Entitlement } from '@/domain/pro';
import { isLive } from '@/domain/records';
import type { Services } from '@/services/services';
import { openStore } from '@/services/store/store';
import { createFakePlatform, type FakePlatform } from '../fakes/fake-platform';

const PRO_ENTITLEMENT: Entitlement = { proUnlocked: true, source: 'purchase', transactionId: '1' };

const runtimes: AppRuntime[] = [];

afterEach(() => {
  runtimes.splice(0).forEach((runtime) => runtime.stop());
  jest.clearAllTimers();
});

export interface AppOptions {
  platform?: FakePlatform;
  /** Written to the platform's storage before the launch. */
  records?: Changes;
  isPro?: boolean;
  windowWidth?: number;
}

/** Starts the real services on fakes, without screens. */
export async function launchApp({ platform = createFakePlatform(), records, isPro }: AppOptions = {}) {
  if (records || isPro) {
    const store = await openStore(platform.storage);
    store.commit({ changes: records, entitlement: isPro ? PRO_ENTITLEMENT : undefined });
    await store.flush();
  }
  const runtime = startApp(platform);
  runtimes.push(runtime);
  await runtime.launch();

  return {
    platform,
    runtime,
    get services(): Services {
      const state = runtime.launchState.getValue();
      if (state.status !== 'ready') throw new Error(`The launch status is "${state.status}".`);
      return state.services;
    },
    getTodos() {
      return [...this.services.store.getState().records.todos.values()].filter(isLive);
    },
  };
}

/** Starts and renders the whole app. To relaunch it, call `closeApp` and pass the same `platform` again. */
export async function renderApp(options: AppOptions = {}) {
  const app = await launchApp(options);
  const frame = { x: 0, y: 0, width: options.windowWidth ?? 393, height: 852 };
  render(
    <SafeAreaProvider initialMetrics={{ frame, insets: { top: 59, right: 0, bottom: 34, left: 0 } }}>
      <App runtime={app.runtime} colorScheme="light" />
    </SafeAreaProvider>,
  );
  await advanceTimers(0);
  return app;
}

export async function closeApp({ runtime }: { runtime: AppRuntime }) {
  await advanceTimers(0);
  screen.unmount();
  runtime.stop();
}

/** Runs the timers and promises that are due. The platform's clock stands still unless the test moves it. */
export async function advanceTimers(durationMs = 1000) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers(0);
}

export function getBarField() {
  return screen.getByLabelText(/^(Add a to-do|할 일 추가)$/);
}

export async function typeLine(text: string) {
  fireEvent.changeText(getBarField(), text);
  await advanceTimers(0);
}

export async function submitLine(text: string) {
  await typeLine(text);
  fireEvent(getBarField(), 'submitEditing', { nativeEvent: { text } });
  await advanceTimers(0);
}

/** Runs a swipe or long-press action the way VoiceOver does. */
export async function runAccessibilityAction(name: string | RegExp, actionName: string) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTimers(0);
}
