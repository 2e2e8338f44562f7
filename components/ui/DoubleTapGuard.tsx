import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAreTapsBlocked } from './double-tap';

/** The overlay that absorbs taps after `blockSecondTap()`. The root and each modal render one. */
export function DoubleTapGuard(): ReactElement | null {
  if (!useAreTapsBlocked()) return null;
  return <View className="absolute inset-0" onStartShouldSetResponder={() => true} />;
}
