import { z } from 'zod';

import { DEFAULT_MAX_LENGTHS, REPLY_DEADLINE_MS, REPLY_TIMEOUT_MS } from '@/lib/contract/chat';
import { MAX_LABEL_LENGTH, MAX_TEXT_LENGTH } from '@/lib/contract/records';

const label = z.string().trim().min(1).max(MAX_LABEL_LENGTH);
const positiveInteger = z.coerce.number().int().min(1);
const textLength = positiveInteger.max(MAX_TEXT_LENGTH);

/** Environment variables of the relay. docs/deploying.md describes each. */
export const chatConfigSchema = z
  .object({
    AI_BASE_URL: z.url({ protocol: /^https?$/ }).optional(),
    AI_MODEL: label.optional(),
    AI_PROVIDER_NAME: label.optional(),
    AI_API_KEY: z.string().trim().optional(),
    AI_MAX_TOKENS_FIELD: z.enum(['max_tokens', 'max_completion_tokens']).default('max_tokens'),
    AI_MAX_OUTPUT_TOKENS: positiveInteger.default(4000),
    AI_REASONING_EFFORT: z.enum(['none', 'minimal', 'low', 'medium', 'high']).optional(),
    AI_TIMEOUT_MS: positiveInteger.max(REPLY_TIMEOUT_MS).default(REPLY_TIMEOUT_MS),
    AI_DEADLINE_MS: positiveInteger.max(REPLY_DEADLINE_MS).default(REPLY_DEADLINE_MS),
    AI_MAX_MESSAGE_LENGTH: textLength.default(DEFAULT_MAX_LENGTHS.text),
    AI_MAX_SUMMARY_LENGTH: textLength.default(DEFAULT_MAX_LENGTHS.chartContext),
    AI_MAX_HISTORY_LENGTH: positiveInteger.max(200_000).default(DEFAULT_MAX_LENGTHS.history),
    AI_DAILY_LIMIT: positiveInteger.default(1000),
    AI_GUEST_SHARE: z.coerce.number().min(0).max(1).default(0.5),
    AI_ACCOUNT_DAILY_LIMIT: positiveInteger.default(60),
    AI_ACCOUNT_MINUTE_LIMIT: positiveInteger.default(20),
    AI_ADDRESS_DAILY_LIMIT: positiveInteger.default(200),
    AI_ADDRESS_MINUTE_LIMIT: positiveInteger.default(20),
    AI_REPORT_EMAIL: z.email().optional(),
  })
  .refine(
    (config) => {
      const values = [config.AI_BASE_URL, config.AI_MODEL, config.AI_PROVIDER_NAME];
      return values.every(Boolean) || !values.some(Boolean);
    },
    { error: 'AI_BASE_URL, AI_MODEL and AI_PROVIDER_NAME must be set together' },
  );

export type ChatConfig = z.infer<typeof chatConfigSchema>;
