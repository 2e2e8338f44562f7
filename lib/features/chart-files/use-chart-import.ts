import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Place } from '@/lib/contract/places';
import type { ChartFile, ColumnFields, FileBirth, ParseOptions } from '@/lib/domain/chart-files';
import {
  useProgressMutation,
  type ProgressMutation,
} from '@/lib/features/data-transfer/use-progress-mutation';
import { useServices } from '@/lib/platform/services/services-context';
import { useUserId } from '@/lib/platform/session/session-store';

import { importBirths } from './import-births';
import { previewChartImport, type ChartImportPreview } from './preview-import';
import type { OffsetSource } from './profile-draft';
import { readPickedFiles } from './read-picked-files';

export interface ImportAnswers extends Omit<ParseOptions, 'places' | 'now'> {
  offsetSource: OffsetSource;
  columnFields: Record<number, ColumnFields>;
  /** Pairs of a name in the file and its confirmed place. A Map cannot be part of a query key. */
  places: [string, Place][];
}

export interface ChartImport {
  answers: ImportAnswers;
  changeAnswers: (changes: Partial<ImportAnswers>) => void;
  preview: UseQueryResult<ChartImportPreview>;
  /** From 0 to 1. */
  previewProgress: number;
  /** Resolves with the number of added profiles. */
  confirmation: ProgressMutation<number, FileBirth[]>;
}

/** Opens the file picker. The result is empty when the user cancels. */
export function useChartFilePicker(): ProgressMutation<ChartFile[]> {
  const { files } = useServices();
  return useProgressMutation(async (onProgress) =>
    readPickedFiles(await files.pickFiles(), onProgress),
  );
}

/** `files` must not change while the calling component is mounted. */
export function useChartImport(files: ChartFile[]): ChartImport {
  const services = useServices();
  const userId = useUserId();
  const [importId] = useState(() => services.createId());
  const [answers, setAnswers] = useState<ImportAnswers>({
    offsetSource: 'file',
    columnFields: {},
    places: [],
  });
  const [previewProgress, setPreviewProgress] = useState(0);
  const { offsetSource, columnFields, ...parseAnswers } = answers;

  const preview = useQuery({
    queryKey: ['chart-import', importId, userId, columnFields, parseAnswers],
    queryFn: ({ signal }) => {
      const options = { ...parseAnswers, places: new Map(parseAnswers.places), now: new Date() };
      return previewChartImport(services.store, {
        files,
        columnFields,
        options,
        userId,
        onProgress: setPreviewProgress,
        signal,
      });
    },
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: 'static',
    gcTime: 0,
  });
  const confirmation = useProgressMutation((onProgress, births: FileBirth[]) =>
    importBirths(services, { births, offsetSource, userId, onProgress }),
  );

  function changeAnswers(changes: Partial<ImportAnswers>): void {
    setPreviewProgress(0);
    setAnswers({ ...answers, ...changes });
  }

  return { answers, changeAnswers, preview, previewProgress, confirmation };
}
