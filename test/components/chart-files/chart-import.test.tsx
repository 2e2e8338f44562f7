import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { selectAllProfiles } from '@/lib/features/profiles/profile-repository';
import { files } from '@/lib/platform/device/files';
import {
  CANCELLED_PICKER_RESULT,
  createPickerResult,
  deferResult,
  NATIVE_ERRORS,
} from '@/test/support/native-modules';
import { pressButton } from '@/test/support/profile-editor';
import { buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';
import { createTestBackend } from '@/test/support/test-backend';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const PUNE = {
  label: 'Pune, India',
  latitude: 18.52,
  longitude: 73.86,
  timeZoneId: 'Asia/Kolkata',
};

async function openPicker({ records, services } = {}) {
  const appServices = await renderApp('/import-charts', {
    records,
    services: { files, ...services },
  });
  await pressButton('Choose files');
  return appServices;
}

function pickCsv(text, options) {
  getDocumentAsync.mockResolvedValue(createPickerResult('list.csv', text));
  return openPicker(options);
}

test('an import keeps the active profile', async () => {
  await pickCsv('name,date,time,lat,lon\nAbe,1985-11-02,18:05,28.61,77.21', {
    records: { profile: [buildProfile({ createdAt: new Date(0).toISOString() })] },
  });
  await screen.findByText(/Saturday 2 November 1985, 6:05 in the evening, UTC\+05:30/);

  await pressButton('Add 1 profile');

  expect(await screen.findByLabelText('Edit Abe')).toBeVisible();
  expect(await screen.findByLabelText('Switch profile, now Asha')).toBeVisible();
});

test('an ambiguous date blocks the import until its order is chosen', async () => {
  await pickCsv('name,date,lat,lon\nAbe,03/04/1990,28,77\nBea,1990-01-01,28,77');
  expect(await screen.findByRole('button', { name: 'Add 1 profile' })).toBeDisabled();

  fireEvent.press(screen.getByText('Day first'));

  expect(await screen.findByText(/3 April 1990/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add 2 profiles' })).toBeEnabled();
});

test('a place is looked up on request, and used after confirmation', async () => {
  const searchPlaces = jest.fn(async () => [PUNE]);
  const { store } = await pickCsv('name,date,place\nAbe,1990-01-01,Poona\nBea,1991-01-01,Poona', {
    services: { backend: createTestBackend({ searchPlaces }) },
  });
  await screen.findByText('1 place has no coordinates');
  expect(searchPlaces).not.toHaveBeenCalled();

  await pressButton('Look up 1 place');
  await pressButton('Confirm 1 place');
  await pressButton('Add 2 profiles');
  await waitFor(() => expect(screen).toHavePathname('/profiles'));

  expect(searchPlaces.mock.calls.map(([query]) => query)).toEqual(['Poona']);
  expect(
    await act(() => store.read((database) => selectAllProfiles(database, null))),
  ).toMatchObject([{ latitude: 18.52 }, { latitude: 18.52 }]);
});

test('a column with an unknown header can be assigned', async () => {
  await pickCsv('Wer,date,lat,lon\nAbe,1990-01-01,28,77');

  fireEvent.press(await screen.findByText('Not imported · Abe'));
  fireEvent.press(await screen.findByRole('radio', { name: /Name/ }));

  expect(await screen.findByRole('button', { name: 'Add 1 profile' })).toBeEnabled();
});

test('a file over the size limit is refused, and deleted only if it is a copy', async () => {
  const result = createPickerResult('list.csv', new Uint8Array(30_000_001));
  getDocumentAsync.mockResolvedValue(result);

  await openPicker();

  expect(await screen.findByText(/larger than 30 MB/)).toBeVisible();
  expect(new File(result.assets[0].uri).exists).toBe(Platform.OS === 'android');
});

test('a cancelled picker frees the button and shows no error', async () => {
  const closePicker = deferResult(getDocumentAsync);
  await openPicker();
  await screen.findByRole('button', { name: 'Choose files', busy: true });

  closePicker(CANCELLED_PICKER_RESULT);

  await screen.findByRole('button', { name: 'Choose files', busy: false });
  expect(screen.queryByText(/could not be read/)).toBeNull();
});

test('a failed picker is reported', async () => {
  getDocumentAsync.mockRejectedValue(NATIVE_ERRORS.pick);

  await openPicker();

  expect(await screen.findByText(/The files could not be read/)).toBeVisible();
});
