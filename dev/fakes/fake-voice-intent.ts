import { v4 as createUuid } from 'uuid';
import type { Clock } from '@/domain/clock';
import type { Locale } from '@/domain/formatter';
import type { VoiceRequest, VoiceResponse } from '@/domain/voice/types';
import type { Notifier } from '@/services/reminders/notifier';
import { handleRequest } from '@/voice-intent';
import type { FakeAppGroup } from '../../test/fakes/fake-app-group';

interface Device {
  clock: Clock;
  locale: Locale;
  appGroup: FakeAppGroup;
  notifier: Notifier;
}

/** Performs the steps of AddTodoIntent.swift around the intent's real entry function. */
export async function performVoiceIntent(text: string, device: Device): Promise<VoiceResponse> {
  const { clock, locale, appGroup, notifier } = device;
  const instant = clock.getInstant();
  const snapshot = appGroup.getSnapshot();
  const request: VoiceRequest = {
    text,
    todoId: createUuid(),
    instant,
    utcOffset: clock.getUtcOffset(instant),
    locale,
    snapshotText: snapshot ? JSON.stringify(snapshot) : undefined,
    permission: await notifier.getPermission(),
    pendingReminders: await notifier.getPendingReminders(),
  };
  const response: VoiceResponse = JSON.parse(handleRequest(JSON.stringify(request)));
  if (response.status === 'needsText') return response;

  appGroup.appendEntry(response.entryText);
  for (const reminderId of response.reminders.cancelledIds) await notifier.cancelReminder(reminderId);
  for (const reminder of response.reminders.scheduled) await notifier.scheduleReminder(reminder);
  return response;
}
