import { millisecondsInDay } from 'date-fns/constants';

import {
  type ChartWindow,
  getDashaYearDays,
  getPointPosition,
  listDashaPeriods,
  normalizeDegrees,
  resolveDashas,
  VIMSHOTTARI,
} from '@/lib/domain/astrology';

import {
  PRINTED_POINTS,
  type PrintedDasha,
  type PrintedLongitude,
  type PrintedPoint,
  type Printout,
} from './printout';

/**
 * Degrees by which two programs with the same settings may differ. The Moon's covers nutation (17″),
 * and the ascendant's a few kilometres between two atlases' coordinates.
 */
const LONGITUDE_TOLERANCES: Record<PrintedPoint, number> = {
  ascendant: 3 / 60,
  moon: 30 / 3600,
  rahu: 1 / 60,
};
const NAKSHATRA_DEGREES = 360 / 27;
/** Programs count a month as 30 days, a twelfth of a year or a calendar month. */
const CALENDAR_TOLERANCE_DAYS = 3;

function fitsLongitude(printed: PrintedLongitude, longitude: number, tolerance: number): boolean {
  return printed.some(
    ({ min, max }) => normalizeDegrees(longitude - min + tolerance) <= max - min + 2 * tolerance,
  );
}

function countDays(from: Date, to: Date): number {
  return (to.getTime() - from.getTime()) / millisecondsInDay;
}

function fitsDasha(printed: PrintedDasha, chartWindow: ChartWindow): boolean {
  const timeline = resolveDashas(chartWindow, VIMSHOTTARI);
  const period = timeline && listDashaPeriods(timeline).find(({ lord }) => lord === printed.lord);
  if (!period) return false;

  const { sequence, daysPerYear } = timeline;
  const moonToleranceYears = (sequence[0].years * LONGITUDE_TOLERANCES.moon) / NAKSHATRA_DEGREES;
  const toleranceDays = CALENDAR_TOLERANCE_DAYS + moonToleranceYears * daysPerYear;
  if ('endDates' in printed) {
    return printed.endDates.some(
      (date) => Math.abs(countDays(new Date(date), period.end.nominal)) <= toleranceDays,
    );
  }
  if (printed.lord !== sequence[0].lord) return false;

  const days = countDays(chartWindow.instant, period.end.nominal);
  const { min, max } = printed.years;
  // A balance is printed either in dasha years or in calendar years.
  return [daysPerYear, getDashaYearDays('julian')].some(
    (yearDays) => days >= min * yearDays - toleranceDays && days <= max * yearDays + toleranceDays,
  );
}

/** Whether the chart at the window's nominal instant gives every value of `printout`. */
export function fitsPrintout(printout: Printout, chartWindow: ChartWindow): boolean {
  const fitsPoints = PRINTED_POINTS.every((point) => {
    const { longitude } = getPointPosition(chartWindow.chart, point);
    return (
      !printout[point] || fitsLongitude(printout[point], longitude, LONGITUDE_TOLERANCES[point])
    );
  });
  return fitsPoints && (!printout.dasha || fitsDasha(printout.dasha, chartWindow));
}
