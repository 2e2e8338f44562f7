import { RECORD_REGISTRY } from '@/lib/contract/record-registry';
import {
  pullQuerySchema,
  pushRequestSchema,
  type PullReply,
  type PushReply,
  type SyncCollection,
} from '@/lib/contract/sync';
import { formatCursor, resolveCursor } from '@/lib/contract/sync-cursor';
import { applyMutations, parseMutation, type AccountState } from '@/lib/contract/sync-rules';

import { parseRequest } from './stand-in-accounts';

/** Synced records in memory, under the same merge rules as the server. */
export class StandInRecords {
  private readonly epoch: number;
  private readonly statesByUser = new Map<string, AccountState>();

  /** Memory is empty after each reload. A new `epoch` makes devices treat that as a restore. */
  constructor(epoch = Date.now() * 1000) {
    this.epoch = epoch;
  }

  pullRecords(
    userId: string,
    collection: SyncCollection,
    page: { cursor: string | null; limit?: number },
  ): PullReply {
    const { cursor, limit } = parseRequest(pullQuerySchema, {
      ...page,
      cursor: page.cursor ?? undefined,
    });
    const state = this.getState(userId);
    const { afterSequence, reset } = resolveCursor(cursor, state);
    const changes = [...state.records.values()]
      .filter(({ record }) => RECORD_REGISTRY[record.kind].collection === collection)
      .filter(({ sequence }) => sequence > afterSequence)
      .sort((left, right) => left.sequence - right.sequence);
    const entries = changes.slice(0, limit);
    return {
      records: entries.map(({ record }) => record),
      cursor: formatCursor(this.epoch, entries.at(-1)?.sequence ?? afterSequence),
      hasMore: changes.length > limit,
      reset,
    };
  }

  pushRecords(userId: string, collection: SyncCollection, records: unknown[]): PushReply {
    parseRequest(pushRequestSchema, { records });
    const batch = records.map((record) => parseMutation(collection, record));
    const { account, results } = applyMutations(this.getState(userId), batch);
    this.statesByUser.set(userId, account);
    return { results };
  }

  private getState(userId: string): AccountState {
    const { epoch } = this;
    const emptyState = { epoch, counter: epoch, recordCount: 0, byteCount: 0, records: new Map() };
    return this.statesByUser.get(userId) ?? emptyState;
  }
}
