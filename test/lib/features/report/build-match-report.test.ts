import { computeProfileChart } from '@/lib/features/chart/compute-profile-chart';
import { matchProfiles } from '@/lib/features/matching/profile-match';
import { buildMatchReport } from '@/lib/features/report/build-match-report';
import { locale } from '@/test/support/locale';
import { buildProfile } from '@/test/support/records';

const DEV = {
  name: '<b>Dev</b>',
  birthDate: '2000-01-01',
  birthTime: null,
  timeCertainty: 'unknown',
};
let match;

function buildHtml(hasBirthDetails = false) {
  return buildMatchReport({ match, hasBirthDetails }, locale, new Date('2027-01-01T12:00Z')).html;
}

beforeAll(async () => {
  const [bride, groom] = await Promise.all(
    [{}, DEV].map((fields) => computeProfileChart(buildProfile(fields))),
  );
  match = matchProfiles({ bride, groom });
});

test.each([
  '20 or 26 of 36 points',
  'depends on the exact birth time',
  'Customary exception: the signs’ rulers are friends.',
  'Stri Dirgha',
  'Needs a birth time',
  'never a verdict',
  'nothing of anyone’s caste',
])('the report states "%s"', (text) => {
  expect(buildHtml()).toContain(text);
});

test('an "or" is explained when only the house of Mars is uncertain', async () => {
  const groom = await computeProfileChart(
    buildProfile({
      birthDate: '1962-11-03',
      birthTime: '21:10',
      timeCertainty: 'approximate',
      timeToleranceMin: 30,
      latitude: 18.52,
      longitude: 73.86,
    }),
  );
  const input = { match: matchProfiles({ ...match.charts, groom }), hasBirthDetails: false };

  const { html } = buildMatchReport(input, locale, new Date('2027-01-01T12:00Z'));

  expect(html).toContain('depends on the exact birth time');
});

test('markup in a name stays text', () => {
  expect(buildHtml()).not.toContain('<b>');
});

test.each(['15 Jun 1990', '06:30', 'until 18:33'])('"%s" needs the birth details', (text) => {
  expect(buildHtml(true)).toContain(text);
  expect(buildHtml(false)).not.toContain(text);
});
