import { z } from 'zod';

import { attemptSchema, sessionSchema, userSchema } from '@/lib/contract/auth';
import { chatEventSchema, chatStatusSchema } from '@/lib/contract/chat';
import { errorReplySchema } from '@/lib/contract/errors';
import { placeListSchema } from '@/lib/contract/places';
import { sponsorListSchema } from '@/lib/contract/sponsors';
import { lenientPullReplySchema, lenientPushReplySchema } from '@/lib/contract/sync';

/** Requests refer to these by name, so that start-up evaluates neither zod nor the contract. */
export const REPLY_SCHEMAS = {
  attempt: attemptSchema,
  chatEvent: chatEventSchema,
  chatStatus: chatStatusSchema,
  empty: z.literal('').transform(() => undefined),
  error: errorReplySchema,
  places: placeListSchema,
  pull: lenientPullReplySchema,
  push: lenientPushReplySchema,
  session: sessionSchema,
  sponsors: sponsorListSchema,
  user: userSchema,
};

export type ReplyName = keyof typeof REPLY_SCHEMAS;
export type Reply<Name extends ReplyName> = z.output<(typeof REPLY_SCHEMAS)[Name]>;
