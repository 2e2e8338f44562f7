import type { ReactElement } from 'react';

import { MainFrame } from '@/components/navigation/MainFrame';
import { OnboardingGate } from '@/components/navigation/OnboardingGate';

export default function MainLayout(): ReactElement {
  return (
    <OnboardingGate>
      <MainFrame />
    </OnboardingGate>
  );
}
