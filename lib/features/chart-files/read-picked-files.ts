import type { ChartFile } from '@/lib/domain/chart-files';
import { MAX_FILE_BYTES } from '@/lib/domain/chart-files/limits';
import { ChartFileError } from '@/lib/domain/chart-files/problems';
import type { ProgressListener } from '@/lib/features/data-transfer/progress';
import type { PickedCopy } from '@/lib/platform/services/device';

/** Rejects before it reads anything if the files exceed `MAX_FILE_BYTES` together. */
export async function readPickedFiles(
  copies: PickedCopy[],
  onProgress: ProgressListener,
): Promise<ChartFile[]> {
  try {
    const totalBytes = copies.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
    if (totalBytes > MAX_FILE_BYTES) throw new ChartFileError('tooLarge');
    const files: ChartFile[] = [];
    for (const copy of copies) {
      files.push({ name: copy.name, bytes: await copy.readBytes() });
      onProgress(files.length / copies.length);
    }
    return files;
  } finally {
    for (const copy of copies) copy.deleteCopy();
  }
}
