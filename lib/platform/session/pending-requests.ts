import * as v from 'valibot';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from '@/lib/platform/storage/persist-options';
import {
  defineField,
  getInitialValues,
  type FieldValues,
} from '@/lib/platform/storage/persisted-fields';

/** For this long the server can still resend an attempt's code. */
const CODE_STEP_LIFETIME_MS = 60 * 60_000;

const codeStep = v.object({
  name: v.picklist(['signUpCode', 'resetCode']),
  email: v.string(),
  attemptId: v.string(),
  startedAtMs: v.number(),
});

const PENDING_REQUEST_FIELDS = {
  /** A sign-up or reset that awaits its code. The system may end the app while the user reads mail. */
  codeStep: defineField(v.nullable(codeStep), null),
  /** A request that revokes the token and has had no reply. It explains a later 401. */
  unconfirmedChange: defineField(v.nullable(v.picklist(['deletion', 'password'])), null),
};

type PendingRequests = FieldValues<typeof PENDING_REQUEST_FIELDS>;

export const usePendingRequests = create<PendingRequests>()(
  persist(
    () => getInitialValues(PENDING_REQUEST_FIELDS),
    createPersistOptions('taravali.pending-requests', PENDING_REQUEST_FIELDS),
  ),
);

/** Applies `changes` at once. A failure to persist them matters only after a restart. */
export async function updatePendingRequests(changes: Partial<PendingRequests>): Promise<void> {
  await Promise.allSettled([usePendingRequests.setState(changes)]);
}

export function clearPendingRequests(): Promise<void> {
  return updatePendingRequests(usePendingRequests.getInitialState());
}

export async function restorePendingRequests(): Promise<void> {
  await usePendingRequests.persist.rehydrate();
  const step = usePendingRequests.getState().codeStep;
  if (step && Date.now() - step.startedAtMs > CODE_STEP_LIFETIME_MS) {
    await updatePendingRequests({ codeStep: null });
  }
}
