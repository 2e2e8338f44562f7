import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useUserId } from '@/lib/account/session-store';
import { useDeviceDate } from '@/lib/calendar/use-device-date';
import type { ChatConnection } from '@/lib/contract/chat';
import { useIsOnline } from '@/lib/query/use-is-online';
import { BackendError } from '@/lib/services/backend';
import { useServices } from '@/lib/services/services-context';
import { useSettings } from '@/lib/settings/settings-store';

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
