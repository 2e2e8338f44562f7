import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useHasElapsed } from '@/components/ui/use-has-elapsed';
import { stopActiveReply } from '@/lib/features/chat/sending-store';

/** Stop replaces Send, so the second tap of a double tap would otherwise stop the reply. */
const ENABLE_DELAY_MS = 500;

export function StopButton(): ReactElement {
  const { t } = useTranslation('chat');
  const isEnabled = useHasElapsed(ENABLE_DELAY_MS);
  return (
    <Button
      variant="secondary"
      className="rounded-card"
      icon="stop"
      label={t('composer.stop')}
      disabled={!isEnabled}
      onPress={stopActiveReply}
    />
  );
}
