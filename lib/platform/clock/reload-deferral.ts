import { useEffect } from 'react';
import { createStore } from 'zustand';

export const reloadDeferralCount = createStore(() => 0);

/** Defers the reload after a change of time zone for as long as the caller is mounted. */
export function useReloadDeferral(): void {
  useEffect(() => {
    reloadDeferralCount.setState((count) => count + 1);
    return () => reloadDeferralCount.setState((count) => count - 1);
  }, []);
}
