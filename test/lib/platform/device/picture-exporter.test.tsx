import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { files } from '@/lib/platform/device/files';
import { pictureExporter } from '@/lib/platform/device/picture-exporter';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

async function shareCapture(content) {
  captureRef.mockResolvedValue(Buffer.from(content).toString('base64'));
  await pictureExporter.sharePicture({ view: {}, fileName: 'chart.png' });
  return new File(shareAsync.mock.lastCall[0]);
}

test('shares the decoded capture as a named PNG file', async () => {
  const sharedFile = await shareCapture('pixels');

  expect(sharedFile.name).toBe('chart.png');
  expect(await sharedFile.text()).toBe('pixels');
  expect(shareAsync.mock.lastCall[1]).toMatchObject({ mimeType: 'image/png' });
});

test('a second picture with the same name does not overwrite the first', async () => {
  const firstFile = await shareCapture('without birth details');

  await shareCapture('with birth details');

  expect(await firstFile.text()).toBe('without birth details');
});

test('deleteCachedFiles deletes a shared picture', async () => {
  const sharedFile = await shareCapture('pixels');

  await files.deleteCachedFiles();

  expect(sharedFile.exists).toBe(false);
});
