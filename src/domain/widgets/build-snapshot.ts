import { addDays, MS_PER_DAY, type LocalDate } from '@/domain/calendar';
import type { Instant, Moment } from '@/domain/clock';
import { setTodoCompleted } from '@/domain/completion';
import type { Formatter } from '@/domain/formatter';
import { addToGroup } from '@/domain/groups';
import { pickParseSettings } from '@/domain/parse-options';
import { getEffectiveAccentIndex, needsPro, type Entitlement } from '@/domain/pro';
import { findRepeatRule, isLive, type Records, type Tag, type Todo } from '@/domain/records';
import type { Settings } from '@/domain/settings';
import { getTagIndex, getTodoTags, type TagIndex } from '@/domain/tags';
import { partitionTodos } from '@/domain/todo-order';
import { createRow } from './rows';
import { SNAPSHOT_DAY_COUNT, SNAPSHOT_VERSION, STRIKETHROUGH_DURATION_MS, type WidgetSnapshot } from './snapshot';

// Each list has rows only for its first to-dos. The rest are counted.
export const MAX_TODAY_ROW_COUNT = 150;
const MAX_COMPLETED_ROW_COUNT = 50;
/** Divided among the tags, each of which still gets enough rows to fill a medium widget. */
const TAG_ROW_BUDGET = 240;
const MIN_ROW_COUNT_PER_TAG = 6;
const MAX_EARLIER_OCCURRENCE_COUNT = 450;

interface SnapshotSource {
  records: Records;
  settings: Settings;
  entitlement: Entitlement;
  mergedEntryNames: string[];
}

/** Equal inputs give equal snapshots for as long as the date and the struck-through rows stay the same. */
export function buildSnapshot(source: SnapshotSource, now: Moment, formatter: Formatter): WidgetSnapshot {
  const { records, settings, entitlement, mergedEntryNames } = source;
  const { open, completed } = partitionTodos(records.todos);
  const tagIndex = getTagIndex(records.tags);
  const duplicateTags = [...tagIndex.byId].filter(([id, representative]) => id !== representative.id);
  const lastDate = addDays(now.date, SNAPSHOT_DAY_COUNT);
  const tagWidgetsUnlocked = !needsPro(entitlement, { kind: 'widgetSource', source: 'tag' });

  const dueTodos = open.filter((todo) => todo.dueDate !== null && todo.dueDate <= lastDate);
  const todosByTag = tagWidgetsUnlocked ? groupTodosByTag(open, tagIndex) : new Map<Tag, Todo[]>();
  const rowCountPerTag = Math.max(MIN_ROW_COUNT_PER_TAG, Math.floor(TAG_ROW_BUDGET / todosByTag.size));
  const recentTodos = getCompletedSince(completed, now.instant - SNAPSHOT_DAY_COUNT * MS_PER_DAY);
  const struckTodos = getCompletedSince(recentTodos, now.instant - STRIKETHROUGH_DURATION_MS).slice(
    0,
    MAX_COMPLETED_ROW_COUNT,
  );
  const rowTodos = new Set([
    ...dueTodos.slice(0, MAX_TODAY_ROW_COUNT),
    ...[...todosByTag.values()].flatMap((todos) => todos.slice(0, rowCountPerTag)),
    ...struckTodos,
  ]);
  const isOmitted = (todo: Todo): boolean => !rowTodos.has(todo);
  const withdrawableIds = getWithdrawableIds(records, struckTodos, now);

  return {
    version: SNAPSHOT_VERSION,
    lastDate,
    accentIndex: getEffectiveAccentIndex(settings, entitlement),
    tagWidgetsUnlocked,
    tags: tagIndex.tags.map((tag) => ({
      id: tag.id,
      name: tag.name,
      colorIndex: tag.colorIndex,
      duplicateIds: duplicateTags.filter(([, representative]) => representative === tag).map(([id]) => id),
      omittedCount: todosByTag.get(tag)?.filter(isOmitted).length ?? 0,
    })),
    rows: [...rowTodos].map((todo) =>
      createRow(
        {
          ...todo,
          tagIds: getTodoTags(tagIndex, todo).map((tag) => tag.id),
          seriesId: todo.repeatRuleId,
          repeat: findRepeatRule(records, todo),
          isWithdrawable: withdrawableIds.has(todo.id),
        },
        now.date,
        formatter,
      ),
    ),
    omittedCountByDate: countByDate(dueTodos.filter(isOmitted), addDays(now.date, -1)),
    seriesIdByTodoId: getSeriesIdByTodoId(recentTodos.filter(isOmitted)),
    mergedEntryNames,
    proUnlocked: entitlement.proUnlocked,
    locale: formatter.locale,
    parseSettings: pickParseSettings(settings),
    untimedReminderTime: settings.untimedReminderTime,
  };
}

function groupTodosByTag(todos: readonly Todo[], tagIndex: TagIndex): Map<Tag, Todo[]> {
  const todosByTag = new Map<Tag, Todo[]>();
  for (const todo of todos) {
    for (const tag of getTodoTags(tagIndex, todo)) addToGroup(todosByTag, tag, todo);
  }
  return todosByTag;
}

/** The most recently completed to-do comes first. */
function getCompletedSince(todos: readonly Todo[], since: Instant): Todo[] {
  return todos
    .filter((todo) => (todo.completedAt ?? since) > since)
    .sort((a, b) => (b.completedAt ?? 0) - (a.completedAt ?? 0));
}

/** Returns the ids of the occurrences that unchecking one of `completedTodos` would delete. */
function getWithdrawableIds(records: Records, completedTodos: Todo[], now: Moment): Set<string> {
  const changedTodos = completedTodos
    .filter((todo) => todo.repeatRuleId !== null)
    .flatMap((todo) => setTodoCompleted(records, todo.id, false, now).todos ?? []);
  return new Set(changedTodos.filter((todo) => !isLive(todo)).map((todo) => todo.id));
}

/** Dates before `firstDate` count towards `firstDate`, which bounds the number of keys. */
function countByDate(todos: Todo[], firstDate: LocalDate): Record<LocalDate, number> {
  const countsByDate: Record<LocalDate, number> = {};
  for (const { dueDate } of todos) {
    const date = dueDate !== null && dueDate > firstDate ? dueDate : firstDate;
    countsByDate[date] = (countsByDate[date] ?? 0) + 1;
  }
  return countsByDate;
}

function getSeriesIdByTodoId(todos: Todo[]): Record<string, string> {
  const entries = todos.flatMap(({ id, repeatRuleId }) => (repeatRuleId === null ? [] : [[id, repeatRuleId]]));
  return Object.fromEntries(entries.slice(0, MAX_EARLIER_OCCURRENCE_COUNT));
}
