import { mapUncertain, type Body, type Uncertain } from '@/lib/domain/astrology';

import type { HouseReading } from './house-reading';
import type { HouseSubject } from './subjects';

const PERIOD_LEVELS = ['mahadasha', 'antardasha'] as const;
type PeriodLevel = (typeof PERIOD_LEVELS)[number];

/** A lord rules `house` (kind `ruler`) or occupies it (kind `house`). */
interface HouseLink {
  kind: HouseSubject['kind'];
  house: number;
  isCertain: boolean;
}

export interface LordInfluence {
  lord: Body;
  /** Both levels when a mahadasha is in its own antardasha. */
  levels: PeriodLevel[];
  links: HouseLink[];
}

export interface PeriodInfluence {
  /** `central` needs a certain link to the main house, and `partial` one to any other. */
  emphasis: 'central' | 'partial' | 'possible' | 'untouched';
  lords: LordInfluence[];
  /** The levels whose lord differs across the birth window. `lords` omits them. */
  uncertainLevels: PeriodLevel[];
}

function listHouseLinks(readings: HouseReading[], lord: Body): HouseLink[] {
  return readings.flatMap(({ house, subjects }) =>
    subjects
      .filter(({ subject }) => subject.point === lord)
      .map(({ subject, isCertain }) => ({ kind: subject.kind, house, isCertain }))
      // A ruler that changes sign within the window has two subjects, but rules `house` once.
      .filter((link, index, links) => links.findIndex(({ kind }) => kind === link.kind) === index),
  );
}

function getEmphasis(
  readings: HouseReading[],
  { lords, uncertainLevels }: Omit<PeriodInfluence, 'emphasis'>,
): PeriodInfluence['emphasis'] {
  const links = lords.flatMap((lord) => lord.links);
  const certainLinks = links.filter((link) => link.isCertain);
  if (certainLinks.some(({ house }) => house === readings[0].house)) return 'central';
  if (certainLinks.length > 0) return 'partial';
  const isLinkPossible =
    links.length > 0 || uncertainLevels.length > 0 || !readings[0].isSignCertain;
  return isLinkPossible ? 'possible' : 'untouched';
}

/**
 * How the running mahadasha and antardasha bear on `readings`, whose first is the main house.
 * Null when the dasha cycle may have ended.
 */
export function findPeriodInfluence(
  runningLords: Uncertain<Body[]>,
  readings: HouseReading[],
): PeriodInfluence | null {
  if (runningLords.candidates.some(({ value }) => value.length === 0)) return null;
  const periods = PERIOD_LEVELS.map((level, index) => ({
    level,
    ...mapUncertain(runningLords, (lords) => lords[index]),
  }));
  const certainPeriods = periods.filter(({ certain }) => certain);
  const lords = [...new Set(certainPeriods.map(({ value }) => value))].map((lord) => ({
    lord,
    levels: certainPeriods.filter(({ value }) => value === lord).map(({ level }) => level),
    links: listHouseLinks(readings, lord),
  }));
  const uncertainLevels = periods.filter(({ certain }) => !certain).map(({ level }) => level);
  return { emphasis: getEmphasis(readings, { lords, uncertainLevels }), lords, uncertainLevels };
}
