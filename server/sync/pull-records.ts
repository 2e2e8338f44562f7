import type { Pool } from 'pg';

import { MAX_BODY_BYTES, MAX_PAGE_SIZE } from '@/lib/contract/limits';
import type { SyncCollection } from '@/lib/contract/sync';
import { formatCursor, resolveCursor } from '@/lib/contract/sync-cursor';

import type { UserRow } from '../db/schema';

// Without a constant limit, PostgreSQL would plan the prepared statement again for each request.
const SELECT_CHANGES = `
  SELECT record_json, sequence FROM sync_records
  WHERE user_id = $1 AND collection = $2 AND sequence > $3
  ORDER BY sequence
  LIMIT ${MAX_PAGE_SIZE + 1}`;

// A page ends at the requested count or at MAX_BODY_BYTES, which no single record can reach.
const SELECT_PAGE = `
  SELECT coalesce(string_agg(record_json, ',' ORDER BY sequence), '') AS "recordsJson",
         coalesce(max(sequence), $3) AS "lastSequence",
         coalesce(bool_and(has_successor), false) AS "hasMore"
  FROM (
    SELECT record_json, sequence,
           lead(sequence) OVER feed IS NOT NULL AS has_successor,
           sum(octet_length(record_json)) OVER feed AS page_bytes
    FROM (${SELECT_CHANGES}) AS changes
    WINDOW feed AS (ORDER BY sequence ROWS UNBOUNDED PRECEDING)
    ORDER BY sequence
    LIMIT $4
  ) AS candidates
  WHERE page_bytes <= ${MAX_BODY_BYTES}`;

interface PageRow {
  recordsJson: string;
  lastSequence: string;
  hasMore: boolean;
}

/** Returns a serialised PullReply. Records are stored as JSON, and are sent without parsing. */
export async function readPageJson(
  pool: Pool,
  user: UserRow,
  collection: SyncCollection,
  page: { cursor?: string; limit: number },
): Promise<string> {
  const position = { epoch: user.syncEpoch, counter: user.syncCounter };
  const { afterSequence, reset } = resolveCursor(page.cursor, position);
  const { rows } = await pool.query<PageRow>({
    name: 'select_page',
    text: SELECT_PAGE,
    values: [user.id, collection, afterSequence, page.limit],
  });
  const [{ recordsJson, lastSequence, hasMore }] = rows;
  const cursor = formatCursor(position.epoch, Number(lastSequence));
  return `{"records":[${recordsJson}],"cursor":"${cursor}","hasMore":${hasMore},"reset":${reset}}`;
}
