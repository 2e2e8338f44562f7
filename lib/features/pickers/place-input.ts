import type { BirthProfile } from '@/lib/contract/records';
import {
  parseCoordinateInput,
  roundCoordinate,
  splitCoordinatePair,
  type Axis,
} from '@/lib/domain/input/coordinate-input';
import { getParsedValue } from '@/lib/domain/input/parse-result';

import type { Zones } from './use-zones';

export type StoredPlace = Pick<
  BirthProfile,
  'placeLabel' | 'latitude' | 'longitude' | 'timeZoneId'
>;

/** The place fields as typed. */
export interface PlaceInput {
  label: string;
  latitude: string;
  longitude: string;
  /** Empty while the zone follows the coordinates. */
  zone: string;
  /** `place` came with a search result or a stored place; `border` answers the border question. */
  zoneSource: 'automatic' | 'place' | 'border' | 'typed';
  source: BirthProfile['placeSource'];
}

export const AUTOMATIC_ZONE = { zone: '', zoneSource: 'automatic' } as const;

export const EMPTY_PLACE_INPUT: PlaceInput = {
  label: '',
  latitude: '',
  longitude: '',
  source: 'manual',
  ...AUTOMATIC_ZONE,
};

function formatCoordinateInputs(point: Record<Axis, number>): Record<Axis, string> {
  return {
    latitude: String(roundCoordinate(point.latitude)),
    longitude: String(roundCoordinate(point.longitude)),
  };
}

export function createPlaceInput(
  place: StoredPlace,
  source: PlaceInput['source'] = 'manual',
): PlaceInput {
  return {
    label: place.placeLabel,
    ...formatCoordinateInputs(place),
    zone: place.timeZoneId,
    zoneSource: 'place',
    source,
  };
}

export function createDevicePlaceInput(point: Record<Axis, number>): PlaceInput {
  return { ...EMPTY_PLACE_INPUT, ...formatCoordinateInputs(point), source: 'device' };
}

/** Moves a pair that was entered in either coordinate field into both. */
export function distributeCoordinatePair(input: PlaceInput): PlaceInput {
  const pair = splitCoordinatePair(input.latitude) ?? splitCoordinatePair(input.longitude);
  return pair ? { ...input, ...pair } : input;
}

/** A renamed search result becomes manual, so that its label survives a change of coordinates. */
export function changeLabel(input: PlaceInput, label: string): PlaceInput {
  return { ...input, label, source: input.source === 'search' ? 'manual' : input.source };
}

/** Edited coordinates make the place manual, and drop a label or zone that the user did not type. */
export function changeCoordinate(input: PlaceInput, axis: Axis, text: string): PlaceInput {
  const zone = input.zoneSource === 'typed' ? {} : AUTOMATIC_ZONE;
  const label = input.source === 'search' ? '' : input.label;
  const changedInput: PlaceInput = { ...input, ...zone, label, [axis]: text, source: 'manual' };
  // While it is being typed, "28.61, 7" already reads as a pair; it is distributed on blur instead.
  const isKeystroke = Math.abs(text.length - input[axis].length) <= 1;
  return isKeystroke ? changedInput : distributeCoordinatePair(changedInput);
}

/** Likeliest first. Empty until both coordinates are valid. */
export function listNearbyZones(input: PlaceInput, zones: Zones): string[] {
  const latitude = getParsedValue(parseCoordinateInput(input.latitude, 'latitude'));
  const longitude = getParsedValue(parseCoordinateInput(input.longitude, 'longitude'));
  return latitude === null || longitude === null ? [] : zones.findNearbyZones(latitude, longitude);
}
