// SQLSTATE classes 08 (connection), 28 (authorisation), 3D (no database), 53 (resources) and
// 57 (shutdown, statement timeout), 25006 (read-only standby) and 25P03 (idle in transaction).
const OUTAGE_SQLSTATE = /^((08|28|3D|53|57)\w{3}|25006|25P03)$/;
const SOCKET_ERROR_CODE =
  /^E(CONN\w+|PIPE|TIMEDOUT|NOENT|NOTFOUND|AI_AGAIN|HOSTUNREACH|NETUNREACH)$/;
// The driver's own errors have no code.
const DRIVER_MESSAGE =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client .* not queryable)/;

/** Whether `error`, or an error that it wraps, means that PostgreSQL cannot be reached. */
export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = String((error as NodeJS.ErrnoException).code);
  return (
    OUTAGE_SQLSTATE.test(code) ||
    SOCKET_ERROR_CODE.test(code) ||
    DRIVER_MESSAGE.test(error.message) ||
    isDatabaseOutage(error.cause)
  );
}
