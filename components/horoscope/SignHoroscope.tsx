import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BirthSignChoice } from '@/components/chart/BirthSignChoice';
import { useSection } from '@/components/navigation/use-section';
import { UnsupportedDateNotice } from '@/components/pickers/UnsupportedDateNotice';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { QueryContent } from '@/components/ui/QueryContent';
import { isSamePeriod, READING_PERIODS } from '@/lib/domain/readings/period-span';
import { clampToSupportedDate } from '@/lib/domain/time/supported-dates';
import type { ProfileChart } from '@/lib/features/chart/types';
import type { HoroscopeParams } from '@/lib/features/horoscope/horoscope-params';
import { useHoroscopeSign } from '@/lib/features/horoscope/use-horoscope-sign';
import { useDeviceDate } from '@/lib/platform/clock/use-device-date';
import { useContent } from '@/lib/platform/query/use-content';
import { useSettings } from '@/lib/platform/settings/settings-store';

import { OtherDateNotice } from './OtherDateNotice';
import { PeriodReading } from './PeriodReading';
import { SignFootnote } from './SignFootnote';
import { SignSelector } from './SignSelector';

interface Props {
  params: HoroscopeParams;
  profileChart: ProfileChart | null;
}

export function SignHoroscope({ params, profileChart }: Props): ReactElement {
  const { t } = useTranslation('horoscope');
  const contentQuery = useContent('horoscope');
  const basis = useSettings((settings) => settings.horoscopeBasis);
  const { sign, followedChart } = useHoroscopeSign(profileChart, params.sign);
  const [period] = useSection('horoscopeSection', READING_PERIODS, 'period');
  const deviceDate = useDeviceDate();
  const today = clampToSupportedDate(deviceDate);
  const date = params.date ?? today;
  const isCurrent = isSamePeriod(period, date, today);
  const signProps = { sign, followedChart, hasProfile: profileChart !== null };
  return (
    <View className="-mt-1 gap-2">
      <ChipGroup
        role="tab"
        label={t('periods.label')}
        options={READING_PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }))}
        value={period === 'day' && !isCurrent ? null : period}
        onChange={(value) => router.setParams({ period: value, date: undefined })}
      />
      <UnsupportedDateNotice today={deviceDate} />
      {followedChart && <BirthSignChoice profileChart={followedChart} luminary={basis} />}
      <QueryContent query={contentQuery} skeletonHeight={520}>
        {(content) => (
          <PeriodReading
            readingKey={{ sign, period, date }}
            content={content}
            signSelector={<SignSelector {...signProps} />}
          >
            {!isCurrent && <OtherDateNotice />}
            <SignFootnote {...signProps} />
          </PeriodReading>
        )}
      </QueryContent>
    </View>
  );
}
