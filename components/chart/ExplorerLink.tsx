import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openRoute } from '@/components/navigation/open-route';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { type ChartWindow, isExactWindow } from '@/lib/domain/astrology';

export function ExplorerLink({ chartWindow }: { chartWindow: ChartWindow }): ReactElement {
  const { t } = useTranslation(['chart', 'explorer']);
  return (
    <RowGroup>
      <ListRow
        icon="time-outline"
        label={t('uncertainty.explore')}
        description={t(
          isExactWindow(chartWindow) ? 'explorer:exact.link' : 'uncertainty.exploreDescription',
        )}
        onPress={() => openRoute('/explorer')}
      />
    </RowGroup>
  );
}
