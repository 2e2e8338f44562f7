import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartSectionView } from '@/components/chart/section/ChartSectionView';
import { ChartDiagram } from '@/components/diagram/ChartDiagram';
import { MissingBirthTimeNotice } from '@/components/profiles/MissingBirthTimeNotice';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Text } from '@/components/ui/Text';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { getSignOfHouse, PLANETS } from '@/lib/domain/astrology';
import { resolveAshtakavarga } from '@/lib/domain/astrology/classical/ashtakavarga';
import { buildNatalDiagram } from '@/lib/domain/diagram';
import { ASHTAKAVARGA_SECTION } from '@/lib/features/analysis/ashtakavarga/ashtakavarga-section';
import {
  getPointsTitle,
  selectPointCounts,
} from '@/lib/features/analysis/ashtakavarga/points-figures';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useChoice } from '@/lib/platform/settings/use-choice';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { SignPointsSheet } from './SignPointsSheet';

export function AshtakavargaContent({
  profileChart,
}: {
  profileChart: ProfileChart;
}): ReactElement {
  const { t } = useTranslation('ashtakavarga');
  const locale = useLocale();
  const { getBodyName } = locale.names;
  const [source, setSource] = useChoice('ashtakavargaSource');
  const [openSign, setOpenSign] = useState<number | null>(null);
  const { profile, chartWindow } = profileChart;
  // The compiler would recompute this whenever `source` changes.
  const points = useMemo(() => resolveAshtakavarga(chartWindow), [chartWindow]);
  const ascendant = buildNatalDiagram(chartWindow)?.ascendant;

  if (!points || !ascendant) {
    return <MissingBirthTimeNotice profileId={profile.id} message={t('needsBirthTime')} />;
  }

  const diagram = (
    <>
      <ChartDiagram
        title={getPointsTitle(source, locale)}
        ascendant={ascendant}
        bodies={[]}
        signValues={selectPointCounts(points, source).map(({ value, certain }) => ({
          text: String(value),
          uncertain: !certain,
        }))}
        legend="marks"
        onPressHouse={(house) => setOpenSign(getSignOfHouse(house, ascendant.sign))}
      />
      <ChipGroup
        label={t('sourceLabel')}
        options={[
          { value: 'total', label: t('allPlanets') },
          ...PLANETS.map((planet) => ({ value: planet, label: getBodyName(planet) })),
        ]}
        value={source}
        onChange={setSource}
      />
      <Text variant="muted">
        {source === 'total' ? t('totalHint') : t('planetHint', { name: getBodyName(source) })}
      </Text>
    </>
  );
  const table = (
    <ChartSectionView
      isHalfWidth
      section={ASHTAKAVARGA_SECTION}
      profileChart={profileChart}
      onPressRow={(_row, sign) => setOpenSign(sign)}
    />
  );
  return (
    <>
      <TwoColumns start={diagram} end={table} />
      {openSign !== null && (
        <SignPointsSheet
          profileChart={profileChart}
          points={points}
          sign={openSign}
          onClose={() => setOpenSign(null)}
        />
      )}
    </>
  );
}
