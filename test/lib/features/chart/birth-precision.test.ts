import { castChart, getDivisionalSign } from '@/lib/domain/astrology';
import { formatBirthLine } from '@/lib/features/chart/birth-line';
import { resolveBirthWindow } from '@/lib/features/chart/birth-window';
import { buildCalculationFacts } from '@/lib/features/chart/calculation-facts';
import { computeProfileChart } from '@/lib/features/chart/compute-profile-chart';
import { describeUnsureOffset } from '@/lib/features/chart/unsure-offset';
import { renderTitleBlock } from '@/lib/features/report/sections/title-block';
import { locale } from '@/test/support/locale';
import { buildProfile } from '@/test/support/records';
import { SEATTLE, SEATTLE_UNSURE } from '@/test/support/seattle-birth';

test.each([
  [null, 'Libra'],
  [45, 'Scorpio'],
])(
  'Delhi, 1990-06-15 06:30 with %j seconds has its D60 ascendant in %s',
  async (birthSecond, expectedSign) => {
    const { birth } = await resolveBirthWindow(buildProfile({ birthSecond }));

    const sign = getDivisionalSign(castChart(birth).ascendant.longitude, 60);

    expect(locale.names.getSignName(sign)).toBe(expectedSign);
  },
);

describe('a birth with seconds and an unsure offset', () => {
  const profile = buildProfile({ ...SEATTLE_UNSURE, birthSecond: 45 });

  test('has both in its birth line', () => {
    expect(formatBirthLine(profile, locale)).toBe('10 Jul 1957, 09:00:45, offset unsure · Seattle');
  });

  test('has both in the PDF’s title', async () => {
    const profileChart = await computeProfileChart(profile);

    const title = renderTitleBlock({ profileChart, now: new Date(0), locale });

    expect(title.markup).toContain('09:00:45, at UTC−07:00 or UTC−08:00');
  });

  test('names every offset among the calculation’s facts', async () => {
    const facts = buildCalculationFacts(await computeProfileChart(profile), locale);

    expect(facts.find(({ id }) => id === 'offset').value).toMatch(/^UTC−07:00.*UTC−08:00/);
  });
});

test('the calculation’s facts say when a doubtful offset was never confirmed', async () => {
  const facts = buildCalculationFacts(await computeProfileChart(buildProfile(SEATTLE)), locale);

  expect(facts.find(({ id }) => id === 'offset').value).toContain('unconfirmed');
});

test('the times of an unsure window are explained for each offset', async () => {
  const profileChart = await computeProfileChart(buildProfile(SEATTLE_UNSURE));

  expect(describeUnsureOffset(profileChart, locale)).toContain(
    '09:00 for UTC−07:00 and 10:00 for UTC−08:00',
  );
});
