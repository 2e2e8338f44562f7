import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openRoute } from '@/components/navigation/open-route';
import { Button } from '@/components/ui/Button';
import { IconAction } from '@/components/ui/IconAction';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import {
  describeUnavailability,
  isResolvedBySignIn,
} from '@/lib/features/chat/describe-unavailability';
import type { ChatAvailability, Unavailability } from '@/lib/features/chat/use-chat-availability';
import { useDeviceDate } from '@/lib/platform/clock/use-device-date';
import { useLocale } from '@/lib/platform/settings/use-locale';

/** The app detects the end of these without a status request. */
const DEVICE_REASONS: Unavailability['reason'][] = ['no_server', 'offline', 'device_limit'];

interface Props extends Pick<ChatAvailability, 'isChecking' | 'checkStatus'> {
  unavailability: Unavailability;
}

/** More compact than a Notice, because it stays on screen above the messages. */
export function UnavailableNotice({
  unavailability,
  isChecking,
  checkStatus,
}: Props): ReactElement {
  const { t } = useTranslation('chat');
  const reason = describeUnavailability(unavailability, useDeviceDate(), useLocale());
  const message = t('unavailable.message', { reason });
  const offersSignIn = isResolvedBySignIn(unavailability);
  useAnnouncement(message);

  return (
    <View className="flex-row items-center rounded-control bg-actionTint">
      <Text role="alert" variant="caption" className="flex-1 px-2.5 pb-1 pt-1.5 text-foreground">
        {message}
      </Text>
      {offersSignIn && (
        <Button
          variant="plain"
          className="max-w-[35%]"
          label={t('unavailable.signIn')}
          onPress={() => openRoute('/account')}
        />
      )}
      {!offersSignIn && !DEVICE_REASONS.includes(unavailability.reason) && (
        <IconAction
          icon="refresh-outline"
          color="accent"
          label={t('unavailable.checkAgain')}
          disabled={isChecking}
          onPress={checkStatus}
        />
      )}
    </View>
  );
}
