import fc from 'fast-check';
import { v4 as createUuid } from 'uuid';
import { MS_PER_MINUTE } from '@/domain/calendar';
import { combineChanges } from '@/domain/changes';
import { getMoment } from '@/domain/clock';
import type { Repeat } from '@/domain/repeat';
import type { WidgetSource } from '../../../dev/widgets/widget-content';
import { createTag, createTodo } from '../../support/records';
import { createRepeatingTodo, createWidgetDevice, PRO, TODAY, type WidgetDevice } from '../../support/widgets';

const tag = createTag('home');
const SOURCES: WidgetSource[] = [{ kind: 'today' }, { kind: 'tag', tagId: tag.id }];
const REPEATS: Repeat[] = [{ kind: 'daily' }, { kind: 'weekdays' }, { kind: 'everyNDays', interval: 3 }];

const changes = combineChanges(
  { tags: [tag], todos: [createTodo({ title: 'Milk', dueDate: '2027-01-12', tagIds: [tag.id], sortIndex: -1 })] },
  ...REPEATS.map(
    (repeat, sortIndex) =>
      createRepeatingTodo(repeat, { title: repeat.kind, dueDate: '2027-01-08', tagIds: [tag.id], sortIndex }).changes,
  ),
);

const stepArbitrary = fc.record({
  action: fc.constantFrom('tap', 'tap', 'tap', 'tap', 'launch', 'add'),
  sourceIndex: fc.nat(1),
  itemIndex: fc.nat(5),
  delayMinutes: fc.constantFrom(1, 1, 1, 1, 1, 20, 70, 800),
});

/** The ids are left out because the merge gives a later occurrence its own. */
function describeWidgets(device: WidgetDevice) {
  return SOURCES.map(device.getList).map(({ openCount, items }) => ({
    openCount,
    items: items.map((item) => ({ ...item, id: item.id.dueDate })),
  }));
}

it('shows the same widgets before and after a merge, for any taps and voice adds', async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 18, size: 'max' }), async (steps) => {
    const device = await createWidgetDevice(changes, { entitlement: PRO, localTime: `${TODAY}T23:00` });
    for (const { action, sourceIndex, itemIndex, delayMinutes } of steps) {
      device.clock.advanceTime(delayMinutes * MS_PER_MINUTE);
      const item = device.getList(SOURCES[sourceIndex]).items[itemIndex];
      const { date } = getMoment(device.clock);
      if (action === 'launch') await device.launchApp();
      if (action === 'add')
        device.addByVoice(createUuid(), { date, tags: ['home'], repeat: REPEATS[itemIndex] ?? null });
      if (action === 'tap' && item) device.extension.toggleItem(item);
    }
    const pendingWidgets = describeWidgets(device);

    await device.launchApp();

    expect(describeWidgets(device)).toEqual(pendingWidgets);
  });

  await fc.assert(property, { seed: 4, numRuns: 150 });
});
