import type { IconGlyph } from '@/components/ui/Icon';
import type { ENGLISH_STRINGS } from '@/content/en/strings';

export interface Destination {
  /** Both the route name under app/(main) and the key of the label. */
  name: keyof typeof ENGLISH_STRINGS.common.navigation;
  icon: IconGlyph;
}

export const TAB_DESTINATIONS = [
  { name: 'chart', icon: 'diamond-outline' },
  { name: 'horoscope', icon: 'sunny-outline' },
  { name: 'transits', icon: 'planet-outline' },
  { name: 'learn', icon: 'book-outline' },
  { name: 'chat', icon: 'chatbubble-ellipses-outline' },
] as const satisfies Destination[];

export const DRAWER_DESTINATIONS = [
  { name: 'profiles', icon: 'people-outline' },
  { name: 'guidance', icon: 'compass-outline' },
  { name: 'saved', icon: 'bookmark-outline' },
  { name: 'divisions', icon: 'layers-outline' },
  { name: 'yogas', icon: 'sparkles-outline' },
  { name: 'ashtakavarga', icon: 'grid-outline' },
  { name: 'panchanga', icon: 'calendar-outline' },
  { name: 'matching', icon: 'heart-outline' },
  { name: 'settings', icon: 'settings-outline' },
] as const satisfies Destination[];
