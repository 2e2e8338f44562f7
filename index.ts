import { SponsorSlot } from '@/components/ads/SponsorSlot';
import { createRemoteServices } from '@/lib/backend/remote-services';
import { getServerUrl } from '@/lib/backend/server-url';
import { createDeviceServices } from '@/lib/device/device-services';
import { registerServiceWorker } from '@/lib/device/service-worker';

import { registerApp } from './register-app';

registerApp({
  ...createDeviceServices(),
  ...createRemoteServices(getServerUrl()),
  AdSlot: SponsorSlot,
});
registerServiceWorker();
