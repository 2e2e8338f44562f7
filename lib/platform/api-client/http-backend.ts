import type * as v from 'valibot';

import { attemptSchema, sessionSchema, userSchema } from '@/lib/contract/auth';
import { placeListSchema } from '@/lib/contract/places';
import { sponsorListSchema } from '@/lib/contract/sponsors';
import { lenientPullReplySchema, lenientPushReplySchema } from '@/lib/contract/sync';
import type { Backend } from '@/lib/platform/services/backend';

import { emptyReplySchema, sendRequest, type BackendRequest } from './send-request';

export function createHttpBackend(serverUrl: string | null): Backend {
  function callApi<Reply>(
    replySchema: v.GenericSchema<unknown, Reply>,
    request: BackendRequest,
  ): Promise<Reply> {
    return sendRequest(serverUrl, replySchema, request);
  }

  return {
    isConfigured: serverUrl !== null,
    signUp: (data) => callApi(attemptSchema, { method: 'POST', url: '/auth/signup', data }),
    verifySignUp: (data) => callApi(sessionSchema, { method: 'POST', url: '/auth/verify', data }),
    resendCode: (data) => callApi(emptyReplySchema, { method: 'POST', url: '/auth/resend', data }),
    signIn: (data) => callApi(sessionSchema, { method: 'POST', url: '/auth/signin', data }),
    signOut: (token) =>
      callApi(emptyReplySchema, { method: 'POST', url: '/auth/signout', token, data: {} }),
    requestPasswordReset: (data) =>
      callApi(attemptSchema, { method: 'POST', url: '/auth/reset', data }),
    confirmPasswordReset: (data) =>
      callApi(sessionSchema, { method: 'POST', url: '/auth/reset/confirm', data }),
    changePassword: (token, data) =>
      callApi(sessionSchema, { method: 'POST', url: '/auth/password', token, data }),
    getUser: (token) => callApi(userSchema, { url: '/account', token }),
    deleteAccount: (token, data) =>
      callApi(emptyReplySchema, { method: 'DELETE', url: '/account', token, data }),
    pullRecords: (token, collection, params) =>
      callApi(lenientPullReplySchema, { url: `/${collection}`, token, params }),
    pushRecords: (token, collection, records) =>
      callApi(lenientPushReplySchema, {
        method: 'PUT',
        url: `/${collection}`,
        token,
        data: { records },
      }),
    searchPlaces: (query, { region, signal } = {}) =>
      callApi(placeListSchema, { url: '/places', params: { q: query, region }, signal }),
    getSponsors: () => callApi(sponsorListSchema, { url: '/sponsors' }),
  };
}
