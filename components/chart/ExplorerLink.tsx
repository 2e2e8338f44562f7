import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openRoute } from '@/components/navigation/open-route';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { type ChartWindow, isExactWindow } from '@/lib/domain/astrology';

/** Renders nothing for an exact birth time. */
export function ExplorerLink({ chartWindow }: { chartWindow: ChartWindow }): ReactElement | null {
  const { t } = useTranslation('chart');
  if (isExactWindow(chartWindow)) return null;
  return (
    <RowGroup>
      <ListRow
        icon="time-outline"
        label={t('uncertainty.explore')}
        description={t('uncertainty.exploreDescription')}
        onPress={() => openRoute('/explorer')}
      />
    </RowGroup>
  );
}
