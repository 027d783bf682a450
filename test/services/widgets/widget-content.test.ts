import { v4 as createUuid } from 'uuid';
import { addDays, MS_PER_HOUR } from '@/domain/calendar';
import { MAX_TODAY_ROW_COUNT } from '@/domain/widgets/build-snapshot';
import { createTag, createTodo } from '../../support/records';
import { createWidgetDevice, PRO, TODAY } from '../../support/widgets';

const milk = createTodo({ title: 'Milk', dueDate: TODAY, sortIndex: 1 });
const eggs = createTodo({ title: 'Eggs', dueDate: TODAY, sortIndex: 2 });
const work = createTag('work', { colorIndex: 3 });
const workSource = { kind: 'tag', tagId: work.id } as const;

describe('the Today widget', () => {
  it('shows overdue, then timed, then untimed to-dos, with their labels', async () => {
    const device = await createWidgetDevice({
      todos: [
        milk,
        createTodo({ title: 'Report', dueDate: TODAY, dueTime: '15:00' }),
        createTodo({ title: 'Stand-up', dueDate: TODAY, dueTime: '09:30' }),
        createTodo({ title: 'Books', dueDate: '2027-01-10' }),
        createTodo({ title: 'Tax', dueDate: '2027-01-04' }),
        createTodo({ title: 'Tomorrow', dueDate: '2027-01-12' }),
        createTodo({ title: 'No date' }),
      ],
    });

    expect(device.getList().items.map((item) => [item.title, item.shortLabel, item.isOverdue])).toEqual([
      ['Tax', 'Jan 4', true],
      ['Books', 'Sun', true],
      ['Stand-up', '9:30', false],
      ['Report', '3:00', false],
      ['Milk', null, false],
    ]);
  });

  it.each(['before', 'after'])('keeps a checked item in its row for 1 hour %s the merge', async (position) => {
    const device = await createWidgetDevice({ todos: [milk, eggs] });
    device.tapItem(0);
    if (position === 'after') await device.launchApp();

    device.clock.advanceTime(MS_PER_HOUR - 1);
    expect(device.getLines()).toEqual(['[x] Milk', 'Eggs']);
    device.clock.advanceTime(1);
    expect(device.getLines()).toEqual(['Eggs']);
  });

  it("shows the next day's to-dos after midnight with the app closed", async () => {
    const device = await createWidgetDevice({ todos: [createTodo({ title: 'Dentist', dueDate: '2027-01-12' })] });

    device.clock.setLocalTime('2027-01-11T23:59');
    expect(device.getLines()).toEqual([]);
    device.clock.setLocalTime('2027-01-12T00:00');
    expect(device.getLines()).toEqual(['Dentist']);
  });

  it('asks the user to open the app after 14 days', async () => {
    const device = await createWidgetDevice({ todos: [createTodo({ title: 'Rent', dueDate: '2027-01-25' })] });

    device.clock.setLocalTime('2027-01-25T23:59');
    expect(device.getLines()).toEqual(['Rent']);
    device.clock.setLocalTime('2027-01-26T00:00');
    expect(device.getList()).toEqual({ kind: 'expiredSnapshot' });
  });

  it('shows a voice add at once, in the position that it has after the merge', async () => {
    const device = await createWidgetDevice({ todos: [milk] });
    device.addByVoice(createUuid(), { title: 'Call', date: TODAY, time: '15:00' });
    const pendingList = device.getList();

    await device.launchApp();

    expect(device.getLines()).toEqual(['Call', 'Milk']);
    expect(device.getList()).toEqual(pendingList);
  });

  it('uses the chosen accent only with Pro', async () => {
    const device = await createWidgetDevice({});
    const { store, service } = await device.launchApp();

    store.commit({ settings: { accentIndex: 4 } });
    await service.flushSnapshot();
    expect(device.getList().colorIndex).toBe(0);

    store.commit({ entitlement: PRO });
    await service.flushSnapshot();
    expect(device.getList().colorIndex).toBe(4);
  });

  it('shows the next open item under the checked one on the Lock Screen', async () => {
    const device = await createWidgetDevice({ todos: [milk, eggs] });
    device.tapItem(0);

    expect(device.getList().lockScreenItems).toMatchObject([
      { title: 'Milk', isCompleted: true },
      { title: 'Eggs', isCompleted: false },
    ]);
  });
});

describe('a tag widget', () => {
  const todos = [
    createTodo({ title: 'No date', tagIds: [work.id] }),
    createTodo({ title: 'Later', dueDate: '2027-06-01', tagIds: [work.id] }),
    milk,
  ];

  it("shows the tag's to-dos of any date in the tag's colour", async () => {
    const device = await createWidgetDevice({ todos, tags: [work] }, { entitlement: PRO });

    expect(device.getLines(workSource)).toEqual(['Later', 'No date']);
    expect(device.getList(workSource).colorIndex).toBe(3);
  });

  it('is locked without Pro', async () => {
    const device = await createWidgetDevice({ todos, tags: [work] });

    expect(device.getList(workSource)).toEqual({ kind: 'needsPro' });
  });

  it('says that its tag was deleted', async () => {
    const device = await createWidgetDevice({ todos, tags: [{ ...work, deletedAt: 1 }] }, { entitlement: PRO });

    expect(device.getList(workSource)).toEqual({ kind: 'tagDeleted' });
  });

  it('keeps working after another device creates a tag with the same name', async () => {
    const duplicate = createTag('WORK', { id: '00000000-0000-4000-8000-000000000000' });
    const device = await createWidgetDevice({ todos, tags: [work, duplicate] }, { entitlement: PRO });

    expect(device.getLines(workSource)).toEqual(['Later', 'No date']);
  });
});

describe('the snapshot of 3,000 open to-dos', () => {
  // 100 to-dos on each day from 10 days ago.
  const todos = Array.from({ length: 3000 }, (_, index) =>
    createTodo({ title: '긴'.repeat(500), dueDate: addDays(TODAY, (index % 30) - 10), tagIds: [work.id] }),
  );

  it('has exact counts on every day', async () => {
    const device = await createWidgetDevice({ todos, tags: [work] }, { entitlement: PRO });
    device.tapItem(0);

    expect(device.getList(workSource).openCount).toBe(2999);
    for (let dayCount = 0; dayCount <= 14; dayCount++) {
      device.clock.setLocalTime(`${addDays(TODAY, dayCount)}T12:00`);
      expect(device.getList().openCount).toBe(1099 + 100 * dayCount);
    }
  });

  it('has a bounded size', async () => {
    const snapshot = (await createWidgetDevice({ todos, tags: [work] })).appGroup.getSnapshot()!;

    expect(snapshot.rows).toHaveLength(MAX_TODAY_ROW_COUNT);
    expect(Buffer.byteLength(JSON.stringify(snapshot))).toBeLessThan(128 * 1024);
  });
});

it.each([
  ['an emoji at the length limit', `${'a'.repeat(79)}🥛🥚`, `${'a'.repeat(79)}🥛`],
  ['an unpaired surrogate', 'a\uD83E', 'a\uFFFD'],
])('writes a title with %s as valid Unicode', async (_, title, expectedTitle) => {
  const device = await createWidgetDevice({ todos: [{ ...milk, title }] });

  expect(device.getLines()).toEqual([expectedTitle]);
});
