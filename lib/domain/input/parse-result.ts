export type InputErrorCode =
  | `date.${'incomplete' | 'day' | 'year' | 'monthLength' | 'outOfRange' | 'tooEarly' | 'future'}`
  | `time.${'empty' | 'unreadable' | 'hourOnly' | 'shortMinutes' | 'span' | 'midnight' | 'range' | 'meridiem'}`
  | 'tolerance'
  | `coordinates.${'signAndLetter' | 'minutesRange' | 'marks'}`
  | `${'latitude' | 'longitude'}.${'empty' | 'unreadable' | 'wrongAxis' | 'range'}`
  | `zone.${'abbreviation' | 'unknown' | 'offset'}`
  | `offset.${'unreadable' | 'sign' | 'decimal' | 'range'}`;

export interface InputError {
  code: InputErrorCode;
  values?: Record<string, string | number>;
  /** The `YYYY-MM-DD` date that the error refers to. */
  date?: string;
}

export type ParseResult<Value> = { value: Value } | { error: InputError };

export function getParsedValue<Value>(result: ParseResult<Value>): Value | null {
  return 'value' in result ? result.value : null;
}
