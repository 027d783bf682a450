// The entry point of the script that the "Add a to-do" App Intent evaluates in JavaScriptCore, without React Native.
import { addByVoice } from '@/domain/voice/add-by-voice';
import type { VoiceRequest } from '@/domain/voice/types';
import { createFormatter } from '@/shared/i18n/create-formatter';
import { createI18n } from '@/shared/i18n/i18n';

/** Takes a `VoiceRequest` and returns a `VoiceResponse`, both as JSON. */
export function handleRequest(requestJson: string): string {
  const request: VoiceRequest = JSON.parse(requestJson);
  const i18n = createI18n(request.locale.language);
  const context = { t: i18n.getFixedT(null, 'voice'), formatter: createFormatter(i18n, request.locale) };
  return JSON.stringify(addByVoice(request, context));
}
