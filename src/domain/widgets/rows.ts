import { addDays, type LocalDate } from '@/domain/calendar';
import { getMinuteOfDay, type Moment } from '@/domain/clock';
import type { Formatter } from '@/domain/formatter';
import type { Todo } from '@/domain/records';
import { getNextOccurrence, type Repeat } from '@/domain/repeat';
import { getTagKey, truncateTagName } from '@/domain/tag-name';
import type { TodoInput } from '@/domain/todos';
import { SNAPSHOT_DAY_COUNT, type WidgetDate, type WidgetRow, type WidgetTag } from './snapshot';

/** More than the widest widget can show. */
const MAX_ROW_TITLE_LENGTH = 80;
/** Sorts an untimed to-do after every timed one. */
const UNTIMED_SORT_MINUTE = getMinuteOfDay('23:59') + 1;

type RowSource = Pick<Todo, 'id' | 'title' | 'dueDate' | 'dueTime' | 'completedAt' | 'sortIndex'> &
  Pick<WidgetRow, 'tagIds' | 'seriesId' | 'isWithdrawable'> & { repeat: Repeat | null };

export function createRow(source: RowSource, today: LocalDate, formatter: Formatter): WidgetRow {
  const { dueDate, dueTime, repeat } = source;
  // A Korean short weekday is one syllable, which is unclear on its own: 일 also means "day" and "work".
  const weekdayStyle = formatter.locale.language === 'ko' ? 'weekday' : 'shortWeekday';
  const labelDate = (date: LocalDate): WidgetDate => ({
    date,
    weekdayLabel: formatter.formatDate(date, weekdayStyle),
    monthDayLabel: formatter.formatDate(date, 'monthDay'),
  });
  return {
    todoId: source.id,
    title: truncateTitle(source.title),
    due: dueDate === null ? null : labelDate(dueDate),
    time:
      dueTime === null
        ? null
        : { label: formatter.formatTime(dueTime), shortLabel: formatter.formatTimeWithoutMeridiem(dueTime) },
    sortKey: getSortKey(source),
    tagIds: source.tagIds,
    completedAt: source.completedAt,
    seriesId: source.seriesId,
    nextDates: repeat ? getNextDates(repeat, dueDate ?? today, today).map(labelDate) : [],
    isWithdrawable: source.isWithdrawable,
  };
}

/** Returns the row of the to-do that `addTodo` will create from `input`. A tag that does not exist yet is left out. */
export function createAddedRow(
  todoId: string,
  input: TodoInput,
  tags: readonly Pick<WidgetTag, 'id' | 'name'>[],
  now: Pick<Moment, 'instant' | 'date'>,
  formatter: Formatter,
): WidgetRow {
  const tagKeys = new Set(input.tags.map((name) => getTagKey(truncateTagName(name))));
  const source: RowSource = {
    id: todoId,
    title: input.title,
    dueDate: input.date,
    dueTime: input.time,
    completedAt: null,
    sortIndex: now.instant,
    tagIds: tags.filter((tag) => tagKeys.has(getTagKey(tag.name))).map((tag) => tag.id),
    seriesId: input.repeat ? todoId : null,
    isWithdrawable: false,
    repeat: input.repeat,
  };
  return createRow(source, now.date, formatter);
}

/** Within one date, gives the order of `compareTodos`. */
function getSortKey({ dueTime, sortIndex }: RowSource): number[] {
  return [dueTime === null ? UNTIMED_SORT_MINUTE : getMinuteOfDay(dueTime), sortIndex];
}

/** Ends with the first date after the snapshot's last date, which a tag widget shows as the upcoming occurrence. */
function getNextDates(repeat: Repeat, dueDate: LocalDate, today: LocalDate): LocalDate[] {
  const lastDate = addDays(today, SNAPSHOT_DAY_COUNT);
  const dates: LocalDate[] = [];
  let date = dueDate;
  do {
    date = getNextOccurrence(repeat, date, today);
    dates.push(date);
  } while (date <= lastDate);
  return dates;
}

function truncateTitle(title: string): string {
  // Swift's JSON decoder rejects the whole file if a string holds an unpaired surrogate.
  const wellFormedTitle = title.replace(/[\uD800-\uDFFF]/gu, '\uFFFD');
  if (wellFormedTitle.length <= MAX_ROW_TITLE_LENGTH) return wellFormedTitle;
  return [...wellFormedTitle].slice(0, MAX_ROW_TITLE_LENGTH).join('');
}
