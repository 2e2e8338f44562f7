import { FIELD_REFERENCES, getFieldText } from '@/lib/contract/record-references';

import type { RecordLists } from './export-format';

/** Drops each record whose required parent is not in `records`, and clears other such references. */
export function removeDanglingReferences(records: RecordLists): RecordLists {
  const result = { ...records };
  for (const { kind, field, parentKind, isRequired } of FIELD_REFERENCES) {
    const parentIds = new Set(result[parentKind].map(({ id }) => id));
    result[kind] = result[kind].flatMap((record) => {
      if (parentIds.has(getFieldText(record, field))) return [record];
      return isRequired ? [] : [{ ...record, [field]: null }];
    });
  }
  return result;
}
