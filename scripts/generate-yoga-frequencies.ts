import { writeFileSync } from 'node:fs';

import { castChartWindow } from '@/lib/domain/astrology';
import { resolveYogas, YOGA_IDS } from '@/lib/domain/astrology/classical/yogas';
import { getInstantAtFraction } from '@/lib/domain/time/time-span';

const OUTPUT_PATH = 'lib/domain/astrology/data/yoga-frequencies.json';
/** A step of 0.73 days, which spreads the births evenly over the hours of the day. */
const SAMPLE = { chartCount: 100_000, firstYear: 1900, lastYear: 2099 };
const UJJAIN = { latitude: 23.18, longitude: 75.78 };

const span = {
  from: new Date(Date.UTC(SAMPLE.firstYear, 0)),
  to: new Date(Date.UTC(SAMPLE.lastYear + 1, 0)),
};
const counts = Object.fromEntries(YOGA_IDS.map((id) => [id, { formed: 0, cancelled: 0 }]));
for (let index = 0; index < SAMPLE.chartCount; index++) {
  const instant = getInstantAtFraction(span, index / SAMPLE.chartCount);
  const birth = { ...UJJAIN, instant, from: instant, to: instant, hasBirthTime: true };
  for (const { id, status } of resolveYogas(castChartWindow(birth))) {
    if (status === 'formed' || status === 'cancelled') counts[id][status]++;
  }
}
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ ...SAMPLE, counts })}\n`);
