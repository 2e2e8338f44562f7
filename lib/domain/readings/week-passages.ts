import type { Body } from '@/lib/domain/astrology';
import { addCalendarDays } from '@/lib/domain/time/calendar-date';
import { getLocalNoon } from '@/lib/domain/time/local-clock';

import type { EventFactor, PassageSelection, TransitFactor } from './editorial-reading';
import type { HoroscopeContent } from './horoscope-content';
import type { ReadingContext } from './reading-request';
import { selectInRotation } from './rotation';
import {
  computePlacement,
  listRankedEvents,
  listSignChanges,
  selectBodyFactor,
} from './sky-factors';
import { selectTransitPassage } from './transit-passages';

/** These bodies stay in a house for weeks, so they change roles and consecutive weeks differ. */
const BODY_ROTATION = [
  { leadBody: 'sun', secondBody: 'mercury', fallbackBody: 'venus' },
  { leadBody: 'mercury', secondBody: 'mars', fallbackBody: 'sun' },
  { leadBody: 'mars', secondBody: 'venus', fallbackBody: 'mercury' },
  { leadBody: 'venus', secondBody: 'sun', fallbackBody: 'mars' },
] as const;

const DAYS_FROM_MONDAY_TO_THURSDAY = 3;

/** The house of `body` at midweek: its entry this week, else its departure, else its placement. */
function selectLeadFactor(
  body: Body,
  events: EventFactor[],
  context: ReadingContext,
): TransitFactor {
  const thursday = addCalendarDays(context.span.firstDate, DAYS_FROM_MONDAY_TO_THURSDAY);
  const midweek = getLocalNoon(thursday, context.clock);
  const signChanges = listSignChanges(body, events);
  const entry = signChanges.filter(({ instant }) => instant <= midweek).pop();
  if (entry) return entry;

  const placement = computePlacement(body, midweek, context);
  const [exit] = signChanges;
  return exit ? { ...placement, kind: 'departure', instant: exit.instant } : placement;
}

/** `secondBody`, and the rarest other event or else `fallbackBody`'s house, in order of date. */
function listContextFactors(
  { secondBody, fallbackBody }: (typeof BODY_ROTATION)[number],
  events: EventFactor[],
  context: ReadingContext,
): TransitFactor[] {
  const { from } = context.span;
  const secondFactor = selectBodyFactor(secondBody, events, context);
  const thirdFactor =
    events.find((event) => event !== secondFactor) ?? computePlacement(fallbackBody, from, context);
  const getStartTime = (factor: TransitFactor): number =>
    (factor.kind === 'placement' ? from : factor.instant).getTime();
  return [secondFactor, thirdFactor].sort(
    (left, right) => getStartTime(left) - getStartTime(right),
  );
}

export function selectWeekPassages(
  context: ReadingContext,
  content: HoroscopeContent,
): PassageSelection {
  const bodies = selectInRotation(BODY_ROTATION, context.periodIndex);
  const events = listRankedEvents(context);
  const leadFactor = selectLeadFactor(bodies.leadBody, events, context);
  const cycleIndex = Math.floor(context.periodIndex / BODY_ROTATION.length);
  const theme = selectInRotation(content.weekThemes[bodies.leadBody][leadFactor.house], cycleIndex);
  const opening =
    leadFactor.kind === 'placement'
      ? theme.opening
      : selectTransitPassage(leadFactor, context, content).text;
  const otherEvents = events.filter((event) => event !== leadFactor);
  return {
    theme,
    paragraphs: [
      [{ text: [opening, theme.observation, theme.closing].join(' '), factor: leadFactor }],
      listContextFactors(bodies, otherEvents, context).map((factor) =>
        selectTransitPassage(factor, context, content),
      ),
    ],
    colorRuler: bodies.leadBody,
  };
}
