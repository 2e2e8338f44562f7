import * as s from 'superstruct';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from '@/lib/platform/storage/persist-options';
import {
  defineField,
  getInitialValues,
  type FieldValues,
} from '@/lib/platform/storage/persisted-fields';

const timestamp = s.refine(s.string(), 'timestamp', (text) => !Number.isNaN(Date.parse(text)));
const storedAccount = s.object({ uid: s.string(), email: s.string() });
const storedUser = s.assign(storedAccount, s.object({ createdAt: timestamp }));

const SESSION_FIELDS = {
  /** The signed-in user. The token itself is kept in the TokenStorage. */
  user: defineField(s.nullable(storedUser), null),
  /**
   * The account whose session ended with a 401, and whose records are still shown. It is undefined
   * until `restoreSession` has first run, since version 1 did not store it.
   */
  expiredAccount: defineField(s.optional(s.nullable(storedAccount)), undefined),
  /** True from sign-in until the user has decided whether to upload the guest records. */
  shouldOfferUpload: defineField(s.boolean(), false),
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
