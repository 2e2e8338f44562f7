import { castChart, getPlacement } from '@/lib/domain/astrology';
import { computeArudhas } from '@/lib/domain/astrology/classical/arudhas';
import {
  assignKarakas,
  rankByDegree,
  resolveDegreeRanking,
} from '@/lib/domain/astrology/classical/karakas';
import { selectSignLord } from '@/lib/domain/astrology/classical/co-lords';
import cusps from '@/test/fixtures/reference/cusps.json';
import examples from '@/test/fixtures/reference/worked-examples.json';
import { castWindow, getValueAt, listBirthsInWindow } from '@/test/support/window-sampling';

const [SCORPIO, AQUARIUS] = [7, 10];
/** No reference case is decided by degree. */
const RANKING = ['sun', 'moon', 'mars', 'mercury', 'jupiter', 'venus', 'saturn', 'rahu'];

/** Null stands for a value that the source does not give. */
function allowAnyForNull(values) {
  return values.map((value) => value ?? expect.anything());
}

test.each(examples.karakas)('the karakas agree with $source', ({ longitudes, expected }) => {
  const [[scheme, bodies]] = Object.entries(expected);

  const karakas = assignKarakas(
    rankByDegree((body) => longitudes[body]),
    scheme,
  );

  expect(karakas.map(({ body }) => body)).toEqual(allowAnyForNull(bodies));
});

test.each(cusps.cases.slice(0, 10))('the ranking holds through the day around $utc', (birth) => {
  const options = { ayanamsa: 'lahiri', node: 'true' };
  const chartWindow = castWindow(birth, 720, options);

  const ranking = resolveDegreeRanking(chartWindow);

  for (const input of listBirthsInWindow(chartWindow, 144)) {
    const chart = castChart(input, options);
    const expected = rankByDegree((body) => getPlacement(chart, body).longitude);
    expect(getValueAt(ranking, input.instant)).toEqual(expected);
  }
});

test.each(examples.arudhas.filter(({ expected }) => expected.padas))(
  'the arudha padas agree with $source',
  ({ ascendantSign, signs, expected }) => {
    const arudhas = computeArudhas({ ...signs, ascendant: ascendantSign }, RANKING);

    expect(arudhas.map(({ sign }) => sign)).toEqual(allowAnyForNull(expected.padas));
  },
);

test.each(examples.arudhas.filter(({ expected }) => expected.scorpioLord))(
  'the stronger co-lords agree with $source',
  ({ signs, expected }) => {
    const lords = [SCORPIO, AQUARIUS].map((sign) => selectSignLord(sign, signs, RANKING).lord);

    expect(lords).toEqual([expected.scorpioLord, expected.aquariusLord]);
  },
);

test.each([
  ['exaltation', { mars: 5, ketu: 8, rahu: 2 }, 'ketu'],
  ['modality', { mars: 3, ketu: 5, rahu: 11 }, 'ketu'],
  ['degree', { mars: 2, ketu: 5, rahu: 11 }, 'mars'],
])('%s decides between two lone, unsupported lords of Scorpio', (criterion, lordSigns, lord) => {
  const signs = { sun: 0, moon: 0, mercury: 0, jupiter: 0, venus: 0, saturn: 0, ...lordSigns };

  expect(selectSignLord(SCORPIO, signs, RANKING)).toMatchObject({ lord, contest: { criterion } });
});
