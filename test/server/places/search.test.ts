import { placeSchema } from '@/lib/contract/places';
import { createHttpBackend } from '@/lib/platform/api-client/http-backend';
import { cases } from '@/test/fixtures/reference/places.json';
import { callApi } from '@/test/support/api-client';
import { startTestServer } from '@/test/support/test-server';

const TOLERANCE_KM = 10;
const KM_PER_DEGREE = 111.2;
// The first run on a PostgreSQL server loads the gazetteer.
const SETUP_TIMEOUT_MS = 600_000;

let server;
beforeAll(async () => (server = await startTestServer({ withGazetteer: true })), SETUP_TIMEOUT_MS);
afterAll(() => server?.close());

const searchPlaces = (query, region = undefined) =>
  createHttpBackend(server.url).searchPlaces(query, { region });
const searchLabels = async (query, region = undefined) =>
  (await searchPlaces(query, region)).map(({ label }) => label);

test.each(cases)(
  'reference: $kind "$query" finds $place',
  async ({ query, lat, lon, zone, top }) => {
    const places = (await searchPlaces(query)).slice(0, top);
    // An upper bound on the distance: a degree of longitude is longest at the equator.
    const match = places.find(
      ({ latitude, longitude }) =>
        Math.hypot(latitude - lat, longitude - lon) * KM_PER_DEGREE <= TOLERANCE_KM,
    );
    expect(match?.timeZoneId).toBe(zone);
  },
);

test.each([
  ['Poona', 'Pune, Maharashtra, India'],
  ['Trivandrum', 'Thiruvananthapuram, Kerala, India'],
  ['Cawnpore', 'Kanpur, Uttar Pradesh, India'],
  ['Peking', 'Beijing, China'],
  ['Mubmai', 'Mumbai, Maharashtra, India'],
  ['Sydeny', 'Sydney, New South Wales, Australia'],
  ['Banglore Karnataka', 'Bengaluru, Karnataka, India'],
  ['Udaipur Rajastan', 'Udaipur, Rajasthan, India'],
  ['Salem Tamilnadu', 'Salem, Tamil Nadu, India'],
  ['Salem MA', 'Salem, Massachusetts, United States'],
  ['Bilaspur H.P.', 'Bilaspur, Himachal Pradesh, India'],
  ['Houston, TX, USA', 'Houston, Texas, United States'],
  ['Kansas City KS', 'Kansas City, Kansas, United States'],
  ['Saint Louis Missouri', 'St. Louis, Missouri, United States'],
  ['Perth Scotland', 'Perth, Scotland, United Kingdom'],
  ['लखनऊ', 'Lucknow, Uttar Pradesh, India'],
  ['पटना बिहार', 'Patna, Bihar, India'],
  ['Malmo', 'Malmö, Skåne, Sweden'],
  ['Tromso', 'Tromsø, Troms, Norway'],
  ['  del', 'Delhi, India'],
  ['Coimb', 'Coimbatore, Tamil Nadu, India'],
  ['New Delhi', 'New Delhi, Delhi, India'],
  ['New Delhi, India', 'New Delhi, Delhi, India'],
  ['NYC', 'New York City, New York, United States'],
  ['Rajasthan', 'Jaipur, Rajasthan, India'],
  ['Saifai', 'Saifai, Etawah, Uttar Pradesh, India'],
  ['Kainakary', 'Kainakary, Alappuzha, Kerala, India'],
  ['Kainakari', 'Kainakary, Alappuzha, Kerala, India'],
  ['Andheri', 'Andheri, Mumbai, Maharashtra, India'],
  ['Andheri West Mumbai', 'Andheri, Mumbai, Maharashtra, India'],
  ['Andheri Sirmaur', 'Andheri, Sirmaur, Himachal Pradesh, India'],
  ['173023 Andheri', 'Andheri, Sirmaur, Himachal Pradesh, India'],
  ['Village Andheri, Distt. Sirmaur, PIN 173023', 'Andheri, Sirmaur, Himachal Pradesh, India'],
  ['206130', 'Saifai, Etawah, Uttar Pradesh, India'],
  ['२०६ १३०', 'Saifai, Etawah, Uttar Pradesh, India'],
  ['मलिहाबाद', 'Malihabad, Uttar Pradesh, India'],
  ['सैफई इटावा', 'Saifai, Etawah, Uttar Pradesh, India'],
  ['Raipur, Madhya Pradesh', 'Raipur, Chhattisgarh, India'],
  ['Ranchi Bihar', 'Ranchi, Jharkhand, India'],
  ['Lahore, India', 'Lahore, Punjab, Pakistan'],
  ['Takeshiken', 'Takeshiken, Xinjiang, China'],
  ['Dunhuang', 'Dunhuang, Gansu, China'],
  ['Lilavati Hospital, Bombay, Maharashtra', 'Mumbai, Maharashtra, India'],
])('"%s" ranks %s first', async (query, expectedLabel) => {
  expect((await searchLabels(query))[0]).toBe(expectedLabel);
});

test.each([
  ['Port Blare', 'Port Blair, Andaman and Nicobar, India'],
  ['Port Blare Andaman', 'Port Blair, Andaman and Nicobar, India'],
  ['New Dehli', 'New Delhi, Delhi, India'],
  ['Rae Bareilly', 'Raebareli, Uttar Pradesh, India'],
  ['San Deigo', 'San Diego, California, United States'],
  ['Salt Lake Sity', 'Salt Lake City, Utah, United States'],
])('the misspelled name of several words "%s" ranks %s first', async (query, expectedLabel) => {
  expect((await searchLabels(query))[0]).toBe(expectedLabel);
});

test('an exact name before "City" outranks a city that is two edits away', async () => {
  expect((await searchLabels('Jetpur City', 'IN'))[0]).toBe('Jetpur, Rajkot, Gujarat, India');
});

test('a result has only the documented fields', async () => {
  const { body } = await callApi(server, 'GET /places?q=Mubmai');

  expect(Object.keys(body[0]).sort()).toEqual(Object.keys(placeSchema.entries).sort());
});

test.each([
  ['Saifai', false],
  ['मलिहाबाद लखनऊ', false],
  ['Raipur, Madhya Pradesh', false],
  ['Mubmai', true],
  ['Lahore, India', true],
  ['Lilavati Hospital, Bombay', true],
])('the first result of "%s" has isGuess %s', async (query, isGuess) => {
  expect((await searchPlaces(query))[0]).toMatchObject({ isGuess });
});

test('a village is not followed by foreign towns of a similar name', async () => {
  const labels = await searchLabels('Saifai');
  expect(labels.filter((label) => !label.endsWith('India'))).toEqual([]);
});

test('a match on one village does not hide another that the postal data spells differently', async () => {
  const places = await searchPlaces('Saiphai');
  expect(places[0]).toMatchObject({ label: expect.stringContaining('Mizoram'), isGuess: false });
  expect(places[1]).toMatchObject({ label: 'Saifai, Etawah, Uttar Pradesh, India', isGuess: true });
});

test('a misspelled city is guessed beside a village whose name starts alike', async () => {
  const guesses = (await searchPlaces('Jaipr')).filter(({ isGuess }) => isGuess);
  expect(guesses[0].label).toBe('Jaipur, Rajasthan, India');
});

test('a postal locality is approximate, and names its nearest town', async () => {
  expect((await searchPlaces('Kainakary'))[0]).toMatchObject({
    isPositionApproximate: true,
    nearestTown: { name: expect.any(String), distanceKm: expect.any(Number) },
  });
});

test('a postal locality that is a known town gives only the town', async () => {
  expect(await searchPlaces('Malihabad 226102')).toMatchObject([
    { label: 'Malihabad, Uttar Pradesh, India', isPositionApproximate: false },
  ]);
});

test.each([
  ['Hyderabad', 'PK', /Pakistan$/],
  ['Saifi', 'IN', /India$/],
  ['Saifi', 'JP', /Japan$/],
  ['Delhi', 'US', /India$/],
])('"%s" from region %s ranks %s first', async (query, region, expectedPattern) => {
  expect((await searchLabels(query, region))[0]).toMatch(expectedPattern);
});

test.each([
  ['Meilu Guangdong', 'Asia/Shanghai'],
  ['Hue Vietnam', 'Asia/Ho_Chi_Minh'],
  ['Urumqi', 'Asia/Urumqi'],
  ['Coyhaique', 'America/Coyhaique'],
  ['Moyale Kenya', 'Africa/Nairobi'],
  ['La Aguada Falcon', 'America/Caracas'],
])('"%s" has the zone %s', async (query, timeZoneId) => {
  expect((await searchPlaces(query))[0]).toMatchObject({ timeZoneId });
});

test('no town west of 100°E is labelled Heilongjiang', async () => {
  const { rows } = await server.pool.query(
    `SELECT label FROM places WHERE longitude < 100 AND label LIKE '%Heilongjiang%'`,
  );
  expect(rows).toEqual([]);
});

test('a district that no town is named after gives its towns', async () => {
  expect(await searchLabels('Sirmaur')).toContain('Nahan, Himachal Pradesh, India');
});

test('towns of one name in one state are told apart by district', async () => {
  const labels = await searchLabels('Rampur Uttar Pradesh');
  expect(labels.length).toBeGreaterThan(1);
  expect(labels).toContainEqual(expect.stringContaining('Saharanpur'));
});

test('an Indian state ranks its towns above a foreign town of its name', async () => {
  expect((await searchLabels('Goa'))[0]).toMatch(/, Goa, India$/);
});

test('the start of a state’s name does not match its towns', async () => {
  expect(await searchLabels('Maha')).not.toContain('Pune, Maharashtra, India');
});

test('an airport code does not match its city', async () => {
  expect(await searchLabels('Goa')).not.toContain('Genoa, Liguria, Italy');
});

test('a region whose fourth character is a surrogate pair is searched', async () => {
  expect((await searchLabels('Tokyo 東京都𠮷田'))[0]).toBe('Tokyo, Japan');
});

test('a common name returns ten results', async () => {
  expect(await searchPlaces('Springfield')).toHaveLength(10);
});

test.each(['', 'a', '%%', '__', 'qqqqxxxxzzzz', '999999', 'क्ष'.repeat(33)])(
  '"%s" matches nothing',
  async (query) => {
    expect(await searchPlaces(query)).toEqual([]);
  },
);
