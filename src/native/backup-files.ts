import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import Share from 'react-native-share';
import type { BackupFiles } from '@/services/backup/backup-files';
import NativeFiles from './specs/NativeFiles';

export const backupFiles: BackupFiles = {
  async shareFile({ name, text }) {
    const url = await NativeFiles.writeTemporaryFile(name, text);
    const { success } = await Share.open({ url, failOnCancel: false });
    return success ? 'shared' : 'cancelled';
  },
  async pickFile() {
    try {
      // The default mode copies the file into the app's temporary directory.
      const [{ uri, size, error }] = await pick();
      if (size === null) throw new Error(`The size of the picked file is unknown: ${error}`);
      return { size, readText: () => NativeFiles.readTextFile(uri) };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};
