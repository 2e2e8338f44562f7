import type { Api, ServerContext } from '../context';
import { getAddressKey } from './client-address';
import { createThrottle } from './throttle';

/**
 * Throttles every route of `scope` before the body is read. A request with a valid token counts
 * only against its account, because a mobile carrier puts thousands of users behind one address.
 */
export function limitRequests(scope: Api, { config, pool, authenticator }: ServerContext): void {
  const addressThrottle = createThrottle(pool, {
    name: 'requests',
    limit: config.REQUESTS_PER_MINUTE,
    windowSeconds: 60,
  });
  const accountThrottle = createThrottle(pool, {
    name: 'account-requests',
    limit: config.ACCOUNT_REQUESTS_PER_MINUTE,
    windowSeconds: 60,
  });
  scope.addHook('onRequest', async (request) => {
    // `request.ip` is undefined once the client has disconnected, so it is read before the lookup.
    const { ip } = request;
    const user = await authenticator.findUser(request);
    if (user) await accountThrottle.consume(user.id);
    else await addressThrottle.consume(getAddressKey(ip));
  });
}

/** Each route of `scope` has its own counter, so that an address's sign-ups never block its sign-ins. */
export function limitAuthRequests(scope: Api, { config, pool }: ServerContext): void {
  const throttle = createThrottle(pool, {
    name: 'auth',
    limit: config.AUTH_REQUESTS_PER_HOUR,
    windowSeconds: 3600,
  });
  scope.addHook('onRequest', async (request) => {
    await throttle.consume(getAddressKey(request.ip), request.routeOptions.config.url);
  });
}
