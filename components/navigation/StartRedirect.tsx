import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useActiveProfile } from '@/lib/profiles/use-birth-profiles';
import { useSettings } from '@/lib/settings/settings-store';

export function StartRedirect(): ReactElement | null {
  const hasOnboarded = useSettings((settings) => settings.hasOnboarded);
  const activeProfile = useActiveProfile();
  if (activeProfile.isPending) return null;
  if (activeProfile.data) return <Redirect href="/chart" />;
  return <Redirect href={hasOnboarded ? '/profiles' : '/onboarding'} />;
}
