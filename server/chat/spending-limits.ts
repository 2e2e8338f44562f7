import type { Pool } from 'pg';

import { ApiError } from '../http/api-error';
import { createThrottle, type Allowance, type Throttle } from '../http/throttle';
import type { ChatConfig } from './chat-config';
import type { Sender } from './identify-sender';

export const SECONDS_PER_DAY = 86_400;
const SHARED_KEY = 'all';

/** `remainingCount` is the lowest of the counters, and `resetSeconds` covers the exhausted ones. */
interface DailyAllowance extends Allowance {
  isTotalExhausted: boolean;
}

interface SpendingLimits {
  allowsGuests: boolean;
  getDailyAllowance(sender: Sender): Promise<DailyAllowance>;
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

  function createBurstThrottle(name: string, limit: number): Throttle {
    return createThrottle(pool, { name, limit, windowSeconds: 60 });
  }

  const guestLimit = Math.floor(config.AI_DAILY_LIMIT * config.AI_GUEST_SHARE);
  const totalThrottle = createDailyThrottle('chat-total', config.AI_DAILY_LIMIT);
  const guestThrottle = createDailyThrottle('chat-guests', guestLimit);
  const accountThrottle = createDailyThrottle('chat-account', config.AI_ACCOUNT_DAILY_LIMIT);
  const addressThrottle = createDailyThrottle('chat-address', config.AI_ADDRESS_DAILY_LIMIT);
  const burstThrottles = {
    account: createBurstThrottle('chat-account-burst', config.AI_ACCOUNT_MINUTE_LIMIT),
    guest: createBurstThrottle('chat-burst', config.AI_ADDRESS_MINUTE_LIMIT),
  };

  /** Narrowest first, so that one sender's refused requests never reach a shared counter. */
  function listDailyCounters({ kind, key }: Sender): Counter[] {
    const total = { throttle: totalThrottle, key: SHARED_KEY };
    if (kind === 'account') return [{ throttle: accountThrottle, key }, total];
    return [
      { throttle: addressThrottle, key },
      { throttle: guestThrottle, key: SHARED_KEY },
      total,
    ];
  }

  return {
    allowsGuests: guestLimit > 0,

    async getDailyAllowance(sender) {
      const allowances = await Promise.all(
        listDailyCounters(sender).map(({ throttle, key }) => throttle.getAllowance(key)),
      );
      const exhausted = allowances.filter(({ remainingCount }) => remainingCount === 0);
      const total = allowances[allowances.length - 1];
      return {
        remainingCount: Math.min(...allowances.map(({ remainingCount }) => remainingCount)),
        resetSeconds: Math.max(0, ...exhausted.map(({ resetSeconds }) => resetSeconds)),
        isTotalExhausted: total.remainingCount === 0,
      };
    },

    async countMessage(sender) {
      await burstThrottles[sender.kind].consume(sender.key);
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
