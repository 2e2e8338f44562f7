import isEqual from 'fast-deep-equal';

import { describeIssues } from './describe-issues';
import { MAX_MUTATION_IDS, MAX_RECORDS_PER_ACCOUNT } from './limits';
import {
  COLLECTION_BY_KIND,
  mutationSchema,
  type Mutation,
  type MutationResult,
  type ServerRecord,
  type SyncCollection,
  type SyncKind,
} from './sync';
import type { SyncPosition } from './sync-cursor';
import { decideMutation, type StoredRecord } from './sync-decision';

export interface AccountState extends SyncPosition {
  recordCount: number;
  /** Keyed by `getRecordKey`. It must hold every stored record that the batch names. */
  records: Map<string, StoredRecord>;
}

type InvalidResult = Extract<MutationResult, { status: 'invalid' }>;
export type ParsedMutation = Mutation | InvalidResult;

export function getRecordKey({ kind, id }: { kind: SyncKind; id: string }): string {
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

function applyMutation(account: AccountState, mutation: Mutation): MutationResult {
  const key = getRecordKey(mutation);
  const previous = account.records.get(key);
  const decision = decideMutation(previous, mutation, account.epoch);

  if (decision.action === 'conflict') return { status: 'conflict', latest: decision.stored.record };

  if (decision.action === 'acknowledge') {
    const { stored, revision } = decision;
    const mutationLog = appendToLog(stored.mutationLog, mutation, revision);
    account.records.set(key, { ...stored, mutationLog });
    const isCurrent = isEqual(stored.record.content, mutation.content);
    return { status: 'applied', revision, latest: isCurrent ? null : stored.record };
  }

  if (!previous) {
    if (account.recordCount >= MAX_RECORDS_PER_ACCOUNT) {
      const message = `An account holds at most ${MAX_RECORDS_PER_ACCOUNT} records`;
      return { status: 'invalid', reason: 'record_limit', message };
    }
    account.recordCount += 1;
  }

  const { kind, id, content, baseRevision } = mutation;
  account.counter = Math.max(account.counter, account.epoch, baseRevision) + 1;
  const revision = decision.action === 'reinstate' ? baseRevision : account.counter;
  const ancestors = [
    baseRevision,
    previous?.record.revision ?? 0,
    previous?.inheritedRevision ?? 0,
  ];
  account.records.set(key, {
    record: { kind, id, revision, content } as ServerRecord,
    sequence: account.counter,
    inheritedRevision: Math.max(0, ...ancestors.filter((ancestor) => ancestor <= account.epoch)),
    mutationLog: appendToLog(previous?.mutationLog ?? [], mutation, revision),
  });
  return { status: 'applied', revision, latest: null };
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
