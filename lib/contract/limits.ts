export const REQUEST_TIMEOUT_MS = 30_000;
export const MAX_BODY_BYTES = 1024 * 1024;

/** Mutations in one push. */
export const MAX_BATCH_SIZE = 100;
/** Records in one pulled page. */
export const MAX_PAGE_SIZE = 200;
/** Records of all kinds in one account, tombstones included. */
export const MAX_RECORDS_PER_ACCOUNT = 200_000;
/** Mutation ids that the server remembers for one record, and that one mutation may list. */
export const MAX_MUTATION_IDS = 32;
/** Epochs in one version vector. */
export const MAX_VECTOR_EPOCHS = 64;

/** The tolerance of an approximate birth time, on either side. */
export const MIN_TOLERANCE_MINUTES = 5;
export const MAX_TOLERANCE_MINUTES = 180;
