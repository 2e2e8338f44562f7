import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { ProgressListener } from './progress';

export type ProgressMutation<Result, Input = void> = UseMutationResult<Result, Error, Input> & {
  /** The completed fraction of the running task, from 0 to 1. */
  progress: number;
};

export function useProgressMutation<Result, Input = void>(
  runTask: (onProgress: ProgressListener, input: Input) => Promise<Result>,
): ProgressMutation<Result, Input> {
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    mutationFn: (input: Input) => runTask(setProgress, input),
    onMutate: () => setProgress(0),
  });
  return { ...mutation, progress };
}
