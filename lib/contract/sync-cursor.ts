/** An account's position in the server's history. */
export interface SyncPosition {
  /** Every revision issued since the last restore is above `epoch`; every earlier one is not. */
  epoch: number;
  /** The last value that the account's counter issued. */
  counter: number;
}

export function formatCursor(epoch: number, sequence: number): string {
  return `${epoch}-${sequence}`;
}

/** Finds where a pull starts. A cursor from another epoch, or ahead of the server, restarts at 0. */
export function resolveCursor(
  cursor: string | null | undefined,
  { epoch, counter }: SyncPosition,
): { afterSequence: number; reset: boolean } {
  if (!cursor) return { afterSequence: 0, reset: false };
  const [cursorEpoch, sequence] = cursor.split('-').map(Number);
  const reset = cursorEpoch !== epoch || sequence > counter;
  return { afterSequence: reset ? 0 : sequence, reset };
}
