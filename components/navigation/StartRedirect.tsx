import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useActiveChart } from '@/lib/chart/use-profile-chart';
import { useActiveProfile } from '@/lib/profiles/use-birth-profiles';
import { useSettings } from '@/lib/settings/settings-store';

export function StartRedirect(): ReactElement | null {
  const hasOnboarded = useSettings((settings) => settings.hasOnboarded);
  const activeProfile = useActiveProfile();
  // Waiting here lets Chart mount once, with its data and without a skeleton.
  const activeChart = useActiveChart();
  if (activeChart.isPending) return null;
  if (activeProfile.data) return <Redirect href="/chart" />;
  return <Redirect href={hasOnboarded ? '/profiles' : '/onboarding'} />;
}
