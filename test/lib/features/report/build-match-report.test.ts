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
let report;

beforeAll(async () => {
  const [bride, groom] = await Promise.all(
    [{}, DEV].map((fields) => computeProfileChart(buildProfile(fields))),
  );
  report = buildMatchReport(matchProfiles({ bride, groom }), locale, new Date('2027-01-01T12:00Z'));
});

test.each([
  '20 or 26 of 36 points',
  'until 18:33',
  'Customary exception: the signs’ rulers are friends.',
  'Stri Dirgha',
  'Needs a birth time',
  'never a verdict',
])('the report states "%s"', (text) => {
  expect(report.html).toContain(text);
});

test('markup in a name stays text', () => {
  expect(report.html).not.toContain('<b>');
});
