import { computeProfileChart } from '@/lib/features/chart/compute-profile-chart';
import { buildComparisonRow } from '@/lib/features/matching/comparison-rows';
import {
  describeTotal,
  formatKootaScore,
  listTotalHours,
} from '@/lib/features/matching/match-text';
import { matchProfiles } from '@/lib/features/matching/profile-match';
import { locale } from '@/test/support/locale';
import { buildProfile } from '@/test/support/records';

/** Asha's Moon is in Shatabhisha. Dev's is in Swati until 18:33, then in Vishakha. */
const DEV = { name: 'Dev', birthDate: '2000-01-01', birthTime: '18:30' };
const UNKNOWN_TIME = { timeCertainty: 'unknown', birthTime: null };

async function createMatch(...overrides) {
  const [bride, groom] = await Promise.all(
    overrides.map((fields) => computeProfileChart(buildProfile(fields))),
  );
  return matchProfiles({ bride, groom });
}

test('an unknown time gives each possible total, not a range', async () => {
  expect(describeTotal(await createMatch({}, { ...DEV, ...UNKNOWN_TIME }), locale)).toBe(
    '20 or 26 of 36 points',
  );
});

test('a koota gives each possible score, not a range', async () => {
  const { kootas } = await createMatch({}, { ...DEV, ...UNKNOWN_TIME });

  expect(
    formatKootaScore(
      kootas.find(({ id }) => id === 'gana'),
      locale,
    ),
  ).toBe('1 or 6 of 6');
});

test('each total names the hours of the person whose time decides it', async () => {
  expect(listTotalHours(await createMatch({}, { ...DEV, ...UNKNOWN_TIME }), locale)).toEqual([
    { total: '20 of 36', hours: ['Dev: until 18:33'] },
    { total: '26 of 36', hours: ['Dev: from 18:34'] },
  ]);
});

test('with two unknown times, a total names the hours of both', async () => {
  const match = await createMatch(
    { ...DEV, ...UNKNOWN_TIME, name: 'Mira' },
    { ...DEV, ...UNKNOWN_TIME },
  );

  // Two Moons in Swati lose only Nadi's 8 points.
  expect(listTotalHours(match, locale)[0]).toEqual({
    total: '28 of 36',
    hours: ['Mira: until 18:33', 'Dev: until 18:33'],
  });
});

test('a comparison row marks the exception to a Bhakoot of 0', async () => {
  const { charts } = await createMatch({}, DEV);

  // Saturn and Venus, the rulers of Aquarius and Libra, are friends.
  expect(buildComparisonRow(charts.bride, 'bride', charts.groom, locale)).toMatchObject({
    nakshatra: 'Swati',
    points: '20',
    zeroKootas: ['Bhakoot 0*'],
  });
});

test('a partner without a birth time can have Mangal too', async () => {
  // Mars is 2nd from Asha's Moon, and 5th from Dev's.
  const { mangal } = await createMatch({}, { ...DEV, ...UNKNOWN_TIME });

  expect(mangal.bride.exceptions).toContainEqual({ id: 'bothPartners', isCertain: false });
});
