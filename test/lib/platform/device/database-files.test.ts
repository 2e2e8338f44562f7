import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  archiveCurrentFile,
  deleteAllFiles,
  openCurrentFile,
} from '@/lib/platform/device/database-files';

const mockFileNames = new Set();

jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync(fileName) {
    mockFileNames.add(fileName);
    return { fileName, closeAsync: async () => {} };
  },
  // As on a phone.
  async deleteDatabaseAsync(fileName) {
    if (!mockFileNames.delete(fileName)) throw new Error(`Database ${fileName} not found`);
  },
}));

async function archiveFiles(fileCount) {
  for (let count = 0; count < fileCount; count++) {
    await openCurrentFile();
    await archiveCurrentFile();
  }
}

beforeEach(() => {
  mockFileNames.clear();
  return AsyncStorage.clear();
});

test('the first file has its version 1 name', async () => {
  expect((await openCurrentFile()).fileName).toBe('taravali.db');
});

test('an archived file is kept beside the new one', async () => {
  await archiveFiles(1);

  await openCurrentFile();

  expect([...mockFileNames]).toEqual(['taravali.db', 'taravali-1.db']);
});

test('only the last three archived files are kept', async () => {
  await archiveFiles(5);

  expect([...mockFileNames]).toEqual(['taravali-2.db', 'taravali-3.db', 'taravali-4.db']);
});

test('deleteAllFiles deletes the archived files too', async () => {
  await archiveFiles(5);

  await deleteAllFiles();

  expect(mockFileNames.size).toBe(0);
});
