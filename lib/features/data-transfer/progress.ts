/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Returns a function that adds to the number of processed records and reports the fraction. */
export function createProgressCounter(
  totalCount: number,
  onProgress: ProgressListener,
): (recordCount: number) => void {
  let processedCount = 0;
  return (recordCount) => {
    processedCount += recordCount;
    onProgress(processedCount / totalCount);
  };
}
