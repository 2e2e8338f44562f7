import isEqual from 'fast-deep-equal';

import { describeIssues } from './describe-issues';
import { mergeHistories } from './history';
import { MAX_BYTES_PER_ACCOUNT, MAX_RECORDS_PER_ACCOUNT } from './limits';
import { parseWithRedactedIssues } from './parse-input';
import { isSameContent } from './record-content';
import { RECORD_REGISTRY } from './record-registry';
import {
  mutationSchema,
  type Mutation,
  type MutationResult,
  type ServerRecord,
  type SyncCollection,
} from './sync';
import type { SyncPosition } from './sync-cursor';
import {
  decideMutation,
  fillAbsentFields,
  getFullHistory,
  mergeRenames,
  type MergedMutation,
} from './sync-decision';

export interface StoredRecord {
  record: ServerRecord;
  /** Position in the pull order. It exceeds `record.revision` when only the history has changed. */
  sequence: number;
}

export interface AccountState extends SyncPosition {
  recordCount: number;
  byteCount: number;
  /** Keyed by `getRecordKey`. It must hold every stored record that the batch names. */
  records: Map<string, StoredRecord>;
}

type InvalidResult = Extract<MutationResult, { status: 'invalid' }>;
export type ParsedMutation = Mutation | InvalidResult;

const ACCOUNT_FULL_RESULT: InvalidResult = {
  status: 'invalid',
  reason: 'record_limit',
  message: `An account holds at most ${MAX_RECORDS_PER_ACCOUNT} records and ${MAX_BYTES_PER_ACCOUNT} bytes`,
};

export function getRecordKey({ kind, id }: { kind: string; id: string }): string {
  return `${kind}/${id}`;
}

export function parseMutation(collection: SyncCollection, input: unknown): ParsedMutation {
  const result = parseWithRedactedIssues(mutationSchema, input);
  if (!result.success) {
    return { status: 'invalid', reason: 'malformed', message: describeIssues(result.issues) };
  }
  const { kind } = result.output;
  if (RECORD_REGISTRY[kind].collection !== collection) {
    const message = `kind "${kind}" does not belong to /${collection}`;
    return { status: 'invalid', reason: 'malformed', message };
  }
  return result.output;
}

export function isMutation(parsed: ParsedMutation): parsed is Mutation {
  return 'mutationId' in parsed;
}

function countBytes(record: ServerRecord): number {
  return new TextEncoder().encode(JSON.stringify(record)).length;
}

/**
 * Returns null, and changes nothing, if `record` would grow the account past a limit.
 * Every change advances the counter, which is how the server detects a concurrent push.
 */
function storeRecord(account: AccountState, record: ServerRecord): ServerRecord | null {
  const key = getRecordKey(record);
  const previous = account.records.get(key)?.record;
  const addedBytes = countBytes(record) - (previous ? countBytes(previous) : 0);
  if (addedBytes > 0 && account.byteCount + addedBytes > MAX_BYTES_PER_ACCOUNT) return null;
  if (!previous && account.recordCount >= MAX_RECORDS_PER_ACCOUNT) return null;

  if (!previous) account.recordCount += 1;
  account.byteCount += addedBytes;
  account.counter += 1;
  account.records.set(key, { record, sequence: account.counter });
  return record;
}

/** The metadata that only grows, whichever of the two versions keeps its content. */
function mergeMetadata(
  mutation: Mutation,
  stored?: ServerRecord,
): Pick<ServerRecord, 'history' | 'recoveryCount'> {
  return {
    history: mergeHistories(stored?.history ?? [], getFullHistory(mutation)),
    recoveryCount: Math.max(stored?.recoveryCount ?? 0, mutation.recoveryCount ?? 0) || undefined,
  };
}

function writeVersion(
  account: AccountState,
  mutation: MergedMutation,
  stored?: ServerRecord,
): ServerRecord | null {
  const { syncState, baseRevision, ...version } = mutation;
  const revision = account.counter + 1;
  return storeRecord(account, { ...version, ...mergeMetadata(mutation, stored), revision });
}

/** Keeps the stored values and revision, and adds the metadata and fields that they lack. */
function acknowledgeMutation(
  account: AccountState,
  mutation: Mutation,
  stored: ServerRecord,
): ServerRecord | null {
  const record = { ...fillAbsentFields(stored, mutation), ...mergeMetadata(mutation, stored) };
  const isUnchanged =
    isEqual(record.history, stored.history) &&
    record.recoveryCount === stored.recoveryCount &&
    isSameContent(record.content, stored.content);
  if (isUnchanged) return stored;
  // Store a new `mutationId`: after a lost reply, the device's history lacks `stored.mutationId`.
  const { mutationId } = stored.history.includes(mutation.mutationId) ? stored : mutation;
  return storeRecord(account, { ...record, mutationId });
}

function createRecord(account: AccountState, mutation: Mutation): MutationResult {
  const record = writeVersion(account, mutation);
  if (record) return { status: 'applied', revision: record.revision, latest: null };
  // The account is at its limit and never stored this record, so a deletion needs no tombstone.
  if (mutation.content === null) return { status: 'applied', revision: 0, latest: null };
  return ACCOUNT_FULL_RESULT;
}

function applyMutation(account: AccountState, mutation: Mutation): MutationResult {
  const stored = account.records.get(getRecordKey(mutation))?.record;
  if (!stored) return createRecord(account, mutation);

  const completeMutation = fillAbsentFields(mutation, stored);
  const decision = decideMutation(stored, completeMutation);
  if (decision === 'conflict') return { status: 'conflict', latest: stored };

  const record =
    decision === 'write'
      ? writeVersion(account, mergeRenames(stored, completeMutation), stored)
      : acknowledgeMutation(account, mutation, stored);
  if (!record) return ACCOUNT_FULL_RESULT;
  const latest = isSameContent(record.content, mutation.content) ? null : record;
  return { status: 'applied', revision: record.revision, latest };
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
