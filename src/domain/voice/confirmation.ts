import type { TFunction } from 'i18next';
import { countDaysBetween, type LocalDate } from '@/domain/calendar';
import type { Formatter } from '@/domain/formatter';
import { buildTagIndex, getTagLabel } from '@/domain/tags';
import type { TodoInput } from '@/domain/todos';
import type { WidgetTag } from '@/domain/widgets/snapshot';
import type { Confirmation } from './types';

type DatedInput = TodoInput & { date: LocalDate };

export interface TextContext {
  t: TFunction<'voice'>;
  formatter: Formatter;
}

interface Outcome {
  input: DatedInput;
  today: LocalDate;
  existingTags: readonly WidgetTag[];
  isRepeatDropped: boolean;
  /** The permission that keeps the to-do's reminder from firing. */
  blockingPermission: 'denied' | 'notDetermined' | null;
}

export function createConfirmation(outcome: Outcome, context: TextContext): Confirmation {
  const { input, today, existingTags, isRepeatDropped, blockingPermission } = outcome;
  const { t, formatter } = context;
  const when = describeDue(input, today, context);
  const repeatLabel = input.repeat && formatter.formatRepeat(input.repeat);
  const tags = getTagLabels(input.tags, existingTags);
  const proNotice = isRepeatDropped ? t('repeatNeedsPro') : null;
  return {
    headline: joinPhrases(t('added', { when }), proNotice),
    spokenText: joinPhrases(
      t('addedWithTitle', { title: input.title, when }),
      repeatLabel && t('repeat', { repeat: repeatLabel }),
      tags.length > 0 ? t('tags', { tags: tags.map(({ name }) => name).join(', ') }) : null,
      proNotice,
    ),
    title: input.title,
    dueLabel: joinPhrases(
      formatter.formatRelativeDate(input.date, today),
      input.time && formatter.formatTime(input.time),
    ),
    repeatLabel,
    tags,
    warning: blockingPermission && t(`permission.${blockingPermission}`),
  };
}

function joinPhrases(...phrases: (string | null)[]): string {
  return phrases.filter((phrase) => phrase !== null).join(' ');
}

/** Words the due date and time for the middle of a sentence. */
function describeDue({ date, time }: DatedInput, today: LocalDate, { t, formatter }: TextContext): string {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  const dateText =
    [t('today'), t('tomorrow')][countDaysBetween(today, date)] ??
    formatter.formatDate(date, isSameYear ? 'full' : 'yearMonthDay');
  return time === null ? dateText : t('dateAndTime', { date: dateText, time: formatter.formatTime(time) });
}

/** Returns the name and colour that each tag will have after the merge. */
function getTagLabels(names: readonly string[], existingTags: readonly WidgetTag[]): Confirmation['tags'] {
  const index = buildTagIndex(new Map(existingTags.map((tag) => [tag.id, { ...tag, updatedAt: 0, deletedAt: null }])));
  return names.map((name) => getTagLabel(index, name, names));
}
