/** From January: the English name and the usual Hindi spellings, in lower case and without nuktas. */
export const MONTH_NAMES = [
  ['january', 'जनवरी'],
  ['february', 'फरवरी'],
  ['march', 'मार्च'],
  ['april', 'अप्रैल'],
  ['may', 'मई'],
  ['june', 'जून'],
  ['july', 'जुलाई'],
  ['august', 'अगस्त'],
  ['september', 'सितंबर', 'सितम्बर'],
  ['october', 'अक्टूबर', 'अक्तूबर'],
  ['november', 'नवंबर', 'नवम्बर'],
  ['december', 'दिसंबर', 'दिसम्बर'],
];

const MIN_PREFIX_LENGTH = 3;

/** The month from 1 to 12 that the lower-case `word` names or abbreviates, or 0 for none. */
export function findMonthNumber(word: string): number {
  const text = word.normalize('NFD').replace(/\u093c/g, '');
  const isNamed = (name: string): boolean =>
    text.length < MIN_PREFIX_LENGTH ? name === text : name.startsWith(text);
  return MONTH_NAMES.findIndex((names) => names.some(isNamed)) + 1;
}
