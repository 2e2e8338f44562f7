import * as v from 'valibot';

import { DEFAULT_MAX_LENGTHS, REPLY_DEADLINE_MS, REPLY_TIMEOUT_MS } from '@/lib/contract/chat';
import {
  coerceToNumber,
  createIntegerSchema,
  createUrlSchema,
  emailSchema,
} from '@/lib/contract/formats';
import { MAX_LABEL_LENGTH, MAX_TEXT_LENGTH } from '@/lib/contract/records';

export function createCountSchema(max?: number): v.GenericSchema<unknown, number> {
  return coerceToNumber(createIntegerSchema(1, max));
}

const label = v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxCodePoints(MAX_LABEL_LENGTH));
const positiveInteger = createCountSchema();
const textLength = createCountSchema(MAX_TEXT_LENGTH);
const fraction = coerceToNumber(v.pipe(v.number(), v.minValue(0), v.maxValue(1)));

/** Environment variables of the relay. docs/deploying.md describes each. */
export const chatConfigSchema = v.pipe(
  v.object({
    AI_BASE_URL: v.optional(
      createUrlSchema(/^https?:\/\//i, 'Expected an http:// or https:// URL'),
    ),
    AI_MODEL: v.optional(label),
    AI_PROVIDER_NAME: v.optional(label),
    AI_API_KEY: v.optional(v.pipe(v.string(), v.trim())),
    AI_MAX_TOKENS_FIELD: v.optional(
      v.picklist(['max_tokens', 'max_completion_tokens']),
      'max_tokens',
    ),
    AI_MAX_OUTPUT_TOKENS: v.optional(positiveInteger, 4000),
    AI_REASONING_EFFORT: v.optional(v.picklist(['none', 'minimal', 'low', 'medium', 'high'])),
    AI_TIMEOUT_MS: v.optional(createCountSchema(REPLY_TIMEOUT_MS), REPLY_TIMEOUT_MS),
    AI_DEADLINE_MS: v.optional(createCountSchema(REPLY_DEADLINE_MS), REPLY_DEADLINE_MS),
    AI_MAX_MESSAGE_LENGTH: v.optional(textLength, DEFAULT_MAX_LENGTHS.text),
    AI_MAX_SUMMARY_LENGTH: v.optional(textLength, DEFAULT_MAX_LENGTHS.chartContext),
    AI_MAX_HISTORY_LENGTH: v.optional(createCountSchema(200_000), DEFAULT_MAX_LENGTHS.history),
    AI_DAILY_LIMIT: v.optional(positiveInteger, 1000),
    AI_GUEST_SHARE: v.optional(fraction, 0.5),
    AI_ACCOUNT_DAILY_LIMIT: v.optional(positiveInteger, 60),
    AI_ACCOUNT_MINUTE_LIMIT: v.optional(positiveInteger, 20),
    AI_ADDRESS_DAILY_LIMIT: v.optional(positiveInteger, 200),
    AI_ADDRESS_MINUTE_LIMIT: v.optional(positiveInteger, 20),
    AI_REPORT_EMAIL: v.optional(emailSchema),
  }),
  v.check((config) => {
    const values = [config.AI_BASE_URL, config.AI_MODEL, config.AI_PROVIDER_NAME];
    return values.every(Boolean) || !values.some(Boolean);
  }, 'AI_BASE_URL, AI_MODEL and AI_PROVIDER_NAME must be set together'),
);

export type ChatConfig = v.InferOutput<typeof chatConfigSchema>;
