import { BODIES, getHouse, NAKSHATRA_IDS, SIGN_IDS } from '@/lib/domain/astrology';
import { findKootaException } from '@/lib/domain/astrology/classical/koota-exceptions';
import { getMoonTraits } from '@/lib/domain/astrology/classical/kootas';
import {
  addPartnerException,
  getMangalStatus,
} from '@/lib/domain/astrology/classical/mangal-exceptions';

function getMoon([nakshatraId, pada]) {
  return getMoonTraits(((4 * NAKSHATRA_IDS.indexOf(nakshatraId) + pada - 0.5) * 360) / 108);
}

/** Bodies that `signIds` omits are in Gemini. */
function buildChart(signIds) {
  const getSign = (point) => SIGN_IDS.indexOf(signIds[point] ?? 'gemini');
  return {
    ascendant: { sign: getSign('ascendant') },
    bodies: BODIES.map((body) => ({
      body,
      sign: getSign(body),
      house: getHouse(getSign(body), getSign('ascendant')),
    })),
  };
}

test.each([
  ['nadi', ['krittika', 2], ['rohini', 1], 'differentNakshatras'],
  ['nadi', ['krittika', 1], ['krittika', 2], 'differentSigns'],
  ['nadi', ['ashwini', 1], ['ashwini', 2], 'differentPadas'],
  ['nadi', ['ardra', 1], ['hasta', 1], 'sameRuler'],
  ['nadi', ['ashwini', 1], ['mula', 1], 'friendlyRulers'],
  ['nadi', ['ashwini', 1], ['ashwini', 1], null],
  ['nadi', ['ardra', 1], ['mula', 1], null],
  // Different nadis score 8.
  ['nadi', ['ashwini', 1], ['bharani', 1], null],
  ['bhakoot', ['ashwini', 1], ['anuradha', 1], 'sameRuler'],
  ['bhakoot', ['rohini', 1], ['hasta', 1], 'friendlyRulers'],
  // The Moon counts Mercury as a friend, but Mercury counts the Moon as an enemy.
  ['bhakoot', ['ardra', 1], ['pushya', 1], null],
])('%s of %j and %j has the exception %s', (id, bride, groom, expected) => {
  expect(findKootaException(id, { bride: getMoon(bride), groom: getMoon(groom) })).toBe(expected);
});

test.each([
  [{ ascendant: 'aries', mars: 'libra' }, []],
  [{ ascendant: 'leo', mars: 'aquarius' }, ['leoOrAquarius']],
  [{ ascendant: 'aries', mars: 'libra', jupiter: 'libra' }, ['withJupiter']],
  [{ ascendant: 'aries', mars: 'libra', moon: 'libra' }, ['withMoon']],
  [{ ascendant: 'aries', mars: 'libra', jupiter: 'aries' }, ['jupiterRising']],
  [{ ascendant: 'aries', mars: 'libra', venus: 'aries' }, ['venusRising']],
  [{ ascendant: 'taurus', mars: 'sagittarius' }, ['signOfHouse']],
])('Mangal with %j has the exceptions %j', (signIds, exceptions) => {
  expect(getMangalStatus(buildChart(signIds), true)).toEqual({ isPresent: true, exceptions });
});

test('without a birth time, Mangal is not counted from the ascendant', () => {
  expect(getMangalStatus(buildChart({ ascendant: 'aries', mars: 'libra' }), false).isPresent).toBe(
    false,
  );
});

test('without a birth time, a rising Venus is no exception', () => {
  const chart = buildChart({ ascendant: 'aries', mars: 'cancer', venus: 'aries' });

  expect(getMangalStatus(chart, false)).toEqual({ isPresent: true, exceptions: [] });
});

test.each([
  [true, ['bothPartners']],
  [false, []],
])('a partner whose Mangal is %s adds the exceptions %j', (isPresent, expected) => {
  expect(
    addPartnerException({ isPresent: true, exceptions: [] }, { isPresent, exceptions: [] })
      .exceptions,
  ).toEqual(expected);
});
