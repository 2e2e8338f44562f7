import { normalizeNumericText } from '@/lib/domain/input/normalize-input';

/** Lower-case words, zodiac symbols and numbers. In "12.34.56" the dots separate three numbers. */
export function splitTokens(input: string): string[] {
  return (
    normalizeNumericText(input)
      .replace(/\d+([.,]\d+){2,}/g, (numbers) => numbers.replace(/[.,]/g, ' '))
      .replace(/(\d),(\d)/g, '$1.$2')
      // The ordinal indicator, often typed for a degree sign, is a letter in Unicode.
      .replace(/º/g, ' ')
      .match(/\d+(\.\d+)?|\p{L}[\p{L}\p{M}]*|[\u2648-\u2653]/gu) ?? []
  );
}

export function isNumberToken(token: string): boolean {
  return /^\d/.test(token);
}

/** The sum of `numbers`, each in its unit, and the value of the last printed digit. */
export function sumNumbers(numbers: string[], units: number[]): { value: number; step: number } {
  const lastIndex = numbers.length - 1;
  const [, decimals = ''] = numbers[lastIndex].split('.');
  return {
    value: numbers.reduce((sum, number, index) => sum + Number(number) * units[index], 0),
    step: units[lastIndex] / 10 ** decimals.length,
  };
}
