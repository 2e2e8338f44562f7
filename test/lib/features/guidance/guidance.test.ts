import { practices, topics } from '@/content/en/guidance';
import { getBreathState } from '@/lib/features/guidance/breathing-pace';
import { getFirstPromptIndex } from '@/lib/features/guidance/gratitude-round';
import { GUIDANCE_TOPIC_IDS, PRACTICE_IDS } from '@/lib/features/guidance/guidance-params';

test.each(GUIDANCE_TOPIC_IDS)('%s has at least twelve distinct prompts', (id) => {
  expect(new Set(topics[id].prompts).size).toBeGreaterThanOrEqual(12);
});

test.each([
  ['career', 10],
  ['relationships', 7],
  ['health-habits', 1],
  ['money', 2],
  ['inner-growth', 9],
])('%s leads with house %i', (id, house) => {
  expect(topics[id].houses[0].house).toBe(house);
});

test.each(PRACTICE_IDS)('%s has an introduction', (id) => {
  expect(practices[id].introduction).not.toHaveLength(0);
});

test.each([
  [0, { breathNumber: 1, phase: 'inhale', remainingPhaseSeconds: 4 }],
  [3, { breathNumber: 1, phase: 'inhale', remainingPhaseSeconds: 1 }],
  [4, { breathNumber: 1, phase: 'exhale', remainingPhaseSeconds: 6 }],
  [10, { breathNumber: 2, phase: 'inhale', remainingPhaseSeconds: 4 }],
])('after %i seconds the breath is %j', (elapsedSeconds, expected) => {
  expect(getBreathState(elapsedSeconds)).toEqual(expected);
});

test('gratitude prompts advance by a whole round each day', () => {
  expect(getFirstPromptIndex('2027-01-01') - getFirstPromptIndex('2026-12-31')).toBe(3);
});
