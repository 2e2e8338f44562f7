import type { FastifyRequest } from 'fastify';

import type { ServerContext } from '../context';
import { getAddressKey } from '../http/client-address';

export interface Sender {
  kind: 'account' | 'guest';
  /** An account's id, or a guest's address. Thousands of accounts can share one address. */
  key: string;
}

/** An invalid token counts as a guest, so chat never answers 401. */
export async function identifySender(
  request: FastifyRequest,
  { authenticator }: ServerContext,
): Promise<Sender> {
  // `request.ip` is undefined once the client has disconnected, so it is read before the lookup.
  const addressKey = getAddressKey(request.ip);
  const user = await authenticator.findUser(request);
  return user ? { kind: 'account', key: user.id } : { kind: 'guest', key: addressKey };
}
