import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GlossaryLinks } from '@/components/glossary/GlossaryLinks';
import { BirthPanchangaPanel } from '@/components/panchanga/BirthPanchangaPanel';
import { MissingBirthTimeNotice } from '@/components/profiles/MissingBirthTimeNotice';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { ChartPoint } from '@/lib/domain/astrology';
import { describeNearbyAscendantChange } from '@/lib/features/chart/ascendant-note';
import { describeHiddenDasha } from '@/lib/features/chart/dasha-text';
import { buildDetailsRows } from '@/lib/features/chart/details-rows';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { ExplorerLink } from '../ExplorerLink';
import { PointFactsSheet } from '../facts/PointFactsSheet';
import { CalculationPanel } from './CalculationPanel';
import { PlacementsTable } from './PlacementsTable';

export function DetailsTab({ profileChart }: { profileChart: ProfileChart }): ReactElement {
  const { t } = useTranslation('chart');
  const locale = useLocale();
  const [selectedPoint, setSelectedPoint] = useState<ChartPoint | null>(null);
  const rows = useMemo(() => buildDetailsRows(profileChart, locale), [profileChart, locale]);
  const ascendantNote = describeNearbyAscendantChange(profileChart, locale);
  const { profile, chartWindow, dashas } = profileChart;
  return (
    <>
      {!chartWindow.hasBirthTime && (
        <MissingBirthTimeNotice profileId={profile.id} message={t('details.needsBirthTime')} />
      )}
      {chartWindow.hasBirthTime && !dashas && (
        <Notice message={describeHiddenDasha(profileChart, locale)} />
      )}
      {ascendantNote !== null && <Text variant="caption">{ascendantNote}</Text>}
      <PlacementsTable profileChart={profileChart} rows={rows} onSelectPoint={setSelectedPoint} />
      <ExplorerLink chartWindow={chartWindow} />
      <BirthPanchangaPanel profileChart={profileChart} />
      <CalculationPanel profileChart={profileChart} />
      <GlossaryLinks terms={['planet', 'sign', 'degree', 'nakshatra', 'pada', 'retrograde']} />
      {selectedPoint && (
        <PointFactsSheet
          profileChart={profileChart}
          point={selectedPoint}
          onClose={() => setSelectedPoint(null)}
        />
      )}
    </>
  );
}
