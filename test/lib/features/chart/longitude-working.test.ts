import { createPositionFact } from '@/lib/features/analysis/working-facts';
import { computeProfileChart } from '@/lib/features/chart/compute-profile-chart';
import { buildDetailsTable } from '@/lib/features/chart/sections/details-section';
import { locale } from '@/test/support/locale';
import { buildProfile } from '@/test/support/records';

// In charts.json, Swiss Ephemeris has this birth's Moon at 196.223409°, moving 12.467416° a day,
// and the ayanamsa at 23.739873°. Their sum is 219.963282°.
const BIRTH = { birthDate: '1991-04-29', birthTime: '06:07', latitude: 16.5, longitude: 74.67 };

function readWorking({ getWorking }) {
  return Object.fromEntries(getWorking().facts.map(({ label, figure }) => [label, figure.text]));
}

test('a degree in the details opens the steps from the tropical longitude to the pada', async () => {
  const { rows } = buildDetailsTable(await computeProfileChart(buildProfile(BIRTH)), locale);

  const { figures } = rows.find(({ point }) => point === 'moon');

  expect(readWorking(figures.degree)).toEqual({
    'Tropical longitude': expect.stringMatching(/^219°57′[45]\d″$/),
    Ayanamsa: '23°44′23″',
    'Sidereal longitude': expect.stringMatching(/^196°13′2\d″$/),
    Sign: 'Libra, from 180°00′',
    Nakshatra: 'Swati, from 186°40′',
    Pada: 'Swati, pada 3, from 193°20′',
  });
});

test('a position in another working opens ranges for an approximate time', async () => {
  const profile = buildProfile({ ...BIRTH, timeCertainty: 'approximate', timeToleranceMin: 60 });
  const { chartWindow } = await computeProfileChart(profile);

  const { figure } = createPositionFact(chartWindow, 'moon', locale);

  // An hour moves the Moon by 31′10″.
  expect(readWorking(figure)).toMatchObject({
    'Tropical longitude': '219°26′ – 220°28′',
    'Sidereal longitude': '195°42′ – 196°44′',
    Sign: 'Libra, from 180°00′',
    Pada: 'Swati, pada 3 – Swati, pada 4',
  });
});
