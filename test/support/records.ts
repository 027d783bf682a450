import { v4 as createUuid } from 'uuid';
import { applyChanges, createEmptyRecords, type Changes } from '@/domain/changes';
import type { Records, RepeatRule, Subtask, Tag, Todo } from '@/domain/records';
import type { Repeat } from '@/domain/repeat';
import type { TodoInput } from '@/domain/todos';

/** Ten days before the fake clock's default time. */
export const CREATED_AT = Date.UTC(2027, 0, 1, 1);

const createBase = () => ({ id: createUuid(), updatedAt: CREATED_AT, deletedAt: null });

export function createTodo(fields: Partial<Todo> = {}): Todo {
  return {
    ...createBase(),
    title: 'To-do',
    notes: null,
    dueDate: null,
    dueTime: null,
    timeAmbiguous: false,
    completedAt: null,
    tagIds: [],
    repeatRuleId: null,
    reminderOffsetMin: null,
    sortIndex: 0,
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function createSubtask(todo: Todo, fields: Partial<Subtask> = {}): Subtask {
  return { ...createBase(), todoId: todo.id, title: 'Subtask', done: false, sortIndex: 0, ...fields };
}

export function createTag(name: string, fields: Partial<Tag> = {}): Tag {
  return { ...createBase(), name, colorIndex: 0, ...fields };
}

export function createRepeatRule(repeat: Repeat): RepeatRule {
  return { ...createBase(), ...repeat };
}

export function createTodoInput(fields: Partial<TodoInput> = {}): TodoInput {
  return { title: 'To-do', date: null, time: null, ambiguous: false, tags: [], repeat: null, ...fields };
}

export function createRecords(changes: Changes = {}): Records {
  return applyChanges(createEmptyRecords(), changes);
}
