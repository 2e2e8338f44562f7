import type { DeviceServices } from './device';

/** Everything outside the app's own process. Only the entry files construct it. */
export type Services = DeviceServices;
