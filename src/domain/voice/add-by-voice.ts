import { applyChanges, createEmptyRecords } from '@/domain/changes';
import { getMoment, type Clock } from '@/domain/clock';
import { createParseOptions } from '@/domain/parse-options';
import { parseLine } from '@/domain/parser';
import { needsPro } from '@/domain/pro';
import type { Records } from '@/domain/records';
import { planReminders } from '@/domain/reminders/plan-reminders';
import { addReminders } from '@/domain/reminders/reconcile-reminders';
import { firesAfter } from '@/domain/reminders/reminder';
import { addTodo, validateTitle } from '@/domain/todos';
import { createAddEntry, type AddEntry } from '@/domain/widgets/queue-entry';
import { createConfirmation, type TextContext } from './confirmation';
import type { VoiceRequest, VoiceResponse } from './types';
import { readVoiceSettings } from './voice-settings';

/** Decides everything that the intent does with a line. The caller performs the writes. */
export function addByVoice(request: VoiceRequest, context: TextContext): VoiceResponse {
  const { text, todoId, permission, pendingReminders } = request;
  const { t, formatter } = context;
  const settings = readVoiceSettings(request.snapshotText);
  const clock = createFixedClock(request);
  const now = getMoment(clock);

  const parsed = parseLine(text, createParseOptions(settings.parseSettings, now));
  const titleError = validateTitle(parsed.title);
  if (titleError) return { status: 'needsText', prompt: t(`titleError.${titleError}`) };

  const isRepeatDropped = parsed.repeat !== null && needsPro(settings, { kind: 'repeat', repeat: parsed.repeat });
  const input = { ...parsed, date: parsed.date ?? now.date, repeat: isRepeatDropped ? null : parsed.repeat };
  const entry = createAddEntry(todoId, input, { now, tags: settings.tags, formatter });

  const { untimedReminderTime } = settings;
  const planned = planReminders(createEntryRecords(entry), { clock, formatter, untimedReminderTime });
  const reminders = planned.filter((reminder) => firesAfter(reminder, now));
  const blockingPermission = reminders.length > 0 && permission !== 'granted' ? permission : null;

  return {
    status: 'added',
    entryText: JSON.stringify(entry),
    reminders: addReminders(pendingReminders, blockingPermission ? [] : reminders),
    confirmation: createConfirmation(
      { input, today: now.date, existingTags: settings.tags, isRepeatDropped, blockingPermission },
      context,
    ),
  };
}

/** Fire times are wall-clock values, so a later change of the UTC offset does not move them. */
function createFixedClock({ instant, utcOffset }: VoiceRequest): Clock {
  return { getInstant: () => instant, getUtcOffset: () => utcOffset, subscribe: () => () => undefined };
}

/** Returns the to-do and rule that the merge will create. `addTodo` gets no tags or repeat, as their ids need `crypto`. */
function createEntryRecords({ todoId, input, at }: AddEntry): Records {
  const records = createEmptyRecords();
  const rule = input.repeat && { ...input.repeat, id: todoId, updatedAt: at, deletedAt: null };
  const { todos = [] } = addTodo(records, todoId, { ...input, tags: [], repeat: null }, at);
  return applyChanges(records, {
    todos: todos.map((todo) => ({ ...todo, repeatRuleId: rule?.id ?? null })),
    repeatRules: rule ? [rule] : [],
  });
}
