import type { ReactElement } from 'react';

import { BackgroundSync } from '@/components/sync/BackgroundSync';
import { RootNavigator } from '@/components/navigation/RootNavigator';
import { ReminderObserver } from '@/components/reminders/ReminderObserver';
import { KeyboardProvider } from '@/components/ui/keyboard';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { ToastHost } from '@/components/ui/ToastHost';

export { CrashScreen as ErrorBoundary } from '@/components/errors/CrashScreen';

export default function AppLayout(): ReactElement {
  return (
    <KeyboardProvider>
      <ThemeScope>
        <RootNavigator />
        <ReminderObserver />
        <ToastHost />
        <BackgroundSync />
      </ThemeScope>
    </KeyboardProvider>
  );
}
