import * as astrology from '@/lib/domain/astrology';
import * as calendar from '@/lib/domain/calendar';
import * as chartFiles from '@/lib/domain/chart-files';
import * as readings from '@/lib/domain/readings';
import * as zones from '@/lib/domain/zones';

test.each([
  {
    folder: 'astrology',
    exported: astrology,
    names: [
      'castChart',
      'castChartWindow',
      'computeAshtakavargaPoints',
      'computeDashaPeriods',
      'computeDayAlmanac',
      'computePlacidusCusps',
      'computeShadbala',
      'findBoundaryCrossings',
      'findSkyEvents',
      'findSolarReturn',
      'getDivisionalSign',
    ],
  },
  {
    folder: 'calendar',
    exported: calendar,
    names: ['findEclipses', 'findMuhurtaDays', 'listObservances'],
  },
  { folder: 'chart-files', exported: chartFiles, names: ['parseChartFile'] },
  {
    folder: 'readings',
    exported: readings,
    names: ['composeReading', 'listPersonalFactors', 'loadHoroscopeContent'],
  },
  {
    folder: 'zones',
    exported: zones,
    names: ['findNearbyZones', 'listOffsetChoices', 'listUtcOffsets'],
  },
])('lib/domain/$folder exports its public functions', ({ exported, names }) => {
  expect(Object.keys(exported)).toEqual(expect.arrayContaining(names));
});
