import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ForYouLead } from '@/components/for-you/ForYouLead';
import { ForYouSection } from '@/components/for-you/ForYouSection';
import { useSection } from '@/components/navigation/use-section';
import { UnsupportedDateNotice } from '@/components/pickers/UnsupportedDateNotice';
import { FirstProfilePrompt } from '@/components/profiles/FirstProfilePrompt';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { clampToSupportedDate } from '@/lib/domain/time/supported-dates';
import type { ProfileChart } from '@/lib/features/chart/types';
import {
  HOROSCOPE_SECTIONS,
  type HoroscopeParams,
} from '@/lib/features/horoscope/horoscope-params';
import { useDeviceDate } from '@/lib/platform/clock/use-device-date';

import { SignHoroscope } from './SignHoroscope';

interface Props {
  params: HoroscopeParams;
  profileChart: ProfileChart | null;
}

function showSection(period: HoroscopeParams['period']): void {
  router.setParams({ period, date: undefined });
}

export function HoroscopeSections({ params, profileChart }: Props): ReactElement {
  const { t } = useTranslation('horoscope');
  const [section] = useSection('horoscopeSection', HOROSCOPE_SECTIONS, 'period');
  const deviceDate = useDeviceDate();
  const today = clampToSupportedDate(deviceDate);
  const date = params.date ?? today;
  const selectedTab = section === 'day' && date !== today ? null : section;

  function renderSection(): ReactElement {
    if (section !== 'for-you') {
      return (
        <SignHoroscope
          profileChart={profileChart}
          linkedSign={params.sign}
          period={section}
          date={date}
          today={today}
        />
      );
    }
    return profileChart ? <ForYouSection profileChart={profileChart} /> : <FirstProfilePrompt />;
  }

  return (
    <View className="-mt-1 gap-2">
      <ChipGroup
        role="tab"
        label={t('periods.label')}
        options={HOROSCOPE_SECTIONS.map((value) => ({ value, label: t(`periods.${value}`) }))}
        value={selectedTab}
        onChange={showSection}
      />
      <UnsupportedDateNotice today={deviceDate} />
      {selectedTab === 'day' && profileChart && (
        <ForYouLead profileChart={profileChart} onPress={() => showSection('for-you')} />
      )}
      {renderSection()}
    </View>
  );
}
