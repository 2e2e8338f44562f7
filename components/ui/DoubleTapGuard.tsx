import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useHasElapsed } from './use-has-elapsed';

const DOUBLE_TAP_INTERVAL_MS = 250;

/** Covers its parent briefly after mounting, so that a double tap's second tap presses nothing new. */
export function DoubleTapGuard(): ReactNode {
  const isActive = !useHasElapsed(DOUBLE_TAP_INTERVAL_MS);
  return isActive && <View className="absolute inset-0" onStartShouldSetResponder={() => true} />;
}
