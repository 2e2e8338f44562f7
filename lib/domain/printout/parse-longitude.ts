import { normalizeNumericText } from '@/lib/domain/input/normalize-input';

import { isNumberToken, splitTokens, sumNumbers } from './printed-numbers';
import { createPrintedRange, type PrintedLongitude, type PrintoutResult } from './printout';

const ANGLE_UNITS = [1, 1 / 60, 1 / 3600];
const DOTTED_MINUTES_PATTERN = /^\d+\.[0-5]\d$/;
const UNIT_WORD_PATTERN = /^([a-z]|deg|degrees?|min|minutes?|sec|seconds?|अंश|कला|विकला)$/;
const PADA_PATTERN = /^[1-4]$/;
/** "2nd" and "(2)" number a pada, a house or a sign. */
const ORDINAL_PATTERN = /\d+(?:st|nd|rd|th)\b|\(\d\d?\)/g;
/** The first number of "Magha 4°12 Leo", "Magha 4:12 Leo" or "Magha 4 Le 12′" is not a pada. */
const LEADING_DEGREES_PATTERN = /^\D*\d(?: ?[°º]|[:.-]\d| ?[^\d\s]+ ?\d+ ?['′’])/;

export interface LongitudeVocabulary {
  findSign: (word: string) => number | null;
  /** True for "pada" and for a word of a nakshatra's name. */
  isPadaLabel: (word: string) => boolean;
}

/** The tokens of `input`, except a pada such as the 2 of "Magha 2 Leo 4°34". */
function splitAngleTokens(input: string, { isPadaLabel }: LongitudeVocabulary): string[] {
  const text = normalizeNumericText(input);
  const angleText = text.replace(ORDINAL_PATTERN, ' ');
  const tokens = splitTokens(angleText);
  const hasOrdinal = angleText !== text;
  if (hasOrdinal || LEADING_DEGREES_PATTERN.test(text)) return tokens;
  return tokens.filter((token, index) => {
    const isPada = index > 0 && PADA_PATTERN.test(token) && isPadaLabel(tokens[index - 1]);
    return !isPada;
  });
}

/** The first sign that is named, and the numbers up to the next other word, such as a nakshatra. */
function readAngle(
  tokens: string[],
  { findSign }: LongitudeVocabulary,
): { sign: number | null; numbers: string[] } {
  let sign: number | null = null;
  const numbers: string[] = [];
  for (const token of tokens) {
    if (isNumberToken(token)) {
      numbers.push(token);
    } else if (!UNIT_WORD_PATTERN.test(token)) {
      const namedSign: number | null = sign === null ? findSign(token) : null;
      if (namedSign === null && numbers.length > 0) break;
      sign ??= namedSign;
    }
  }
  // Almanacs print the completed signs first: "4s 12°34′" and "4-12-34-56" are in Leo.
  const hasSignCount =
    sign === null && (numbers.length === 4 || tokens[tokens.indexOf(numbers[0]) + 1] === 's');
  return hasSignCount ? { sign: Number(numbers[0]), numbers: numbers.slice(1) } : { sign, numbers };
}

/** Parses "Leo", "Leo 12°34′56″", "12 Le 34", "132:34:56", "132.58" or "4s 12°34′". */
export function parsePrintedLongitude(
  input: string,
  vocabulary: LongitudeVocabulary,
): PrintoutResult<PrintedLongitude> {
  const { sign, numbers } = readAngle(splitAngleTokens(input, vocabulary), vocabulary);
  const signStart = 30 * (sign ?? 0);
  if (numbers.length > ANGLE_UNITS.length || !(signStart < 360)) return { error: 'angle' };
  if (numbers.length === 0) {
    return sign === null
      ? { error: 'angle' }
      : { value: [{ min: signStart, max: signStart + 30 }] };
  }

  const [degrees, ...fractions] = numbers.map(Number);
  const isFromAries = degrees >= 30;
  if (sign === null && !isFromAries) return { error: 'sign' };
  const contradictsSign = isFromAries && sign !== null && Math.floor(degrees / 30) !== sign;
  if (degrees >= 360 || contradictsSign) return { error: 'degreeRange' };
  if (fractions.some((fraction) => fraction >= 60)) return { error: 'minuteRange' };

  const readings = DOTTED_MINUTES_PATTERN.test(numbers.join(' '))
    ? [numbers, numbers[0].split('.')]
    : [numbers];
  return {
    value: readings.map((reading) => {
      const { value, step } = sumNumbers(reading, ANGLE_UNITS);
      return createPrintedRange(isFromAries ? value : signStart + value, step);
    }),
  };
}
