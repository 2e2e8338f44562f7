import isEqual from 'fast-deep-equal';

import type { Mutation, ServerRecord } from './sync';

/** A record with the bookkeeping that a backend keeps beside it. */
export interface StoredRecord {
  record: ServerRecord;
  /** Position in the pull order. It exceeds `record.revision` only for a re-uploaded copy. */
  sequence: number;
  /** The newest revision from before the last restore that this version derives from. */
  inheritedRevision: number;
  /** The most recent accepted mutations, oldest first. */
  mutationLog: { mutationId: string; revision: number }[];
}

export type Decision =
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

/** The base revision that the device would have sent if no reply had been lost. */
function getEffectiveBase(stored: StoredRecord, mutation: Mutation): number {
  const ownRevisions = (mutation.unconfirmedMutationIds ?? []).map(
    (mutationId) => findLoggedRevision(stored, mutationId) ?? 0,
  );
  return Math.max(mutation.baseRevision, ...ownRevisions);
}

/** A record's history is linear within an epoch, and can fork only at a restore. */
function isDerivedFrom(stored: StoredRecord, olderRevision: number, epoch: number): boolean {
  const spansRestore = olderRevision <= epoch && stored.record.revision > epoch;
  return !spansRestore || olderRevision <= stored.inheritedRevision;
}

export function decideMutation(
  stored: StoredRecord | undefined,
  mutation: Mutation,
  epoch: number,
): Decision {
  const isReupload = mutation.syncState === 'synced' && mutation.baseRevision > 0;
  if (isReupload && mutation.baseRevision > (stored?.record.revision ?? 0)) {
    return { action: 'reinstate' };
  }
  if (!stored) return { action: 'write' };

  const { revision, content } = stored.record;
  if (isEqual(content, mutation.content)) return { action: 'acknowledge', revision, stored };

  if (isReupload) {
    if (isDerivedFrom(stored, mutation.baseRevision, epoch)) {
      return { action: 'acknowledge', revision: mutation.baseRevision, stored };
    }
  } else {
    const loggedRevision = findLoggedRevision(stored, mutation.mutationId);
    if (loggedRevision) return { action: 'acknowledge', revision: loggedRevision, stored };
    if (getEffectiveBase(stored, mutation) >= revision) return { action: 'write' };
  }

  const involvesDeletion = content === null || mutation.content === null;
  return involvesDeletion || mutation.kind === 'profile'
    ? { action: 'conflict', stored }
    : { action: 'write' };
}
