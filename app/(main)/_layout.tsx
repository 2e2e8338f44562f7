import type { ReactElement } from 'react';

import { MainFrame } from '@/components/navigation/MainFrame';
import { OnboardingGate } from '@/components/navigation/OnboardingGate';
import { useTimeZoneReload } from '@/lib/platform/clock/use-time-zone-reload';

export default function MainLayout(): ReactElement {
  useTimeZoneReload();
  return (
    <OnboardingGate>
      <MainFrame />
    </OnboardingGate>
  );
}
