/** Both limits apply to all files of one import together. */
export const MAX_BIRTH_COUNT = 20_000;
export const MAX_FILE_MEGABYTES = 30;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1_000_000;

export const MAX_COLUMN_COUNT = 200;
/** Characters in a cell that holds a date, time, offset or coordinate. */
export const MAX_VALUE_LENGTH = 300;
