import * as v from 'valibot';

import { coerceToNumber, createIntegerSchema } from '@/lib/contract/formats';

export const GUIDANCE_TOPIC_IDS = [
  'career',
  'relationships',
  'health-habits',
  'money',
  'inner-growth',
] as const;
export type GuidanceTopicId = (typeof GUIDANCE_TOPIC_IDS)[number];

export const PRACTICE_IDS = ['breathing', 'gratitude', 'mantra'] as const;
export type PracticeId = (typeof PRACTICE_IDS)[number];

/** Counts from 1. Saved items store it, so add new prompts at the end of their list. */
const promptNumberSchema = v.optional(coerceToNumber(createIntegerSchema(1)));

export const topicParamsSchema = v.object({
  topic: v.picklist(GUIDANCE_TOPIC_IDS),
  prompt: promptNumberSchema,
});

export const practiceParamsSchema = v.object({
  id: v.picklist(PRACTICE_IDS),
  prompt: promptNumberSchema,
});
