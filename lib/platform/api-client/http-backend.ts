import type { Backend } from '@/lib/platform/services/backend';

import type { Reply, ReplyName } from './reply-schemas';
import { sendRequest, type BackendRequest } from './send-request';

export function createHttpBackend(serverUrl: string | null): Backend {
  function callApi<Name extends ReplyName>(
    replyName: Name,
    request: BackendRequest,
  ): Promise<Reply<Name>> {
    return sendRequest(serverUrl, replyName, request);
  }

  return {
    isConfigured: serverUrl !== null,
    signUp: (data) => callApi('attempt', { method: 'POST', url: '/auth/signup', data }),
    verifySignUp: (data) => callApi('session', { method: 'POST', url: '/auth/verify', data }),
    resendCode: (data) => callApi('empty', { method: 'POST', url: '/auth/resend', data }),
    signIn: (data) => callApi('session', { method: 'POST', url: '/auth/signin', data }),
    signOut: (token) => callApi('empty', { method: 'POST', url: '/auth/signout', token, data: {} }),
    requestPasswordReset: (data) =>
      callApi('attempt', { method: 'POST', url: '/auth/reset', data }),
    confirmPasswordReset: (data) =>
      callApi('session', { method: 'POST', url: '/auth/reset/confirm', data }),
    changePassword: (token, data) =>
      callApi('session', { method: 'POST', url: '/auth/password', token, data }),
    getUser: (token) => callApi('user', { url: '/account', token }),
    deleteAccount: (token, data) =>
      callApi('empty', { method: 'DELETE', url: '/account', token, data }),
    pullRecords: (token, collection, params) =>
      callApi('pull', { url: `/${collection}`, token, params }),
    pushRecords: (token, collection, records) =>
      callApi('push', { method: 'PUT', url: `/${collection}`, token, data: { records } }),
    searchPlaces: (query, { region, signal } = {}) =>
      callApi('places', { url: '/places', params: { q: query, region }, signal }),
    getSponsors: () => callApi('sponsors', { url: '/sponsors' }),
  };
}
