import { act } from '@testing-library/react-native';
import { createBackup } from '@/domain/backup/backup';
import { MS_PER_MINUTE } from '@/domain/calendar';
import { RECORD_TYPES } from '@/domain/records';
import type { Services } from '@/services/services';
import { createFakeClock } from '../fakes/fake-clock';
import { createFakeCloud } from '../fakes/fake-cloud';
import { createFakePlatform } from '../fakes/fake-platform';
import { createRepeatRule, createSubtask, createTag, createTodo } from '../support/records';
import { launchApp, press, renderApp, runAccessibilityAction } from '../support/render-app';
import { exportBackup, pickBackupText, pressAndSettle } from '../support/settings';

const tag = createTag('work');
const rule = createRepeatRule({ kind: 'daily' });
const report = createTodo({ title: 'Report', dueDate: '2027-01-11', tagIds: [tag.id] });
const vitamins = createTodo({ title: 'Vitamins', dueDate: '2027-01-11', repeatRuleId: rule.id });
const records = { todos: [report, vitamins], subtasks: [createSubtask(report)], tags: [tag], repeatRules: [rule] };

function expectOriginalRecords({ store }: Services) {
  const state = store.getState();
  const liveRecords = createBackup(state.records, state.settings, 0).records;
  for (const type of RECORD_TYPES) {
    expect(new Set<object>(liveRecords[type])).toEqual(
      new Set(records[type].map((record) => ({ ...record, updatedAt: expect.any(Number) }))),
    );
  }
}

async function exportAndDeleteAll() {
  const shared = { clock: createFakeClock(), cloud: createFakeCloud() };
  const phone = await renderApp({ platform: createFakePlatform(shared), records });
  const tablet = await launchApp({ platform: createFakePlatform(shared) });
  async function syncDevices() {
    for (const device of [phone, tablet, phone]) await act(() => device.services.sync.refresh());
  }

  await press('Settings');
  const text = await exportBackup(phone.platform);
  await press('Back');
  await runAccessibilityAction(/^Report/, 'Delete');
  await runAccessibilityAction(/^Vitamins/, 'Delete');
  await syncDevices();
  expect([...phone.getTodos(), ...tablet.getTodos()]).toEqual([]);
  shared.clock.advanceTime(MS_PER_MINUTE);

  async function mergeBackup() {
    await press('Settings');
    await pickBackupText(phone.platform, text);
    await pressAndSettle('Merge');
  }
  return { phone, tablet, syncDevices, mergeBackup };
}

it('restores all to-dos, subtasks and tags with their original ids', async () => {
  const { phone, mergeBackup } = await exportAndDeleteAll();

  await mergeBackup();

  expectOriginalRecords(phone.services);
});

it('keeps them after the next sync, on both devices', async () => {
  const { phone, tablet, mergeBackup, syncDevices } = await exportAndDeleteAll();

  await mergeBackup();
  await syncDevices();

  expectOriginalRecords(phone.services);
  expectOriginalRecords(tablet.services);
});
