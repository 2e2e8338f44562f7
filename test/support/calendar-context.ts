import * as content from '@/content/en/calendar';
import { createPlaceCalendar, OPTIONAL_GROUPS } from '@/lib/domain/calendar';

import { locale } from './locale';

export const DELHI_PLACE = {
  placeLabel: 'Delhi',
  latitude: 28.6139,
  longitude: 77.209,
  timeZoneId: 'Asia/Kolkata',
};

export const DELHI_CONTEXT = {
  place: DELHI_PLACE,
  calendar: createPlaceCalendar({ ...DELHI_PLACE, zone: DELHI_PLACE.timeZoneId }),
  content,
  locale,
  reckoning: 'amanta',
  tradition: 'smarta',
  visibleGroups: OPTIONAL_GROUPS,
};
