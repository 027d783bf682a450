import { v4 as createUuid } from 'uuid';
import { createBackup, type Backup } from '@/domain/backup/backup';
import { BackupError } from '@/domain/backup/backup-error';
import { getMergeChanges, getReplaceChanges, getRestoredSettings } from '@/domain/backup/import-backup';
import { parseBackup } from '@/domain/backup/parse-backup';
import { serializeBackup } from '@/domain/backup/serialize-backup';
import { hasChanges } from '@/domain/changes';
import { getMoment, type Clock, type Instant } from '@/domain/clock';
import { createObservable, type Observable } from '@/services/emitter';
import { createMetadataEntry, type MetadataKey, type StoreState } from '@/services/store/state';
import type { Store } from '@/services/store/store';
import type { KeyValueStorage } from '@/services/store/write-buffer';
import type { BackupFiles } from './backup-files';

export const MAX_BACKUP_SIZE = 100_000_000;

/** Names the copy of the data from before the last Replace. Its text is in `backupStorage`, which launch never reads. */
const SAFETY_COPY: MetadataKey<{ key: string; createdAt: Instant } | null> = { name: 'safetyCopy', defaultValue: null };

export interface BackupService {
  /** The completed fraction of a long export or import. Null otherwise. */
  progress: Observable<number | null>;
  exportBackup(): Promise<'shared' | 'cancelled'>;
  /** Changes nothing. Resolves with null if the user cancels the picker, and rejects with a `BackupError`. */
  pickBackup(): Promise<Backup | null>;
  /** Rejects if the write fails. The store then keeps the changes and writes them again later. */
  mergeBackup(backup: Backup): Promise<'merged' | 'unchanged'>;
  /** Resolves with `copyFailed`, and changes nothing, if the current data cannot be kept. Rejects as `mergeBackup`. */
  replaceWithBackup(backup: Backup): Promise<'replaced' | 'copyFailed'>;
  /** Returns when the safety copy was made, or null if there is none. */
  getSafetyCopyInstant(): Instant | null;
  /** Rejects with a `BackupError`. */
  readSafetyCopy(): Promise<Backup>;
}

interface Dependencies {
  store: Store;
  clock: Clock;
  backupFiles: BackupFiles;
  backupStorage: KeyValueStorage;
}

export function createBackupService({ store, clock, backupFiles, backupStorage }: Dependencies): BackupService {
  const progress = createObservable<number | null>(null);

  function reportProgress(fraction: number): Promise<void> {
    progress.setValue(fraction);
    return yieldToRenderer();
  }

  function serializeState({ records, settings }: StoreState): Promise<string> {
    const backup = createBackup(records, settings, clock.getInstant());
    return serializeBackup(backup, reportProgress).finally(() => progress.setValue(null));
  }

  function parseText(text: string): Promise<Backup> {
    return parseBackup(text, reportProgress).finally(() => progress.setValue(null));
  }

  async function exportBackup(): Promise<'shared' | 'cancelled'> {
    const text = await serializeState(store.getState());
    return backupFiles.shareFile({ name: `Hanjul-${getMoment(clock).date}.json`, text });
  }

  async function pickBackup(): Promise<Backup | null> {
    const file = await backupFiles.pickFile().catch(throwUnreadable);
    if (!file) return null;
    if (file.size > MAX_BACKUP_SIZE) throw new BackupError({ kind: 'tooLarge' });
    return parseText(await file.readText().catch(throwUnreadable));
  }

  async function mergeBackup(backup: Backup): Promise<'merged' | 'unchanged'> {
    await yieldToRenderer();
    const changes = getMergeChanges(store.getState().records, backup, clock.getInstant());
    if (!hasChanges(changes)) return 'unchanged';
    store.commit({ changes });
    await store.flush();
    return 'merged';
  }

  async function replaceWithBackup(backup: Backup): Promise<'replaced' | 'copyFailed'> {
    // A new key keeps the previous copy whole until the store's write, which switches to this one, is on disk.
    const key = `safetyCopy:${createUuid()}`;
    let state: StoreState;
    try {
      // A sync or a widget tap can change the records while the copy is written.
      do {
        state = store.getState();
        await backupStorage.setMany({ [key]: await serializeState(state) });
      } while (state.records !== store.getState().records);
    } catch {
      return 'copyFailed';
    }

    const now = clock.getInstant();
    store.commit({
      changes: getReplaceChanges(state.records, backup, now),
      settings: getRestoredSettings(backup, state.entitlement),
      metadata: [createMetadataEntry(SAFETY_COPY, { key, createdAt: now })],
    });
    await store.flush();
    // An obsolete copy only uses disk space, and the next Replace removes it.
    await removeOtherCopies(key).catch(() => undefined);
    return 'replaced';
  }

  async function removeOtherCopies(currentKey: string): Promise<void> {
    await backupStorage.removeMany((await backupStorage.getAllKeys()).filter((key) => key !== currentKey));
  }

  async function readSafetyCopy(): Promise<Backup> {
    const { key } = store.getMetadata(SAFETY_COPY) ?? throwUnreadable();
    const values = await backupStorage.getMany([key]).catch(throwUnreadable);
    return parseText(values[key] ?? throwUnreadable());
  }

  return {
    progress,
    exportBackup,
    pickBackup,
    mergeBackup,
    replaceWithBackup,
    getSafetyCopyInstant: () => store.getMetadata(SAFETY_COPY)?.createdAt ?? null,
    readSafetyCopy,
  };
}

/** Lets the screen draw its progress before the next synchronous batch. */
function yieldToRenderer(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

function throwUnreadable(): never {
  throw new BackupError({ kind: 'unreadable' });
}
