import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` on phones when it appears or changes. The web relies on live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
