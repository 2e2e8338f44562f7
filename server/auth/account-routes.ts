import { deleteAccountRequestSchema, userSchema } from '@/lib/contract/auth';

import type { Api, ServerContext } from '../context';
import { BEARER_SECURITY, NO_CONTENT_RESPONSE } from '../http/openapi';
import { revokeSession, serializeUser } from './sessions';
import { deleteUser } from './users';

const SCHEMAS = {
  signOut: {
    summary: 'Revoke the token',
    security: BEARER_SECURITY,
    response: NO_CONTENT_RESPONSE,
  },
  getUser: {
    summary: 'Get the signed-in user',
    security: BEARER_SECURITY,
    response: { 200: userSchema },
  },
  deleteAccount: {
    summary: 'Delete the account and all its records',
    security: BEARER_SECURITY,
    body: deleteAccountRequestSchema,
    response: NO_CONTENT_RESPONSE,
  },
};

export function registerAccountRoutes(app: Api, { db, pool, authenticator }: ServerContext): void {
  app.post('/auth/signout', { schema: SCHEMAS.signOut }, async (request, reply) => {
    await revokeSession(db, request);
    return reply.code(204).send();
  });

  app.get('/account', { schema: SCHEMAS.getUser }, async (request) => {
    return serializeUser(await authenticator.requireUser(request));
  });

  app.delete('/account', { schema: SCHEMAS.deleteAccount }, async (request, reply) => {
    const user = await authenticator.requireUser(request);
    await deleteUser(pool, user);
    // After a restore from backup, the operator repeats deletions from these lines.
    request.log.warn({ userId: user.id }, 'Account deleted');
    return reply.code(204).send();
  });
}
