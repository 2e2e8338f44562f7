import type { Locale } from '@/lib/platform/i18n/locale';

/** The database holds bytes that this app cannot have written. A retry will fail too. */
export class DatabaseDamageError extends Error {}

// SQLITE_CORRUPT, SQLITE_NOTADB and an invalid schema format number. expo-sqlite exposes no codes.
const SQLITE_DAMAGE_MESSAGE =
  /disk image is malformed|malformed database schema|not a database|unsupported file format/;

/** Rethrows an error from the driver, as a DatabaseDamageError if it reports damage. */
export function rethrowSqlError(error: Error): never {
  throw SQLITE_DAMAGE_MESSAGE.test(error.message) ? new DatabaseDamageError(error.message) : error;
}

/** Follows `cause`, in which Drizzle wraps the driver's error. */
export function isDatabaseDamage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return error instanceof DatabaseDamageError || isDatabaseDamage(error.cause);
}

/** The message for a failed read or write: `defaultMessage`, unless the database is damaged. */
export function describeStorageError(
  error: unknown,
  defaultMessage: string,
  { t }: Locale,
): string {
  return isDatabaseDamage(error) ? t('data:damage.notice') : defaultMessage;
}
