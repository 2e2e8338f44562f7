import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { saveRecord } from '@/lib/platform/storage/records';
import { DELHI_PLACE } from '@/test/support/calendar-context';
import { buildAnniversary, buildBirthday, buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';

const profile = buildProfile({ birthDate: '2024-11-01' });

function renderWithRecords(url, records = { anniversary: [buildAnniversary()] }) {
  jest.useFakeTimers({ now: new Date('2026-10-03T10:00+05:30') });
  return renderApp(url, { records, settings: { panchangaPlace: DELHI_PLACE } });
}

async function pressTexts(...texts) {
  for (const text of texts) fireEvent.press(await screen.findByText(text));
}

test('an anniversary entered by its tithi is listed on its published date', async () => {
  await renderWithRecords('/family-dates', {});
  await pressTexts(
    'Add an anniversary',
    'Month and tithi',
    'Ashvina',
    'Krishna (waning)',
    '8 Ashtami',
  );
  fireEvent.changeText(screen.getByLabelText('Name'), 'Nani');

  await pressTexts('Save');

  expect(
    await screen.findByLabelText(/^Shraddha for Nani, Saturday 3 October 2026/),
  ).toBeOnTheScreen();
});

test('a birthday is listed once its profile is selected', async () => {
  await renderWithRecords('/family-dates', { profile: [profile] });

  await pressTexts('Choose whose birthdays to show', 'Asha', 'Done');

  expect(await screen.findByText('Birthday of Asha')).toBeOnTheScreen();
});

test('a birthday gets two dates when its profile’s time becomes unknown', async () => {
  const { store } = await renderWithRecords('/family-dates', {
    profile: [profile],
    birthday: [buildBirthday(profile.id)],
  });
  await screen.findByText('Birthday of Asha');
  const edited = { ...profile, birthTime: null, timeCertainty: 'unknown' };

  await act(() => store.write((database) => saveRecord(database, 'profile', edited, null)));

  expect(await screen.findAllByLabelText(/^Birthday of Asha, .*If the time was/)).toHaveLength(2);
});

test('a month shows five family dates, and the others after a press', async () => {
  const anniversary = Array.from({ length: 6 }, () => buildAnniversary());
  await renderWithRecords('/family-dates', { anniversary });
  expect(await screen.findAllByLabelText(/Saturday 3 October 2026/)).toHaveLength(5);

  await pressTexts('More in October');

  expect(screen.getAllByLabelText(/Saturday 3 October 2026/)).toHaveLength(6);
});

test('the month’s grid names a family date', async () => {
  await renderWithRecords('/calendar');

  expect(
    await screen.findByLabelText(/^Saturday 3 October 2026: .*Shraddha for Dadaji/),
  ).toBeOnTheScreen();
});

test('a family date is exported from the day’s screen', async () => {
  const { files } = await renderWithRecords('/panchanga');

  await pressTexts('Shraddha for Dadaji', 'Export', 'Export 1 date');

  await waitFor(() => expect(files.shareFile).toHaveBeenCalled());
  const [{ bytes, mimeType }] = files.shareFile.mock.lastCall;
  expect(mimeType).toBe('text/calendar');
  expect(Buffer.from(bytes).toString()).toContain('DTSTART;VALUE=DATE:20261003');
});

test('a failed share of a calendar file is reported', async () => {
  const { files } = await renderWithRecords('/panchanga');
  files.shareFile.mockRejectedValue(new Error('ENOSPC'));

  await pressTexts('Shraddha for Dadaji', 'Export', 'Export 1 date');

  expect(await screen.findByText(/The file could not be shared/)).toBeOnTheScreen();
});

test('the day’s picture has its lunar date and no family date', async () => {
  await renderWithRecords('/panchanga');
  await screen.findByText('Shraddha for Dadaji');

  fireEvent.press(screen.getByLabelText(/^Share as a picture/));

  const picture = within(await screen.findByTestId('picture'));
  expect(picture.getByText(/^Ashvina Krishna/)).toBeOnTheScreen();
  expect(picture.queryByText(/Dadaji/)).toBeNull();
});
