import type { Href } from 'expo-router';

import { getMiddleInstant } from '@/lib/domain/astrology';
import type { PersonalFactor } from '@/lib/domain/readings/personal';
import { getDeviceDate } from '@/lib/domain/time/calendar-date';
import { isSupportedDate } from '@/lib/domain/time/supported-dates';
import { containsInstant } from '@/lib/domain/time/time-span';

interface SourceLink {
  name: 'dasha' | 'sadeSati' | 'eclipses' | 'transits';
  href: Href;
}

function getLinkedInstant(factor: PersonalFactor, now: Date): Date {
  if (factor.kind === 'eclipse') return factor.eclipse.peak;
  return containsInstant(factor, now) ? now : getMiddleInstant(factor.from, factor.to);
}

/**
 * The screen that shows the calculation behind `factor`. Null when that screen cannot show the
 * factor's date: the timeline of a birth after 2000 extends past the last supported date.
 */
export function getSourceLink(factor: PersonalFactor, now: Date): SourceLink | null {
  if (factor.kind === 'period') return { name: 'dasha', href: '/?tab=dasha' };
  const date = getDeviceDate(getLinkedInstant(factor, now));
  if (!isSupportedDate(date)) return null;
  if (factor.kind === 'eclipse') {
    return { name: 'eclipses', href: `/calendar?tab=eclipses&date=${date}` };
  }
  return factor.kind === 'sade-sati'
    ? { name: 'sadeSati', href: `/transits?tab=sade-sati&date=${date}` }
    : { name: 'transits', href: `/transits?tab=planets&date=${date}` };
}
