import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';

import type { RemoteServices } from '@/lib/platform/services/services';

import { createStandInBackend, faultSchema } from './backend/stand-in-backend';
import { createStandInChatService } from './chat/stand-in-chat-service';

/** Also exposes `standInBackend.setFault(…)` to the JavaScript console. */
export function createStandInServices(): RemoteServices {
  const backend = createStandInBackend({
    createId: randomUUID,
    sendCode: (email, code) => console.info(`Code for ${email}: ${code}`),
  });
  backend.setFault(v.parse(faultSchema, process.env.EXPO_PUBLIC_STAND_IN_FAULT));
  Object.assign(globalThis, { standInBackend: backend });
  return { backend, chat: createStandInChatService() };
}
