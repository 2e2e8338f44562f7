import { isExists } from 'date-fns/isExists';

import type { Body } from '@/lib/domain/astrology';
import { padTwoDigits } from '@/lib/domain/input/normalize-input';

import { isNumberToken, splitTokens, sumNumbers } from './printed-numbers';
import {
  createPrintedRange,
  type PrintedDasha,
  type PrintedRange,
  type PrintoutResult,
} from './printout';

export interface DashaVocabulary {
  findLord: (word: string) => Body | null;
  /** 0 for January. */
  findMonth: (word: string) => number | null;
}

const BALANCE_UNITS = [
  { pattern: /^(y|yrs?|years?|व|वर्ष|साल)$/, years: 1, max: 20 },
  { pattern: /^(m|mos?|mons?|mths?|months?|मा|मास|माह|महीना|महीने)$/, years: 1 / 12, max: 12 },
  { pattern: /^(d|dys?|days?|दि|दिन)$/, years: 1 / 360, max: 31 },
];

/** Abbreviations of a lord that can also mean "month", "March" or the Hindi "of". */
const AMBIGUOUS_LORD_PATTERN = /^(mon?|mar|के)$/;

function findFirstValue<Value>(
  tokens: string[],
  findValue: (word: string) => Value | null,
): Value | undefined {
  return tokens
    .filter((token) => !isNumberToken(token))
    .map(findValue)
    .find((value): value is Value => value !== null);
}

/** A number without a unit takes the one after the previous number's, starting with years. */
function readBalance(tokens: string[]): PrintedRange | null {
  const units: number[] = [];
  let previousIndex = -1;
  for (const [tokenIndex, token] of tokens.entries()) {
    if (!isNumberToken(token)) continue;
    const namedIndex = BALANCE_UNITS.findIndex(({ pattern }) =>
      pattern.test(tokens[tokenIndex + 1] ?? ''),
    );
    const unitIndex = namedIndex === -1 ? previousIndex + 1 : namedIndex;
    const unit = BALANCE_UNITS.at(unitIndex);
    if (!unit || unitIndex <= previousIndex || Number(token) > unit.max) return null;
    units.push(unit.years);
    previousIndex = unitIndex;
  }
  if (units.length === 0) return null;
  const { value, step } = sumNumbers(tokens.filter(isNumberToken), units);
  return createPrintedRange(value, step);
}

/** A numeric date that ends with its year is read both day first and month first. */
function readDates(numbers: number[], year: number, monthIndex: number | undefined): string[] {
  const [first, second] = numbers.filter((number) => number !== year);
  if (numbers.length !== (monthIndex === undefined ? 3 : 2)) return [];
  const readings =
    monthIndex === undefined
      ? [{ month: first, day: second }]
      : [{ month: monthIndex + 1, day: first }];
  if (monthIndex === undefined && numbers[0] !== year) readings.push({ month: second, day: first });
  return readings
    .filter(({ month, day }) => isExists(year, month - 1, day))
    .map(({ month, day }) => `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`);
}

/** Parses "Venus 12y 3m 4d", "Ven 12-03-04", "Shukra 12.26" or "Venus until 19 Jun 1996". */
export function parsePrintedDasha(
  input: string,
  { findLord, findMonth }: DashaVocabulary,
): PrintoutResult<PrintedDasha> {
  // In "Sep 19,2002" the comma is not a decimal separator.
  const tokens = splitTokens(input.replace(/,(?=[12]\d{3}\b)/, ' '));
  const unambiguousTokens = tokens.filter((token) => !AMBIGUOUS_LORD_PATTERN.test(token));
  const lord = findFirstValue(unambiguousTokens, findLord) ?? findFirstValue(tokens, findLord);
  if (!lord) return { error: 'lord' };

  // "Mar" names both a lord and a month, so the lord's token is excluded.
  const lordIndex = tokens.findIndex((token) => findLord(token) === lord);
  const monthIndex = findFirstValue(
    tokens.filter((_, index) => index !== lordIndex),
    findMonth,
  );
  const numbers = tokens.filter(isNumberToken);
  const year = numbers.find((number) => /^[12]\d{3}$/.test(number));
  if (!year) {
    // "19-Sep-02" and "12/9/02" are probably dates without a century.
    const isShortDate = monthIndex !== undefined || input.includes('/');
    const years = isShortDate ? null : readBalance(tokens);
    return years ? { value: { lord, years } } : { error: 'balance' };
  }
  const endDates = readDates(numbers.map(Number), Number(year), monthIndex);
  return endDates.length > 0 ? { value: { lord, endDates } } : { error: 'date' };
}
