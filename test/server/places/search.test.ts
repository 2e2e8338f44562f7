import { createHttpBackend } from '@/lib/platform/api-client/http-backend';
import { cases } from '@/test/fixtures/reference/places.json';
import { startTestServer } from '@/test/support/test-server';

const TOLERANCE_KM = 10;
const KM_PER_DEGREE = 111.2;
// The first run on a PostgreSQL server loads the gazetteer.
const SETUP_TIMEOUT_MS = 300_000;

let server;
beforeAll(async () => (server = await startTestServer({ withGazetteer: true })), SETUP_TIMEOUT_MS);
afterAll(() => server?.close());

const searchPlaces = (query) => createHttpBackend(server.url).searchPlaces(query);
const searchLabels = async (query) => (await searchPlaces(query)).map(({ label }) => label);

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
  ['Jaipr', 'Jaipur, Rajasthan, India'],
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
  ['Andheri Mumbai', 'Mumbai, Maharashtra, India'],
  ['Lilavati Hospital, Bombay, Maharashtra', 'Mumbai, Maharashtra, India'],
])('"%s" ranks %s first', async (query, expectedLabel) => {
  expect((await searchLabels(query))[0]).toBe(expectedLabel);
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

test('a common name returns ten results', async () => {
  expect(await searchPlaces('Springfield')).toHaveLength(10);
});

test.each(['', 'a', '%%', '__', 'qqqqxxxxzzzz'])('"%s" matches nothing', async (query) => {
  expect(await searchPlaces(query)).toEqual([]);
});
