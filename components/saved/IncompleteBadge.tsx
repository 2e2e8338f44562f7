import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { SavedItem } from '@/lib/contract/records';

/** Marks an AI reply that did not reach its end. */
export function IncompleteBadge({
  reason,
}: {
  reason: SavedItem['incompleteReason'];
}): ReactElement | null {
  const { t } = useTranslation('chat');
  return reason ? <Badge label={t(`message.${reason}`)} /> : null;
}
