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

test('reads the picker’s copy', async () => {
  const pickedFile = await pickFile(createCachedFile('DocumentPicker'));

  expect(pickedFile.sizeBytes).toBe(2);
  expect(Buffer.from(await pickedFile.readBytes()).toString()).toBe('{}');
});

test('pickFiles returns each file under its original name', async () => {
  const { uri } = createCachedFile('DocumentPicker');
  getDocumentAsync.mockResolvedValue({
    assets: ['Asha.jhd', 'Ravi.jhd'].map((name) => ({ name, uri })),
  });

  expect(await files.pickFiles()).toMatchObject([{ name: 'Asha.jhd' }, { name: 'Ravi.jhd' }]);
  expect(getDocumentAsync.mock.lastCall[0].multiple).toBe(true);
});

test('deleteCopy deletes the picker’s copy', async () => {
  const copy = createCachedFile('DocumentPicker');
  const pickedFile = await pickFile(copy);

  pickedFile.deleteCopy();

  expect(copy.exists).toBe(false);
});

test('only Android asks the picker for a copy in the cache', async () => {
  await pickFile(createCachedFile('DocumentPicker'));

  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    multiple: false,
    copyToCacheDirectory: Platform.OS === 'android',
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

test('deletes exported, picked and printed files', async () => {
  const cachedFiles = [
    await shareText('{}'),
    createCachedFile('DocumentPicker'),
    createCachedFile('Print'),
  ];

  await files.deleteCachedFiles();

  expect(cachedFiles.map((file) => file.exists)).toEqual([false, false, false]);
});
