import type { FastifyRequest } from 'fastify';

import type { SignInRequest } from '@/lib/contract/auth';

import type { ServerContext } from '../context';
import type { UserRow } from '../db/schema';
import { ApiError } from '../http/api-error';
import { getAddressKey } from '../http/client-address';
import { createThrottle } from '../http/throttle';
import { verifyPassword } from './passwords';
import { findUserByEmail, PASSWORD_THROTTLE_PREFIX } from './users';

const CLIENT_LIMIT = {
  name: `${PASSWORD_THROTTLE_PREFIX}-by-client`,
  limit: 10,
  windowSeconds: 15 * 60,
};
const ACCOUNT_LIMIT = {
  name: `${PASSWORD_THROTTLE_PREFIX}-retries`,
  limit: 30,
  windowSeconds: 15 * 60,
};

type CheckCredentials = (request: FastifyRequest, credentials: SignInRequest) => Promise<UserRow>;

export function createCredentialChecker({ db, pool }: ServerContext): CheckCredentials {
  const clientThrottle = createThrottle(pool, CLIENT_LIMIT);
  const accountThrottle = createThrottle(pool, ACCOUNT_LIMIT);

  return async function checkCredentials(request, { email, password }) {
    const addressKey = getAddressKey(request.ip);
    const attemptCount = CLIENT_LIMIT.limit - (await clientThrottle.consume(email, addressKey));
    // A client's first attempt is exempt from the account's limit, so nobody can lock out the owner.
    if (attemptCount > 1) await accountThrottle.consume(email);

    const user = await findUserByEmail(db, email);
    const isCorrect = await verifyPassword(user?.passwordHash, password);
    if (!user || !isCorrect) {
      throw new ApiError('invalid_credentials', 'The e-mail address or password is wrong');
    }
    await clientThrottle.reset(email, addressKey);
    return user;
  };
}
