import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { DAILY_MESSAGE_LIMIT } from '@/lib/features/chat/daily-limit';
import type {
  ChatAvailability,
  UnavailableReason,
} from '@/lib/features/chat/use-chat-availability';

/** The device notices by itself when any other reason ends. */
const SERVER_REASONS: UnavailableReason[] = ['unreachable', 'no_provider', 'server_limit'];

export function UnavailableNotice({
  availability,
}: {
  availability: ChatAvailability;
}): ReactElement | null {
  const { t } = useTranslation('chat');
  const { unavailableReason, isChecking, checkStatus } = availability;
  if (!unavailableReason) return null;

  const reason = t(`unavailable.reasons.${unavailableReason}`, { limit: DAILY_MESSAGE_LIMIT });
  return (
    <View className="py-1">
      <Notice tone="warning" message={t('unavailable.message', { reason })}>
        {SERVER_REASONS.includes(unavailableReason) && (
          <Button
            variant="plain"
            className="-my-2.5 ml-[19px] self-start"
            label={t('unavailable.checkAgain')}
            isBusy={isChecking}
            onPress={checkStatus}
          />
        )}
      </Notice>
    </View>
  );
}
