import isEqual from 'fast-deep-equal';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartDiagram } from '@/components/diagram/ChartDiagram';
import { openRoute } from '@/components/navigation/open-route';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { ChartWindow } from '@/lib/domain/astrology';
import { buildNatalDiagram, type DiagramBody } from '@/lib/domain/diagram';

interface Props {
  /** Undefined when no profile exists. */
  chartWindow: ChartWindow | undefined;
  transits: DiagramBody[];
}

/** The transits over the birth chart, or the reason why there is no chart to draw. */
export const NatalOverlay = memo(function NatalOverlay({
  chartWindow,
  transits,
}: Props): ReactElement {
  const { t } = useTranslation(['transits', 'common']);
  const natalDiagram = useMemo(() => chartWindow && buildNatalDiagram(chartWindow), [chartWindow]);
  if (!chartWindow) {
    return (
      <Notice message={t('planets.needsProfile')}>
        <Button
          variant="secondary"
          label={t('common:firstProfile.action')}
          onPress={() => openRoute('/profile/new')}
        />
      </Notice>
    );
  }

  if (!natalDiagram) return <Notice message={t('planets.needsBirthTime')} />;
  return (
    <ChartDiagram
      {...natalDiagram}
      title={t('planets.diagramTitle')}
      transits={transits}
      legend="marks"
    />
  );
}, isEqual);
