import { replaceIdsInText, type IdMap } from './id-map';
import {
  RECORD_KINDS,
  RECORD_REGISTRY,
  type AnyContent,
  type RecordKind,
  type Reference,
} from './record-registry';

/** `field` of a record of `kind` holds the id of a record of `parentKind`. */
export interface FieldReference extends Reference {
  kind: RecordKind;
  field: string;
}

export const FIELD_REFERENCES: FieldReference[] = RECORD_KINDS.flatMap((kind) =>
  Object.entries<Reference>(RECORD_REGISTRY[kind].references).map(([field, reference]) => ({
    ...reference,
    kind,
    field,
  })),
);

/** The fields of `kind` that can contain the ids of other records. */
export function listReferenceFields(kind: RecordKind): string[] {
  const { references, pathField } = RECORD_REGISTRY[kind];
  return [...Object.keys(references), ...(pathField ? [pathField] : [])];
}

/** Reads a text field that the registry names. Null becomes the empty string. */
export function getFieldText(content: AnyContent, field: string): string {
  return Reflect.get(content, field) ?? '';
}

/** Replaces the ids that `content` refers to. Its own id is unchanged. */
export function replaceReferences<Content extends AnyContent>(
  kind: RecordKind,
  content: Content,
  newIds: IdMap,
): Content {
  const changes = listReferenceFields(kind)
    .filter((field) => getFieldText(content, field) !== '')
    .map((field) => [field, replaceIdsInText(getFieldText(content, field), newIds)]);
  return { ...content, ...Object.fromEntries(changes) };
}
