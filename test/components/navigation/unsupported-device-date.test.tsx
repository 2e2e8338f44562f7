import { screen, waitFor } from '@testing-library/react-native';

import { buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';

const DELHI = {
  placeLabel: 'Delhi',
  latitude: 28.61,
  longitude: 77.21,
  timeZoneId: 'Asia/Kolkata',
};

/** 2400 is past both the app's dates (2100) and the ephemeris (2300). */
function renderIn2400(url) {
  jest.useFakeTimers({ now: new Date(2400, 5, 15, 12) });
  return renderApp(url, {
    records: { profile: [buildProfile()] },
    settings: { panchangaPlace: DELHI, practicesOn: true, attachChart: true },
  });
}

test.each([
  ['/horoscope', 'Friday 31 December 2100'],
  ['/transits?tab=planets', 'Positions and notes'],
  ['/transits?tab=sade-sati', 'This date is outside the timeline'],
  ['/panchanga', 'Through the day'],
  ['/?tab=interpretations', 'Editorial'],
  ['/?tab=dasha', /Rahu/],
  ['/chat', /AI/],
  ['/practice/gratitude', 'I have one in mind'],
])('%s opens when the device’s date is past 2100', async (url, text) => {
  await renderIn2400(url);

  await waitFor(() => {
    expect(screen.queryAllByRole('progressbar', { name: 'Loading' }).length).toBe(0);
    expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
  });
});

test.each(['/horoscope', '/transits'])('%s says that the date is unsupported', async (url) => {
  await renderIn2400(url);

  expect(await screen.findByText(/^This device’s date is 15 June 2400/)).toBeVisible();
});
