// The preview's counterpart of HanjulKit's WidgetContent.swift. Shared fixtures keep the two equal.
import { countDaysBetween, type LocalDate } from '@/domain/calendar';
import type { Moment } from '@/domain/clock';
import type { OccurrenceRef } from '@/domain/widgets/queue-entry';
import { STRIKETHROUGH_DURATION_MS, type WidgetRow, type WidgetTag } from '@/domain/widgets/snapshot';
import { isCompleted, type WidgetState } from './widget-state';

const MAX_ITEM_COUNT = 6;
const WEEKDAY_LABEL_DAY_COUNT = 6;

export type WidgetSource = { kind: 'today' } | { kind: 'tag'; tagId: string | null };

export type WidgetNotice = 'missingSnapshot' | 'expiredSnapshot' | 'needsPro' | 'tagNotChosen' | 'tagDeleted';

export interface WidgetItem {
  id: OccurrenceRef;
  title: string;
  isCompleted: boolean;
  isOverdue: boolean;
  label: string | null;
  shortLabel: string | null;
}

export interface WidgetList {
  kind: 'list';
  tag: WidgetTag | null;
  colorIndex: number;
  openCount: number;
  items: WidgetItem[];
  lockScreenItems: WidgetItem[];
}

export type WidgetContent = WidgetList | { kind: WidgetNotice };

export function selectContent(state: WidgetState | null, source: WidgetSource, now: Moment): WidgetContent {
  if (!state) return { kind: 'missingSnapshot' };
  const { snapshot, rows } = state;
  if (now.date > snapshot.lastDate) return { kind: 'expiredSnapshot' };

  if (source.kind === 'today') {
    const dueRows = rows.filter((row) => row.due !== null && row.due.date <= now.date);
    const omittedCount = Object.entries(snapshot.omittedCountByDate)
      .filter(([date]) => date <= now.date)
      .reduce((sum, [, count]) => sum + count, 0);
    return { kind: 'list', tag: null, colorIndex: snapshot.accentIndex, ...selectItems(dueRows, omittedCount, now) };
  }

  const { tagId } = source;
  if (!snapshot.tagWidgetsUnlocked) return { kind: 'needsPro' };
  if (tagId === null) return { kind: 'tagNotChosen' };
  const tag = snapshot.tags.find(({ id, duplicateIds }) => id === tagId || duplicateIds.includes(tagId));
  if (!tag) return { kind: 'tagDeleted' };
  const taggedRows = rows.filter((row) => row.tagIds.includes(tag.id));
  return { kind: 'list', tag, colorIndex: tag.colorIndex, ...selectItems(taggedRows, tag.omittedCount, now) };
}

function selectItems(rows: WidgetRow[], omittedCount: number, now: Moment) {
  const visibleRows = rows
    .filter((row) => row.completedAt === null || row.completedAt + STRIKETHROUGH_DURATION_MS > now.instant)
    .sort(compareRows);
  const openRows = visibleRows.filter((row) => !isCompleted(row));
  const checkedRows = visibleRows.filter(isCompleted).sort((a, b) => (a.completedAt ?? 0) - (b.completedAt ?? 0));
  return {
    openCount: openRows.length + omittedCount,
    items: visibleRows.slice(0, MAX_ITEM_COUNT).map((row) => createItem(row, now.date)),
    lockScreenItems: [...checkedRows.slice(-1), ...openRows.slice(0, 1)].map((row) => createItem(row, now.date)),
  };
}

function compareRows(a: WidgetRow, b: WidgetRow): number {
  if (a.due?.date !== b.due?.date) return !b.due || (a.due && a.due.date < b.due.date) ? -1 : 1;
  const keyDifference = a.sortKey.map((value, index) => value - (b.sortKey[index] ?? 0)).find(Boolean);
  return keyDifference ?? (a.todoId < b.todoId ? -1 : 1);
}

function createItem(row: WidgetRow, today: LocalDate): WidgetItem {
  const dateLabel = getDateLabel(row, today);
  return {
    id: { todoId: row.todoId, dueDate: row.due?.date ?? null },
    title: row.title,
    isCompleted: isCompleted(row),
    isOverdue: !isCompleted(row) && row.due !== null && row.due.date < today,
    label: dateLabel ?? row.time?.label ?? null,
    shortLabel: dateLabel ?? row.time?.shortLabel ?? null,
  };
}

function getDateLabel({ due }: WidgetRow, today: LocalDate): string | null {
  if (!due || due.date === today) return null;
  return Math.abs(countDaysBetween(today, due.date)) <= WEEKDAY_LABEL_DAY_COUNT ? due.weekdayLabel : due.monthDayLabel;
}
