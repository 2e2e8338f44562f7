import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { SavedItem } from '@/lib/contract/records';

/** Tells text that ships with the app apart from a live AI reply. */
export function SourceBadge({ source }: { source: SavedItem['sourceType'] }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`sourceLabels.${source}`)} tone={source === 'ai' ? 'action' : 'accent'} />;
}
