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
const storedUser = s.object({ uid: s.string(), email: s.string(), createdAt: timestamp });

const SESSION_FIELDS = {
  /** The signed-in user. The token itself is kept in the TokenStorage. */
  user: defineField(s.nullable(storedUser), null),
  /** The address of a session that ended without the user signing out. */
  expiredEmail: defineField(s.nullable(s.string()), null),
  /** True from sign-in until the user has decided whether to upload the guest records. */
  shouldOfferUpload: defineField(s.boolean(), false),
};

type SessionState = FieldValues<typeof SESSION_FIELDS>;

export const SIGNED_OUT_SESSION: SessionState = getInitialValues(SESSION_FIELDS);

export const useSession = create<SessionState>()(
  persist(() => SIGNED_OUT_SESSION, createPersistOptions('taravali.session', SESSION_FIELDS)),
);

function selectUserId({ user }: SessionState): string | null {
  return user?.uid ?? null;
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
