import type { Changes } from '@/domain/changes';
import { isLive } from '@/domain/records';
import { createBackupService } from '@/services/backup/backup-service';
import { openStore } from '@/services/store/store';
import sample from '../domain/backup/sample-backup.json';
import { createFakeBackupFiles } from '../fakes/fake-backup-files';
import { createFakeClock } from '../fakes/fake-clock';
import { createFakeStorage } from '../fakes/fake-storage';

/** A backup service over a store that holds `changes`. */
export async function createBackupDevice(changes: Changes = {}) {
  const storage = createFakeStorage();
  const store = await openStore(storage);
  const dependencies = { store, clock: createFakeClock(), backupFiles: createFakeBackupFiles() };
  const backupStorage = createFakeStorage();
  const service = createBackupService({ ...dependencies, backupStorage });
  store.commit({ changes });
  await store.flush();
  return {
    ...dependencies,
    storage,
    backupStorage,
    service,
    getTitles: () => [...store.getState().records.todos.values()].filter(isLive).map((todo) => todo.title),
    async pickText(text = JSON.stringify(sample)) {
      dependencies.backupFiles.setPickedText(text);
      return (await service.pickBackup())!;
    },
  };
}
