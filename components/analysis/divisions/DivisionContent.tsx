import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChartDiagram } from '@/components/diagram/ChartDiagram';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { resolveDivision, type Division } from '@/lib/domain/astrology';
import { buildNatalDiagram } from '@/lib/domain/diagram';
import { getDivisionLabel } from '@/lib/features/analysis/divisions/division-text';
import { buildDivisionDiagram } from '@/lib/features/analysis/divisions/divisional-chart';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useChoice } from '@/lib/platform/settings/use-choice';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { AscendantNotice } from './AscendantNotice';
import { DivisionTable } from './DivisionTable';

/** The division that is the birth chart itself. */
const RASHI = 1;

/** Tells two diagrams apart where they are side by side. */
function ComparisonCaption({ label }: { label: string }): ReactElement {
  return (
    <View className="hidden items-center md:flex">
      <Text variant="eyebrow">{label}</Text>
    </View>
  );
}

interface Props {
  profileChart: ProfileChart;
  division: Division;
}

export function DivisionContent({ profileChart, division }: Props): ReactElement {
  const { t } = useTranslation(['divisions', 'chart']);
  const locale = useLocale();
  const [isComparing, setIsComparing] = useChoice('comparesDivision');
  const { chartWindow } = profileChart;
  const resolved = useMemo(() => resolveDivision(chartWindow, division), [chartWindow, division]);
  const diagram = buildDivisionDiagram(chartWindow, resolved);
  const natalDiagram = diagram && division !== RASHI ? buildNatalDiagram(chartWindow) : null;
  const hasTwoDiagrams = isComparing && natalDiagram !== null;
  return (
    <TwoColumns
      start={
        <>
          {hasTwoDiagrams && <ComparisonCaption label={getDivisionLabel(division, locale)} />}
          {diagram && (
            <ChartDiagram title={getDivisionLabel(division, locale)} legend="marks" {...diagram} />
          )}
          <AscendantNotice profileChart={profileChart} resolved={resolved} />
          {natalDiagram && (
            <RowGroup>
              <SwitchRow label={t('compare')} value={isComparing} onChange={setIsComparing} />
            </RowGroup>
          )}
        </>
      }
      end={
        <>
          {hasTwoDiagrams && (
            <>
              <ComparisonCaption label={t('chart:diagram.title')} />
              <ChartDiagram title={t('chart:diagram.title')} legend="marks" {...natalDiagram} />
              <Text variant="eyebrow" role="heading" aria-level={2}>
                {t('table.label', { name: t(`charts.${division}.name`) })}
              </Text>
            </>
          )}
          <DivisionTable profileChart={profileChart} division={division} resolved={resolved} />
        </>
      }
    />
  );
}
