import { validate, type Struct } from 'superstruct';

/** One field of a store in AsyncStorage. It uses superstruct because start-up must not load zod. */
export interface PersistedField<Value = unknown> {
  initialValue: Value;
  /** Returns `value` without unknown keys, or undefined if it is invalid. */
  parseValue(value: unknown): Value | undefined;
}

export type PersistedFields = Record<string, PersistedField>;

export type FieldValues<Fields extends PersistedFields> = {
  [Key in keyof Fields]: Fields[Key]['initialValue'];
};

export function defineField<Value, Schema>(
  validator: Struct<Value, Schema>,
  initialValue: NoInfer<Value>,
): PersistedField<Value> {
  return {
    initialValue,
    parseValue: (value) => validate(value, validator, { coerce: true, mask: true })[1],
  };
}

/** Each field that is missing or invalid in `storedState` takes its `initialValue`. */
export function parseFields<Fields extends PersistedFields>(
  fields: Fields,
  storedState: unknown,
): FieldValues<Fields> {
  const storedValues: Record<string, unknown> = Object(storedState);
  const entries = Object.entries(fields).map(([key, { initialValue, parseValue }]) => {
    const value = parseValue(storedValues[key]);
    return [key, value === undefined ? initialValue : value];
  });
  return Object.fromEntries(entries);
}

export function getInitialValues<Fields extends PersistedFields>(
  fields: Fields,
): FieldValues<Fields> {
  const entries = Object.entries(fields).map(([key, { initialValue }]) => [key, initialValue]);
  return Object.fromEntries(entries);
}
