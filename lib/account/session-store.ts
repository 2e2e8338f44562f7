import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface SessionState {
  /** The signed-in user. The token itself is kept in the TokenStorage. */
  user: { uid: string; email: string; createdAt: string } | null;
}

export const useSession = create<SessionState>()(
  persist((): SessionState => ({ user: null }), {
    name: 'taravali.session',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function useUserId(): string | null {
  return useSession((session) => session.user?.uid ?? null);
}
