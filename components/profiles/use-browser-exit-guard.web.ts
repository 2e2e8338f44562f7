import { useEffect } from 'react';

import { navigateBack } from '@/components/navigation/open-route';

function requestUnloadConfirmation(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

/** expo-router applies the browser's Back as a reset, which `usePreventRemove` cannot block. */
function redirectTraversal(event: NavigateEvent): void {
  if (event.navigationType !== 'traverse' || !event.cancelable) return;
  event.preventDefault();
  navigateBack();
}

/** Makes the browser ask before it unloads the page, and sends its Back through the navigator. */
export function useBrowserExitGuard(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return undefined;
    const controller = new AbortController();
    const options = { signal: controller.signal };
    window.addEventListener('beforeunload', requestUnloadConfirmation, options);
    window.navigation?.addEventListener('navigate', redirectTraversal, options);
    return () => controller.abort();
  }, [isEnabled]);
}
