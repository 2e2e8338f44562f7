import { computeProfileChart } from '@/lib/features/chart/compute-profile-chart';
import { widenExactWindow } from '@/lib/features/explorer/explored-chart';
import { describeExploredDashas } from '@/lib/features/explorer/explored-dashas';
import { locale } from '@/test/support/locale';
import { buildProfile } from '@/test/support/records';

const NOW = new Date('2027-01-01T12:00:00Z');

// In windows.json the Moon leaves Venus's nakshatra for the Sun's at 04:54:07.
async function exploreDashas(time, overrides = {}) {
  const profile = buildProfile({ birthDate: '2023-09-15', birthTime: '04:39', ...overrides });
  const profileChart = widenExactWindow(await computeProfileChart(profile));
  return describeExploredDashas(profileChart, new Date(`2023-09-15T${time}+05:30`), NOW, locale);
}

test.each([
  ['04:53', /^Venus, \d days$/],
  ['04:55', /^Sun, 5 years 11 months/],
])('exploring %s around an exact time gives that minute’s balance', async (time, expected) => {
  expect((await exploreDashas(time)).balance).toMatch(expected);
});

test('the running mahadasha ends after its balance', async () => {
  const [mahadasha] = (await exploreDashas('04:55')).runningPeriods;
  expect(mahadasha).toEqual({ name: 'Sun mahadasha', dates: expect.stringMatching(/Sep 2029$/) });
});

test('an uncertain nakshatra hides the dasha in the explorer too', async () => {
  const approximateTime = { timeCertainty: 'approximate', timeToleranceMin: 60 };
  expect(await exploreDashas('04:39', approximateTime)).toBeNull();
});
