import { screen } from '@testing-library/react-native';
import { MS_PER_MINUTE } from '@/domain/calendar';
import { createFakeClock } from '../fakes/fake-clock';
import { createFakePlatform } from '../fakes/fake-platform';
import { advanceTimers, press, renderApp, submitLine } from '../support/render-app';

it('removes a completed to-do from Today at midnight while the app is open', async () => {
  const clock = createFakeClock({ localTime: '2027-01-11T23:59' });
  await renderApp({ platform: createFakePlatform({ clock }) });
  await submitLine('water the plants');
  await press('water the plants', 'checkbox');
  await advanceTimers();
  expect(screen.getByText('water the plants')).toHaveStyle({ textDecorationLine: 'line-through' });

  clock.advanceTime(MS_PER_MINUTE);
  await advanceTimers(MS_PER_MINUTE);

  expect(screen.queryByText('water the plants')).not.toBeOnTheScreen();
  expect(screen.getByText('Tuesday, January 12')).toBeOnTheScreen();
});
