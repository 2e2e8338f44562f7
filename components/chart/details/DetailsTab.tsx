import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StudyLink } from '@/components/analysis/StudyLink';
import { BirthSummary } from '@/components/birth-summary/BirthSummary';
import { GlossaryLinks } from '@/components/glossary/GlossaryLinks';
import { openRoute } from '@/components/navigation/open-route';
import { MissingBirthTimeNotice } from '@/components/profiles/MissingBirthTimeNotice';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { ChartPoint } from '@/lib/domain/astrology';
import { describeHiddenDasha } from '@/lib/features/chart/dasha-text';
import { DETAILS_SECTION } from '@/lib/features/chart/sections/details-section';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { ExplorerLink } from '../ExplorerLink';
import { PointFactsSheet } from '../facts/PointFactsSheet';
import { ChartSectionView } from '../section/ChartSectionView';
import { CalculationPanel } from './CalculationPanel';

export function DetailsTab({ profileChart }: { profileChart: ProfileChart }): ReactElement {
  const { t } = useTranslation('chart');
  const locale = useLocale();
  const [selectedPoint, setSelectedPoint] = useState<ChartPoint | null>(null);
  const { profile, chartWindow, dashas } = profileChart;
  return (
    <>
      {!chartWindow.hasBirthTime && (
        <MissingBirthTimeNotice profileId={profile.id} message={t('details.needsBirthTime')}>
          <Button
            variant="plain"
            label={locale.t('kundli:link')}
            onPress={() => openRoute(`/kundli-time/${profile.id}`)}
            className="max-w-full"
          />
        </MissingBirthTimeNotice>
      )}
      {chartWindow.hasBirthTime && !dashas && (
        <Notice message={describeHiddenDasha(profileChart, locale)} />
      )}
      <ChartSectionView
        section={DETAILS_SECTION}
        profileChart={profileChart}
        onPressRow={({ point }) => setSelectedPoint(point ?? null)}
      />
      <BirthSummary profileChart={profileChart} />
      <CalculationPanel profileChart={profileChart} />
      <ExplorerLink chartWindow={chartWindow} />
      <StudyLink />
      <GlossaryLinks terms={['sign', 'nakshatra', 'pada', 'retrograde']} />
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
