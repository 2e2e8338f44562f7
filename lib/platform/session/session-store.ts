import * as v from 'valibot';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from '@/lib/platform/storage/persist-options';
import {
  defineField,
  getInitialValues,
  type FieldValues,
} from '@/lib/platform/storage/persisted-fields';

const timestamp = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);
const storedAccount = v.object({ uid: v.string(), email: v.string() });
const storedUser = v.object({ ...storedAccount.entries, createdAt: timestamp });

const SESSION_FIELDS = {
  /** The signed-in user. The token itself is kept in the TokenStorage. */
  user: defineField(v.nullable(storedUser), null),
  /**
   * The account whose session ended with a 401, and whose records are still shown. It is undefined
   * until `restoreSession` has first run, since version 1 did not store it.
   */
  expiredAccount: defineField(v.optional(v.nullable(storedAccount)), undefined),
  /** True from sign-in until the user has decided whether to upload the guest records. */
  shouldOfferUpload: defineField(v.boolean(), false),
};

export type SessionState = FieldValues<typeof SESSION_FIELDS>;

export const SIGNED_OUT_SESSION: SessionState = {
  ...getInitialValues(SESSION_FIELDS),
  expiredAccount: null,
};

export const useSession = create<SessionState>()(
  persist(
    () => getInitialValues(SESSION_FIELDS),
    createPersistOptions('taravali.session', SESSION_FIELDS),
  ),
);

/** The account whose records are shown and that owns new ones, or null for the guest. */
export function selectUserId({ user, expiredAccount }: SessionState): string | null {
  return (user ?? expiredAccount)?.uid ?? null;
}

export function getUserId(): string | null {
  return selectUserId(useSession.getState());
}

export function useUserId(): string | null {
  return useSession(selectUserId);
}

export function setUploadOffer(shouldOfferUpload: boolean): void {
  useSession.setState({ shouldOfferUpload });
}
