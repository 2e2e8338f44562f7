import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 250;

/** Covers its parent briefly after mounting, so that a double tap's second tap presses nothing new. */
export function DoubleTapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isActive && <View className="absolute inset-0" onStartShouldSetResponder={() => true} />;
}
