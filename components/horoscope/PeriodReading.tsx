import { router } from 'expo-router';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArticleLink } from '@/components/glossary/ArticleLink';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { QueryContent } from '@/components/ui/QueryContent';
import { Text } from '@/components/ui/Text';
import { TwoColumns } from '@/components/ui/TwoColumns';
import {
  getPeriodSpan,
  READING_PERIODS,
  type ReadingPeriod,
} from '@/lib/domain/readings/reading-request';
import { useDeviceDate } from '@/lib/platform/clock/use-device-date';
import { useLazyModule } from '@/lib/platform/query/use-lazy-module';

import { LuckyGuideCard } from './LuckyGuideCard';
import { ReadingCard } from './ReadingCard';
import { ReadingFactors } from './ReadingFactors';

interface Props {
  sign: number;
  period: ReadingPeriod;
  /** The date in the URL. Without it the reading follows the device's date. */
  linkedDate: string | undefined;
  /** Shown under the reading. */
  signControls: ReactNode;
}

function OtherDateNotice(): ReactElement {
  const { t } = useTranslation('horoscope');
  return (
    <View className="flex-row flex-wrap items-center justify-between rounded-card bg-accentTint pl-3 pr-1">
      <Text className="pt-[2px]">{t('otherDate')}</Text>
      <Button
        variant="plain"
        label={t('backToToday')}
        onPress={() => router.setParams({ sign: undefined, period: 'day', date: undefined })}
      />
    </View>
  );
}

export function PeriodReading({ sign, period, linkedDate, signControls }: Props): ReactElement {
  const { t } = useTranslation('horoscope');
  const today = useDeviceDate();
  const date = linkedDate ?? today;
  const isInCurrentPeriod = (otherDate: string): boolean =>
    getPeriodSpan(period, otherDate).dateKey === getPeriodSpan(period, today).dateKey;
  const isCurrent = isInCurrentPeriod(date);
  const {
    data: readings,
    isError,
    refetch,
  } = useLazyModule('readings', () => import('@/lib/domain/readings'));
  const data = useMemo(
    () => readings?.composeReading({ sign, period, date }),
    [readings, sign, period, date],
  );

  function selectDate(newDate: string): void {
    router.setParams({ date: isInCurrentPeriod(newDate) ? undefined : newDate });
  }

  return (
    <>
      <ChipGroup
        role="tab"
        label={t('periods.label')}
        options={READING_PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }))}
        value={period === 'day' && !isCurrent ? null : period}
        onChange={(value) => router.setParams({ period: value, date: undefined })}
      />
      <QueryContent query={{ data, isError, refetch }} skeletonHeight={360}>
        {(reading) => (
          <TwoColumns
            start={
              <>
                <ReadingCard
                  request={{ sign, period, date }}
                  reading={reading}
                  onDateChange={selectDate}
                />
                {!isCurrent && <OtherDateNotice />}
                <View className="gap-1">
                  {signControls}
                  <Text variant="caption">{t('sidereal.note')}</Text>
                  <ArticleLink article="sidereal-and-western" label={t('sidereal.link')} />
                </View>
              </>
            }
            end={
              <>
                <LuckyGuideCard reading={reading} />
                <ReadingFactors reading={reading} />
              </>
            }
          />
        )}
      </QueryContent>
    </>
  );
}
