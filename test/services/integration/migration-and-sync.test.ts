import { createFakeCloud, type FakeCloud } from '../../fakes/fake-cloud';
import { createFakePlatform } from '../../fakes/fake-platform';
import { launchRuntime } from '../../support/runtime';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function launchAfterUpgrade(cloud: FakeCloud, title: string, tagName = 'home') {
  const platform = createFakePlatform({ cloud });
  platform.legacyStorage.values.set('todos', JSON.stringify([{ id: 1, title, done: false, tagIds: [1] }]));
  platform.legacyStorage.values.set('tags', JSON.stringify([{ id: 1, name: tagName }]));
  return launchRuntime(platform);
}

it('keeps an edit when a second device migrates the same to-do', async () => {
  const cloud = createFakeCloud();
  const phone = await launchAfterUpgrade(cloud, 'Call mom');
  phone.editTodo(phone.getLiveTodos()[0]!.id, { title: 'Call dad' });

  const tablet = await launchAfterUpgrade(cloud, 'Call mom');

  expect([phone.getTitles(), tablet.getTitles()]).toEqual([['Call dad'], ['Call dad']]);
});

it('keeps a deletion when a second device migrates the same to-do', async () => {
  const cloud = createFakeCloud();
  const phone = await launchAfterUpgrade(cloud, 'Call mom');
  phone.deleteTodo(phone.getLiveTodos()[0]!.id);

  const tablet = await launchAfterUpgrade(cloud, 'Call mom');

  expect([phone.getTitles(), tablet.getTitles()]).toEqual([[], []]);
});

it('keeps different to-dos and tags that had the same id on two devices', async () => {
  const cloud = createFakeCloud();
  await launchAfterUpgrade(cloud, 'Call mom', 'home');

  const tablet = await launchAfterUpgrade(cloud, 'Send the report', 'work');

  const { tags } = tablet.getRecords();
  const lines = tablet.getLiveTodos().map(({ title, tagIds }) => `${title} #${tags.get(tagIds[0]!)!.name}`);
  expect(lines.sort()).toEqual(['Call mom #home', 'Send the report #work']);
});
