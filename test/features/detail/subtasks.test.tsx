import { screen } from '@testing-library/react-native';
import { blurField, openDetail, submitText, typeText } from '../../support/detail';
import { press, runAccessibilityAction } from '../../support/render-app';

const subtaskTitles = ['Collect', 'Write', 'Proofread'];

it('adds several subtasks in a row, and keeps the emptied field focused', async () => {
  const detail = await openDetail();

  await submitText('Add a subtask', 'Collect');
  await submitText('Add a subtask', ' 내일 요약  쓰기 ');

  expect(detail.getSubtaskTitles()).toEqual(['Collect', '내일 요약 쓰기']);
  expect(screen.getByLabelText('Add a subtask')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Add a subtask')).toHaveProp('autoFocus', true);
});

it('ends the edit on Return in the empty field', async () => {
  const detail = await openDetail();

  await submitText('Add a subtask', ' ');

  expect(detail.getSubtasks()).toEqual([]);
  expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
});

it('counts the checked subtasks', async () => {
  await openDetail({ subtaskTitles });

  await press('Write', 'checkbox');

  expect(screen.getByRole('checkbox', { name: 'Write' })).toBeChecked();
  expect(screen.getByText('Subtasks · 1 of 3')).toBeOnTheScreen();
});

it('renames a subtask', async () => {
  const detail = await openDetail({ subtaskTitles });

  await press('Write');
  await typeText('Subtask name', 'Write the summary');
  await blurField('Subtask name');

  expect(detail.getSubtaskTitles()).toEqual(['Collect', 'Write the summary', 'Proofread']);
  expect(screen.queryByLabelText('Subtask name')).toBeNull();
});

it('refuses an empty name with a message', async () => {
  const detail = await openDetail({ subtaskTitles });

  await press('Write');
  await typeText('Subtask name', '');
  await blurField('Subtask name');

  expect(screen.getByText('Type a name, or swipe left to delete this subtask.')).toBeOnTheScreen();
  expect(detail.getSubtaskTitles()).toEqual(subtaskTitles);
});

it.each([
  ['Move up', ['Write', 'Collect', 'Proofread']],
  ['Move down', ['Collect', 'Proofread', 'Write']],
  ['Delete', ['Collect', 'Proofread']],
])('offers the accessibility action "%s"', async (actionName, expectedTitles) => {
  const detail = await openDetail({ subtaskTitles });

  await runAccessibilityAction('Write', actionName);

  expect(detail.getSubtaskTitles()).toEqual(expectedTitles);
});

it('puts a deleted subtask back at its index on Undo', async () => {
  const detail = await openDetail({ subtaskTitles });
  await runAccessibilityAction('Write', 'Delete');

  await press('Undo');

  expect(detail.getSubtaskTitles()).toEqual(subtaskTitles);
});
