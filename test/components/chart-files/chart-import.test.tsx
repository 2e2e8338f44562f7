import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { selectAllProfiles } from '@/lib/features/profiles/profile-repository';
import { createChartFile } from '@/test/support/chart-files';
import { pressButton } from '@/test/support/profile-editor';
import { buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';
import { createTestBackend } from '@/test/support/test-backend';

const PUNE = {
  label: 'Pune, India',
  latitude: 18.52,
  longitude: 73.86,
  timeZoneId: 'Asia/Kolkata',
};

async function pickCsv(text, { sizeBytes = text.length, ...options } = {}) {
  const services = await renderApp('/import-charts', options);
  const { name, bytes } = createChartFile('list.csv', text);
  const deleteCopy = jest.fn();
  services.files.pickFiles.mockResolvedValue([
    { name, sizeBytes, readBytes: async () => bytes, deleteCopy },
  ]);
  await pressButton('Choose files');
  return { ...services, deleteCopy };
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

test('files over the size limit are refused, and their copies deleted', async () => {
  const { deleteCopy } = await pickCsv('', { sizeBytes: 30_000_001 });

  expect(await screen.findByText(/larger than 30 MB/)).toBeVisible();
  expect(deleteCopy).toHaveBeenCalled();
});

test('a cancelled picker shows no error', async () => {
  const { files } = await renderApp('/import-charts');

  await pressButton('Choose files');

  await waitFor(() => expect(files.pickFiles).toHaveBeenCalled());
  expect(
    await screen.findByRole('button', { name: 'Choose files', disabled: false }),
  ).toBeVisible();
  expect(screen.queryByText(/could not be read/)).toBeNull();
});

test('a failed picker is reported', async () => {
  const { files } = await renderApp('/import-charts');
  files.pickFiles.mockRejectedValue(new Error('FailedToReadDocumentException'));

  await pressButton('Choose files');

  expect(await screen.findByText(/The files could not be read/)).toBeVisible();
});
