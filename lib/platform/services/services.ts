import type { AdServices } from './ads';
import type { Backend } from './backend';
import type { ChatService } from './chat';
import type { DeviceServices } from './device';

export interface RemoteServices {
  backend: Backend;
  chat: ChatService;
}

/** Everything outside the app's own process. Only the entry files construct it. */
export type Services = DeviceServices & RemoteServices & AdServices;
