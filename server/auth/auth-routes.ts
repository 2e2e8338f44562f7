import assert from 'node:assert';

import {
  attemptSchema,
  changePasswordRequestSchema,
  confirmResetRequestSchema,
  resendRequestSchema,
  resetRequestSchema,
  sessionSchema,
  signInRequestSchema,
  signUpRequestSchema,
  verifyRequestSchema,
} from '@/lib/contract/auth';

import type { Api, ServerContext } from '../context';
import { BEARER_SECURITY, NO_CONTENT_RESPONSE } from '../http/openapi';
import { limitAuthRequests } from '../http/request-limits';
import { createAttempt, getAttempt, redeemCode, replaceCode } from './attempts';
import { createCodeSender } from './code-sender';
import { createCredentialChecker } from './credential-checker';
import { hashNewPassword } from './passwords';
import { changePassword, createUser, resetPassword, signInUser } from './users';

const ATTEMPT_RESPONSE = { 200: attemptSchema };
const SESSION_RESPONSE = { 200: sessionSchema };

const SCHEMAS = {
  signUp: { summary: 'Start a sign-up', body: signUpRequestSchema, response: ATTEMPT_RESPONSE },
  verify: { summary: 'Finish a sign-up', body: verifyRequestSchema, response: SESSION_RESPONSE },
  resend: { summary: 'Send a new code', body: resendRequestSchema, response: NO_CONTENT_RESPONSE },
  reset: {
    summary: 'Start a password reset',
    body: resetRequestSchema,
    response: ATTEMPT_RESPONSE,
  },
  confirmReset: {
    summary: 'Finish a password reset',
    body: confirmResetRequestSchema,
    response: SESSION_RESPONSE,
  },
  signIn: { summary: 'Sign in', body: signInRequestSchema, response: SESSION_RESPONSE },
  changePassword: {
    summary: 'Change the password',
    security: BEARER_SECURITY,
    body: changePasswordRequestSchema,
    response: SESSION_RESPONSE,
  },
};

function registerCodeRoutes(app: Api, context: ServerContext): void {
  const { db, pool } = context;
  const sendCode = createCodeSender(context);

  app.post('/auth/signup', { schema: SCHEMAS.signUp }, async (request) => {
    const passwordHash = await hashNewPassword(request.body.password);
    const attempt = { purpose: 'signup', email: request.body.email, passwordHash } as const;
    const code = await sendCode(request, attempt);
    return { attemptId: await createAttempt(db, attempt, code) };
  });

  app.post('/auth/verify', { schema: SCHEMAS.verify }, async (request) => {
    const { email, passwordHash } = await redeemCode(db, 'signup', request.body);
    assert(passwordHash, 'A sign-up attempt must have a passwordHash');
    return createUser(pool, email, passwordHash);
  });

  app.post('/auth/resend', { schema: SCHEMAS.resend }, async (request, reply) => {
    const { attemptId } = request.body;
    const code = await sendCode(request, await getAttempt(db, attemptId));
    await replaceCode(db, attemptId, code);
    return reply.code(204).send();
  });

  app.post('/auth/reset', { schema: SCHEMAS.reset }, async (request) => {
    const attempt = { purpose: 'reset', email: request.body.email, passwordHash: null } as const;
    const code = await sendCode(request, attempt);
    return { attemptId: await createAttempt(db, attempt, code) };
  });

  app.post('/auth/reset/confirm', { schema: SCHEMAS.confirmReset }, async (request) => {
    // Hashed first, so that a refused password does not use up the code.
    const passwordHash = await hashNewPassword(request.body.password);
    const { email } = await redeemCode(db, 'reset', request.body);
    return resetPassword(pool, email, passwordHash);
  });
}

function registerPasswordRoutes(app: Api, context: ServerContext): void {
  const { pool, authenticator } = context;
  const checkCredentials = createCredentialChecker(context);

  app.post('/auth/signin', { schema: SCHEMAS.signIn }, async (request) => {
    return signInUser(pool, await checkCredentials(request, request.body));
  });

  app.post('/auth/password', { schema: SCHEMAS.changePassword }, async (request) => {
    const { email } = await authenticator.requireUser(request);
    const user = await checkCredentials(request, { email, password: request.body.currentPassword });
    return changePassword(pool, user, await hashNewPassword(request.body.newPassword));
  });
}

/** The routes that hash a password, check a code or send mail, under their own stricter limit. */
export async function registerAuthRoutes(app: Api, context: ServerContext): Promise<void> {
  await app.register(async (scope: Api) => {
    limitAuthRequests(scope, context);
    registerCodeRoutes(scope, context);
    registerPasswordRoutes(scope, context);
  });
}
