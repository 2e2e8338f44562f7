const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi;

/** The record ids in an in-app path, such as a saved reply's `refId`. */
export function listPathIds(path: string): string[] {
  return path.match(UUID_PATTERN) ?? [];
}

export function replacePathIds(path: string, newIds: ReadonlyMap<string, string>): string {
  return path.replace(UUID_PATTERN, (id) => newIds.get(id) ?? id);
}
