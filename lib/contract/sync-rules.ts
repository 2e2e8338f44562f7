import isEqual from 'fast-deep-equal';

import { describeIssues } from './describe-issues';
import { MAX_MUTATION_IDS, MAX_RECORDS_PER_ACCOUNT } from './limits';
import {
  COLLECTION_BY_KIND,
  mutationSchema,
  type Mutation,
  type MutationResult,
  type RecordKind,
  type ServerRecord,
  type SyncCollection,
} from './sync';
import type { SyncPosition } from './sync-cursor';
import { decideMutation, type StoredRecord } from './sync-decision';
import { mergeVectors, resolveVector, type VersionVector } from './version-vector';

export interface AccountState extends SyncPosition {
  recordCount: number;
  /** Keyed by `getRecordKey`. It must hold every stored record that the batch names. */
  records: Map<string, StoredRecord>;
}

type InvalidResult = Extract<MutationResult, { status: 'invalid' }>;
type ParsedMutation = Mutation | InvalidResult;

export function getRecordKey({ kind, id }: { kind: RecordKind; id: string }): string {
  return `${kind}/${id}`;
}

export function parseMutation(collection: SyncCollection, input: unknown): ParsedMutation {
  const { data, error } = mutationSchema.safeParse(input);
  if (error) return { status: 'invalid', reason: 'malformed', message: describeIssues(error) };
  if (COLLECTION_BY_KIND[data.kind] !== collection) {
    const message = `kind "${data.kind}" does not belong to /${collection}`;
    return { status: 'invalid', reason: 'malformed', message };
  }
  return data;
}

export function isMutation(parsed: ParsedMutation): parsed is Mutation {
  return 'mutationId' in parsed;
}

/** Unconfirmed ids are logged too, so that a delayed older request cannot undo this mutation. */
function appendToLog(
  log: StoredRecord['mutationLog'],
  mutation: Mutation,
  revision: number,
): StoredRecord['mutationLog'] {
  const newEntries = [...(mutation.unconfirmedMutationIds ?? []), mutation.mutationId]
    .filter((mutationId) => !log.some((entry) => entry.mutationId === mutationId))
    .map((mutationId) => ({ mutationId, revision }));
  return [...log, ...newEntries].slice(-MAX_MUTATION_IDS);
}

function buildNextVector(
  { epoch, counter }: SyncPosition,
  mutation: Mutation,
  previous: StoredRecord | undefined,
): VersionVector | undefined {
  if (epoch === 0) return undefined;
  return mergeVectors(
    resolveVector(mutation.baseVector, mutation.baseRevision),
    previous ? resolveVector(previous.record.versionVector, previous.record.revision) : {},
    { [epoch]: counter },
  );
}

function applyMutation(account: AccountState, mutation: Mutation): MutationResult {
  const key = getRecordKey(mutation);
  const previous = account.records.get(key);
  const decision = decideMutation(previous, mutation);

  if (decision.action === 'conflict') return { status: 'conflict', latest: decision.stored.record };

  if (decision.action === 'acknowledge') {
    const { stored, revision } = decision;
    const mutationLog = appendToLog(stored.mutationLog, mutation, revision);
    account.records.set(key, { ...stored, mutationLog });
    const { content, versionVector } = stored.record;
    return isEqual(content, mutation.content)
      ? { status: 'applied', revision, versionVector, latest: null }
      : { status: 'applied', revision, latest: stored.record };
  }

  if (!previous) {
    if (account.recordCount >= MAX_RECORDS_PER_ACCOUNT) {
      // A full account can never receive this record, so its deletion needs no tombstone.
      if (mutation.content === null) return { status: 'applied', revision: 0, latest: null };
      const message = `An account holds at most ${MAX_RECORDS_PER_ACCOUNT} records`;
      return { status: 'invalid', reason: 'record_limit', message };
    }
    account.recordCount += 1;
  }

  const { kind, id, content, baseRevision, baseVector } = mutation;
  account.counter = Math.max(account.counter, account.epoch, baseRevision) + 1;
  const version =
    decision.action === 'reinstate'
      ? { revision: baseRevision, versionVector: baseVector }
      : { revision: account.counter, versionVector: buildNextVector(account, mutation, previous) };
  account.records.set(key, {
    record: { kind, id, ...version, content } as ServerRecord,
    sequence: account.counter,
    mutationLog: appendToLog(previous?.mutationLog ?? [], mutation, version.revision),
  });
  return { status: 'applied', ...version, latest: null };
}

/** Applies a batch in order to a copy of `before`. Records that did not change keep their identity. */
export function applyMutations(
  before: AccountState,
  batch: ParsedMutation[],
): { account: AccountState; results: MutationResult[] } {
  const account = { ...before, records: new Map(before.records) };
  const results = batch.map((item) => (isMutation(item) ? applyMutation(account, item) : item));
  return { account, results };
}
