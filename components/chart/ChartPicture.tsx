import type { ReactElement } from 'react';

import { ChartDiagram } from '@/components/diagram/ChartDiagram';
import { PictureFacts } from '@/components/picture/PictureFacts';
import { Text } from '@/components/ui/Text';
import { buildNatalDiagram } from '@/lib/domain/diagram';
import type { ProfileChart } from '@/lib/features/chart/types';
import { listChartFacts } from '@/lib/features/picture/chart-facts';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { MethodCaption } from './MethodCaption';

/** The body of the chart's shared picture. */
export function ChartPicture({ profileChart }: { profileChart: ProfileChart }): ReactElement {
  const locale = useLocale();
  const { chartWindow } = profileChart;
  const diagram = buildNatalDiagram(chartWindow);
  const points = diagram ? [diagram.ascendant, ...diagram.bodies] : [];
  return (
    <>
      {diagram ? (
        <ChartDiagram {...diagram} title={locale.t('chart:diagram.title')} />
      ) : (
        <Text variant="muted">{locale.t('picture:chart.withoutBirthTime')}</Text>
      )}
      <PictureFacts
        facts={listChartFacts(profileChart, locale)}
        isMarkExplained={points.some(({ uncertain }) => uncertain)}
      />
      <MethodCaption options={chartWindow.options} />
    </>
  );
}
