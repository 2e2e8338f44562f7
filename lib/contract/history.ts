import { MAX_HISTORY_LENGTH } from './limits';

/**
 * A history lists the mutation ids that a version includes, oldest first. Devices store it too, so
 * it orders two versions even after a server restore. Past the limit the oldest ids are dropped.
 */
export function mergeHistories(...histories: string[][]): string[] {
  return [...new Set(histories.flat())].slice(-MAX_HISTORY_LENGTH);
}
