import type { Pool } from 'pg';

import { ApiError } from '../http/api-error';
import { createThrottle, type Throttle } from '../http/throttle';
import type { ChatConfig } from './chat-config';

export const SECONDS_PER_DAY = 86_400;
const SHARED_KEY = 'all';

export interface Sender {
  addressKey: string;
  userId: string | null;
}

interface SpendingLimits {
  hasDailyAllowance(sender: Sender): Promise<boolean>;
  /** Throws an ApiError past a limit, and the database's error if counting fails. */
  countMessage(sender: Sender): Promise<void>;
}

interface Counter {
  throttle: Throttle;
  key: string;
}

export function createSpendingLimits(pool: Pool, config: ChatConfig): SpendingLimits {
  function createDailyThrottle(name: string, limit: number): Throttle {
    return createThrottle(pool, {
      name,
      limit,
      windowSeconds: SECONDS_PER_DAY,
      code: 'chat_limit',
    });
  }

  const guestLimit = Math.floor(config.AI_DAILY_LIMIT * config.AI_GUEST_SHARE);
  const totalThrottle = createDailyThrottle('chat-total', config.AI_DAILY_LIMIT);
  const guestThrottle = createDailyThrottle('chat-guests', guestLimit);
  const accountThrottle = createDailyThrottle('chat-account', config.AI_ACCOUNT_DAILY_LIMIT);
  const addressThrottle = createDailyThrottle('chat-address', config.AI_ADDRESS_DAILY_LIMIT);
  const burstThrottle = createThrottle(pool, {
    name: 'chat-burst',
    limit: config.AI_ADDRESS_MINUTE_LIMIT,
    windowSeconds: 60,
  });

  /** Narrowest first, so that one sender's refused requests never reach a shared counter. */
  function listDailyCounters({ addressKey, userId }: Sender): Counter[] {
    return [
      { throttle: addressThrottle, key: addressKey },
      userId
        ? { throttle: accountThrottle, key: userId }
        : { throttle: guestThrottle, key: SHARED_KEY },
      { throttle: totalThrottle, key: SHARED_KEY },
    ];
  }

  return {
    async hasDailyAllowance(sender) {
      const allowances = await Promise.all(
        listDailyCounters(sender).map(({ throttle, key }) => throttle.getAllowance(key)),
      );
      return allowances.every(({ remainingCount }) => remainingCount > 0);
    },

    async countMessage(sender) {
      await burstThrottle.consume(sender.addressKey);
      const consumedCounters: Counter[] = [];
      try {
        for (const counter of listDailyCounters(sender)) {
          await counter.throttle.consume(counter.key);
          consumedCounters.push(counter);
        }
      } catch (error) {
        if (error instanceof ApiError) {
          await Promise.all(consumedCounters.map(({ throttle, key }) => throttle.refund(key)));
        }
        throw error;
      }
    },
  };
}
