import { SIGN_RULERS } from '@/lib/domain/astrology';

import type { EventFactor, PassageSelection, TransitFactor } from './editorial-reading';
import type { HoroscopeContent } from './horoscope-content';
import type { ReadingContext } from './reading-request';
import { selectInRotation } from './rotation';
import {
  computePlacement,
  isStation,
  listRankedEvents,
  listSignChanges,
  selectBodyFactor,
} from './sky-factors';
import { interpolateEvent, selectTransitPassage } from './transit-passages';

/**
 * Jupiter, Saturn, and the first of: Rahu's change of sign, the rarest station, Rahu's house.
 * Events come first, by date, because placements open with phrases such as "Over the longer run".
 */
function listContextFactors(events: EventFactor[], context: ReadingContext): TransitFactor[] {
  const rahuFactor = selectBodyFactor('rahu', events, context);
  const factors = [
    selectBodyFactor('jupiter', events, context),
    selectBodyFactor('saturn', events, context),
    rahuFactor.kind === 'placement' ? (events.find(isStation) ?? rahuFactor) : rahuFactor,
  ];
  const getSortTime = (factor: TransitFactor): number =>
    (factor.kind === 'placement' ? context.span.to : factor.instant).getTime();
  return factors.sort((left, right) => getSortTime(left) - getSortTime(right));
}

export function selectMonthPassages(
  context: ReadingContext,
  content: HoroscopeContent,
): PassageSelection {
  const { from, firstDate } = context.span;
  const { house } = computePlacement('sun', from, context);
  const theme = selectInRotation(content.monthThemes[house], new Date(firstDate).getUTCFullYear());
  const events = listRankedEvents(context);
  // From 1800 to 2100 the Sun changes sign exactly once in each calendar month, near its middle.
  const [sunIngress] = listSignChanges('sun', events);
  const opening = interpolateEvent(theme.opening, sunIngress, context, content);
  return {
    theme,
    paragraphs: [
      [{ text: `${opening} ${theme.closing}`, factor: sunIngress }],
      listContextFactors(events, context).map((factor) =>
        selectTransitPassage(factor, context, content),
      ),
    ],
    colorRuler: SIGN_RULERS[sunIngress.sign],
  };
}
