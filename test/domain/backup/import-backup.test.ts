import { createBackup } from '@/domain/backup/backup';
import { getMergeChanges, getReplaceChanges, getRestoredSettings } from '@/domain/backup/import-backup';
import { applyChanges, type Changes } from '@/domain/changes';
import { setTodoCompleted } from '@/domain/completion';
import { FREE_ENTITLEMENT } from '@/domain/pro';
import { deleteRecord, editRecord } from '@/domain/records';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { CREATED_AT, createRecords, createRepeatRule, createSubtask, createTodo } from '../../support/records';

const EDITED_AT = CREATED_AT + 1000;
const NOW = CREATED_AT + 2000;
const todo = createTodo({ title: 'Original' });
const editedTodo = editRecord(todo, { title: 'Edited' }, EDITED_AT);
const createBackupOf = (changes: Changes) => createBackup(createRecords(changes), DEFAULT_SETTINGS, NOW);

describe('createBackup', () => {
  it('leaves out a deleted to-do and its subtasks', () => {
    const { records } = createBackupOf({ todos: [deleteRecord(todo, NOW)], subtasks: [createSubtask(todo)] });

    expect(records).toEqual({ todos: [], subtasks: [], tags: [], repeatRules: [] });
  });

  it('includes a deleted rule only if a live to-do refers to it', () => {
    const usedRule = deleteRecord(createRepeatRule({ kind: 'daily' }), NOW);
    const unusedRule = deleteRecord(createRepeatRule({ kind: 'weekdays' }), NOW);

    const { records } = createBackupOf({
      todos: [createTodo({ repeatRuleId: usedRule.id })],
      repeatRules: [usedRule, unusedRule],
    });

    expect(records.repeatRules).toEqual([{ ...usedRule, deletedAt: null }]);
  });
});

describe('getMergeChanges', () => {
  it.each([
    ['adds a record that the device lacks', [], [todo], [todo]],
    ['takes a newer record from the file', [todo], [editedTodo], [editedTodo]],
    ['keeps a newer record on the device', [editedTodo], [todo], []],
    ['does not change an equal record', [todo], [todo], []],
    ['deletes nothing', [todo], [], []],
    [
      'restores a deleted record with a new stamp',
      [deleteRecord(todo, EDITED_AT)],
      [todo],
      [{ ...todo, updatedAt: NOW }],
    ],
    [
      'stamps later than a tombstone from a device with a fast clock',
      [deleteRecord(todo, NOW + 500)],
      [todo],
      [{ ...todo, updatedAt: NOW + 501 }],
    ],
  ])('%s', (_, deviceTodos, fileTodos, expected) => {
    const changes = getMergeChanges(createRecords({ todos: deviceTodos }), createBackupOf({ todos: fileTodos }), NOW);

    expect(changes.todos).toEqual(expected);
  });
});

describe('getReplaceChanges', () => {
  it.each([
    ['stamps a record that the device lacks', [], [todo], [{ ...todo, updatedAt: NOW }]],
    ['overwrites a newer record', [editedTodo], [todo], [{ ...todo, updatedAt: NOW }]],
    ['tombstones a record that the file lacks', [todo], [], [deleteRecord(todo, NOW)]],
    ['does not change a tombstone', [deleteRecord(todo, EDITED_AT)], [], []],
  ])('%s', (_, deviceTodos, fileTodos, expected) => {
    const changes = getReplaceChanges(createRecords({ todos: deviceTodos }), createBackupOf({ todos: fileTodos }), NOW);

    expect(changes.todos).toEqual(expected);
  });
});

describe('getRestoredSettings', () => {
  const freeSettings = {
    parseLang: 'ko',
    morningTime: '07:00',
    eveningTime: '21:00',
    untimedReminderTime: '08:00',
    weekStart: 0,
  } as const;
  const appearance = { accentIndex: 4, iconVariant: 'dark' } as const;
  const backup = createBackup(
    createRecords(),
    { ...freeSettings, ...appearance, syncEnabled: false, lastSyncAt: NOW },
    NOW,
  );

  it('restores neither sync nor appearance without Pro', () => {
    expect(getRestoredSettings(backup, FREE_ENTITLEMENT)).toEqual(freeSettings);
  });

  it('restores the appearance with Pro', () => {
    const entitlement = { proUnlocked: true, source: 'purchase', transactionId: '1' } as const;

    expect(getRestoredSettings(backup, entitlement)).toEqual({ ...freeSettings, ...appearance });
  });
});

it('does not merge an occurrence that an uncheck has withdrawn since the backup', () => {
  const rule = createRepeatRule({ kind: 'daily' });
  const source = createTodo({ dueDate: '2027-01-01', repeatRuleId: rule.id });
  const moment = { instant: EDITED_AT, date: '2027-01-01', time: '10:00' };
  const open = createRecords({ todos: [source], repeatRules: [rule] });
  const checked = applyChanges(open, setTodoCompleted(open, source.id, true, moment));
  const unchecked = applyChanges(checked, setTodoCompleted(checked, source.id, false, moment));

  expect(getMergeChanges(unchecked, createBackup(checked, DEFAULT_SETTINGS, NOW), NOW).todos).toEqual([]);
});
