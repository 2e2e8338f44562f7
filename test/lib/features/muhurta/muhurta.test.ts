import { assessDays, createPersonalRules, listMuhurtaRules } from '@/lib/domain/calendar';
import { splitDate } from '@/lib/domain/input/date-input';
import {
  createRuleVerdict,
  describeRejection,
  describeUncertainty,
  describeWindows,
} from '@/lib/features/muhurta/muhurta-text';
import { describeRule } from '@/lib/features/muhurta/rule-text';
import { parseSearchRange, resolveSearchRange } from '@/lib/features/muhurta/search-range';
import { DELHI_CONTEXT as context } from '@/test/support/calendar-context';

function assessDate(date, rules) {
  return assessDays({ from: date, to: date }, rules, context.calendar)[0];
}

function findRule(purpose, id) {
  return listMuhurtaRules(purpose).find((rule) => rule.id === id);
}

test.each([
  ['2026-08-20', 'In Chaturmas'],
  ['2026-04-01', 'In Kharmas'],
  ['2026-06-01', 'In an adhika month'],
  ['2026-01-20', 'Venus is too near the Sun'],
])('%s is rejected for a marriage: %s', (date, expectedReason) => {
  const rules = listMuhurtaRules('marriage');

  expect(describeRejection(assessDate(date, rules), rules, context)).toBe(expectedReason);
});

test.each([
  ['work', 'tithi', 'Not Chaturthi, Navami, Chaturdashi or Amavasya.'],
  ['housewarming', 'weekday', 'Not Sunday or Tuesday.'],
  ['travel', 'karana', 'Not Vishti.'],
  ['marriage', 'pada', 'Not Magha pada 1, Mula pada 1 or Revati pada 4.'],
])('the %s rule "%s" reads "%s"', (purpose, id, expectedText) => {
  expect(describeRule(findRule(purpose, id), context)).toBe(expectedText);
});

test('a window from sunrise to sunrise names both dates', () => {
  expect(describeWindows(assessDate('2026-11-25', []), context)).toMatch(/25\sNov.+26\sNov/);
});

test('a verdict gives the hours that a rule excludes', () => {
  const rule = findRule('work', 'tithi');

  expect(createRuleVerdict(rule, assessDate('2024-11-01', [rule]), context)).toMatchObject({
    status: 'partly',
    details: ['Shukla Pratipada', expect.stringMatching(/^Amavasya: rules out 06:3.+18:17$/)],
  });
});

test('a day that suits only one possible birth sign names the person', () => {
  // The Moon was in Libra: the seventh sign from Aries, and the eighth from Pisces.
  const [, rule] = createPersonalRules('Dev', { nakshatra: [26, 0], moonSign: [11, 0] });

  expect(describeUncertainty(assessDate('2024-11-01', [rule]), [rule], context.locale)).toBe(
    'Depends on the exact birth time of Dev',
  );
});

test.each([
  ['2027-01-01', { range: { from: '2027-01-01', to: '2027-01-01' } }],
  ['2029-12-31', { range: { from: '2027-01-01', to: '2029-12-31' } }],
  ['2030-01-01', { field: 'to', message: 'Search at most 3 years at a time.' }],
  ['2026-12-31', { field: 'to', message: 'The last day is before the first.' }],
])('a range from 2027-01-01 to %s gives %j', (to, expected) => {
  expect(
    parseSearchRange({ from: splitDate('2027-01-01'), to: splitDate(to) }, context.locale),
  ).toEqual(expected);
});

describe('the remembered range', () => {
  const selectedOn = '2027-01-09';

  test('starts today if it is a preset', () => {
    const threeMonths = { from: '2027-01-09', to: '2027-04-08', selectedOn };

    expect(resolveSearchRange(threeMonths, '2027-02-01')).toEqual({
      from: '2027-02-01',
      to: '2027-04-30',
    });
  });

  test('stays as typed until its last day', () => {
    const range = { from: '2027-04-01', to: '2027-04-30' };

    expect(resolveSearchRange({ ...range, selectedOn }, '2027-04-30')).toEqual(range);
  });

  test('becomes the next six months after its last day', () => {
    const april = { from: '2027-04-01', to: '2027-04-30', selectedOn };

    expect(resolveSearchRange(april, '2027-05-01')).toEqual({
      from: '2027-05-01',
      to: '2027-10-31',
    });
  });

  test('can lie in the past on the day of its selection', () => {
    const range = { from: '2015-11-01', to: '2015-12-31' };

    expect(resolveSearchRange({ ...range, selectedOn }, selectedOn)).toEqual(range);
  });
});
