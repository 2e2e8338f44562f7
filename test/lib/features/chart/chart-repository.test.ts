import { DEFAULT_CALCULATION_OPTIONS } from '@/lib/domain/astrology';
import { loadProfileChart } from '@/lib/features/chart/chart-repository';
import * as computation from '@/lib/features/chart/compute-profile-chart';
import { saveRecord } from '@/lib/platform/storage/records';
import { charts, dashas, profiles } from '@/lib/platform/storage/schema';
import { createMemoryStore } from '@/test/support/memory-store';
import { buildProfile } from '@/test/support/records';

const profile = buildProfile({ timeCertainty: 'approximate', timeToleranceMin: 90 });
const computeSpy = jest.spyOn(computation, 'computeProfileChart');
let store;
let firstChart;

function loadChart(profileChanges = {}, optionChanges = {}) {
  return loadProfileChart(
    store,
    { ...profile, ...profileChanges },
    { ...DEFAULT_CALCULATION_OPTIONS, ...optionChanges },
  );
}

beforeEach(async () => {
  store = createMemoryStore();
  await store.write((database) => saveRecord(database, 'profile', profile, null));
  firstChart = await loadChart();
  computeSpy.mockClear();
});

test('a second load returns an equal chart from the stored rows', async () => {
  expect(await loadChart()).toEqual(firstChart);
  expect(computeSpy).not.toHaveBeenCalled();
});

test('a renamed profile keeps its stored chart', async () => {
  expect((await loadChart({ name: 'Mira' })).profile.name).toBe('Mira');
  expect(computeSpy).not.toHaveBeenCalled();
});

test.each([
  [{ birthDate: '1990-06-16' }, {}],
  [{ birthTime: '07:30' }, {}],
  [{ timeToleranceMin: 5 }, {}],
  [{ latitude: 20 }, {}],
  [{ longitude: 80 }, {}],
  [{ timeZoneId: 'Asia/Kathmandu' }, {}],
  [{ offsetOverrideSec: 0 }, {}],
  [{ birthSecond: 45 }, {}],
  [{ possibleOffsetsSec: [19_800, 17_460] }, {}],
  [{}, { ayanamsa: 'raman' }],
  [{}, { node: 'true' }],
  [{}, { dashaYear: 'savana' }],
])(
  'the chart is recomputed for profile %j and options %j',
  async (profileChanges, optionChanges) => {
    await loadChart(profileChanges, optionChanges);
    expect(computeSpy).toHaveBeenCalledTimes(1);
  },
);

test('stored dashas do not survive a change to an unknown time', async () => {
  const changes = { timeCertainty: 'unknown', birthTime: null };
  await loadChart(changes);
  expect((await loadChart(changes)).dashas).toBeNull();
});

test('deleting the profile deletes its chart and dashas', async () => {
  await store.write((database) => database.delete(profiles));
  expect(await store.read((database) => database.select().from(charts))).toEqual([]);
  expect(await store.read((database) => database.select().from(dashas))).toEqual([]);
});

test('the chart is returned when it cannot be stored', async () => {
  jest.spyOn(store, 'write').mockRejectedValue(new Error('database or disk is full'));
  expect((await loadChart({ birthTime: '06:31' })).chartWindow.chart.ascendant.sign).toBe(2);
});
