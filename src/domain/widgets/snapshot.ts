// The file that the app writes for its widgets and its voice intent. docs/widgets.md describes it, and
// ios/HanjulKit decodes it.
import { MS_PER_HOUR, type LocalDate, type LocalTime } from '@/domain/calendar';
import type { Instant } from '@/domain/clock';
import type { Locale } from '@/domain/formatter';
import type { ParseSettings } from '@/domain/parse-options';

export const SNAPSHOT_VERSION = 1;
/** The number of days after the day of the snapshot for which it stays valid. */
export const SNAPSHOT_DAY_COUNT = 14;
export const STRIKETHROUGH_DURATION_MS = MS_PER_HOUR;

export interface WidgetDate {
  date: LocalDate;
  /** Sun */
  weekdayLabel: string;
  /** Jan 31 */
  monthDayLabel: string;
}

interface WidgetTime {
  /** 3:00 PM */
  label: string;
  /** 3:00 */
  shortLabel: string;
}

export interface WidgetRow {
  todoId: string;
  title: string;
  due: WidgetDate | null;
  time: WidgetTime | null;
  /** Orders the rows of one date, compared element by element. */
  sortKey: number[];
  tagIds: string[];
  completedAt: Instant | null;
  /** Shared by the occurrences of a repeating to-do. */
  seriesId: string | null;
  /** The dates on which a later occurrence can fall, ascending. */
  nextDates: WidgetDate[];
  /** True if unchecking the previous occurrence deletes this one. */
  isWithdrawable: boolean;
}

export interface WidgetTag {
  id: string;
  name: string;
  colorIndex: number;
  /** Other records with this name, from other devices. A widget's configuration can hold any of them. */
  duplicateIds: string[];
  /** The number of the tag's open to-dos that have no row. */
  omittedCount: number;
}

export interface WidgetSnapshot {
  version: typeof SNAPSHOT_VERSION;
  /** The last date on which the snapshot is valid. */
  lastDate: LocalDate;
  accentIndex: number;
  tagWidgetsUnlocked: boolean;
  tags: WidgetTag[];
  rows: WidgetRow[];
  /** The number of open to-dos that have no row, by the date from which Today counts them. */
  omittedCountByDate: Record<LocalDate, number>;
  /** Recently completed occurrences, which a notification or a widget that has not reloaded can still name. */
  seriesIdByTodoId: Record<string, string>;
  /** The queue files whose effect `rows` already include. */
  mergedEntryNames: string[];

  // The remaining fields let the voice intent parse a line and schedule its reminder while the app is closed.
  proUnlocked: boolean;
  locale: Locale;
  parseSettings: ParseSettings;
  untimedReminderTime: LocalTime;
}
