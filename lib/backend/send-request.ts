import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';

import { errorReplySchema } from '@/lib/contract/errors';
import { REQUEST_TIMEOUT_MS } from '@/lib/contract/limits';
import { BackendError } from '@/lib/services/backend';

export interface BackendRequest extends Pick<
  AxiosRequestConfig,
  'method' | 'url' | 'params' | 'data' | 'signal'
> {
  token?: string;
}

export const emptyReplySchema = z.literal('').transform(() => undefined);

function createReplyError({ status, data }: AxiosResponse): BackendError {
  const reply = errorReplySchema.safeParse(data).data;
  if (status === 401) return new BackendError('unauthorized', reply);
  const isServerFault = !reply || reply.code === 'unavailable' || reply.code === 'internal_error';
  return new BackendError(isServerFault ? 'unreachable' : 'refused', reply);
}

export async function sendRequest<Reply>(
  serverUrl: string | null,
  replySchema: z.ZodType<Reply>,
  { token, ...request }: BackendRequest,
): Promise<Reply> {
  if (!serverUrl) throw new BackendError('unconfigured');

  const response = await axios
    .request({
      ...request,
      baseURL: serverUrl,
      timeout: REQUEST_TIMEOUT_MS,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      validateStatus: null,
    })
    .catch(() => {
      // The axios error is dropped because it holds the request's token and password.
      throw new BackendError('unreachable');
    });
  if (response.status >= 300) throw createReplyError(response);

  // A captive portal answers 200 with its own page.
  const reply = replySchema.safeParse(response.data);
  if (!reply.success) throw new BackendError('unreachable');
  return reply.data;
}
