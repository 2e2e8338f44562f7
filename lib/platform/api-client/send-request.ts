import type { AxiosRequestConfig } from 'axios';
import * as v from 'valibot';

import { errorReplySchema, type ErrorReply } from '@/lib/contract/errors';
import { REQUEST_TIMEOUT_MS } from '@/lib/contract/limits';
import { parseIfValid } from '@/lib/contract/parse-input';
import { BackendError } from '@/lib/platform/services/backend';

export const emptyReplySchema = v.pipe(
  v.literal(''),
  v.transform(() => undefined),
);

export interface BackendRequest extends Pick<
  AxiosRequestConfig,
  'method' | 'url' | 'params' | 'data' | 'signal'
> {
  token?: string;
}

/** The cause is dropped because an axios error holds the request's token and password. */
function throwUnreachableError(): never {
  throw new BackendError('unreachable');
}

function createReplyError(status: number, reply: ErrorReply | undefined): BackendError {
  if (status === 401) return new BackendError('unauthorized', reply);
  // A proxy answers for a server that is down with its own page.
  if (!reply && status >= 500) {
    return new BackendError('unreachable', { code: 'unavailable', message: `HTTP ${status}` });
  }
  const isServerFault = !reply || reply.code === 'unavailable' || reply.code === 'internal_error';
  return new BackendError(isServerFault ? 'unreachable' : 'refused', reply);
}

export async function sendRequest<Reply>(
  serverUrl: string | null,
  replySchema: v.GenericSchema<unknown, Reply>,
  { token, ...request }: BackendRequest,
): Promise<Reply> {
  if (!serverUrl) throw new BackendError('unconfigured');

  // Loaded by the first request, because the first screen makes none.
  const { default: axios } = await import('axios').catch(throwUnreachableError);

  const { status, data } = await axios
    .request({
      ...request,
      baseURL: serverUrl,
      timeout: REQUEST_TIMEOUT_MS,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      validateStatus: null,
    })
    .catch(throwUnreachableError);
  if (status >= 300) throw createReplyError(status, parseIfValid(errorReplySchema, data));

  // A captive portal answers 200 with its own page.
  const reply = v.safeParse(replySchema, data, { abortEarly: true });
  if (!reply.success) throw new BackendError('unreachable');
  return reply.output;
}
