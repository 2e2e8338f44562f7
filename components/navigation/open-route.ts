import { router, type Href } from 'expo-router';
import { Keyboard } from 'react-native';

import { blockSecondTap } from '@/components/ui/double-tap';

import { TOP_LEVEL_DESTINATIONS } from './destinations';

/** Opens any route. For a top-level route it first dismisses the detail screens above the tabs. */
export function openRoute(href: Href): void {
  const pathname = typeof href === 'string' ? href.split('?')[0] : href.pathname;
  const isTopLevel = TOP_LEVEL_DESTINATIONS.some(({ path }) => path === pathname);
  if (!isTopLevel) blockSecondTap();
  // The previous screen stays mounted, so its input would keep the keyboard open.
  Keyboard.dismiss();
  // `dismissAll` would also dismiss the tabs when a deep-linked screen lies beneath them.
  if (isTopLevel && router.canDismiss()) router.dismissTo(href);
  router.navigate(href);
}

/** A deep link has no history, so Back falls back to the start route. */
export function navigateBack(): void {
  blockSecondTap();
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
