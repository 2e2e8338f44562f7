export const REQUEST_TIMEOUT_MS = 30_000;
export const MAX_BODY_BYTES = 1024 * 1024;

/** Mutations in one push. */
export const MAX_BATCH_SIZE = 100;
/** Records in one pulled page. */
export const MAX_PAGE_SIZE = 200;
/** Records of all kinds in one account, tombstones included. */
export const MAX_RECORDS_PER_ACCOUNT = 200_000;
/** UTF-8 bytes of one account's records, histories included: four times the largest export. */
export const MAX_BYTES_PER_ACCOUNT = 256_000_000;
/** Mutation ids in one record's history. */
export const MAX_HISTORY_LENGTH = 1000;

/** The tolerance of an approximate birth time, on either side. */
export const MIN_TOLERANCE_MINUTES = 5;
export const MAX_TOLERANCE_MINUTES = 180;
