import { act, fireEvent, screen } from '@testing-library/react-native';

import { useSettings } from '@/lib/platform/settings/settings-store';
import { renderApp } from '@/test/support/render-app';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useCalendars: () => [{ timeZone: 'Europe/London' }],
}));

const DELHI = {
  placeLabel: 'Delhi',
  latitude: 28.61,
  longitude: 77.21,
  timeZoneId: 'Asia/Kolkata',
};

const TROMSO = {
  placeLabel: 'Tromsø',
  latitude: 69.65,
  longitude: 18.96,
  timeZoneId: 'Europe/Oslo',
};

function renderCalendar(url = '/calendar', { place = DELHI, now = '2024-10-27T10:00' } = {}) {
  jest.useFakeTimers({ now: new Date(`${now}+05:30`) });
  return renderApp(url, { settings: { panchangaPlace: place } });
}

async function pressLabel(label) {
  fireEvent.press(await screen.findByLabelText(label));
}

async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

test('the city of the device’s zone is saved only once it is confirmed', async () => {
  await renderCalendar('/calendar', { place: null });
  await expectText('Use London');
  expect(useSettings.getState().panchangaPlace).toBeNull();

  await pressText('Use London');

  await expectText('October 2024');
  expect(useSettings.getState().panchangaPlace.timeZoneId).toBe('Europe/London');
});

test('the hero gives today’s lunar date and the next observance', async () => {
  await renderCalendar('/calendar', { now: '2024-10-19T10:00' });

  await expectText('Kartika Krishna Dwitiya');
  await expectText('Tomorrow');
});

test('the month follows the place’s midnight', async () => {
  await renderCalendar('/calendar', { now: '2024-10-31T23:59' });
  await expectText('October 2024');

  act(() => jest.advanceTimersByTime(120_000));

  await expectText('November 2024');
});

test.each([
  // Sharad Purnima was on 17 October 2024, and the new year on 9 April.
  ['2024-10-01', 'Ashvina · Kartika from 18 Oct'],
  ['2024-04-01', 'Purnimanta · Vikram 2081 · Shaka 1946 from 9 Apr'],
  ['2023-08-01', /^An adhika month/],
])('the month of %s is described as %s', async (date, expectedText) => {
  await renderCalendar(`/calendar?date=${date}`);

  await expectText(expectedText);
});

test('Diwali 2024 explains its day and names the other one', async () => {
  await renderCalendar();
  await pressLabel('Next month');

  await pressLabel(/^Diwali, Friday 1 November 2024/);

  await expectText('Partly within Amavasya');
  await expectText(/almanacs may differ\. Some may give Thursday 31 October 2024/);
});

test('a Sankashti in the polar night states the conventions that chose its day', async () => {
  await renderCalendar('/calendar?date=2024-12-01', { place: TROMSO });

  await pressLabel(/^Sankashti Chaturthi/);

  await expectText(/the Moon does not rise here every day/);
  await expectText(/a day without sunrise is read from 06:00/);
});

test('a hidden fast leaves the grid', async () => {
  await renderCalendar();
  expect(await screen.findByLabelText(/^Monday 28 October.*Rama Ekadashi/)).toBeOnTheScreen();

  await pressLabel('Calendar options');
  fireEvent(screen.getByLabelText('Ekadashi'), 'valueChange', false);
  await pressLabel('Close');

  expect(screen.getByLabelText('Monday 28 October 2024: Krishna Ekadashi')).toBeOnTheScreen();
});

test('a day opens its panchanga again after the date bar moved away from it', async () => {
  await renderCalendar();
  await pressLabel(/^Sunday 20 October/);
  await pressLabel('Next day');
  await expectText('21 Oct 2024');

  await pressLabel('Back to Calendar');
  await pressLabel(/^Sunday 20 October/);

  await expectText('20 Oct 2024');
});

test('Fasts lists the Ekadashis up to the end of the year', async () => {
  await renderCalendar();

  await pressText('Fasts');

  expect(await screen.findByLabelText(/^Saphala Ekadashi, Thursday 26 December/)).toBeOnTheScreen();
});

test('a search without a match says so', async () => {
  await renderCalendar('/calendar?tab=festivals');

  fireEvent.changeText(await screen.findByLabelText('Search festivals and fasts'), 'zzz');

  await expectText('Nothing matches that in 2024');
});

test('a year outside the range is refused', async () => {
  await renderCalendar();
  await pressLabel(/^Change month/);

  fireEvent.changeText(screen.getByLabelText('Year'), '2101');
  await pressText('Show this month');

  await expectText(/1800.+2100/);
});

test.each(['2024-02-30', '1799-12-31', 'soon'])(
  'a link to the date %s shows today',
  async (date) => {
    await renderCalendar(`/calendar?date=${date}`);

    await expectText('October 2024');
  },
);

test('an eclipse in Transits opens its local times', async () => {
  await renderCalendar('/transits?tab=upcoming&date=2025-09-01');
  await expectText('Total lunar eclipse in Aquarius');

  fireEvent.press(screen.getAllByText('Local times and visibility')[0]);
  await pressLabel(/^Total lunar eclipse, Sunday 7 September 2025/);

  await expectText(/^Seen from here .+, and total for part/);
});

test.each(['/', '/horoscope', '/calendar'])('Transits is one tap from %s', async (url) => {
  await renderCalendar(url);

  await pressLabel('Transits');

  await expectText('Coming up');
});
