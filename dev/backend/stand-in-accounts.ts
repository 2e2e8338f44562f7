import * as v from 'valibot';

import {
  changePasswordRequestSchema,
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  confirmResetRequestSchema,
  deleteAccountRequestSchema,
  resetRequestSchema,
  signInRequestSchema,
  signUpRequestSchema,
  verifyRequestSchema,
  type Attempt,
  type Session,
  type User,
  type VerifyRequest,
} from '@/lib/contract/auth';
import type { ErrorCode } from '@/lib/contract/errors';
import { BackendError, type Backend } from '@/lib/platform/services/backend';

import { TEST_LOGIN } from './test-login';

export interface AccountOptions {
  createId(): string;
  /** Stands in for the mail server. */
  sendCode(email: string, code: string): void;
}

interface StoredAccount {
  user: User;
  password: string;
  tokens: Set<string>;
}

interface StoredAttempt {
  email: string;
  /** The password chosen at sign-up; null for a reset. */
  password: string | null;
  code: string;
  expiresAt: number;
}

type AccountEndpoints = Omit<
  Backend,
  'isConfigured' | 'pullRecords' | 'pushRecords' | 'searchPlaces' | 'getSponsors'
>;

function createRefusal(code: ErrorCode): BackendError {
  return new BackendError('refused', {
    code,
    message: `The stand-in refused the request: ${code}`,
  });
}

export function parseRequest<Request>(
  schema: v.GenericSchema<unknown, Request>,
  input: unknown,
): Request {
  const result = v.safeParse(schema, input);
  if (!result.success) throw createRefusal('invalid_request');
  return result.output;
}

function generateCode(): string {
  return String(Math.floor(Math.random() * 10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

export function createAccountEndpoints({ createId, sendCode }: AccountOptions): AccountEndpoints {
  const accountsByEmail = new Map<string, StoredAccount>();
  const attemptsById = new Map<string, StoredAttempt>();

  function addAccount(uid: string, email: string, password: string): StoredAccount {
    const user = { uid, email, createdAt: new Date().toISOString() };
    const account = { user, password, tokens: new Set<string>() };
    accountsByEmail.set(email, account);
    return account;
  }

  function requireAccount(token: string): StoredAccount {
    const account = [...accountsByEmail.values()].find(({ tokens }) => tokens.has(token));
    if (!account) throw new BackendError('unauthorized');
    return account;
  }

  function createSession(account: StoredAccount): Session {
    const token = createId();
    account.tokens.add(token);
    return { token, user: account.user };
  }

  function replacePassword(account: StoredAccount, password: string): Session {
    account.password = password;
    account.tokens.clear();
    return createSession(account);
  }

  function issueCode(attemptId: string, email: string, password: string | null): Attempt {
    const code = generateCode();
    const expiresAt = Date.now() + CODE_LIFETIME_MINUTES * 60_000;
    attemptsById.set(attemptId, { email, password, code, expiresAt });
    const needsAccount = password === null;
    if (accountsByEmail.has(email) === needsAccount) sendCode(email, code);
    return { attemptId };
  }

  function redeemCode({ attemptId, code }: VerifyRequest): StoredAttempt {
    const attempt = attemptsById.get(attemptId);
    if (attempt?.code !== code || attempt.expiresAt < Date.now())
      throw createRefusal('invalid_code');
    attemptsById.delete(attemptId);
    return attempt;
  }

  addAccount(TEST_LOGIN.uid, TEST_LOGIN.email, TEST_LOGIN.password);

  return {
    async signUp(request) {
      const { email, password } = parseRequest(signUpRequestSchema, request);
      return issueCode(createId(), email, password);
    },
    async verifySignUp(request) {
      const { email, password } = redeemCode(parseRequest(verifyRequestSchema, request));
      if (password === null || accountsByEmail.has(email)) throw createRefusal('invalid_code');
      return createSession(addAccount(createId(), email, password));
    },
    async resendCode({ attemptId }) {
      const attempt = attemptsById.get(attemptId);
      if (!attempt) throw createRefusal('attempt_expired');
      issueCode(attemptId, attempt.email, attempt.password);
    },
    async signIn(request) {
      const { email, password } = parseRequest(signInRequestSchema, request);
      const account = accountsByEmail.get(email);
      if (account?.password !== password) throw createRefusal('invalid_credentials');
      return createSession(account);
    },
    async signOut(token) {
      accountsByEmail.forEach(({ tokens }) => tokens.delete(token));
    },
    async requestPasswordReset(request) {
      return issueCode(createId(), parseRequest(resetRequestSchema, request).email, null);
    },
    async confirmPasswordReset(request) {
      const { password, ...verification } = parseRequest(confirmResetRequestSchema, request);
      const attempt = redeemCode(verification);
      const account = accountsByEmail.get(attempt.email);
      if (!account || attempt.password !== null) throw createRefusal('invalid_code');
      return replacePassword(account, password);
    },
    async changePassword(token, request) {
      const { currentPassword, newPassword } = parseRequest(changePasswordRequestSchema, request);
      const account = requireAccount(token);
      if (account.password !== currentPassword) throw createRefusal('invalid_credentials');
      return replacePassword(account, newPassword);
    },
    async getUser(token) {
      return requireAccount(token).user;
    },
    async deleteAccount(token, request) {
      parseRequest(deleteAccountRequestSchema, request);
      accountsByEmail.delete(requireAccount(token).user.email);
    },
  };
}
