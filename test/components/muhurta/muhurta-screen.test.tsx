import { act, fireEvent, screen } from '@testing-library/react-native';

import timings from '@/test/fixtures/reference/timings.json';
import { DELHI_PLACE } from '@/test/support/calendar-context';
import { buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';

const { dates } = timings.muhurtas.find(({ purpose }) => purpose === 'housewarming');
const PUBLISHED_COUNT = dates.filter((date) => date >= '2026-05-01' && date <= '2026-10-31').length;

function renderSearch() {
  jest.useFakeTimers({ now: new Date('2026-05-01T10:00+05:30') });
  return renderApp('/find-a-date', { settings: { panchangaPlace: DELHI_PLACE } });
}

test('a stopped search waits, and then finds the published days', async () => {
  await renderSearch();

  fireEvent.press(await screen.findByText('Stop'));
  for (let month = 0; month < 6; month += 1) await act(() => jest.advanceTimersByTimeAsync(100));
  fireEvent.press(screen.getByText('Continue'));

  expect(await screen.findByText(`${PUBLISHED_COUNT} days fit`)).toBeOnTheScreen();
});

test('switching off the rule about months adds days in September', async () => {
  await renderSearch();
  await screen.findByText(`${PUBLISHED_COUNT} days fit`);
  expect(screen.queryByLabelText(/\d September 2026/)).toBeNull();

  fireEvent.press(screen.getByText('Rules'));
  fireEvent(await screen.findByLabelText('Lunar month (amanta)'), 'valueChange', false);
  fireEvent.press(screen.getAllByLabelText('Close').at(-1));

  expect(await screen.findAllByLabelText(/\d September 2026/)).not.toHaveLength(0);
});

test('a remembered profile without a birth time gets one note for all its uncertain days', async () => {
  // The Moon leaves Shatabhisha at about 14:30 on the default birth date.
  const profile = buildProfile({ timeCertainty: 'unknown', birthTime: null });
  jest.useFakeTimers({ now: new Date('2026-05-01T10:00+05:30') });
  await renderApp('/find-a-date', {
    records: { profile: [profile] },
    settings: {
      panchangaPlace: DELHI_PLACE,
      muhurtaPurpose: 'naming',
      muhurtaProfileIds: [profile.id],
    },
  });

  expect(await screen.findAllByLabelText(/exact birth time of Asha$/)).not.toHaveLength(0);
  expect(screen.getAllByText(/exact birth time/)).toHaveLength(1);
});
