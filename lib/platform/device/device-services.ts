import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';

import type { DeviceServices } from '@/lib/platform/services/device';
import { LocalStore } from '@/lib/platform/storage/local-store';

import { connectivity } from './connectivity';
import { files } from './files';
import { location } from './location';
import { pdfExporter } from './pdf-exporter';
import { pictureExporter } from './picture-exporter';
import { reminders } from './reminders';
import { sqliteDriver } from './sqlite-driver';
import { tokenStorage } from './token-storage';

async function copyText(text: string): Promise<void> {
  const isCopied = await setStringAsync(text);
  if (!isCopied) throw new Error('The clipboard rejected the write');
}

export function createDeviceServices(): DeviceServices {
  return {
    store: new LocalStore(sqliteDriver),
    location,
    pdfExporter,
    pictureExporter,
    files,
    reminders,
    tokenStorage,
    connectivity,
    clipboard: { copyText },
    createId: randomUUID,
  };
}
