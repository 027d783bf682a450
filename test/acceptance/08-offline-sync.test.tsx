import { act, screen } from '@testing-library/react-native';
import { createFakeCloud } from '../fakes/fake-cloud';
import { createFakePlatform } from '../fakes/fake-platform';
import { advanceTimers, launchApp, press, renderApp, submitLine } from '../support/render-app';

it('goes from "Waiting to sync" to synced on reconnect, and both to-dos appear on the second device', async () => {
  const cloud = createFakeCloud();
  const secondDevice = await launchApp({ platform: createFakePlatform({ cloud }) });
  const platform = createFakePlatform({ cloud });
  platform.syncStore.setMode('offline');
  await renderApp({ platform });

  await submitLine('Buy milk');
  await submitLine('보고서 보내기');
  await press('Settings');
  await advanceTimers();
  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
  expect(secondDevice.getTodos()).toEqual([]);

  act(() => platform.syncStore.setMode('online'));
  await advanceTimers(0);

  expect(screen.getByText('Synced just now')).toBeOnTheScreen();
  expect(
    secondDevice
      .getTodos()
      .map(({ title }) => title)
      .sort(),
  ).toEqual(['Buy milk', '보고서 보내기']);
});
