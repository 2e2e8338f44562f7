import type { IdMap } from '@/lib/contract/id-map';
import { matchDuplicates } from '@/lib/contract/record-content';
import { getFieldText, replaceReferences } from '@/lib/contract/record-references';
import {
  mapRecordKinds,
  RECORD_KINDS,
  RECORD_REGISTRY,
  type AnyContent,
  type RecordKind,
} from '@/lib/contract/record-registry';
import { MAX_LABEL_LENGTH } from '@/lib/contract/records';

import { removeDanglingReferences } from './dangling-references';
import type { RecordLists } from './export-format';

/** A record to insert, with its final id and references. */
export type Addition = AnyContent & { sourceId: string | null };

export interface ImportPlan {
  additions: Record<RecordKind, Addition[]>;
  /** Additions that are another version of a record on the device. */
  copyCount: number;
  /** Records that the device already has. */
  skippedCount: number;
  /** Maps the id of each record in the file to its id on the device. */
  deviceIds: Map<string, string>;
}

/** Ids change at each import, so two versions of a record are recognised by their creation time. */
function countCopies(kind: RecordKind, added: AnyContent[], unmatched: AnyContent[]): number {
  const { creationTimeField } = RECORD_REGISTRY[kind];
  const creationTimes = new Set(unmatched.map((record) => getFieldText(record, creationTimeField)));
  return added.filter((record) => creationTimes.has(getFieldText(record, creationTimeField)))
    .length;
}

function listUnmatched(deviceRecords: AnyContent[], duplicates: IdMap): AnyContent[] {
  const matchedIds = new Set(duplicates.values());
  return deviceRecords.filter(({ id }) => !matchedIds.has(id));
}

/** Saved lists one item for each `refId`, so a version with another text needs a distinct one. */
function separateSavedVersions(additions: Addition[], deviceItems: AnyContent[]): Addition[] {
  const textsByRefId = new Map(
    deviceItems.map((item) => [getFieldText(item, 'refId'), getFieldText(item, 'text')]),
  );
  return additions.map((item) => {
    if (!('savedAt' in item) || (textsByRefId.get(item.refId) ?? item.text) === item.text)
      return item;
    const suffix = `${item.refId.includes('?') ? '&' : '?'}copy=${item.id}`;
    return { ...item, refId: item.refId.slice(0, MAX_LABEL_LENGTH - suffix.length) + suffix };
  });
}

/** Decides what an import adds, each with a new id. It never updates or deletes a record. */
export function planImport(
  fileRecords: RecordLists,
  deviceRecords: RecordLists,
  createId: () => string,
): ImportPlan {
  const plan: ImportPlan = {
    additions: mapRecordKinds(() => []),
    copyCount: 0,
    skippedCount: 0,
    deviceIds: new Map(),
  };
  const linkedRecords = removeDanglingReferences(fileRecords);
  for (const kind of RECORD_KINDS) {
    const records = linkedRecords[kind].map((record) =>
      replaceReferences(kind, record, plan.deviceIds),
    );
    const duplicates = matchDuplicates(kind, records, deviceRecords[kind]);
    const visibleIds = new Set(deviceRecords[kind].map(({ id }) => id));
    for (const record of records) {
      const id = duplicates.get(record.id) ?? createId();
      plan.deviceIds.set(record.id, id);
      if (duplicates.has(record.id)) continue;
      // With a `sourceId`, sync would merge a copy that the user has asked for back into its source.
      const sourceId = visibleIds.has(record.id) ? null : record.id;
      plan.additions[kind].push({ ...record, id, sourceId });
    }
    const unmatched = listUnmatched(deviceRecords[kind], duplicates);
    plan.copyCount += countCopies(kind, plan.additions[kind], unmatched);
    plan.skippedCount += duplicates.size;
  }
  plan.additions.saved = separateSavedVersions(plan.additions.saved, deviceRecords.saved);
  return plan;
}
