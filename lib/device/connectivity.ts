import { addEventListener, configure } from '@react-native-community/netinfo';

import type { ConnectivityMonitor } from '@/lib/services/device';

export const connectivity: ConnectivityMonitor = {
  subscribe(listener) {
    // The default reachability check sends requests to a third-party host.
    configure({ reachabilityShouldRun: () => false });
    return addEventListener((state) => listener(state.isConnected !== false));
  },
};
