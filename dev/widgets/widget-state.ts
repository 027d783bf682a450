// The preview's counterpart of HanjulKit's WidgetState.swift. Shared fixtures keep the two equal.
import type { LocalDate } from '@/domain/calendar';
import type { CompletionEntry, QueueEntry, QueueFile } from '@/domain/widgets/queue-entry';
import { parseQueue } from '@/domain/widgets/parse-queue';
import type { WidgetRow, WidgetSnapshot } from '@/domain/widgets/snapshot';

export interface WidgetState {
  snapshot: WidgetSnapshot;
  /** The snapshot's rows with the pending entries applied. */
  rows: WidgetRow[];
}

export function createWidgetState(snapshot: WidgetSnapshot, queueFiles: QueueFile[]): WidgetState {
  const state = { snapshot, rows: snapshot.rows.map((row) => ({ ...row })) };
  for (const file of queueFiles) {
    if (snapshot.mergedEntryNames.includes(file.name) || !parseQueue([file])[0]?.entry) continue;
    const entry: QueueEntry = JSON.parse(file.text);
    if (entry.kind === 'completion') applyCompletion(state, entry);
    else if (!state.rows.some((row) => row.todoId === entry.todoId)) state.rows.push(entry.row);
  }
  return state;
}

export function isCompleted(row: WidgetRow): boolean {
  return row.completedAt !== null;
}

function getDateKey(row: WidgetRow): LocalDate {
  return row.due?.date ?? '';
}

function applyCompletion(state: WidgetState, entry: CompletionEntry): void {
  const { snapshot, rows } = state;
  const { todoId, dueDate } = entry;
  const isNamed = (row: WidgetRow): boolean => row.todoId === todoId;
  const namedRow = rows.find(isNamed);
  const seriesId = (snapshot.rows.find(isNamed) ?? namedRow)?.seriesId ?? snapshot.seriesIdByTodoId[todoId];
  if (!seriesId || !dueDate || (namedRow && getDateKey(namedRow) >= dueDate)) {
    if (namedRow) setCompleted(rows, namedRow, entry);
    return;
  }

  // The entry names a later occurrence. As in the app's merge, the missed ones are completed on the way to it.
  const findRow = (): WidgetRow | undefined => {
    const seriesRows = getSeriesRows(rows, seriesId);
    const missedRow = seriesRows.slice(-1).find((row) => entry.isCompleted && getDateKey(row) < dueDate);
    return missedRow ?? seriesRows.find((row) => getDateKey(row) === dueDate);
  };
  for (let row = findRow(); row && isCompleted(row) !== entry.isCompleted; row = findRow()) {
    setCompleted(rows, row, entry);
  }
}

function getSeriesRows(rows: WidgetRow[], seriesId: string): WidgetRow[] {
  return rows.filter((row) => row.seriesId === seriesId).sort((a, b) => getDateKey(a).localeCompare(getDateKey(b)));
}

function setCompleted(rows: WidgetRow[], row: WidgetRow, entry: CompletionEntry): void {
  if (isCompleted(row) === entry.isCompleted) return;
  row.completedAt = entry.isCompleted ? entry.at : null;
  row.isWithdrawable = false;
  if (row.seriesId === null) return;

  const nextRow = getSeriesRows(rows, row.seriesId).find((other) => getDateKey(other) > getDateKey(row));
  if (nextRow) {
    if (!entry.isCompleted && nextRow.isWithdrawable) rows.splice(rows.indexOf(nextRow), 1);
  } else if (entry.isCompleted) {
    const dueDate = row.due?.date ?? entry.localDate;
    const due = row.nextDates.find(({ date }) => date > dueDate && date >= entry.localDate);
    if (due) rows.push({ ...row, due, completedAt: null, isWithdrawable: true });
  }
}
