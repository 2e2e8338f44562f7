import isEqual from 'fast-deep-equal';

import type { Mutation, ServerRecord } from './sync';
import { isDerivedFrom, resolveVector } from './version-vector';

/** A record with the bookkeeping that a backend keeps beside it. */
export interface StoredRecord {
  record: ServerRecord;
  /** Position in the pull order. It exceeds `record.revision` only for a re-uploaded copy. */
  sequence: number;
  /** The most recent accepted mutations, oldest first. */
  mutationLog: { mutationId: string; revision: number }[];
}

type Decision =
  /** Store the content under a new revision. */
  | { action: 'write' }
  /** Store a copy that a restore had lost, under its original revision. */
  | { action: 'reinstate' }
  /** The record's history already contains this content, at `revision`. */
  | { action: 'acknowledge'; revision: number; stored: StoredRecord }
  | { action: 'conflict'; stored: StoredRecord };

function findLoggedRevision(stored: StoredRecord, mutationId: string): number | undefined {
  return stored.mutationLog.find((entry) => entry.mutationId === mutationId)?.revision;
}

/** Also true when the device wrote the stored version itself and the reply was lost. */
function isBasedOnStoredRevision(stored: StoredRecord, mutation: Mutation): boolean {
  const ownRevisions = (mutation.unconfirmedMutationIds ?? []).map((mutationId) =>
    findLoggedRevision(stored, mutationId),
  );
  return [mutation.baseRevision, ...ownRevisions].includes(stored.record.revision);
}

export function decideMutation(stored: StoredRecord | undefined, mutation: Mutation): Decision {
  const isReupload = mutation.syncState === 'synced' && mutation.baseRevision > 0;
  if (!stored) return { action: isReupload ? 'reinstate' : 'write' };

  const { revision, versionVector, content } = stored.record;
  const storedVector = resolveVector(versionVector, revision);
  const baseVector = resolveVector(mutation.baseVector, mutation.baseRevision);
  const storedIncludesBase = isDerivedFrom(storedVector, baseVector);
  const baseIncludesStored = isDerivedFrom(baseVector, storedVector);
  if (isReupload && baseIncludesStored && !storedIncludesBase) return { action: 'reinstate' };

  if (isEqual(content, mutation.content)) {
    // Writing equal content joins two histories that a restore has separated.
    return storedIncludesBase ? { action: 'acknowledge', revision, stored } : { action: 'write' };
  }

  if (isReupload) {
    if (storedIncludesBase)
      return { action: 'acknowledge', revision: mutation.baseRevision, stored };
  } else {
    const loggedRevision = findLoggedRevision(stored, mutation.mutationId);
    if (loggedRevision) return { action: 'acknowledge', revision: loggedRevision, stored };
    if (baseIncludesStored || isBasedOnStoredRevision(stored, mutation)) return { action: 'write' };
  }

  const involvesDeletion = content === null || mutation.content === null;
  return involvesDeletion || mutation.kind === 'profile'
    ? { action: 'conflict', stored }
    : { action: 'write' };
}
