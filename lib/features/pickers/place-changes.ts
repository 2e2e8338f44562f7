import type { Axis } from '@/lib/domain/input/coordinate-input';

import {
  AUTOMATIC_ZONE,
  distributeCoordinatePair,
  listNearbyZones,
  parsePosition,
  type PlaceInput,
  type PlaceTexts,
} from './place-input';
import type { Zones } from './use-zones';

/** A move up to this distance corrects a place's position. A longer one means another place. */
const MAX_CORRECTION_KM = 100;

export function changeLabel(input: PlaceInput, label: string): PlaceInput {
  const source = input.source === 'search' ? 'manual' : input.source;
  return { ...input, label, isLabelTyped: true, source };
}

export function changeZone(
  input: PlaceInput,
  zoneFields: Pick<PlaceInput, 'zone' | 'zoneSource'>,
): PlaceInput {
  return { ...input, ...zoneFields, anchor: null };
}

/** The label and zone for edited coordinates: those of `anchor` only while they still apply. */
function inheritFromAnchor(input: PlaceInput, anchor: PlaceTexts, zones: Zones): PlaceInput {
  const coordinates = distributeCoordinatePair(input);
  const position = parsePosition(coordinates);
  const anchorPosition = parsePosition(anchor);
  if (!position || !anchorPosition) return input;

  const isSamePlace = zones.measureDistanceKm(anchorPosition, position) <= MAX_CORRECTION_KM;
  const isSameZone = listNearbyZones(anchor, zones)[0] === listNearbyZones(coordinates, zones)[0];
  const keepsZone = anchor.zoneSource === 'typed' || (isSamePlace && isSameZone);
  const { zone, zoneSource } = keepsZone ? anchor : AUTOMATIC_ZONE;
  const inheritedLabel = isSamePlace ? anchor.label : '';
  return { ...input, zone, zoneSource, label: input.isLabelTyped ? input.label : inheritedLabel };
}

/**
 * Each keystroke is compared with the anchor, not with the previous text, so that passing through
 * "2" on the way from 28.61 to 28.62 loses nothing.
 */
export function changeCoordinate(
  input: PlaceInput,
  axis: Axis,
  text: string,
  zones: Zones,
): PlaceInput {
  const anchor = input.anchor ?? input;
  const typedInput: PlaceInput = {
    ...input,
    [axis]: text,
    anchor,
    source: 'manual',
    pendingQuery: '',
    isPositionApproximate: false,
    isPositionConfirmed: false,
  };
  // While it is being typed, "28.61, 7" already reads as a pair; it is distributed on blur instead.
  const isKeystroke = Math.abs(text.length - input[axis].length) <= 1;
  const changedInput = isKeystroke ? typedInput : distributeCoordinatePair(typedInput);
  return inheritFromAnchor(changedInput, anchor, zones);
}
