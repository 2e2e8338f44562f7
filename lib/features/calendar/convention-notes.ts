import { interpolate } from '@/content/interpolation';
import type { AyanamsaId } from '@/lib/domain/astrology/calculation-options';
import { listTouchedDays } from '@/lib/domain/calendar/observances/general-rules';
import type { Occurrence } from '@/lib/domain/calendar/observances/types';

import type { CalendarContext } from './calendar-context';

/** The kinds of basis and related span whose times depend on the ayanamsa. */
const SIDEREAL_KINDS = ['ingress', 'nakshatra', 'rohini', 'shravana'];

/** The conventions behind an occurrence that apply only at some places or with some settings. */
export function listConventionNotes(
  { basis, decision }: Pick<Occurrence, 'basis' | 'decision'>,
  ayanamsa: AyanamsaId,
  { calendar, content, locale }: CalendarContext,
): string[] {
  const { noMoonrise, polarSun, lahiri } = content.explanations.conventions;
  const isSidereal = [basis, decision.related].some(
    (span) => span && SIDEREAL_KINDS.includes(span.kind),
  );
  const notes: string[] = [];
  if (decision.isMoonriseMissing) notes.push(noMoonrise);
  if (listTouchedDays(basis.span, calendar).some(({ isPolar }) => isPolar)) notes.push(polarSun);
  if (isSidereal && ayanamsa !== 'lahiri') {
    notes.push(interpolate(lahiri, { ayanamsa: locale.t(`chart:ayanamsas.${ayanamsa}`) }));
  }
  return notes;
}
