import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { User } from '@/lib/contract/auth';

interface SessionState {
  /** The signed-in user. The token itself is kept in the TokenStorage. */
  user: User | null;
  /** The address of a session that ended without the user signing out. */
  expiredEmail: string | null;
  /** True from sign-in until the user has decided whether to upload the guest records. */
  shouldOfferUpload: boolean;
}

export const SIGNED_OUT_SESSION: SessionState = {
  user: null,
  expiredEmail: null,
  shouldOfferUpload: false,
};

export const useSession = create<SessionState>()(
  persist(() => SIGNED_OUT_SESSION, {
    name: 'taravali.session',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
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
