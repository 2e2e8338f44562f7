import { router, type Href } from 'expo-router';

import { openRoute } from './open-route';

/** Leaves a finished detail screen for the top-level route `href`. */
export function replaceDetailScreen(href: Href): void {
  // After a deep link the detail screen is the only one, and must not stay under `href`.
  if (router.canDismiss()) openRoute(href);
  else router.replace(href);
}
