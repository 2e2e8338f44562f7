import fc from 'fast-check';

import { BODIES } from '@/lib/domain/astrology';
import { openConversation } from '@/lib/features/chat/chat-store';
import { prepareExchange } from '@/lib/features/chat/prepare-exchange';
import { useSettings } from '@/lib/platform/settings/settings-store';
import { saveRecord } from '@/lib/platform/storage/records';
import { locale } from '@/test/support/locale';
import { buildConversation, buildMessage, buildProfile } from '@/test/support/records';
import { TEST_CONNECTION } from '@/test/support/scripted-chat';
import { createTestServices } from '@/test/support/test-services';

async function prepareRequest({ profile = buildProfile(), attachChart = false, messages = [] }) {
  const services = createTestServices();
  const conversation = buildConversation();
  await services.store.write(async (database) => {
    await saveRecord(database, 'profile', profile, null);
    await saveRecord(database, 'conversation', conversation, null);
    for (const [index, message] of messages.entries()) {
      const position = {
        conversationId: conversation.id,
        createdAt: new Date(index).toISOString(),
      };
      await saveRecord(database, 'message', buildMessage({ ...message, ...position }), null);
    }
  });
  await useSettings.setState({ attachChart });
  openConversation(conversation.id);
  const input = { question: { text: 'Hello' }, connection: TEST_CONNECTION, userId: null };
  return (await prepareExchange(services, input)).request;
}

const BARE_REQUEST = {
  conversationId: expect.stringMatching(/^[0-9a-f-]{36}$/),
  text: 'Hello',
  provider: 'Test provider',
  model: 'test-model',
};

describe('privacy over random profiles', () => {
  const profileArbitrary = fc
    .record({
      name: fc.string({ minLength: 1, maxLength: 40 }),
      placeLabel: fc.string(),
      birth: fc.date({
        min: new Date('1800-01-02'),
        max: new Date('2026-01-01'),
        noInvalidDate: true,
      }),
      timeCertainty: fc.constantFrom('exact', 'approximate', 'unknown'),
      tolerance: fc.integer({ min: 5, max: 180 }),
      latitude: fc.integer({ min: -8900, max: 8900 }).map((value) => value / 100),
      longitude: fc.integer({ min: -18_000, max: 18_000 }).map((value) => value / 100),
      timeZoneId: fc.constantFrom('Asia/Kolkata', 'America/New_York', 'Europe/Oslo'),
    })
    .map(({ birth, tolerance, ...fields }) =>
      buildProfile({
        ...fields,
        birthDate: birth.toISOString().slice(0, 10),
        birthTime: fields.timeCertainty === 'unknown' ? null : birth.toISOString().slice(11, 16),
        timeToleranceMin: fields.timeCertainty === 'approximate' ? tolerance : null,
      }),
    );

  const listIndexes = (length) => [...Array(length).keys()];
  const allowedTerms = [
    'At birth',
    'Today’s sky, with houses counted from the birth (ascendant|Moon)',
    'Ascendant and houses: not known',
    ...['ascendant', ...BODIES].map(locale.names.getBodyName),
    ...listIndexes(12).map(locale.names.getSignName),
    ...listIndexes(27).map(locale.names.getNakshatraName),
    ...listIndexes(12).map((index) => locale.names.getHouseName(index + 1)),
    'sign uncertain',
    'house uncertain',
    'nakshatra uncertain',
    'or',
  ];
  const allowedPattern = new RegExp(`\\b(${allowedTerms.join('|')})\\b|[\\s:,()]`, 'g');

  test('with the setting on, the request adds only bodies, signs, houses and nakshatras', () =>
    fc.assert(
      fc.asyncProperty(profileArbitrary, async (profile) => {
        const { chartContext, ...otherFields } = await prepareRequest({
          profile,
          attachChart: true,
        });

        expect(otherFields).toEqual(BARE_REQUEST);
        expect(chartContext.replace(allowedPattern, '')).toBe('');
        expect(chartContext.length).toBeLessThanOrEqual(TEST_CONNECTION.maxLengths.chartContext);
      }),
      { seed: 1, numRuns: 40 },
    ));

  test('with the setting off, the request holds nothing about the profile', () =>
    fc.assert(
      fc.asyncProperty(profileArbitrary, async (profile) => {
        expect(await prepareRequest({ profile, attachChart: false })).toStrictEqual(BARE_REQUEST);
      }),
      { seed: 1, numRuns: 20 },
    ));
});

describe('chart summary', () => {
  const SECTION_INDEXES = { birth: 0, today: 1 };

  async function getSummaryLines(profileFields, section = 'birth') {
    const profile = buildProfile(profileFields);
    const { chartContext } = await prepareRequest({ profile, attachChart: true });
    return chartContext.split('\n\n')[SECTION_INDEXES[section]].split('\n');
  }

  afterEach(() => jest.useRealTimers());

  // The Sun is in Sagittarius until Makar Sankranti, in mid-January. That sign is the 7th from the
  // Gemini ascendant and the 11th from the Aquarius Moon.
  test.each([
    [{}, 'ascendant', '7th house'],
    [{ timeCertainty: 'unknown', birthTime: null }, 'Moon', '11th house'],
    [
      { timeCertainty: 'approximate', timeToleranceMin: 120 },
      'ascendant',
      'house uncertain (8th house, 7th house or 6th house)',
    ],
  ])("with %j, today's houses count from the %s", async (profileFields, origin, house) => {
    jest.useFakeTimers({ now: new Date(2027, 0, 8, 9), advanceTimers: true });

    expect((await getSummaryLines(profileFields, 'today')).slice(0, 2)).toEqual([
      `Today’s sky, with houses counted from the birth ${origin}:`,
      `Sun: Sagittarius, ${house}`,
    ]);
  });

  test('an exact time gives a sign, house and nakshatra', async () => {
    // The Sun is in the last degree of Taurus, one sign before the Gemini ascendant.
    expect(await getSummaryLines({})).toContain('Sun: Taurus, 12th house, Mrigashira');
  });

  test('an approximate time lists every candidate', async () => {
    const lines = await getSummaryLines({ timeCertainty: 'approximate', timeToleranceMin: 120 });

    expect(lines[1]).toContain('Ascendant: sign uncertain (Taurus, Gemini or Cancer)');
  });

  test('an unknown time gives no ascendant and no house', async () => {
    const [, firstLine, ...bodyLines] = await getSummaryLines({
      timeCertainty: 'unknown',
      birthTime: null,
    });

    expect(firstLine).toBe('Ascendant and houses: not known');
    expect(bodyLines.join()).not.toContain('house');
  });
});

describe("a conversation that holds Asha's chart", () => {
  const asha = buildProfile();
  const ravi = buildProfile({ name: 'Ravi', birthDate: '1985-01-01' });
  const conversation = buildConversation({ profileId: asha.id });
  const input = { question: { text: 'Hello' }, connection: TEST_CONNECTION, userId: null };
  const activateProfile = ({ id }) =>
    useSettings.setState({ attachChart: true, activeProfileId: id });

  async function prepareWithProfiles(profiles) {
    const services = createTestServices();
    await services.store.write(async (database) => {
      for (const profile of profiles) await saveRecord(database, 'profile', profile, null);
      await saveRecord(database, 'conversation', conversation, null);
    });
    return prepareExchange(services, input);
  }

  test('is not continued after a switch to Ravi', async () => {
    await activateProfile(asha);
    openConversation(conversation.id);
    await activateProfile(ravi);

    const { request, profile } = await prepareWithProfiles([asha, ravi]);

    expect(request.conversationId).not.toBe(conversation.id);
    expect(profile.id).toBe(ravi.id);
  });

  test("attaches Asha's chart when it is opened while Ravi is active", async () => {
    await activateProfile(ravi);
    openConversation(conversation.id);

    const { request } = await prepareWithProfiles([asha, ravi]);

    expect(request.chartContext).toContain('Sun: Taurus, 12th house, Mrigashira');
  });

  test("attaches no chart when Asha's profile is missing", async () => {
    await activateProfile(ravi);
    openConversation(conversation.id);

    expect((await prepareWithProfiles([ravi])).request).toStrictEqual(BARE_REQUEST);
  });
});

test("a guest's question does not continue a signed-out account's conversation", async () => {
  const services = createTestServices();
  const conversation = buildConversation();
  await services.store.write((database) =>
    saveRecord(database, 'conversation', conversation, 'account'),
  );
  openConversation(conversation.id);
  const input = { question: { text: 'Hello' }, connection: TEST_CONNECTION, userId: null };

  const { request } = await prepareExchange(services, input);

  expect(request.conversationId).not.toBe(conversation.id);
});

describe('history', () => {
  const buildPair = (question, reply) => [
    { role: 'user', text: question },
    { role: 'assistant', text: reply },
  ];

  test('it omits unanswered questions', async () => {
    const pair = buildPair('Question', 'Answer');
    const messages = [{ status: 'stopped' }, ...pair, { status: 'failed' }];

    expect((await prepareRequest({ messages })).history).toEqual(pair);
  });

  test('it does not repeat summaries attached to earlier messages', async () => {
    const [question, reply] = buildPair('Question', 'Answer');
    const messages = [{ ...question, attachedContext: 'Sun: Leo' }, reply];

    expect(await prepareRequest({ messages })).toEqual({
      ...BARE_REQUEST,
      history: [question, reply],
    });
  });

  test('it leaves out a pair with an empty message', async () => {
    const pair = buildPair('Question', 'Answer');

    const { history } = await prepareRequest({ messages: [...pair, ...buildPair('Why?', '')] });

    expect(history).toEqual(pair);
  });

  test('it keeps the newest pairs that fit in 12,000 characters', async () => {
    const pairs = ['1', '2', '3'].map((text) => buildPair(text, 'a'.repeat(5999)));

    const { history } = await prepareRequest({ messages: pairs.flat() });

    expect(history).toEqual(pairs.slice(1).flat());
  });
});
