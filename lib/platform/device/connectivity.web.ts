import type { ConnectivityMonitor } from '@/lib/platform/services/device';

// In Chromium, NetInfo listens only to `navigator.connection` and misses these two events.
export const connectivity: ConnectivityMonitor = {
  subscribe(listener) {
    const subscription = new AbortController();
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: subscription.signal });
    window.addEventListener('offline', reportState, { signal: subscription.signal });
    reportState();
    return () => subscription.abort();
  },
};
