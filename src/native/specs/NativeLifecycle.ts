import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Starts `onBackgroundTask`, which first reports the tasks that began while JavaScript was loading. */
  startBackgroundTaskEvents(): void;
  finishBackgroundTask(taskId: string, isSuccess: boolean): void;
  /** Resolves with the link that opened the app, at most once for each link. */
  takeLink(): Promise<string | null>;
  readonly onForegroundChange: CodegenTypes.EventEmitter<boolean>;
  /** The value is the task id. Entering the background also begins a task, after `onForegroundChange`. */
  readonly onBackgroundTask: CodegenTypes.EventEmitter<string>;
  readonly onLink: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('HanjulLifecycle');
