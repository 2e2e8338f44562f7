import type { RemoteServices } from '@/lib/platform/services/services';

import { createHttpBackend } from './http-backend';
import { createHttpChatService } from './http-chat-service';

export function createRemoteServices(serverUrl: string | null): RemoteServices {
  return { backend: createHttpBackend(serverUrl), chat: createHttpChatService(serverUrl) };
}
