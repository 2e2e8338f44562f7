import type { Href } from 'expo-router';

import type { IconGlyph } from '@/components/ui/Icon';
import type { Strings } from '@/content/languages';

export interface Destination {
  /** The key of the label. */
  name: keyof Strings['common']['navigation'];
  path: Extract<Href, string>;
  icon: IconGlyph;
}

export const TAB_DESTINATIONS = [
  { name: 'chart', path: '/', icon: 'diamond-outline' },
  { name: 'horoscope', path: '/horoscope', icon: 'sunny-outline' },
  { name: 'calendar', path: '/calendar', icon: 'calendar-outline' },
  { name: 'learn', path: '/learn', icon: 'book-outline' },
  { name: 'chat', path: '/chat', icon: 'chatbubble-ellipses-outline' },
] as const satisfies Destination[];

interface DrawerGroup {
  name: keyof Strings['common']['drawerGroups'];
  destinations: Destination[];
}

export const DRAWER_GROUPS: DrawerGroup[] = [
  {
    name: 'days',
    destinations: [
      { name: 'transits', path: '/transits', icon: 'planet-outline' },
      { name: 'panchanga', path: '/panchanga', icon: 'today-outline' },
      { name: 'muhurta', path: '/find-a-date', icon: 'calendar-number-outline' },
    ],
  },
  {
    name: 'charts',
    destinations: [
      { name: 'profiles', path: '/profiles', icon: 'people-outline' },
      { name: 'matching', path: '/matching', icon: 'heart-outline' },
      { name: 'study', path: '/study', icon: 'school-outline' },
    ],
  },
  {
    name: 'reflection',
    destinations: [
      { name: 'guidance', path: '/guidance', icon: 'compass-outline' },
      { name: 'journal', path: '/journal', icon: 'create-outline' },
      { name: 'saved', path: '/saved', icon: 'bookmark-outline' },
    ],
  },
];

/** At the drawer's foot, with the other preferences. */
export const SETTINGS_DESTINATION: Destination = {
  name: 'settings',
  path: '/settings',
  icon: 'settings-outline',
};

export const TOP_LEVEL_DESTINATIONS: Destination[] = [
  ...TAB_DESTINATIONS,
  ...DRAWER_GROUPS.flatMap(({ destinations }) => destinations),
  SETTINGS_DESTINATION,
];

type NamedPath = Omit<Destination, 'icon'>;

/** Screens that open the Profile Editor, at paths that are under no top-level destination. */
const DETAIL_SCREENS: NamedPath[] = [
  { name: 'divisions', path: '/divisions' },
  { name: 'yogas', path: '/yogas' },
  { name: 'ashtakavarga', path: '/ashtakavarga' },
  { name: 'annualChart', path: '/annual-chart' },
  { name: 'explorer', path: '/explorer' },
  { name: 'printout', path: '/printout' },
];

/** The destination at `pathname` or above it, for example Guidance for `/guidance/career`. */
export function findDestination(pathname: string): NamedPath | undefined {
  return [...TOP_LEVEL_DESTINATIONS, ...DETAIL_SCREENS].find(
    ({ path }) => pathname === path || (path !== '/' && pathname.startsWith(`${path}/`)),
  );
}
