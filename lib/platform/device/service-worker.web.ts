import { Workbox } from 'workbox-window';

import { getLocale } from '@/lib/platform/settings/use-locale';
import { showToast } from '@/lib/platform/toast/toast-store';

/** A new release waits until the user reloads or closes the app, so no typed text is lost. */
export function registerServiceWorker(): void {
  // Browsers expose service workers only on HTTPS and localhost.
  if (!('serviceWorker' in navigator)) return;

  const workbox = new Workbox('/service-worker.js');

  function activateNewRelease(): void {
    workbox.addEventListener('controlling', () => window.location.reload());
    workbox.messageSkipWaiting();
  }

  workbox.addEventListener('waiting', () =>
    showToast({
      message: getLocale().t('updateReady'),
      action: { label: getLocale().t('errors.reload'), onPress: activateNewRelease },
    }),
  );
  workbox.register().catch((error) => console.warn('Service worker registration failed', error));
}
