import { createRemoteServices } from '@/lib/backend/remote-services';
import { createDeviceServices } from '@/lib/device/device-services';
import { registerApp } from '@/register-app';

import { PlaceholderAdSlot } from './ads/PlaceholderAdSlot';
import { getDevServerUrl } from './dev-server-url';

registerApp({
  ...createDeviceServices(),
  AdSlot: PlaceholderAdSlot,
  ...createRemoteServices(getDevServerUrl()),
});
