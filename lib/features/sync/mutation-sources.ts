import { RECORD_KINDS, RECORD_REGISTRY, type RecordKind } from '@/lib/contract/record-registry';
import type { SyncCollection } from '@/lib/contract/sync';
import { RECORD_TABLES, type RecordTable } from '@/lib/platform/storage/records';
import { tombstones } from '@/lib/platform/storage/schema';

import {
  filterRecords,
  filterSendableRecords,
  filterTombstones,
  filterTombstonesByState,
} from './sync-context';

/** The records or the tombstones of one kind. A push treats both alike. */
export interface MutationSource {
  kind: RecordKind;
  table: RecordTable | typeof tombstones;
  pendingState: 'pending' | 'deleted';
  filterByIds: typeof filterRecords;
  filterByState: typeof filterSendableRecords;
}

/** Deletions go first, children before parents; then records, parents before children. */
export function listSources(collection: SyncCollection): MutationSource[] {
  const kinds = RECORD_KINDS.filter((kind) => RECORD_REGISTRY[kind].collection === collection);
  const deletions = kinds.map<MutationSource>((kind) => ({
    kind,
    table: tombstones,
    pendingState: 'deleted',
    filterByIds: filterTombstones,
    filterByState: filterTombstonesByState,
  }));
  const records = kinds.map<MutationSource>((kind) => ({
    kind,
    table: RECORD_TABLES[kind],
    pendingState: 'pending',
    filterByIds: filterRecords,
    filterByState: filterSendableRecords,
  }));
  return [...deletions.reverse(), ...records];
}
