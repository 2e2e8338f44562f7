import { subtractDegrees } from './angles';
import { type ChartWindow, getInnerBounds } from './chart-window';
import { createPointAngle, type WindowAngle } from './window-angle';
import { type ChartPoint, locateInZodiac, type ZodiacPosition } from './zodiac-position';

/** The arc from `start` forward through the zodiac to `end`. */
export interface LongitudeRange {
  start: ZodiacPosition;
  end: ZodiacPosition;
  /** Degrees. It exceeds 360 for the ascendant over a whole day. */
  length: number;
}

/** An arc that holds every value of an angle in its window. Its length is 0 for an exact time. */
export function resolveAngleRange({ getAngle, spans }: WindowAngle): LongitudeRange {
  const timestamps = [...spans.flatMap(getInnerBounds), spans[spans.length - 1].to.getTime()];
  const unwrappedAngles = [getAngle(spans[0].from.getTime())];
  let step = 0;
  timestamps.forEach((timestamp, index) => {
    // Measuring from 90° ahead counts a polar jump of 180° in the direction of the previous step.
    const lead = step < 0 ? -90 : 90;
    step = lead + subtractDegrees(getAngle(timestamp) - unwrappedAngles[index], lead);
    unwrappedAngles.push(unwrappedAngles[index] + step);
  });
  const min = Math.min(...unwrappedAngles);
  const max = Math.max(...unwrappedAngles);
  return { start: locateInZodiac(min), end: locateInZodiac(max), length: max - min };
}

/** An arc that holds every longitude of `point` in the window, turning points included. */
export function resolveLongitudeRange(chartWindow: ChartWindow, point: ChartPoint): LongitudeRange {
  return resolveAngleRange(createPointAngle(chartWindow, point));
}

/** With the ayanamsa as `degrees`, it gives the range in the tropical zodiac. */
export function shiftLongitudeRange(range: LongitudeRange, degrees: number): LongitudeRange {
  const [start, end] = [range.start, range.end].map(({ longitude }) =>
    locateInZodiac(longitude + degrees),
  );
  return { ...range, start, end };
}
