const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi;

/** Maps record ids to the ids that replace them. */
export type IdMap = ReadonlyMap<string, string>;

/** Replaces the record ids inside `text`, such as an in-app path or serialised state. */
export function replaceIdsInText(text: string, newIds: IdMap): string {
  return text.replace(UUID_PATTERN, (id) => newIds.get(id) ?? id);
}
