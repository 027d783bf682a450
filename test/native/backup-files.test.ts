import { pick } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { backupFiles } from '@/native/backup-files';
import NativeFiles from '@/native/specs/NativeFiles';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@/native/specs/NativeFiles', () => ({
  writeTemporaryFile: async (name) => `file:///tmp/${name}`,
  readTextFile: jest.fn(async (url) => `text of ${url}`),
}));

const FILE = { name: 'Hanjul.json', text: '{}' };

beforeEach(() => jest.clearAllMocks());

it('shares the temporary file', async () => {
  Share.open.mockResolvedValue({ success: true });

  expect(await backupFiles.shareFile(FILE)).toBe('shared');
  expect(Share.open).toHaveBeenCalledWith({ url: 'file:///tmp/Hanjul.json', failOnCancel: false });
});

it('reports a dismissed share sheet as cancelled', async () => {
  Share.open.mockResolvedValue({ success: false, dismissedAction: true });

  expect(await backupFiles.shareFile(FILE)).toBe('cancelled');
});

it('reports the size of a picked file before it reads the file', async () => {
  pick.mockResolvedValue([{ uri: 'file:///tmp/picked.json', size: 12 }]);

  const file = await backupFiles.pickFile();

  expect(file.size).toBe(12);
  expect(NativeFiles.readTextFile).not.toHaveBeenCalled();
  expect(await file.readText()).toBe('text of file:///tmp/picked.json');
});

it('rejects a picked file of unknown size', async () => {
  pick.mockResolvedValue([{ uri: 'file:///tmp/picked.json', size: null, error: 'Permission denied.' }]);

  await expect(backupFiles.pickFile()).rejects.toThrow('Permission denied.');
});

it('resolves with null when the user cancels the picker', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await backupFiles.pickFile()).toBeNull();
});

it('rejects when the picker fails', async () => {
  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(backupFiles.pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});
