import { randomUUID } from 'node:crypto';

const TIMESTAMP = '2027-01-01T00:00:00.000Z';

/** Born 1990-06-15 06:30 in Delhi: Gemini ascendant, Sun in Taurus, Moon in Aquarius. */
export function buildProfile(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Asha',
    birthDate: '1990-06-15',
    birthTime: '06:30',
    timeCertainty: 'exact',
    timeToleranceMin: null,
    placeLabel: 'Delhi',
    latitude: 28.61,
    longitude: 77.21,
    timeZoneId: 'Asia/Kolkata',
    utcOffsetMin: 330,
    birthSecond: null,
    isPositionApproximate: null,
    offsetOverrideSec: null,
    possibleOffsetsSec: null,
    placeSource: 'manual',
    groupName: null,
    note: null,
    markedAsMeAt: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildConversation(overrides = {}) {
  return {
    id: randomUUID(),
    profileId: null,
    title: 'About the Moon',
    provider: 'Test provider',
    model: 'test-model',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildMessage(overrides = {}) {
  return {
    id: randomUUID(),
    conversationId: randomUUID(),
    role: 'user',
    text: 'What is a nakshatra?',
    status: 'complete',
    attachedContext: null,
    truncated: false,
    provider: null,
    model: null,
    isReported: null,
    failureReason: null,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildSavedItem(overrides = {}) {
  const id = randomUUID();
  return {
    id,
    sourceType: 'guidance',
    refId: `/guidance/career?prompt=${id}`,
    title: 'Career',
    text: 'Which task made the hours pass quickly?',
    incompleteReason: null,
    savedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildAnswer(overrides = {}) {
  return {
    id: randomUUID(),
    refId: '/guidance/career?prompt=1',
    title: 'Career, prompt 1',
    question: 'Which task made the hours pass quickly?',
    text: 'Repairing the old radio.',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildLifeEvent(overrides = {}) {
  return {
    id: randomUUID(),
    profileId: null,
    date: '2015-03-12',
    title: 'Moved to Pune',
    text: '',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildBirthday(profileId) {
  return { id: randomUUID(), profileId, createdAt: TIMESTAMP };
}

/** The Ashtami of Pitru Paksha, which Delhi keeps on 2026-10-03 and 2027-09-23. */
export function buildAnniversary(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Dadaji',
    occasion: 'shraddha',
    origin: { kind: 'lunar', reckoning: 'purnimanta', month: 6, isAdhika: false, tithi: 23 },
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}
