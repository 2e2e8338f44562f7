import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { stopActiveReply } from '@/lib/chat/sending-store';

/** Stop replaces Send, so the second tap of a double tap would otherwise stop the reply. */
const DOUBLE_TAP_INTERVAL_MS = 500;

export function StopButton(): ReactElement {
  const { t } = useTranslation('chat');
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, []);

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
