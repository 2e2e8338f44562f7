import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartSectionView } from '@/components/chart/section/ChartSectionView';
import { Disclosure } from '@/components/ui/Disclosure';
import { QueryContent } from '@/components/ui/QueryContent';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useLazyModule } from '@/lib/platform/query/use-lazy-module';
import { useSettings } from '@/lib/platform/settings/settings-store';

interface Props {
  profileChart: ProfileChart;
}

function importSummarySection(): Promise<
  typeof import('@/lib/features/birth-summary/birth-summary-section')
> {
  return import('@/lib/features/birth-summary/birth-summary-section');
}

function SummaryFacts({ profileChart }: Props): ReactElement {
  const reckoning = useSettings((settings) => settings.monthReckoning);
  const query = useLazyModule('birth-summary', importSummarySection);
  const section = query.data?.createBirthSummarySection(reckoning);
  return (
    <QueryContent query={query}>
      {() => section && <ChartSectionView section={section} profileChart={profileChart} />}
    </QueryContent>
  );
}

/** Its code is loaded when it is first expanded. */
export function BirthSummary({ profileChart }: Props): ReactElement {
  const { t } = useTranslation('summary');
  return (
    <Disclosure icon="sunny-outline" label={t('title')} description={t('description')}>
      <SummaryFacts profileChart={profileChart} />
    </Disclosure>
  );
}
