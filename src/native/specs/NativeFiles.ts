import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves with the file's URL. */
  writeTemporaryFile(name: string, text: string): Promise<string>;
  readTextFile(url: string): Promise<string>;
  /** Applies to the AsyncStorage databases that are open. */
  includeDatabasesInBackups(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('HanjulFiles');
