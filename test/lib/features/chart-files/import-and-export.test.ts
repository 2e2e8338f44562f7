import { randomUUID } from 'node:crypto';

import Papa from 'papaparse';
import * as v from 'valibot';

import { profileSchema } from '@/lib/contract/records';
import { buildCsvExport, buildJhdExport } from '@/lib/features/chart-files/export-files';
import { importBirths } from '@/lib/features/chart-files/import-births';
import { previewChartImport } from '@/lib/features/chart-files/preview-import';
import { resolveBirthWindow } from '@/lib/features/chart/birth-window';
import { selectAllProfiles } from '@/lib/features/profiles/profile-repository';
import { createChartFile, generateBirthCsv, readChartFixture } from '@/test/support/chart-files';
import { createMemoryStore } from '@/test/support/memory-store';
import { buildProfile } from '@/test/support/records';

// They hold seven births, of which Tom Reed's occurs twice.
const FIXTURES = ['family.csv', 'friends.aaf', 'Nima Sherpa.jhd'].map(readChartFixture);
const UT_FILE = createChartFile(
  'a.csv',
  'name,date,time,lat,lon,tz\nA,1990-06-15,06:30,28.6,77.2,0',
);
let store;

const readProfiles = () => store.read((database) => selectAllProfiles(database, null));
const previewFiles = (files) =>
  previewChartImport(store, { files, options: {}, userId: null, onProgress() {} });

async function importFiles(files, { offsetSource = 'file', createId = randomUUID } = {}) {
  const { entries } = await previewFiles(files);
  const births = entries.filter(({ status }) => status !== 'problem').map(({ result }) => result);
  return importBirths({ store, createId }, { births, offsetSource, userId: null, onProgress() {} });
}

async function importExport({ fileName, bytes }) {
  await importFiles([{ name: fileName, bytes }]);
  return readProfiles();
}

beforeEach(() => {
  store = createMemoryStore();
});

describe('import', () => {
  test('a preview writes nothing', async () => {
    await previewFiles(FIXTURES);

    expect(await readProfiles()).toEqual([]);
  });

  test('every imported profile is valid for sync', async () => {
    await importFiles(FIXTURES);

    expect((await readProfiles()).map((profile) => v.parse(profileSchema, profile))).toHaveLength(
      6,
    );
  });

  test('a file that is picked twice is imported once', async () => {
    expect(await importFiles([UT_FILE, UT_FILE])).toBe(1);
  });

  test.each(['file', 'zone'])(
    'a second import adds nothing after one with the offset of the %s',
    async (offsetSource) => {
      await importFiles([...FIXTURES, UT_FILE], { offsetSource });

      expect(await importFiles([...FIXTURES, UT_FILE])).toBe(0);
    },
  );

  test.each([
    ['file', '1990-06-15T06:30:00Z'],
    ['zone', '1990-06-15T01:00:00Z'],
  ])('the offset of the %s gives the instant %s', async (offsetSource, instant) => {
    await importFiles([UT_FILE], { offsetSource });

    const [profile] = await readProfiles();
    expect((await resolveBirthWindow(profile)).birth.instant).toEqual(new Date(instant));
  });

  test('a failure in a later batch adds nothing', async () => {
    const ids = Array.from({ length: 299 }, () => randomUUID());
    ids.push(ids[0]);
    const files = [createChartFile('a.csv', generateBirthCsv(300))];

    await expect(importFiles(files, { createId: () => ids.shift() })).rejects.toThrow();
    expect(await readProfiles()).toEqual([]);
  });
});

const BOMBAY = { birthDate: '1950-03-01', latitude: 18.96, longitude: 72.83 };
const NEW_YORK = {
  latitude: 40.7128,
  longitude: -74.006,
  timeZoneId: 'America/New_York',
  birthDate: '2021-11-07',
  utcOffsetMin: -300,
};

describe.each([
  ['CSV', (profile) => buildCsvExport([profile])],
  ['.jhd', buildJhdExport],
])('a %s export', (_, buildExport) => {
  test.each([
    ['seconds', { birthTime: '23:59', birthSecond: 59 }],
    ['a birth at midnight', { birthTime: '00:00' }],
    ['an approximate time', { timeCertainty: 'approximate', timeToleranceMin: 45 }],
    [
      'an unknown time on a 25-hour day',
      { ...NEW_YORK, timeCertainty: 'unknown', birthTime: null },
    ],
    ['a repeated hour', { ...NEW_YORK, birthTime: '01:30', offsetOverrideSec: -18_000 }],
    ['local mean time', { birthDate: '1850-01-02', utcOffsetMin: 309 }],
    ['a fixed offset with the opposite sign', { offsetOverrideSec: -19_800, utcOffsetMin: -330 }],
    ['an unsure offset', { ...BOMBAY, possibleOffsetsSec: [19_800, 17_460] }],
    ['an approximate position', { isPositionApproximate: true }],
    [
      'a birth at sea',
      { latitude: -0.5, longitude: -20.25, timeZoneId: 'Etc/GMT+1', utcOffsetMin: -60 },
    ],
  ])('keeps the chart of %s', async (_, fields) => {
    const profile = buildProfile(fields);

    const [imported] = await importExport(await buildExport(profile));

    expect(imported).toMatchObject({ name: 'Asha', placeLabel: 'Delhi', ...fields });
    expect(await resolveBirthWindow(imported)).toEqual(await resolveBirthWindow(profile));
  });
});

describe('the text of a CSV export', () => {
  const CONVERTIBLE_TEXTS = ['=1+1', '+91', '-5', '@home', '007', '1-2', 'TRUE', 'May 5'];

  test.each(CONVERTIBLE_TEXTS)('%s is marked as text', async (name) => {
    const { bytes } = await buildCsvExport([buildProfile({ name })]);

    expect(Papa.parse(Buffer.from(bytes).toString()).data[1].slice(0, 3)).toEqual([
      `'${name}`,
      "'1990-06-15",
      "'06:30:00",
    ]);
  });

  test.each([...CONVERTIBLE_TEXTS, "'t Hooft", '="x"', 'Rao, "Asha"; आशा', 'None'])(
    '%s is imported unchanged',
    async (text) => {
      const fields = { name: text, groupName: text, placeLabel: text, note: `${text}\n${text}` };

      expect(await importExport(await buildCsvExport([buildProfile(fields)]))).toMatchObject([
        fields,
      ]);
    },
  );
});

test('a .jhd export has the format’s seven lines first', async () => {
  const { bytes } = await buildJhdExport(buildProfile({ birthSecond: 45 }));

  expect(Buffer.from(bytes).toString().split('\r\n', 7).join(' ')).toBe(
    '6 15 1990 6.307500 -5.300000 -77.126000 28.366000',
  );
});

test('a name cannot put a path into the file name', async () => {
  expect((await buildJhdExport(buildProfile({ name: '../Ravi s/o Hari' }))).fileName).toBe(
    '--Ravi s-o Hari.jhd',
  );
});
