import { describeYogaEvidence } from '@/lib/features/analysis/yogas/describe-placement';
import { locale } from '@/test/support/locale';

test('a ruler’s line gives its house and its link', () => {
  const note = { kind: 'exchange', other: 'mars' };
  const evidence = {
    placements: [{ planet: 'venus', sign: 0, ruledHouse: 7, note }],
    cancellations: [],
  };
  expect(describeYogaEvidence(evidence, locale)).toBe(
    'Venus, ruler of the 7th, in Aries (exchanges signs with Mars)',
  );
});

test('cancellations follow the placements', () => {
  const moon = { planet: 'moon', sign: 1 };
  const cancellations = [{ ...moon, position: { house: 4, origin: 'ascendant' } }];
  expect(describeYogaEvidence({ placements: [moon], cancellations }, locale)).toBe(
    'Moon in Taurus\nCancelled by Moon in Taurus, 4th house',
  );
});
