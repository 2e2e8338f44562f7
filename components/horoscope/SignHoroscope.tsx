import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenTitle } from '@/components/ui/ScreenTitle';
import type { ProfileChart } from '@/lib/features/chart/types';
import type { HoroscopeParams } from '@/lib/features/horoscope/horoscope-params';
import { useHoroscopeSign } from '@/lib/features/horoscope/use-horoscope-sign';
import type { Settings } from '@/lib/platform/settings/settings';
import { updateSettings, useSettings } from '@/lib/platform/settings/settings-store';

import { PeriodReading } from './PeriodReading';
import { ProfileSignControls, type ProfileSignControlsProps } from './ProfileSignControls';
import { SignSelector } from './SignSelector';
import { UncertainSignNotice } from './UncertainSignNotice';

interface Props {
  params: HoroscopeParams;
  profileChart: ProfileChart | null;
}

function updateSignSettings(changes: Partial<Settings>): void {
  void updateSettings(changes);
  // A sign in the URL takes precedence over the settings.
  router.setParams({ sign: undefined });
}

export function SignHoroscope({ params, profileChart }: Props): ReactElement {
  const { t } = useTranslation('horoscope');
  const basis = useSettings((settings) => settings.horoscopeBasis);
  const { sign, profileSign, selectCandidate } = useHoroscopeSign(profileChart, params.sign);
  const isFollowingProfile = profileChart !== null && profileSign !== null;
  const subtitle = isFollowingProfile
    ? t(`profileSign.${basis}`, { name: profileChart.profile.name })
    : t('generalReading');
  const profileControlProps: ProfileSignControlsProps = {
    hasProfile: profileChart !== null,
    isFollowingProfile,
    basis,
    onFollowProfile: (horoscopeBasis) =>
      updateSignSettings({ horoscopeBasis, horoscopeSign: null }),
  };
  return (
    <>
      <ScreenTitle title={t('title')} subtitle={subtitle}>
        <SignSelector
          sign={sign}
          profileControlProps={profileControlProps}
          onChange={(horoscopeSign) => updateSignSettings({ horoscopeSign })}
        />
      </ScreenTitle>
      {isFollowingProfile && !profileSign.certain && (
        <UncertainSignNotice
          profileChart={profileChart}
          profileSign={profileSign}
          sign={sign}
          onChange={selectCandidate}
        />
      )}
      <PeriodReading
        sign={sign}
        period={params.period}
        linkedDate={params.date}
        signControls={<ProfileSignControls {...profileControlProps} />}
      />
    </>
  );
}
