import { runAfterFirstScreen } from '@/lib/features/startup/first-screen';
import { createRemoteServices } from '@/lib/platform/api-client/remote-services';
import { createDeviceServices } from '@/lib/platform/device/device-services';
import { registerApp } from '@/register-app';

import { PlaceholderAdSlot } from './ads/PlaceholderAdSlot';
import { getDevServerUrl } from './dev-server-url';
import { preloadOfflineModules } from './preload-offline-modules';
import { createStandInServices } from './stand-in-services';

const remoteServices = process.env.EXPO_PUBLIC_STAND_IN
  ? createStandInServices()
  : createRemoteServices(getDevServerUrl());

registerApp({
  ...createDeviceServices(),
  AdSlot: PlaceholderAdSlot,
  ...remoteServices,
});
// On a cold cache, earlier requests would delay Metro's build of SQLite's worker past its timeout.
runAfterFirstScreen(preloadOfflineModules);
