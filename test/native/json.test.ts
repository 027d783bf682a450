import { appGroup } from '@/native/app-group';
import { replaceUnpairedSurrogates } from '@/native/json';
import { notifier } from '@/native/notifier';
import NativeAppGroup from '@/native/specs/NativeAppGroup';
import NativeNotifier from '@/native/specs/NativeNotifier';

jest.mock('@/native/specs/NativeAppGroup', () => ({ writeSnapshot: jest.fn() }));
jest.mock('@/native/specs/NativeNotifier', () => ({ scheduleReminder: jest.fn() }));

it.each([
  ['replaces a high surrogate', 'a\uD83E', 'a\uFFFD'],
  ['replaces a low surrogate', '\uDD5Bb', '\uFFFDb'],
  ['replaces a surrogate after a backslash', '\\\uD83E', '\\\uFFFD'],
  ['keeps a surrogate pair', '우유 🥛', '우유 🥛'],
  ['keeps text that spells an escape', '\\ud83e', '\\ud83e'],
])('%s', (_, text, expectedText) => {
  expect(JSON.parse(replaceUnpairedSurrogates(JSON.stringify(text)))).toBe(expectedText);
});

it('passes Swift a snapshot without unpaired surrogates', async () => {
  await appGroup.writeSnapshot(JSON.stringify({ tags: [{ name: 'a\uD83E' }] }));

  expect(NativeAppGroup.writeSnapshot).toHaveBeenCalledWith('{"tags":[{"name":"a\uFFFD"}]}');
});

it('passes Swift a reminder without unpaired surrogates', async () => {
  await notifier.scheduleReminder({ title: 'a\uD83E' });

  expect(NativeNotifier.scheduleReminder).toHaveBeenCalledWith('{"title":"a\uFFFD"}');
});
