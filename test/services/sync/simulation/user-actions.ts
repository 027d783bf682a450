import { deleteSubtask, renameSubtask } from '@/domain/detail/subtasks';
import { isLive } from '@/domain/records';
import { deleteTag, editTag } from '@/domain/tags';
import type { Device } from '../../../support/sync';
import type { Random } from './random';

const TAG_NAMES = ['work', 'Work', 'home', '장보기'];

/** Performs one random user action on `device`. `text` is unique in the simulation. */
export function performUserAction(device: Device, random: Random, text: string) {
  const records = device.getRecords();
  const now = device.clock.getInstant();
  const todo = random.pickItem([...records.todos.values()].filter(isLive));
  const subtask = random.pickItem(
    [...records.subtasks.values()].filter(({ todoId, deletedAt }) => todoId === todo?.id && deletedAt === null),
  );
  const tag = random.pickItem([...records.tags.values()].filter(isLive));
  const repeat = random.getBoolean(0.7) ? ({ kind: 'daily' } as const) : null;
  const tagName = random.pickItem(TAG_NAMES)!;
  const isOpen = todo?.completedAt === null;

  const actions = {
    addTodo: () => device.addTodo(text, { date: '2027-01-11', repeat, tags: [tagName] }),
    editTitle: () => todo && device.editTodo(todo.id, { title: text }),
    editRepeat: () => isOpen && device.editTodo(todo.id, { repeat }),
    toggleTodo: () => todo && device.setTodoCompleted(todo.id, isOpen),
    tapWidget: () => todo && device.mergeTap(todo.id, isOpen),
    deleteTodo: () => todo && device.deleteTodo(todo.id),
    addSubtask: () => todo && device.addSubtask(todo.id, text),
    editSubtask: () => subtask && device.commitChanges(renameSubtask(records, subtask.id, text, now)),
    deleteSubtask: () => subtask && device.commitChanges(deleteSubtask(records, subtask.id, now)),
    renameTag: () => tag && device.commitChanges(editTag(records, tag.id, { name: tagName }, now)),
    deleteTag: () => tag && device.commitChanges(deleteTag(records, tag.id, now)),
  };
  const name = random.pickWeighted<keyof typeof actions>([
    [todo ? 2 : 40, 'addTodo'],
    [5, 'editTitle'],
    [1, 'editRepeat'],
    [8, 'toggleTodo'],
    [4, 'tapWidget'],
    [2, 'deleteTodo'],
    [2, 'addSubtask'],
    [2, 'editSubtask'],
    [1, 'deleteSubtask'],
    [1, 'renameTag'],
    [1, 'deleteTag'],
  ]);
  actions[name]();
  return { name, todoId: todo?.id };
}
