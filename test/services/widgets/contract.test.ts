// HanjulKit's ContractTests read the same fixtures. docs/widgets.md says how to regenerate them.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ACCENTS, SURFACES } from '@/shared/theme/tokens';
import { createTodo } from '../../support/records';
import { createRepeatingTodo, createWidgetDevice, TODAY } from '../../support/widgets';
import { SCENARIOS } from './contract-scenarios';

// Sequential ids make the fixtures reproducible.
let mockIdCount = 0;
jest.mock('uuid', () => ({
  ...jest.requireActual('uuid'),
  v4: () => `00000000-0000-4000-8000-${String(++mockIdCount).padStart(12, '0')}`,
}));
beforeEach(() => {
  mockIdCount = 0;
});

const getFixturePath = (name: string) => join(__dirname, '../../fixtures/widgets', `${name}.json`);
const readFixture = (name: string) => JSON.parse(readFileSync(getFixturePath(name), 'utf8'));

function expectFixture(name: string, value: unknown) {
  if (process.env.UPDATE_FIXTURES) writeFileSync(getFixturePath(name), JSON.stringify(value));
  expect(value).toEqual(readFixture(name));
}

it.each(Object.entries(SCENARIOS))('writes and shows the scenario %s as its fixture says', async (name, run) => {
  const { device, sources, localTimes, timeZone = 'Asia/Seoul' } = await run();
  const now = device.clock.getInstant();

  const expectations = localTimes.flatMap((localTime) => {
    device.clock.setLocalTime(localTime);
    const at = device.clock.getInstant();
    return sources.map((source) => ({ localTime, at, source, content: device.extension.getContent(source) }));
  });

  const { appGroup } = device;
  const fixture = { timeZone, now, snapshot: appGroup.getSnapshot(), queue: appGroup.getQueueFiles(), expectations };
  expectFixture(`scenarios/${name}`, fixture);
});

it('has the colours of the palette fixture', () => {
  const formatColorPair = (light: string, dark: string) => `${light} ${dark}`;
  const surfaceNames = ['background', 'control', 'text', 'secondaryText', 'danger'] as const;

  expectFixture('palette', {
    surfaces: surfaceNames.map((name) => formatColorPair(SURFACES.light[name], SURFACES.dark[name])),
    accentFills: ACCENTS.map(({ light, dark }) => formatColorPair(light.fill, dark.fill)),
    accentTexts: ACCENTS.map(({ light, dark }) => formatColorPair(light.text, dark.text)),
  });
});

it('merges the entries that Swift writes', async () => {
  const { changes } = createRepeatingTodo(
    { kind: 'daily' },
    { id: 'aaaaaaaa-0000-4000-8000-000000000000', title: 'Stretch' },
  );
  const undatedTodo = createTodo({ id: 'bbbbbbbb-0000-4000-8000-000000000000', title: 'Read', completedAt: 1 });
  const device = await createWidgetDevice({ ...changes, todos: [...changes.todos, undatedTodo] });
  readFixture('swift-entries').forEach(device.appGroup.appendEntry);

  const app = await device.launchApp();

  expect(app.getLiveTodos()).toMatchObject([
    { title: 'Stretch', dueDate: TODAY, completedAt: Date.parse('2027-01-11T10:00:00.250+09:00') },
    { title: 'Stretch', dueDate: '2027-01-12', completedAt: Date.parse('2027-01-12T00:30:00+09:00') },
    { title: 'Stretch', dueDate: '2027-01-13', completedAt: null },
    { title: 'Read', completedAt: null },
  ]);
});
