import isEqual from 'fast-deep-equal';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartDiagram } from '@/components/diagram/ChartDiagram';
import { openRoute } from '@/components/navigation/open-route';
import { MissingBirthTimeNotice } from '@/components/profiles/MissingBirthTimeNotice';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { buildNatalDiagram, type DiagramBody } from '@/lib/domain/diagram';
import type { ProfileChart } from '@/lib/features/chart/types';

interface Props {
  /** Null when no profile exists. */
  profileChart: ProfileChart | null;
  transits: DiagramBody[];
}

/**
 * The transits over the birth chart, or the reason why there is no chart to draw.
 * Compared by value, because each day step rebuilds `transits`, even when no sign changes.
 */
export const NatalOverlay = memo(function NatalOverlay({
  profileChart,
  transits,
}: Props): ReactElement {
  const { t } = useTranslation(['transits', 'common']);
  // A sign change redraws two houses, which the date and the list need not wait for.
  const drawnTransits = useDeferredValue(transits);
  if (!profileChart) {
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

  const natalDiagram = buildNatalDiagram(profileChart.chartWindow);
  if (!natalDiagram) {
    return (
      <MissingBirthTimeNotice
        profileId={profileChart.profile.id}
        message={t('planets.needsBirthTime')}
      />
    );
  }
  return (
    <ChartDiagram
      {...natalDiagram}
      title={t('planets.diagramTitle')}
      transits={drawnTransits}
      legend="marks"
    />
  );
}, isEqual);
