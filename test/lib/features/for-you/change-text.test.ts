import { listNextChanges } from '@/lib/domain/readings/personal';
import { describeChange, describeLead, formatChangeDate } from '@/lib/features/for-you/change-text';
import { describeCountdown } from '@/lib/features/for-you/factor-dates';
import { locale } from '@/test/support/locale';
import { computePersonalContext } from '@/test/support/personal-context';
import { TORONTO_BIRTH } from '@/test/support/toronto-birth';

const APPROXIMATE_BIRTH = { ...TORONTO_BIRTH, timeCertainty: 'approximate', timeToleranceMin: 60 };

async function listChangeRows(birth, today) {
  const { context, noon, profileChart } = await computePersonalContext(birth, today);
  return listNextChanges(context, noon).map((change) => ({
    ...describeChange(change, locale),
    date: formatChangeDate(change, profileChart, today, locale),
  }));
}

async function computeLead(birth, today) {
  const { context, profileChart } = await computePersonalContext(birth, today);
  return describeLead(context, profileChart, today, locale);
}

test('the next changes are one of each series, in time order', async () => {
  const rows = await listChangeRows(TORONTO_BIRTH, '2027-01-09');

  expect(rows.map(({ title }) => title)).toEqual([
    'Jupiter re-enters Cancer',
    'Venus sub-period ends',
    'Annular solar eclipse',
    'Saturn return begins',
    'Nodal reversal ends',
  ]);
});

// events.json has Saturn enter Aries in June 2027, February 2028 and October 2029.
test.each([
  ['2027-07-01', 'Saturn return pauses'],
  ['2027-12-01', 'Saturn return resumes'],
  ['2030-01-01', 'Saturn return ends'],
])('after %s, with Saturn in Aries at birth, "%s"', async (today, title) => {
  expect(await listChangeRows(TORONTO_BIRTH, today)).toContainEqual(
    expect.objectContaining({ title }),
  );
});

test.each([
  ['2019-06-01', 'First phase of Sade Sati begins'],
  ['2024-06-01', 'Third phase of Sade Sati begins'],
  ['2027-01-09', 'Sade Sati pauses'],
  ['2027-12-01', 'Sade Sati ends'],
])('after %s, with the Moon in Aquarius at birth, only "%s"', async (today, expectedTitle) => {
  const titles = (await listChangeRows({}, today)).map(({ title }) => title);

  expect(titles.filter((title) => title.includes('Sade Sati'))).toEqual([expectedTitle]);
});

// Jupiter was in Virgo in June 1993. In 2027 it enters Cancer and Leo before Virgo.
test('a return within a year is listed even when other ingresses precede it', async () => {
  expect(await listChangeRows({ birthDate: '1993-06-15' }, '2027-01-09')).toContainEqual(
    expect.objectContaining({ title: 'Jupiter return begins', detail: 'Jupiter enters Virgo' }),
  );
});

test('an approximate birth time gives a period a range and no countdown', async () => {
  const rows = await listChangeRows(APPROXIMATE_BIRTH, '2027-01-09');

  expect(rows.find(({ title }) => title === 'Venus sub-period ends').date).toMatch(
    /^\w+ 2026 – \w+ 2027$/,
  );
});

// Hasta's Jupiter sub-period spans Virgo 13°53′20″ to 15°40′. At 20:42 the Moon is past 16°.
test('the end of a sub-period that only some birth times have is marked as possible', async () => {
  expect(await listChangeRows(APPROXIMATE_BIRTH, '1999-10-10')).toContainEqual(
    expect.objectContaining({ title: 'Possibly: Jupiter sub-period ends' }),
  );
});

describe('the lead', () => {
  test('announces an imminent change', async () => {
    expect(await computeLead(TORONTO_BIRTH, '2027-01-09')).toBe('Venus sub-period ends in 4 weeks');
  });

  test('otherwise names the most important factor', async () => {
    expect(await computeLead(TORONTO_BIRTH, '2027-03-01')).toBe(
      'Sun sub-period of the Rahu period',
    );
  });

  test('names no period that depends on the birth time', async () => {
    expect(await computeLead(APPROXIMATE_BIRTH, '2027-01-09')).toBe('Nodal reversal');
  });
});

test.each([
  [-1, null],
  [0, 'today'],
  [1, 'tomorrow'],
  [13, 'in 13 days'],
  [14, 'in 2 weeks'],
  [61, 'in 2 months'],
  [800, null],
])('a countdown of %d days reads %s', (dayCount, expectedText) => {
  expect(describeCountdown(dayCount, locale)).toBe(expectedText);
});
