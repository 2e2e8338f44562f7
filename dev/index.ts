import { registerApp } from '@/register-app';
import { createDeviceServices } from '@/lib/device/device-services';

registerApp({ ...createDeviceServices() });
