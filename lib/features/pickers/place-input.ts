import type { BirthProfile } from '@/lib/contract/records';
import type { GeoPosition } from '@/lib/domain/astrology/input-ranges';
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
  'placeLabel' | 'latitude' | 'longitude' | 'timeZoneId' | 'isPositionApproximate'
>;

export interface PlaceTexts {
  label: string;
  latitude: string;
  longitude: string;
  /** Empty while the zone follows the coordinates. */
  zone: string;
  /** `place` came with a search result or a stored place; `border` answers the border question. */
  zoneSource: 'automatic' | 'place' | 'border' | 'typed';
}

/** The place fields as typed. */
export interface PlaceInput extends PlaceTexts {
  source: BirthProfile['placeSource'];
  /** Search text that neither a selected result nor typed coordinates have followed. */
  pendingQuery: string;
  isLabelTyped: boolean;
  isPositionApproximate: boolean;
  /** False for typed coordinates, which are questioned if they are implausible. */
  isPositionConfirmed: boolean;
  /** The fields before the coordinates were edited: the position that label and zone belong to. */
  anchor: PlaceTexts | null;
}

export const AUTOMATIC_ZONE = { zone: '', zoneSource: 'automatic' } as const;

export const EMPTY_PLACE_INPUT: PlaceInput = {
  label: '',
  latitude: '',
  longitude: '',
  ...AUTOMATIC_ZONE,
  source: 'manual',
  pendingQuery: '',
  isLabelTyped: false,
  isPositionApproximate: false,
  isPositionConfirmed: false,
  anchor: null,
};

export function formatCoordinateInputs(position: GeoPosition): Record<Axis, string> {
  return {
    latitude: String(roundCoordinate(position.latitude)),
    longitude: String(roundCoordinate(position.longitude)),
  };
}

export function createPlaceInput(
  place: StoredPlace,
  source: PlaceInput['source'] = 'manual',
): PlaceInput {
  return {
    ...EMPTY_PLACE_INPUT,
    label: place.placeLabel,
    ...formatCoordinateInputs(place),
    zone: place.timeZoneId,
    zoneSource: 'place',
    source,
    isPositionApproximate: Boolean(place.isPositionApproximate),
    isPositionConfirmed: true,
  };
}

export function createDevicePlaceInput(position: GeoPosition): PlaceInput {
  const coordinates = formatCoordinateInputs(position);
  return { ...EMPTY_PLACE_INPUT, ...coordinates, source: 'device', isPositionConfirmed: true };
}

/** Moves a pair that was entered in either coordinate field into both. */
export function distributeCoordinatePair(input: PlaceInput): PlaceInput {
  const pair = splitCoordinatePair(input.latitude) ?? splitCoordinatePair(input.longitude);
  return pair ? { ...input, ...pair } : input;
}

/** Null until both coordinates are valid. */
export function parsePosition(texts: Record<Axis, string>): GeoPosition | null {
  const latitude = getParsedValue(parseCoordinateInput(texts.latitude, 'latitude'));
  const longitude = getParsedValue(parseCoordinateInput(texts.longitude, 'longitude'));
  return latitude === null || longitude === null ? null : { latitude, longitude };
}

/** Likeliest first. Empty until both coordinates are valid. */
export function listNearbyZones(texts: Record<Axis, string>, zones: Zones): string[] {
  const position = parsePosition(texts);
  return position ? zones.findNearbyZones(position.latitude, position.longitude) : [];
}
