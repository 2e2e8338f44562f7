import type { Href } from 'expo-router';

import type { IconGlyph } from '@/components/ui/Icon';
import type { Strings } from '@/content/languages';

interface Destination {
  /** The key of the label. */
  name: keyof Strings['common']['navigation'];
  path: Href;
  icon: IconGlyph;
}

export const TAB_DESTINATIONS = [
  { name: 'chart', path: '/', icon: 'diamond-outline' },
  { name: 'horoscope', path: '/horoscope', icon: 'sunny-outline' },
  { name: 'transits', path: '/transits', icon: 'planet-outline' },
  { name: 'learn', path: '/learn', icon: 'book-outline' },
  { name: 'chat', path: '/chat', icon: 'chatbubble-ellipses-outline' },
] as const satisfies Destination[];

export const DRAWER_DESTINATIONS = [
  { name: 'profiles', path: '/profiles', icon: 'people-outline' },
  { name: 'guidance', path: '/guidance', icon: 'compass-outline' },
  { name: 'saved', path: '/saved', icon: 'bookmark-outline' },
  { name: 'divisions', path: '/divisions', icon: 'layers-outline' },
  { name: 'yogas', path: '/yogas', icon: 'sparkles-outline' },
  { name: 'ashtakavarga', path: '/ashtakavarga', icon: 'grid-outline' },
  { name: 'panchanga', path: '/panchanga', icon: 'calendar-outline' },
  { name: 'matching', path: '/matching', icon: 'heart-outline' },
  { name: 'settings', path: '/settings', icon: 'settings-outline' },
] as const satisfies Destination[];

/** The destination at `pathname` or above it, for example Guidance for `/guidance/career`. */
export function findDestination(pathname: string): Destination | undefined {
  return [...TAB_DESTINATIONS, ...DRAWER_DESTINATIONS].find(
    ({ path }) => pathname === path || (path !== '/' && pathname.startsWith(`${path}/`)),
  );
}
