import { Redirect, usePathname } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';

import { useActiveProfile } from '@/lib/features/profiles/use-birth-profiles';
import { useSettings } from '@/lib/platform/settings/settings-store';

/** Sends a new user from the start route to Onboarding. A link to any other screen opens it. */
export function OnboardingGate({ children }: PropsWithChildren): ReactNode {
  const isStartRoute = usePathname() === '/';
  const hasOnboarded = useSettings((settings) => settings.hasOnboarded);
  const hasNoProfile = useActiveProfile().data === null;
  return isStartRoute && !hasOnboarded && hasNoProfile ? <Redirect href="/onboarding" /> : children;
}
