import { act } from '@testing-library/react-native';
import { createFakeClock } from '../fakes/fake-clock';
import { createFakePlatform } from '../fakes/fake-platform';
import { press, renderApp, submitLine } from '../support/render-app';

const LINE = 'pay rent every month on the 31st';

it('saves "every month on the 31st" as monthlyDay 31', async () => {
  const app = await renderApp();

  await submitLine(LINE);

  const rules = [...app.services.store.getState().records.repeatRules.values()];
  expect(rules).toMatchObject([{ kind: 'monthlyDay', dayOfMonth: 31 }]);
  expect(app.getTodos()).toMatchObject([{ title: 'pay rent', dueDate: '2027-01-31', repeatRuleId: rules[0]!.id }]);
});

it('creates the March 31 occurrence when the February one is completed', async () => {
  const clock = createFakeClock({ localTime: '2027-02-10T10:00' });
  const app = await renderApp({ platform: createFakePlatform({ clock }) });
  await submitLine(LINE);
  act(() => clock.setLocalTime('2027-02-28T10:00'));

  await press('pay rent', 'checkbox');

  expect(app.getTodos()).toMatchObject([
    { dueDate: '2027-02-28', completedAt: clock.getInstant() },
    { dueDate: '2027-03-31', completedAt: null },
  ]);
});
