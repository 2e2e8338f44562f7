import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartDiagram } from '@/components/diagram/ChartDiagram';
import { openRoute } from '@/components/navigation/open-route';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { getSignOfHouse, PLANETS, resolveAshtakavarga } from '@/lib/domain/astrology';
import { buildNatalDiagram } from '@/lib/domain/diagram';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useChoice } from '@/lib/platform/settings/use-choice';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { PointsTable } from './PointsTable';
import { SignPointsSheet } from './SignPointsSheet';
import { UncertainSignsNotice } from './UncertainSignsNotice';

export function AshtakavargaContent({
  profileChart,
}: {
  profileChart: ProfileChart;
}): ReactElement {
  const { t } = useTranslation('ashtakavarga');
  const { getBodyName } = useLocale().names;
  const [source, setSource] = useChoice('ashtakavargaSource');
  const [openSign, setOpenSign] = useState<number | null>(null);
  const { profile, chartWindow } = profileChart;
  const points = useMemo(() => resolveAshtakavarga(chartWindow), [chartWindow]);
  const ascendant = buildNatalDiagram(chartWindow)?.ascendant;

  if (!points || !ascendant) {
    return (
      <EmptyState
        icon="time-outline"
        title={t('noBirthTime.title')}
        message={t('noBirthTime.message')}
        action={{
          label: t('noBirthTime.action'),
          onPress: () => openRoute(`/profile/${profile.id}`),
        }}
      />
    );
  }

  const isTotal = source === 'total';
  const counts = isTotal ? points.total : points.byBody[source];
  const diagram = (
    <>
      <ChartDiagram
        title={isTotal ? t('totalTitle') : t('planetTitle', { name: getBodyName(source) })}
        ascendant={ascendant}
        bodies={[]}
        signValues={counts.map(({ value, certain }) => ({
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
        {isTotal ? t('totalHint') : t('planetHint', { name: getBodyName(source) })}
      </Text>
    </>
  );
  const table = (
    <>
      <UncertainSignsNotice profileChart={profileChart} />
      <PointsTable points={points} ascendantSign={ascendant.uncertain ? null : ascendant.sign} />
    </>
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
