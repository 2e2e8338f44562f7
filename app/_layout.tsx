import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { PreviousPathObserver } from '@/components/navigation/previous-path';
import { BackgroundSync } from '@/components/sync/BackgroundSync';
import { RootNavigator } from '@/components/navigation/RootNavigator';
import { ReminderObserver } from '@/components/reminders/ReminderObserver';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { KeyboardProvider } from '@/components/ui/keyboard';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { ToastHost } from '@/components/ui/ToastHost';
import { useFocusRecovery } from '@/components/ui/use-focus-recovery';

export { CrashScreen as ErrorBoundary } from '@/components/errors/CrashScreen';

export default function AppLayout(): ReactElement {
  useFocusRecovery();
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeScope>
          <RootNavigator />
          <PreviousPathObserver />
          <ReminderObserver />
          <ToastHost />
          <DoubleTapGuard />
          <BackgroundSync />
        </ThemeScope>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
