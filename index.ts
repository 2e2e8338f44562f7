import { SponsorSlot } from '@/components/ads/SponsorSlot';
import { createRemoteServices } from '@/lib/platform/api-client/remote-services';
import { getServerUrl } from '@/lib/platform/api-client/server-url';
import { createDeviceServices } from '@/lib/platform/device/device-services';
import { registerServiceWorker } from '@/lib/platform/device/service-worker';

import { registerApp } from './register-app';

registerApp({
  ...createDeviceServices(),
  ...createRemoteServices(getServerUrl()),
  AdSlot: SponsorSlot,
});
registerServiceWorker();
