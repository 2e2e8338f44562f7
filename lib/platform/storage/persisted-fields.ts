import * as v from 'valibot';

/** One field of a store in AsyncStorage. */
interface PersistedField<Value = unknown> {
  schema: v.GenericSchema<unknown, Value>;
  initialValue: Value;
}

export type PersistedFields = Record<string, PersistedField>;

export type FieldValues<Fields extends PersistedFields> = {
  [Key in keyof Fields]: Fields[Key]['initialValue'];
};

export function defineField<Value>(
  schema: v.GenericSchema<unknown, Value>,
  initialValue: NoInfer<Value>,
): PersistedField<Value> {
  return { schema, initialValue };
}

/** Each field that is missing or invalid in `storedState` takes its `initialValue`. */
export function parseFields<Fields extends PersistedFields>(
  fields: Fields,
  storedState: unknown,
): FieldValues<Fields> {
  const storedValues: Record<string, unknown> = Object(storedState);
  const entries = Object.entries(fields).map(([key, { schema, initialValue }]) => [
    key,
    v.parse(v.fallback(schema, initialValue), storedValues[key]),
  ]);
  return Object.fromEntries(entries);
}

export function getInitialValues<Fields extends PersistedFields>(
  fields: Fields,
): FieldValues<Fields> {
  const entries = Object.entries(fields).map(([key, { initialValue }]) => [key, initialValue]);
  return Object.fromEntries(entries);
}
