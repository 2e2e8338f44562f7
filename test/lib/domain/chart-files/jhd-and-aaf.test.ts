import { parseChartFile } from '@/lib/domain/chart-files';
import { createChartFile, readChartFixture } from '@/test/support/chart-files';

describe('.jhd', () => {
  function parseJhd({
    time = '6.30',
    offset = '-5.30',
    longitude = '-77.13',
    latitude = '28.37',
    rest = [],
  }) {
    const lines = [6, 5, 1990, time, offset, longitude, latitude, ...rest];
    return parseChartFile(createChartFile('Dr. A. Rao.JHD', lines.join('\n')));
  }

  test('a file is read as degrees and minutes, with east negative', () => {
    expect(parseChartFile(readChartFixture('Nima Sherpa.jhd')).births).toMatchObject([
      {
        name: 'Nima Sherpa',
        date: '1988-03-24',
        time: '14:20:00',
        offsetSeconds: 20_700,
        latitude: 27.717,
        longitude: 85.321,
        placeLabel: 'Old Town, Nepal',
      },
    ]);
  });

  test.each([
    [{}, { name: 'Dr. A. Rao', date: '1990-06-05' }],
    [{ time: '0.000167' }, { time: '00:00:01' }],
    [{ time: '0.000000' }, { time: '00:00:00' }],
    [{ time: '6.3' }, { time: '06:30:00' }],
    [{ offset: '-4.392667' }, { offsetSeconds: 16_756, contradictsZone: true }],
    [{ offset: '-0.000000' }, { offsetSeconds: 0 }],
    [
      { latitude: '-0.30', longitude: '-0.30' },
      { latitude: -0.5, longitude: 0.5 },
    ],
    [
      { offset: '5.000000', longitude: '99.076000' },
      { offsetSeconds: -18_000, longitude: -99.126667 },
    ],
    [{ rest: Array(11).fill('112.980246') }, { placeLabel: '' }],
    [{ rest: [0, 0, 0, 0, 0, 'Unknown', 'Unknown'] }, { placeLabel: '' }],
  ])('%j gives %j', (lines, expected) => {
    expect(parseJhd(lines).births).toMatchObject([expected]);
  });

  test.each([{ latitude: '' }, { latitude: '28.75' }, { time: 'noon' }])(
    '%j is rejected',
    (lines) => {
      expect(parseJhd(lines)).toMatchObject({ births: [], problems: [{ code: 'jhd' }] });
    },
  );
});

describe('AAF', () => {
  function parseAaf({ date = '5.6.1990', time = '12:00', clock = '1he,0', julianDay = '*' }) {
    const text = `#A93:Meyer,Jo,f,${date},${time},Bonn,D\n#B93:${julianDay},50n44,7e06,${clock}`;
    return parseChartFile(createChartFile('births.aaf', text));
  }

  test('every record of a file is read', () => {
    expect(parseChartFile(readChartFixture('friends.aaf')).births).toMatchObject([
      {
        name: 'Tom Reed',
        date: '2001-07-24',
        time: '00:15:00',
        offsetSeconds: -14_400,
        longitude: -74,
        note: 'From his mother,\nwho checked the clock',
        warnings: [],
      },
      {
        name: 'Asha Rao',
        date: '1990-06-05',
        time: '06:30:45',
        offsetSeconds: 19_800,
        latitude: 28.61,
      },
    ]);
  });

  test.each([
    [{ clock: '1he,w' }, { offsetSeconds: 7200 }],
    [{ clock: '1he00,2' }, { offsetSeconds: 10_800 }],
    [{ clock: '1E,h' }, { offsetSeconds: 5400 }],
    [{ clock: '0e21:48,m' }, { offsetSeconds: 1308 }],
    [{ clock: '*,L' }, { offsetSeconds: 1704 }],
    [{ time: '*' }, { time: null }],
    [{ date: '25.10.1917j' }, { date: '1917-11-07', warnings: ['oldStyle'] }],
    [{ date: '25.10.1917g' }, { date: '1917-10-25' }],
    [{ julianDay: '2448000.5' }, { date: '1990-06-05', warnings: ['julianDay'] }],
  ])('%j gives %j', (fields, expected) => {
    expect(parseAaf(fields).births).toMatchObject([expected]);
  });

  test('a record without #B93 needs its place looked up', () => {
    const file = createChartFile('births.txt', '#A93:Meyer,Jo,f,5.6.1990,12:00,Bonn,*');

    expect(parseChartFile(file).problems).toEqual([
      { code: 'placeOnly', value: 'Bonn', rowNumber: 1, name: 'Jo Meyer' },
    ]);
  });
});
