const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi;

/** Maps record ids to the ids that replace them. */
export type IdMap = ReadonlyMap<string, string>;

/** Replaces the record ids inside `text`, such as an in-app path. */
export function replaceIdsInText(text: string, newIds: IdMap): string {
  return text.replace(UUID_PATTERN, (id) => newIds.get(id) ?? id);
}

/** Replaces the record ids in every key and string of a JSON value. */
export function replaceIdsInValue<Value>(value: Value, newIds: IdMap): Value {
  return JSON.parse(replaceIdsInText(JSON.stringify(value), newIds));
}
