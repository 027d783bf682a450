import { links } from '@/native/links';
import NativeLifecycle from '@/native/specs/NativeLifecycle';
import { createFakeEvent, waitForPromises } from './fake-event';

jest.mock('@/native/specs/NativeLifecycle', () => ({}));

const LINK = 'hanjul://today?add=1';
let inbox;
let listener;

function receiveLink() {
  inbox = [LINK];
  NativeLifecycle.onLink.emit();
}

beforeEach(() => {
  inbox = [];
  listener = jest.fn();
  Object.assign(NativeLifecycle, { onLink: createFakeEvent(), takeLink: async () => inbox.pop() ?? null });
});

it('delivers the link of a cold start only as the initial URL', async () => {
  receiveLink();

  expect(await links.getInitialURL()).toBe(LINK);
  links.subscribe(listener);
  await waitForPromises();

  expect(listener).not.toHaveBeenCalled();
});

it('delivers a link that arrives between the initial URL and the subscription', async () => {
  await links.getInitialURL();
  receiveLink();

  links.subscribe(listener);
  await waitForPromises();

  expect(listener.mock.calls).toEqual([[LINK]]);
});

it('delivers a link to a running app once', async () => {
  links.subscribe(listener);

  receiveLink();
  await waitForPromises();

  expect(listener.mock.calls).toEqual([[LINK]]);
});
