import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';
import type { ChangePage, SaveResult } from '@/services/sync/sync-store';

/** A rejection has the `userInfo` of ios/Hanjul/Sync/SyncFailure.swift. */
export interface Spec extends TurboModule {
  getAccountId(): Promise<string>;
  createZone(): Promise<void>;
  fetchChanges(token: string | null, limit: number): Promise<ChangePage>;
  saveRecords(requestsJson: string): Promise<SaveResult>;
  deleteRecords(ids: string[]): Promise<void>;
  readonly onEvent: CodegenTypes.EventEmitter<'reconnected' | 'accountChanged' | 'zoneChanged'>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('HanjulCloud');
