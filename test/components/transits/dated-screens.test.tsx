import { act, fireEvent, screen } from '@testing-library/react-native';

import { useSettings } from '@/lib/platform/settings/settings-store';
import { profiles } from '@/lib/platform/storage/schema';
import { buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';

const UNKNOWN_TIME = { timeCertainty: 'unknown', birthTime: null };

/** In windows.json the ascendant moves from Cancer to Leo at 04:02:34. */
const APPROXIMATE_BIRTH = {
  birthDate: '2023-09-15',
  birthTime: '04:39',
  timeCertainty: 'approximate',
  timeToleranceMin: 60,
};

/** By default on 2027-03-02, when the Sun is in Aquarius and Mars, Mercury and Jupiter are retrograde. */
function renderScreen(url, { profile = {}, settings = {}, now = new Date(2027, 2, 2, 9) } = {}) {
  jest.useFakeTimers({ now });
  return renderApp(url, { records: { profile: profile ? [buildProfile(profile)] : [] }, settings });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

const advanceMinutes = (minutes) => act(() => jest.advanceTimersByTime(minutes * 60_000));

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

describe('Transits', () => {
  test('a planet shows its houses from the ascendant and the Moon', async () => {
    await renderScreen('/transits');
    await expectText('Sun in Aquarius');
    await expectText('9th house from the ascendant');
    await expectText('1st house from the Moon');
  });

  test('a planet shows its nakshatra', async () => {
    await renderScreen('/transits');
    // By events.json the Sun is 17 days into Aquarius, at 317°. Shatabhisha spans 306°40′ to 320°.
    await expectText('Shatabhisha nakshatra');
  });

  test('transits are drawn over the birth chart', async () => {
    await renderScreen('/transits');
    expect(
      await screen.findByLabelText('9th house, Aquarius: Moon, transiting Sun'),
    ).toBeOnTheScreen();
  });

  test('a planet shows when it leaves its sign', async () => {
    await renderScreen('/transits');
    await expectText(/^1[45] Mar 2027, /);
  });

  test('a day step moves a planet to its next sign, in the list and on the chart', async () => {
    // In events.json the Moon enters Capricorn on 2027-03-03 at 23:50.
    await renderScreen('/transits?date=2027-03-03');
    await expectText('Moon in Sagittarius');
    await pressButton('Next day');
    await expectText('Moon in Capricorn');
    expect(
      await screen.findByLabelText(/^8th house, Capricorn: .*transiting Moon/),
    ).toBeOnTheScreen();
  });

  test('with no profile it shows signs alone', async () => {
    await renderScreen('/transits', { profile: null });
    await expectText('Saturn in Pisces');
    expect(screen.queryByText(/^\d+\w\w house/)).toBeNull();
  });

  test('with no birth time it counts only from the Moon', async () => {
    await renderScreen('/transits', { profile: UNKNOWN_TIME });
    await expectText('1st house from the Moon');
    expect(screen.queryByText(/^\d+\w\w house from the ascendant$/)).toBeNull();
    expect(screen.queryByTestId('chart-diagram')).toBeNull();
  });

  test('an uncertain ascendant gives each house a "?" with its candidates', async () => {
    await renderScreen('/transits', { profile: APPROXIMATE_BIRTH });
    fireEvent.press(
      await screen.findByLabelText(
        '7th house from the ascendant. House of transiting Sun is uncertain',
      ),
    );
    await expectText('until 04:02');
  });

  test('it names the ayanamsa and node in use', async () => {
    await renderScreen('/transits', {
      profile: null,
      settings: { ayanamsa: 'raman', node: 'true' },
    });
    await expectText(/^At 12:00 local time .* Raman · True node$/);
  });

  test('Today returns from another date', async () => {
    await renderScreen('/transits', { profile: null });
    await pressButton('Next day');
    await expectText('3 Mar 2027');
    await pressButton('Today');
    await expectText('2 Mar 2027');
  });

  test('it follows midnight after Next and Previous', async () => {
    await renderScreen('/transits', { profile: null, now: new Date(2027, 2, 2, 23, 58) });
    await pressButton('Next day');
    await pressButton('Previous day');
    advanceMinutes(3);
    await expectText('3 Mar 2027');
  });

  test('Coming up lists the Moon only when asked to', async () => {
    await renderScreen('/transits?tab=upcoming');
    await expectText('Sun enters Pisces');
    expect(screen.queryByText(/^Moon enters/)).toBeNull();

    fireEvent(screen.getByLabelText('Include the Moon'), 'valueChange', true);
    expect(await screen.findAllByText('Moon enters Aries')).not.toHaveLength(0);
  });

  test('Sade Sati shows the running phase and its re-entries', async () => {
    await renderScreen('/transits?tab=sade-sati');
    await expectText('In the third phase on this date');
    expect(screen.getAllByText('Re-entry')).toHaveLength(3);
  });

  test.each(['Taurus', 'Gemini'])(
    'Sade Sati has a timeline for a possible Moon in %s',
    async (name) => {
      const profile = { ...UNKNOWN_TIME, birthDate: '2027-02-16' };
      await renderScreen('/transits?tab=sade-sati', { profile });
      fireEvent.press(await screen.findByRole('radio', { name }));
      await expectText(`If the birth Moon is in ${name}`);
    },
  );
});

describe('the birth-time explorer', () => {
  async function dragSlider(value) {
    await screen.findByLabelText('Birth time');
    fireEvent(screen.UNSAFE_getByType('RNCSlider'), 'change', { nativeEvent: { value } });
  }

  test('the diagram follows the thumb', async () => {
    await renderScreen('/explorer', { profile: APPROXIMATE_BIRTH });
    await dragSlider(23);
    expect(screen.getByLabelText(/^1st house, Cancer/)).toBeOnTheScreen();
    await dragSlider(24);
    expect(screen.getByLabelText(/^1st house, Leo/)).toBeOnTheScreen();
  });

  test('a screen reader steps the slider by a minute', async () => {
    await renderScreen('/explorer', { profile: APPROXIMATE_BIRTH });
    const slider = await screen.findByRole('adjustable', { name: 'Birth time' });
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
    expect(slider).toHaveAccessibilityValue({ text: /^04:38, 1 min earlier/ });
  });

  test('it never changes the profile', async () => {
    const { store } = await renderScreen('/explorer', { profile: APPROXIMATE_BIRTH });
    await dragSlider(0);
    await expectText(/^60 min earlier/);
    const rows = await store.read((database) => database.select().from(profiles));
    expect(rows).toMatchObject([APPROXIMATE_BIRTH]);
  });

  test('an unknown time covers the day without a diagram', async () => {
    await renderScreen('/explorer', { profile: UNKNOWN_TIME });
    await dragSlider(1439);
    await expectText('23:59');
    expect(screen.getByRole('button', { name: 'One minute later' })).toBeDisabled();
    expect(screen.queryByTestId('chart-diagram')).toBeNull();
  });

  test('the dasha balance of an exact time follows the thumb', async () => {
    await renderScreen('/explorer');
    const statedBalance = (await screen.findByText(/^Rahu, \d+ years/)).props.children;
    await dragSlider(0);
    await expectText(/^30 min earlier/);
    expect(screen.getByText(/^Rahu, \d+ years/)).not.toHaveTextContent(statedBalance);
  });
});

describe('Panchanga', () => {
  const TROMSO = {
    placeLabel: 'Tromsø',
    latitude: 69.65,
    longitude: 18.96,
    timeZoneId: 'Europe/Oslo',
  };
  const DELHI = {
    placeLabel: 'Delhi',
    latitude: 28.61,
    longitude: 77.21,
    timeZoneId: 'Asia/Kolkata',
  };

  test('the birthplace is used only when chosen', async () => {
    await renderScreen('/panchanga');
    await pressButton('Choose a place');
    expect(useSettings.getState().panchangaPlace).toBeNull();

    await pressButton('Use the birthplace (Delhi)');
    await expectText('Through the day');
    expect(useSettings.getState().panchangaPlace).toEqual(DELHI);
  });

  test('it shows the reference day on the place’s clock', async () => {
    const now = new Date('2029-10-10T06:00Z');
    await renderScreen('/panchanga', { now, settings: { panchangaPlace: DELHI } });
    expect(
      await screen.findByRole('heading', { name: 'Ashvina Shukla Tritiya' }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('listitem', { name: 'Vishakha' })).toHaveTextContent(/until 20:37/);
  });

  // In panchanga.json Shukla Tritiya runs at sunrise on 10 October 2029, and ends at 13:41.
  const renderInDelhi = (localTime) =>
    renderScreen('/panchanga', {
      now: new Date(`${localTime}+05:30`),
      settings: { panchangaPlace: DELHI },
    });

  test.each([
    ['07:00', 'until 13:41'],
    ['23:58', 'ended at 13:41'],
  ])('at %s the sunrise’s tithi is captioned "%s"', async (time, caption) => {
    await renderInDelhi(`2029-10-10T${time}`);
    expect(await screen.findByRole('listitem', { name: 'Shukla Tritiya' })).toHaveTextContent(
      new RegExp(caption),
    );
  });

  test.each([
    ['2029-10-10T07:00', 'Shukla Tritiya'],
    ['2029-10-10T23:58', 'Shukla Chaturthi'],
    // In eclipses.json the Moon is full at about 04:50 on this date, two hours before sunrise.
    ['2027-02-21T03:00', 'Purnima'],
  ])('at %s the running tithi is %s', async (localTime, tithi) => {
    await renderInDelhi(localTime);
    expect(await screen.findByRole('listitem', { name: tithi })).toHaveTextContent(/now/i);
  });

  test('another date shows nothing as running', async () => {
    await renderInDelhi('2029-10-10T11:30');
    await pressButton('Next day');
    expect(screen.queryByText('Now')).toBeNull();
  });

  test('it follows the place’s midnight after Next and Previous', async () => {
    await renderInDelhi('2029-10-10T23:58');
    await pressButton('Next day');
    await pressButton('Previous day');
    advanceMinutes(3);
    await expectText('11 Oct 2029');
  });

  test('before sunrise it says that the previous vara still runs', async () => {
    const now = new Date('2024-03-05T03:00+05:30');
    await renderScreen('/panchanga', { now, settings: { panchangaPlace: DELHI } });
    await expectText(/it is still Somavara \(Monday\)/);
  });

  test.each([
    ['day', '2029-06-18T10:00Z'],
    ['night', '2012-12-15T10:00Z'],
  ])('polar %s says that there is no sunrise', async (season, instant) => {
    await renderScreen('/panchanga', {
      now: new Date(instant),
      settings: { panchangaPlace: TROMSO },
    });
    await expectText(new RegExp(`no sunrise .* polar ${season}`));
  });

  test('the day on which the Sun rises and does not set says so', async () => {
    await renderScreen('/panchanga?date=2027-05-18', { settings: { panchangaPlace: TROMSO } });
    await expectText(/does not set again/);
  });

  test('tarabala counts from the active profile’s nakshatra', async () => {
    // Vishakha is the 20th nakshatra from Shatabhisha, and so the second tara.
    await renderInDelhi('2029-10-10T07:00');
    await expectText('Sampat: favoured');
    await expectText('Both are counted from the birth Moon.');
  });
});

test('Details shows the birth’s panchanga', async () => {
  const profile = { birthDate: '2024-03-05', birthTime: '03:00' };
  await renderScreen('/?tab=details', { profile });
  fireEvent.press(await screen.findByText('Birth summary'));
  await expectText('Somavara (Monday)');
});
