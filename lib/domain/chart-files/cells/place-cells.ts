import {
  parseCoordinateInput,
  splitCoordinatePair,
  type Axis,
} from '@/lib/domain/input/coordinate-input';
import { getParsedValue } from '@/lib/domain/input/parse-result';

import { ChartFileError } from '../problems';
import type { Cells, FileBirth, ParseOptions } from '../types';

export const APPROXIMATE_ACCURACY = 'approximate';

export interface StatedPlace extends Pick<
  FileBirth,
  Axis | 'placeLabel' | 'isPositionApproximate'
> {
  /** The zone of a place that was looked up. */
  zone: string | null;
  /** True for a longitude without a compass letter. */
  isLongitudeUnmarked: boolean;
}

/** A spreadsheet turns the longitudes "5e43" and "50e42" into the same whole number, "5.00E+43". */
function expandExponent(text: string, axis: Axis): string {
  if (!/^[+-]?[\d.,]+e[+-]\d+$/.test(text)) return text;
  const degrees = Number(text.replace(',', '.'));
  if (axis === 'longitude' && Number.isInteger(degrees))
    throw new ChartFileError('scientificNotation', text.toUpperCase());
  return String(degrees);
}

function parseCoordinateCell(text: string, axis: Axis): number {
  const degrees = getParsedValue(parseCoordinateInput(expandExponent(text, axis), axis));
  if (degrees === null) throw new ChartFileError(axis, text);
  return degrees;
}

function findConfirmedPlace(name: string, places: ParseOptions['places']): StatedPlace {
  const place = places?.get(name);
  if (!place) throw new ChartFileError(name ? 'placeOnly' : 'noPlace', name);
  return {
    latitude: place.latitude,
    longitude: place.longitude,
    placeLabel: place.label,
    isPositionApproximate: place.isPositionApproximate ?? false,
    zone: place.timeZoneId,
    isLongitudeUnmarked: false,
  };
}

/** Coordinates take precedence over the place's name, which is then only a label. */
export function parsePlaceCells(
  cells: Cells,
  placeLabel: string,
  places: ParseOptions['places'],
): StatedPlace {
  const texts = cells.coordinates ? splitCoordinatePair(cells.coordinates) : cells;
  if (!texts) throw new ChartFileError('latitude', cells.coordinates);
  if (!texts.latitude || !texts.longitude) return findConfirmedPlace(placeLabel, places);

  const latitude = parseCoordinateCell(texts.latitude, 'latitude');
  const longitude = parseCoordinateCell(texts.longitude, 'longitude');
  // Lists write 0, 0 for missing coordinates.
  if (latitude === 0 && longitude === 0) return findConfirmedPlace(placeLabel, places);
  return {
    latitude,
    longitude,
    placeLabel,
    isPositionApproximate: cells.accuracy === APPROXIMATE_ACCURACY,
    zone: null,
    isLongitudeUnmarked: !/[ew]/.test(texts.longitude),
  };
}
