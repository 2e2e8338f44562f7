import isEqual from 'fast-deep-equal';

import { RECORD_REGISTRY, type RecordContent, type RecordKind } from './record-registry';

function omitNulls(fields: object): object {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null));
}

/** A null field equals an absent one. Null content is a tombstone. */
export function isSameContent(left: object | null, right: object | null): boolean {
  return left === right || isEqual(left && omitNulls(left), right && omitNulls(right));
}

/** Duplicates have equal keys. `content` must have no sync columns. */
export function getContentKey<Kind extends RecordKind>(
  kind: Kind,
  content: RecordContent[Kind],
): string {
  const fields = Object.entries(omitNulls(RECORD_REGISTRY[kind].selectKeyFields(content)));
  return JSON.stringify(
    Object.fromEntries(fields.sort(([left], [right]) => (left < right ? -1 : 1))),
  );
}

/** Maps the id of each of `records` to that of a duplicate in `candidates`, using none twice. */
export function matchDuplicates<Kind extends RecordKind>(
  kind: Kind,
  records: RecordContent[Kind][],
  candidates: RecordContent[Kind][],
): Map<string, string> {
  const idsByKey = new Map<string, string[]>();
  for (const candidate of candidates) {
    const key = getContentKey(kind, candidate);
    const ids = idsByKey.get(key) ?? [];
    ids.push(candidate.id);
    idsByKey.set(key, ids);
  }
  const matches = new Map<string, string>();
  for (const record of records) {
    const candidateId = idsByKey.get(getContentKey(kind, record))?.shift();
    if (candidateId) matches.set(record.id, candidateId);
  }
  return matches;
}

/** SQLite truncates text at the first U+0000. */
export function removeNulCharacters<Content extends object>(content: Content): Content {
  const entries = Object.entries(content).map(([field, value]) => [
    field,
    typeof value === 'string' ? value.replaceAll('\0', '') : value,
  ]);
  return Object.fromEntries(entries);
}
