import { BackendError } from '@/lib/platform/services/backend';

const METHOD_NAMES = [
  'signUp',
  'verifySignUp',
  'resendCode',
  'signIn',
  'signOut',
  'requestPasswordReset',
  'confirmPasswordReset',
  'changePassword',
  'getUser',
  'deleteAccount',
  'pullRecords',
  'pushRecords',
  'searchPlaces',
  'getSponsors',
];

/** A backend whose methods all reject as unreachable, except those in `overrides`. */
export function createTestBackend(overrides = {}) {
  const rejectRequest = () => Promise.reject(new BackendError('unreachable'));
  const methods = METHOD_NAMES.map((name) => [name, jest.fn(overrides[name] ?? rejectRequest)]);
  return { isConfigured: true, ...Object.fromEntries(methods) };
}
