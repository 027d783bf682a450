import type { AppGroup } from '@/services/widgets/app-group';
import { replaceUnpairedSurrogates } from './json';
import NativeAppGroup from './specs/NativeAppGroup';
import { toUnsubscribe } from './subscription';

export const appGroup: AppGroup = {
  writeSnapshot: (text) => NativeAppGroup.writeSnapshot(replaceUnpairedSurrogates(text)),
  readQueueEntries: NativeAppGroup.readQueueEntries,
  deleteQueueEntries: NativeAppGroup.deleteQueueEntries,
  subscribe: (listener) => toUnsubscribe(NativeAppGroup.onQueueHint(listener)),
};
