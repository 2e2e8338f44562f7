import { createDeviceServices } from '@/lib/device/device-services';

import { registerApp } from './register-app';

registerApp({ ...createDeviceServices() });
