import { addEventListener, configure } from '@react-native-community/netinfo';

import type { ConnectivityMonitor } from '@/lib/platform/services/device';

// The default reachability check sends requests to a third-party host. NetInfo is configured only
// once, because each call of `configure` removes all listeners.
configure({ reachabilityShouldRun: () => false });

export const connectivity: ConnectivityMonitor = {
  subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
};
