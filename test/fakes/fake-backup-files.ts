import type { BackupFiles, PickedFile } from '@/services/backup/backup-files';

export interface FakeBackupFiles extends BackupFiles {
  readonly sharedFiles: { name: string; text: string }[];
  shareOutcome: 'shared' | 'cancelled' | 'failed';
  /** The file that the user picks. Null cancels the picker. */
  pickedFile: PickedFile | null;
  setPickedText(text: string): void;
}

export function createFakeBackupFiles(): FakeBackupFiles {
  const files: FakeBackupFiles = {
    sharedFiles: [],
    shareOutcome: 'shared',
    pickedFile: null,
    setPickedText(text) {
      files.pickedFile = { size: text.length, readText: async () => text };
    },
    async shareFile(file) {
      if (files.shareOutcome === 'failed') throw new Error(`Simulated failure to share "${file.name}".`);
      if (files.shareOutcome === 'shared') files.sharedFiles.push(file);
      return files.shareOutcome;
    },
    pickFile: async () => files.pickedFile,
  };
  return files;
}
