import { subtractDegrees } from './angles';
import type { ChartWindow } from './chart-window';
import { createWindowTrack } from './search/point-tracks';
import { scanTrack } from './search/track';
import { type ChartPoint, locateInZodiac, type ZodiacPosition } from './zodiac-position';

/** The arc from `start` forward through the zodiac to `end`. */
export interface LongitudeRange {
  start: ZodiacPosition;
  end: ZodiacPosition;
  /** Degrees. It exceeds 360 for the ascendant over a whole day. */
  length: number;
}

/** An arc that holds every longitude of `point` in the window, turning points included. */
export function resolveLongitudeRange(chartWindow: ChartWindow, point: ChartPoint): LongitudeRange {
  const track = createWindowTrack(point, chartWindow, chartWindow.options);
  const samples = scanTrack(track, chartWindow.from, chartWindow.to);
  const unwrappedAngles = [samples[0].angle];
  for (let index = 1; index < samples.length; index++) {
    // Measuring from 90° ahead counts a polar jump of 180° in the direction of travel.
    const origin = unwrappedAngles[index - 1] + (samples[index - 1].rate < 0 ? -90 : 90);
    unwrappedAngles.push(origin + subtractDegrees(samples[index].angle, origin));
  }
  const min = Math.min(...unwrappedAngles);
  const max = Math.max(...unwrappedAngles);
  return { start: locateInZodiac(min), end: locateInZodiac(max), length: max - min };
}
