import type {
  ChartFile,
  ChartFileProblem,
  ColumnFields,
  CsvColumn,
  FileBirth,
  ParseOptions,
} from '@/lib/domain/chart-files';
import { MAX_BIRTH_COUNT } from '@/lib/domain/chart-files/limits';
import { ChartFileError } from '@/lib/domain/chart-files/problems';
import type { ProgressListener } from '@/lib/features/data-transfer/progress';
import type { LocalStore } from '@/lib/platform/storage/local-store';

import { findDuplicates } from './find-duplicates';

/** Rows that are parsed before the event loop runs again, so that progress is drawn. */
const ROWS_PER_TASK = 200;

export type PreviewEntry = { key: string; fileName: string } & (
  | { status: 'new' | 'duplicate'; result: FileBirth }
  | { status: 'problem'; result: ChartFileProblem }
);

export interface ChartImportPreview {
  entries: PreviewEntry[];
  /** By file index. Undefined for a file that is not CSV. */
  columnsByFile: (CsvColumn[] | undefined)[];
}

interface PreviewRequest {
  files: ChartFile[];
  /** The user's own assignment of columns, by file index. */
  columnFields?: Record<number, ColumnFields>;
  options: ParseOptions;
  userId: string | null;
  onProgress: ProgressListener;
  signal?: AbortSignal;
}

/** Reads `files` and compares them with the stored profiles. It writes nothing. */
export async function previewChartImport(
  store: LocalStore,
  { files, columnFields, options, userId, onProgress, signal }: PreviewRequest,
): Promise<ChartImportPreview> {
  const { readChartFile, parseRow } = await import('@/lib/domain/chart-files/readers-and-writers');
  const zones = await import('@/lib/domain/zones');
  let rowCount = 0;
  const contents = files.map((file, index) => {
    const content = readChartFile(file, columnFields?.[index]);
    rowCount += content.rows.length;
    if (rowCount > MAX_BIRTH_COUNT) throw new ChartFileError('tooManyBirths');
    return { ...content, fileName: file.name };
  });

  const results: { fileName: string; result: PreviewEntry['result'] }[] = [];
  for (const { fileName, rows, problem } of contents) {
    if (problem) results.push({ fileName, result: problem });
    for (const row of rows) {
      results.push({ fileName, result: parseRow(row, options, zones) });
      if (results.length % ROWS_PER_TASK !== 0) continue;
      onProgress(Math.min(1, results.length / rowCount));
      await new Promise((resolve) => setTimeout(resolve));
      if (signal?.aborted) throw new Error('The preview was aborted');
    }
  }

  const births = results.map(({ result }) => result).filter((result) => 'date' in result);
  const duplicates = await store.read((database) => findDuplicates(database, births, userId));
  const entries = results.map(({ fileName, result }, index): PreviewEntry => {
    const source = { key: String(index), fileName };
    if ('code' in result) return { ...source, result, status: 'problem' };
    return { ...source, result, status: duplicates.has(result) ? 'duplicate' : 'new' };
  });
  return { entries, columnsByFile: contents.map(({ columns }) => columns) };
}
