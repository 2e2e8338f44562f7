import { normalizeNumericText, parseWholeNumber } from './normalize-input';
import type { ParseResult } from './parse-result';

export type Axis = 'latitude' | 'longitude';

const AXIS_RULES = {
  latitude: { maxDegrees: 90, hemispheres: ['n', 's'] },
  longitude: { maxDegrees: 180, hemispheres: ['e', 'w'] },
};

/** About 10 cm. It also keeps `String(degrees)` free of exponents. */
const DECIMAL_COUNT = 6;
const MAX_PAIR_LENGTH = 100;

/** Matches text whose unit marks have been replaced by spaces. */
const NUMBERS_PATTERN = /^([+-]?) ?((?:\d+ ){0,2}\d+(?:\.\d*)?|\.\d+)$/;
/** One compass letter: first, after whole degrees ("28n37"), or last. */
const HEMISPHERE_POSITION_PATTERN = /^(?:[+-]?\d+ ?)?[nsew][^a-z]*$|^[^a-z]*[nsew]$/;

/** The marks of degrees, minutes and seconds. Two minute marks make a second mark. */
const UNIT_MARK_PATTERNS = [/^[°º˚]/, /^['′‘’](?!['′‘’])/, /^(["″“”]|['′‘’]{2})/];

interface Angle {
  sign: string;
  hemisphere: string | undefined;
  /** Degrees, then minutes and seconds if given. */
  numbers: number[];
}

/** Runs before digits are normalised, because a Hindi abbreviation often ends in a zero: उ०. */
function replaceHindiDirections(text: string): string {
  return text
    .replace(/उत्तरी?|उ[.॰०]?/g, 'n')
    .replace(/दक्षिणी?|द[.॰०]?/g, 's')
    .replace(/पूर्वी?|पू[.॰०]?/g, 'e')
    .replace(/पश्चिमी?|प[.॰०]?/g, 'w');
}

function readAngle(input: string): Angle | null {
  const text = normalizeNumericText(replaceHindiDirections(input))
    .replace(/north|south|east|west/g, (word) => word[0])
    .replace(/(\d),(\d)/, '$1.$2')
    .replace(/[ °º˚'′‘’"″“”:]+/g, ' ')
    .trim();
  const hemisphere = /[nsew]/.exec(text)?.[0];
  if (hemisphere && !HEMISPHERE_POSITION_PATTERN.test(text)) return null;
  const match = NUMBERS_PATTERN.exec(text.replace(/ ?[nsew] ?/, ' ').trim());
  return match && { sign: match[1], hemisphere, numbers: match[2].split(' ').map(Number) };
}

/** True for "28°30″N", whose second number has the mark of the third. */
function hasMisplacedMark(input: string): boolean {
  const [, ...suffixes] = normalizeNumericText(replaceHindiDirections(input)).split(/[\d.,]+ ?/);
  return suffixes.some((suffix, numberIndex) =>
    UNIT_MARK_PATTERNS.some(
      (pattern, unitIndex) => unitIndex !== numberIndex && pattern.test(suffix),
    ),
  );
}

export function roundCoordinate(degrees: number): number {
  // Adding 0 turns a negative zero into 0.
  return Number(degrees.toFixed(DECIMAL_COUNT)) + 0;
}

/** Parses "28.61", "28,61", "28°37′N", "28N37" or "0 30 W" to degrees north or east. */
export function parseCoordinateInput(input: string, axis: Axis): ParseResult<number> {
  if (input.trim() === '') return { error: { code: `${axis}.empty` } };
  const angle = readAngle(input);
  if (!angle) return { error: { code: `${axis}.unreadable` } };
  if (hasMisplacedMark(input)) return { error: { code: 'coordinates.marks' } };

  const { sign, hemisphere } = angle;
  const [degrees, minutes = 0, seconds = 0] = angle.numbers;
  const { maxDegrees, hemispheres } = AXIS_RULES[axis];
  if (hemisphere && !hemispheres.includes(hemisphere)) {
    return { error: { code: `${axis}.wrongAxis` } };
  }
  if (hemisphere && sign) return { error: { code: 'coordinates.signAndLetter' } };
  if (minutes >= 60 || seconds >= 60) return { error: { code: 'coordinates.minutesRange' } };

  const magnitude = degrees + minutes / 60 + seconds / 3600;
  if (magnitude > maxDegrees) return { error: { code: `${axis}.range` } };
  const isNegative = sign === '-' || hemisphere === 's' || hemisphere === 'w';
  return { value: roundCoordinate(isNegative ? -magnitude : magnitude) };
}

interface PairCandidate extends Record<Axis, string> {
  /** True when both halves have equally many numbers. */
  isBalanced: boolean;
}

function splitAtSeparator(text: string, separator: RegExpExecArray): PairCandidate[] {
  const firstText = text.slice(0, separator.index);
  const secondText = text.slice(separator.index + separator[0].length);
  const first = readAngle(firstText);
  const second = readAngle(secondText);
  if (!first || !second) return [];
  // "28.37 12" could as well be degrees, minutes and seconds of one coordinate.
  const hasBareInteger = [firstText, secondText].some((part) => parseWholeNumber(part) !== null);
  if (hasBareInteger && separator[0].trim() === '') return [];
  const isBalanced = first.numbers.length === second.numbers.length;
  const isLongitudeFirst = AXIS_RULES.longitude.hemispheres.includes(first.hemisphere ?? '');
  return isLongitudeFirst
    ? [{ latitude: secondText, longitude: firstText, isBalanced }]
    : [{ latitude: firstText, longitude: secondText, isBalanced }];
}

/** Splits "28.61, 77.21" into its two texts. Null for one coordinate, or an ambiguous split. */
export function splitCoordinatePair(input: string): Record<Axis, string> | null {
  if (input.length > MAX_PAIR_LENGTH || readAngle(input)) return null;
  const text = input.replace(/[()[\]]/g, '').trim();
  const splits = [...text.matchAll(/[\s,;/]+/g)].flatMap((separator) =>
    splitAtSeparator(text, separator),
  );
  const candidates = splits.length > 1 ? splits.filter(({ isBalanced }) => isBalanced) : splits;
  if (candidates.length !== 1) return null;
  return { latitude: candidates[0].latitude, longitude: candidates[0].longitude };
}
