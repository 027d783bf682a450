import type { FakePlatform } from '../fakes/fake-platform';
import { advanceTimers, press } from './render-app';

/** Exports from Settings and returns the file's text. */
export async function exportBackup({ backupFiles }: FakePlatform) {
  await press('Export a backup');
  await advanceTimers();
  return backupFiles.sharedFiles.at(-1)!.text;
}

/** Picks a file with `text` from Settings. */
export async function pickBackupText({ backupFiles }: FakePlatform, text: string) {
  backupFiles.setPickedText(text);
  await press('Import a backup');
  await advanceTimers();
}

/** Presses a button and waits for the work and the sheet animation that follow. */
export async function pressAndSettle(name: string | RegExp, role?: string) {
  await press(name, role);
  await advanceTimers();
}
