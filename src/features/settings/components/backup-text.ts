import type { TFunction } from 'i18next';
import type { BackupProblem } from '@/domain/backup/backup-error';
import { getMoment, type Instant } from '@/domain/clock';
import type { Services } from '@/services/services';

const MAX_VALUE_LENGTH = 40;

export function formatDateTime(
  t: TFunction<'backup'>,
  { clock, formatter }: Pick<Services, 'clock' | 'formatter'>,
  instant: Instant,
): string {
  const { date, time } = getMoment(clock, instant);
  return t('dateTime', { date: formatter.formatDate(date, 'yearMonthDay'), time: formatter.formatTime(time) });
}

/** A file that could not be read, or that a later version made, may well be valid. */
export function formatProblemTitle(t: TFunction<'backup'>, { kind }: BackupProblem): string {
  return t(kind === 'unreadable' || kind === 'newerVersion' ? 'problem.title' : 'problem.invalidTitle');
}

export function formatProblemCause(t: TFunction<'backup'>, problem: BackupProblem): string {
  if (!('record' in problem)) return t(`problem.${problem.kind}`);
  const { record } = problem;
  const subject = record
    ? t(`problem.subject.${record.type}`, { number: record.index + 1 })
    : t('problem.subject.file');
  if (problem.kind === 'duplicateId') return t('problem.duplicateId', { subject });
  const { field, value } = problem;
  if (value === undefined) return t('problem.missingField', { subject, field });
  return t('problem.invalidField', { subject, field, value: formatValue(value) });
}

function formatValue(value: unknown): string {
  const characters = [...JSON.stringify(value)];
  return characters.slice(0, MAX_VALUE_LENGTH).join('') + (characters.length > MAX_VALUE_LENGTH ? '…' : '');
}
