import type { RemoteServices } from '@/lib/services/services';

import { createHttpBackend } from './http-backend';

export function createRemoteServices(serverUrl: string | null): RemoteServices {
  return { backend: createHttpBackend(serverUrl) };
}
