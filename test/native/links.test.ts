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

it('delivers the link that opened the app', async () => {
  receiveLink();

  links.subscribe(listener);
  await waitForPromises();

  expect(listener.mock.calls).toEqual([[LINK]]);
});

it('delivers nothing if no link opened the app', async () => {
  links.subscribe(listener);
  await waitForPromises();

  expect(listener).not.toHaveBeenCalled();
});

it('delivers a link to a running app once', async () => {
  links.subscribe(listener);

  receiveLink();
  await waitForPromises();

  expect(listener.mock.calls).toEqual([[LINK]]);
});
