import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { AT_A_GLANCE_SECTION } from '@/lib/features/chart/sections/at-a-glance-section';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { ChartSectionView } from './section/ChartSectionView';

export function ChartSummary({ profileChart }: { profileChart: ProfileChart }): ReactElement {
  const locale = useLocale();
  return (
    <Card className="gap-0 pb-2">
      <Text variant="eyebrow" role="heading" aria-level={2}>
        {AT_A_GLANCE_SECTION.getTitle(locale)}
      </Text>
      <ChartSectionView section={AT_A_GLANCE_SECTION} profileChart={profileChart} />
    </Card>
  );
}
