import { useQuery } from '@tanstack/react-query';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { ChatConnection, ChatStatus } from '@/lib/contract/chat';
import { useDeviceDate } from '@/lib/platform/clock/use-device-date';
import { useIsOnline } from '@/lib/platform/query/use-is-online';
import { BackendError } from '@/lib/platform/services/backend';
import { TokenReadError } from '@/lib/platform/services/device';
import { useServices } from '@/lib/platform/services/services-context';
import { useUserId } from '@/lib/platform/session/session-store';
import { useSettings } from '@/lib/platform/settings/settings-store';

import { getRemainingCount } from './daily-limit';

export type Unavailability =
  | {
      reason:
        'no_server' | 'offline' | 'keychain' | 'no_provider' | 'account_required' | 'device_limit';
    }
  | { reason: 'unreachable'; error: Error }
  | { reason: 'server_limit'; resetsAt: Date; isOpenToAccounts: boolean };

export interface ChatAvailability {
  /**
   * Null until the first check has finished, and whenever chat is unavailable. Its `remainingCount`
   * is the lower of the device's and the server's.
   */
  connection: ChatConnection | null;
  unavailability: Unavailability | null;
  isChecking: boolean;
  checkStatus: () => void;
}

/** Milliseconds from `status` until the server's limit resets, or 0 if none is reached. */
function getResetDelayMs(status: ChatStatus | undefined): number {
  return status && 'retryAfterSeconds' in status ? status.retryAfterSeconds * 1000 : 0;
}

export function useChatAvailability(): ChatAvailability {
  const { chat, tokenStorage } = useServices();
  const userId = useUserId();
  const isOnline = useIsOnline();
  const today = useDeviceDate();
  const deviceCount = useSettings((settings) => getRemainingCount(settings, today));
  const {
    data: status,
    dataUpdatedAt,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['chat-status', userId],
    queryFn: async () => chat.getStatus(await tokenStorage.getToken()),
    refetchInterval: ({ state }) => getResetDelayMs(state.data) || false,
  });
  // Each new identity of a focus effect sends a request, so it must not depend on the compiler.
  const checkStatus = useCallback(() => void refetch({ cancelRefetch: false }), [refetch]);
  useFocusEffect(checkStatus);

  function findUnavailability(): Unavailability | null {
    if (error instanceof BackendError && error.kind === 'unconfigured')
      return { reason: 'no_server' };
    if (!isOnline) return { reason: 'offline' };
    if (error instanceof TokenReadError) return { reason: 'keychain' };
    if (error) return { reason: 'unreachable', error };
    // Before the server's reasons, because signing in does not lift the device's limit.
    if (deviceCount === 0) return { reason: 'device_limit' };
    if (!status || status.available) return null;
    if (status.reason !== 'server_limit') return status;
    const resetTime = dataUpdatedAt + getResetDelayMs(status);
    return { ...status, resetsAt: roundToNearestMinutes(resetTime, { roundingMethod: 'ceil' }) };
  }

  const unavailability = findUnavailability();
  const connection =
    status?.available && !unavailability
      ? { ...status, remainingCount: Math.min(deviceCount, status.remainingCount) }
      : null;
  return { connection, unavailability, isChecking: isFetching, checkStatus };
}
