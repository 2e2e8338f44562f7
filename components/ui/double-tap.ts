import { create } from 'zustand';

/** Android's double-tap timeout. */
const DOUBLE_TAP_INTERVAL_MS = 300;

export const useAreTapsBlocked = create(() => false);

let unblockTimeout: ReturnType<typeof setTimeout> | undefined;

/**
 * Blocks taps for `DOUBLE_TAP_INTERVAL_MS`. Call it from a press that puts a different action under
 * the finger, such as deleting a row, so that a double tap does not trigger that action too.
 */
export function blockSecondTap(): void {
  useAreTapsBlocked.setState(true);
  clearTimeout(unblockTimeout);
  unblockTimeout = setTimeout(() => useAreTapsBlocked.setState(false), DOUBLE_TAP_INTERVAL_MS);
}
