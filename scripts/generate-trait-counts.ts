import { writeFileSync } from 'node:fs';

import {
  BODIES,
  castChart,
  getPanchangaLimbs,
  type Body,
  type Chart,
} from '@/lib/domain/astrology';
import { listTraits } from '@/lib/domain/readings/portrait/traits';

const OUTPUT_PATH = 'lib/domain/readings/portrait/trait-counts.json';

/** The Learn article `chart-portrait` states these values and the number of cities. */
const SAMPLE = { total: 100_000, firstYear: 1930, lastYear: 2029 };

/** How long each sign takes to rise depends on the latitude, so the sample spans several. */
const CITIES = [
  { name: 'London', latitude: 51.51, longitude: -0.13 },
  { name: 'New York', latitude: 40.71, longitude: -74.01 },
  { name: 'Shanghai', latitude: 31.23, longitude: 121.47 },
  { name: 'Delhi', latitude: 28.61, longitude: 77.21 },
  { name: 'Mexico City', latitude: 19.43, longitude: -99.13 },
  { name: 'Chennai', latitude: 13.08, longitude: 80.27 },
  { name: 'Lagos', latitude: 6.52, longitude: 3.38 },
  { name: 'São Paulo', latitude: -23.55, longitude: -46.63 },
];

function castSampleCharts(): Chart[] {
  const start = Date.UTC(SAMPLE.firstYear, 0);
  const interval = (Date.UTC(SAMPLE.lastYear + 1, 0) - start) / SAMPLE.total;
  return Array.from({ length: SAMPLE.total }, (_, index) =>
    castChart({ ...CITIES[index % CITIES.length], instant: new Date(start + index * interval) }),
  );
}

/** Keyed by a body's complete list of traits, joined with spaces. */
function countCombinations(charts: Chart[], body: Body): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const chart of charts) {
    const combination = listTraits(chart, getPanchangaLimbs(chart).tithi, body).join(' ');
    counts[combination] = (counts[combination] ?? 0) + 1;
  }
  return Object.fromEntries(Object.entries(counts).sort());
}

const charts = castSampleCharts();
const counts = Object.fromEntries(BODIES.map((body) => [body, countCombinations(charts, body)]));
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ sample: SAMPLE, counts }, null, 2)}\n`);
