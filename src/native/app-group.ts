import type { AppGroup } from '@/services/widgets/app-group';
import NativeAppGroup from './specs/NativeAppGroup';
import { toUnsubscribe } from './subscription';

export const appGroup: AppGroup = {
  writeSnapshot: NativeAppGroup.writeSnapshot,
  readQueueEntries: NativeAppGroup.readQueueEntries,
  deleteQueueEntries: NativeAppGroup.deleteQueueEntries,
  subscribe: (listener) => toUnsubscribe(NativeAppGroup.onQueueHint(listener)),
};
