import { addDays, type LocalDate } from './calendar';
import type { Day } from './clock';
import { addToGroup } from './groups';
import { memoizeByIdentity } from './memoize';
import type { Records, Tag, Todo } from './records';
import { getTagIndex, getTodoTags, hasTag } from './tags';
import { compareTodos, partitionTodos, splitTodos, type TodoPartition } from './todo-order';

export const UPCOMING_DAY_COUNT = 60;

/** The ids of to-dos that were just checked and keep their position among the open ones during the animation. */
export type PausedIds = ReadonlySet<string>;

export interface TodayList {
  overdue: Todo[];
  dueToday: Todo[];
  completed: Todo[];
}

export interface UpcomingList {
  days: { date: LocalDate; todos: Todo[] }[];
  later: Todo[];
  noDate: Todo[];
}

export function getTodayList(todos: Records['todos'], today: Day, pausedIds: PausedIds): TodayList {
  const isDue = (todo: Todo): boolean => todo.dueDate !== null && todo.dueDate <= today.date;
  const { open, completed } = selectTodos(getCurrentTodos(todos)(today), pausedIds, isDue);
  return {
    overdue: open.filter((todo) => todo.dueDate !== today.date),
    dueToday: open.filter((todo) => todo.dueDate === today.date),
    completed,
  };
}

/** A completed to-do stays in its group, after the open ones. */
export function getUpcomingList(todos: Records['todos'], today: Day, pausedIds: PausedIds): UpcomingList {
  const isUpcoming = (todo: Todo): boolean => todo.dueDate === null || todo.dueDate > today.date;
  const { open, completed } = selectTodos(getCurrentTodos(todos)(today), pausedIds, isUpcoming);
  const lastDate = addDays(today.date, UPCOMING_DAY_COUNT);
  const todosByDate = new Map<LocalDate, Todo[]>();
  const later: Todo[] = [];
  const noDate: Todo[] = [];
  for (const todo of [...open, ...completed]) {
    if (todo.dueDate === null) noDate.push(todo);
    else if (todo.dueDate > lastDate) later.push(todo);
    else addToGroup(todosByDate, todo.dueDate, todo);
  }
  const days = [...todosByDate].map(([date, dayTodos]) => ({ date, todos: dayTodos }));
  return { days: days.sort((a, b) => (a.date < b.date ? -1 : 1)), later, noDate };
}

export function getTagList(
  records: Pick<Records, 'todos' | 'tags'>,
  tag: Tag,
  pausedIds: PausedIds,
): { open: Todo[]; completed: Todo[] } {
  const index = getTagIndex(records.tags);
  return selectTodos(partitionTodos(records.todos), pausedIds, (todo) => hasTag(index, todo, tag));
}

export function countOpenTodosByTag(records: Pick<Records, 'todos' | 'tags'>, today: Day): Map<Tag, number> {
  const index = getTagIndex(records.tags);
  const counts = new Map(index.tags.map((tag) => [tag, 0]));
  for (const todo of getCurrentTodos(records.todos)(today).open) {
    for (const tag of getTodoTags(index, todo)) counts.set(tag, (counts.get(tag) ?? 0) + 1);
  }
  return counts;
}

export function countOpenTodos(todos: readonly Todo[]): number {
  return todos.filter((todo) => todo.completedAt === null).length;
}

/**
 * The open to-dos, and the completed ones until the end of their due day or completion day, whichever is later.
 * Cached, so that the three tabs share one scan of the table after a change.
 */
const getCurrentTodos = memoizeByIdentity((todos: Records['todos']) =>
  memoizeByIdentity(({ date, startsAt }: Day): TodoPartition => {
    const isCurrent = (todo: Todo): boolean =>
      (todo.completedAt ?? startsAt) >= startsAt || (todo.dueDate ?? '') >= date;
    return splitTodos([...todos.values()].filter(isCurrent));
  }),
);

/** Returns the open and paused to-dos in list order, and the other completed ones with the latest first. */
function selectTodos(
  partition: TodoPartition,
  pausedIds: PausedIds,
  isSelected: (todo: Todo) => boolean,
): { open: Todo[]; completed: Todo[] } {
  const open = partition.open.filter(isSelected);
  const checked = partition.completed.filter(isSelected);
  const paused = checked.filter((todo) => pausedIds.has(todo.id));
  return {
    open: paused.length === 0 ? open : [...open, ...paused].sort(compareTodos),
    completed: checked
      .filter((todo) => !pausedIds.has(todo.id))
      .sort((a, b) => Number(b.completedAt) - Number(a.completedAt)),
  };
}
