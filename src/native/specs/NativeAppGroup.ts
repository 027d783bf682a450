import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';
import type { QueueFile } from '@/domain/widgets/queue-entry';

export interface Spec extends TurboModule {
  writeSnapshot(text: string): Promise<void>;
  readQueueEntries(): Promise<QueueFile[]>;
  deleteQueueEntries(names: string[]): Promise<void>;
  readonly onQueueHint: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('HanjulAppGroup');
