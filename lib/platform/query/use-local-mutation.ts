import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/lib/platform/services/services-context';
import { useUserId } from '@/lib/platform/session/session-store';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { describeStorageError } from '@/lib/platform/storage/database-damage';
import type { Database } from '@/lib/platform/storage/local-store';
import { showToast } from '@/lib/platform/toast/toast-store';

/** Runs `write` in one transaction, and shows a toast if it fails. */
export function useLocalMutation<Input = void, Result = void>(
  write: (database: Database, input: Input, userId: string | null) => PromiseLike<Result>,
): UseMutationResult<Result, Error, Input> {
  const locale = useLocale();
  const { store } = useServices();
  const userId = useUserId();
  return useMutation({
    mutationFn: (input: Input) => store.write((database) => write(database, input, userId)),
    onError: (error) =>
      showToast({ message: describeStorageError(error, locale.t('errors.saveFailed'), locale) }),
  });
}
