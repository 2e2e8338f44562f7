import type { Backend } from './backend';
import type { DeviceServices } from './device';

export interface RemoteServices {
  backend: Backend;
}

/** Everything outside the app's own process. Only the entry files construct it. */
export type Services = DeviceServices & RemoteServices;
