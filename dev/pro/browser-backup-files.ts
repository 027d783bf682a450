import type { BackupFiles } from '@/services/backup/backup-files';

/** The browser's download and file dialog stand in for the share sheet and the document picker. */
export function createBrowserBackupFiles(): BackupFiles {
  return {
    async shareFile({ name, text }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
      link.download = name;
      link.click();
      URL.revokeObjectURL(link.href);
      return 'shared';
    },
    pickFile: () =>
      new Promise((resolve) => {
        const input = document.createElement('input');
        input.type = 'file';
        input.addEventListener('cancel', () => resolve(null));
        input.addEventListener('change', () => {
          const file = input.files?.[0];
          resolve(file ? { size: file.size, readText: () => file.text() } : null);
        });
        input.click();
      }),
  };
}
