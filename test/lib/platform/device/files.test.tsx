import { readFileSync } from 'node:fs';

import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { files } from '@/lib/platform/device/files';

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
  await files.shareFile({
    fileName: 'taravali.json',
    mimeType: 'application/json',
    bytes: Uint8Array.from(Buffer.from(text)),
  });
  return new File(shareAsync.mock.lastCall[0]);
}

function pickFile({ uri }) {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri }] });
  return files.pickFile();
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

test('reads the picked file', async () => {
  const pickedFile = await pickFile(createCachedFile('Picked'));

  expect(pickedFile.sizeBytes).toBe(2);
  expect(Buffer.from(await pickedFile.readBytes()).toString()).toBe('{}');
});

test('pickFiles returns each file under its original name', async () => {
  const { uri } = createCachedFile('Picked');
  getDocumentAsync.mockResolvedValue({
    assets: ['Asha.jhd', 'Ravi.jhd'].map((name) => ({ name, uri })),
  });

  expect(await files.pickFiles()).toMatchObject([{ name: 'Asha.jhd' }, { name: 'Ravi.jhd' }]);
  expect(getDocumentAsync.mock.lastCall[0].multiple).toBe(true);
});

test('deleteCopy deletes the copy on iOS and keeps the original on Android', async () => {
  const file = createCachedFile('Picked');
  const pickedFile = await pickFile(file);

  pickedFile.deleteCopy();

  expect(file.exists).toBe(Platform.OS === 'android');
});

test('asks the picker for no copy in the cache', async () => {
  await pickFile(createCachedFile('Picked'));

  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    multiple: false,
    copyToCacheDirectory: false,
  });
});

// If an upgrade opens files in place instead, `deleteCopy` would target the user's own file.
test('the iOS picker always imports a file as a copy', () => {
  const source = readFileSync(
    'node_modules/expo-document-picker/ios/DocumentPickerModule.swift',
    'utf8',
  );

  expect(source.match(/asCopy: .*/g)).toEqual(['asCopy: true']);
});

test('deletes exported and printed files', async () => {
  const cachedFiles = [await shareText('{}'), createCachedFile('Print')];

  await files.deleteCachedFiles();

  expect(cachedFiles.map((file) => file.exists)).toEqual([false, false]);
});
