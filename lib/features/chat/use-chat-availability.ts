import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { ChatConnection } from '@/lib/contract/chat';
import { useDeviceDate } from '@/lib/platform/clock/use-device-date';
import { useIsOnline } from '@/lib/platform/query/use-is-online';
import { BackendError } from '@/lib/platform/services/backend';
import { useServices } from '@/lib/platform/services/services-context';
import { useUserId } from '@/lib/platform/session/session-store';
import { useSettings } from '@/lib/platform/settings/settings-store';

import { getRemainingCount } from './daily-limit';

export type UnavailableReason =
  'no_server' | 'offline' | 'unreachable' | 'no_provider' | 'server_limit' | 'device_limit';

export interface ChatAvailability {
  /** Null until the first check has finished, and whenever chat is unavailable. */
  connection: ChatConnection | null;
  unavailableReason: UnavailableReason | null;
  remainingCount: number;
  isChecking: boolean;
  checkStatus: () => void;
}

export function useChatAvailability(): ChatAvailability {
  const { chat, tokenStorage } = useServices();
  const userId = useUserId();
  const isOnline = useIsOnline();
  const today = useDeviceDate();
  const remainingCount = useSettings((settings) => getRemainingCount(settings, today));
  const {
    data: status,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['chat-status', userId],
    queryFn: async () => chat.getStatus(await tokenStorage.getToken()),
  });
  const checkStatus = useCallback(() => void refetch({ cancelRefetch: false }), [refetch]);
  useFocusEffect(checkStatus);

  function findUnavailableReason(): UnavailableReason | null {
    if (error instanceof BackendError && error.kind === 'unconfigured') return 'no_server';
    if (!isOnline) return 'offline';
    if (error) return 'unreachable';
    if (status?.available === false) return status.reason;
    return remainingCount === 0 ? 'device_limit' : null;
  }

  const unavailableReason = findUnavailableReason();
  const connection = status?.available && !unavailableReason ? status : null;
  return { connection, unavailableReason, remainingCount, isChecking: isFetching, checkStatus };
}
