import { z } from 'zod';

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
const promptNumberSchema = z.coerce.number().int().min(1).optional();

export const topicParamsSchema = z.object({
  topic: z.enum(GUIDANCE_TOPIC_IDS),
  prompt: promptNumberSchema,
});

export const practiceParamsSchema = z.object({
  id: z.enum(PRACTICE_IDS),
  prompt: promptNumberSchema,
});
