import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { files } from '@/lib/device/files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createCachedFile(directoryName) {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  const file = new File(directory, 'cached');
  file.write('{}');
  return file;
}

async function shareText(text) {
  await files.shareJsonFile({
    fileName: 'taravali.json',
    bytes: Uint8Array.from(Buffer.from(text)),
  });
  return new File(shareAsync.mock.lastCall[0]);
}

test('shares a named JSON file with the given bytes', async () => {
  const sharedFile = await shareText('{"name":"आशा"}');

  expect(sharedFile.name).toBe('taravali.json');
  expect(await sharedFile.text()).toBe('{"name":"आशा"}');
  expect(shareAsync.mock.lastCall[1]).toMatchObject({ mimeType: 'application/json' });
});

test('returns null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile()).toBeNull();
});

test('reads the picker’s copy and then deletes it', async () => {
  const cachedCopy = createCachedFile('DocumentPicker');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: cachedCopy.uri }] });

  const pickedFile = await files.pickFile();

  expect(pickedFile.sizeBytes).toBe(2);
  expect(Buffer.from(await pickedFile.readBytes()).toString()).toBe('{}');
  expect(cachedCopy.exists).toBe(false);
});

test('deletes exported, picked and printed files', async () => {
  const cachedFiles = [
    await shareText('{}'),
    createCachedFile('DocumentPicker'),
    createCachedFile('Print'),
  ];

  await files.deleteCachedFiles();

  expect(cachedFiles.map((file) => file.exists)).toEqual([false, false, false]);
});
