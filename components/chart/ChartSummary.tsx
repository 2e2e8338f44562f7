import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { mapUncertain, NAKSHATRA_IDS, resolvePlacement, SIGN_IDS } from '@/lib/domain/astrology';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { ChartFactLine } from './facts/ChartFactLine';

const SUMMARY_LINES = [
  { labelTerm: 'ascendant', point: 'ascendant', element: 'sign' },
  { labelTerm: 'moon-sign', point: 'moon', element: 'sign' },
  { labelTerm: 'nakshatra', point: 'moon', element: 'nakshatra' },
  { labelTerm: 'sun-sign', point: 'sun', element: 'sign' },
] as const;

export function ChartSummary({ profileChart }: { profileChart: ProfileChart }): ReactElement {
  const { t } = useTranslation('chart');
  const { names } = useLocale();
  const vocabularies = {
    sign: { ids: SIGN_IDS, getName: names.getSignName },
    nakshatra: { ids: NAKSHATRA_IDS, getName: names.getNakshatraName },
  };
  return (
    <Card className="gap-0 pb-2">
      <Text variant="eyebrow" role="heading" aria-level={2}>
        {t('summary.title')}
      </Text>
      {SUMMARY_LINES.map(({ labelTerm, point, element }) => {
        const { ids, getName } = vocabularies[element];
        const index = resolvePlacement(profileChart.chartWindow, point)[element];
        const label = t(`summary.${labelTerm}`);
        return (
          <ChartFactLine
            key={labelTerm}
            profileChart={profileChart}
            label={label}
            labelTerm={labelTerm}
            subject={label}
            uncertain={mapUncertain(index, getName)}
            term={ids[index.value]}
          />
        );
      })}
    </Card>
  );
}
