import * as v from 'valibot';

import { REQUEST_TIMEOUT_MS } from '@/lib/contract/limits';
import { BackendError, type Backend } from '@/lib/platform/services/backend';

import { createAccountEndpoints, type AccountOptions } from './stand-in-accounts';
import { searchStandInPlaces } from './stand-in-places';
import { StandInRecords } from './stand-in-records';

/** `timeout` fails every call after 30 s; `unauthorized` fails every call that needs a token. */
export const faultSchema = v.optional(v.picklist(['none', 'timeout', 'unauthorized']), 'none');
type Fault = v.InferOutput<typeof faultSchema>;

interface StandInBackend extends Backend {
  setFault(fault: Fault): void;
}

type Endpoint<Arguments extends unknown[], Reply> = (...parameters: Arguments) => Promise<Reply>;

/** The Backend interface over an in-memory store. */
export function createStandInBackend(options: AccountOptions): StandInBackend {
  const accounts = createAccountEndpoints(options);
  const records = new StandInRecords();
  let fault: Fault = 'none';

  function createEndpoint<Arguments extends unknown[], Reply>(
    access: 'public' | 'authenticated',
    handleRequest: Endpoint<Arguments, Reply>,
  ): Endpoint<Arguments, Reply> {
    return async (...parameters) => {
      if (fault === 'timeout') {
        await new Promise((resolve) => setTimeout(resolve, REQUEST_TIMEOUT_MS));
        throw new BackendError('unreachable');
      }
      if (fault === 'unauthorized' && access === 'authenticated')
        throw new BackendError('unauthorized');
      return handleRequest(...parameters);
    };
  }

  const pullRecords: Backend['pullRecords'] = async (token, collection, page) =>
    records.pullRecords((await accounts.getUser(token)).uid, collection, page);
  const pushRecords: Backend['pushRecords'] = async (token, collection, mutations) =>
    records.pushRecords((await accounts.getUser(token)).uid, collection, mutations);

  return {
    isConfigured: true,
    setFault(newFault) {
      fault = v.parse(faultSchema, newFault);
    },
    signUp: createEndpoint('public', accounts.signUp),
    verifySignUp: createEndpoint('public', accounts.verifySignUp),
    resendCode: createEndpoint('public', accounts.resendCode),
    signIn: createEndpoint('public', accounts.signIn),
    signOut: createEndpoint('public', accounts.signOut),
    requestPasswordReset: createEndpoint('public', accounts.requestPasswordReset),
    confirmPasswordReset: createEndpoint('public', accounts.confirmPasswordReset),
    changePassword: createEndpoint('authenticated', accounts.changePassword),
    getUser: createEndpoint('authenticated', accounts.getUser),
    deleteAccount: createEndpoint('authenticated', accounts.deleteAccount),
    pullRecords: createEndpoint('authenticated', pullRecords),
    pushRecords: createEndpoint('authenticated', pushRecords),
    searchPlaces: createEndpoint('public', async (query: string) => searchStandInPlaces(query)),
    getSponsors: createEndpoint('public', async () => []),
  };
}
