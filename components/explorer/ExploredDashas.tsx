import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { describeHiddenDasha } from '@/lib/features/chart/dasha-text';
import type { ProfileChart } from '@/lib/features/chart/types';
import { describeExploredDashas } from '@/lib/features/explorer/explored-dashas';
import { getMinuteInstant } from '@/lib/features/explorer/minute-scale';
import { useDeviceNoon } from '@/lib/platform/clock/use-device-noon';
import { useLocale } from '@/lib/platform/settings/use-locale';

function DashaLine({ label, value }: { label: string; value: string | null }): ReactElement {
  return (
    <View accessible>
      <Text variant="caption">{label}</Text>
      <Text variant="label">{value}</Text>
    </View>
  );
}

interface Props {
  profileChart: ProfileChart;
  minute: number;
}

/** The balance at birth and today's periods, for a birth at the explored minute. */
export function ExploredDashas({ profileChart, minute }: Props): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const now = useDeviceNoon();
  // The dates cost a whole chart, which the slider need not wait for.
  const deferredMinute = useDeferredValue(minute);
  const instant = getMinuteInstant(profileChart.chartWindow, deferredMinute);
  const dashas = describeExploredDashas(profileChart, instant, now, locale);
  if (!dashas) return <Notice message={describeHiddenDasha(profileChart, locale)} />;
  return (
    <Card className="gap-2">
      <Text variant="eyebrow" role="heading" aria-level={2}>
        {t('explorer:dashas.title')}
      </Text>
      <DashaLine label={t('chart:dasha.balanceTitle')} value={dashas.balance} />
      {dashas.runningPeriods.map(({ name, dates }, level) => (
        <DashaLine key={level} label={t('explorer:dashas.running', { name })} value={dates} />
      ))}
    </Card>
  );
}
