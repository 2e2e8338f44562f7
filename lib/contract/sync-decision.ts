import isEqual from 'fast-deep-equal';

import { mergeHistories } from './history';
import type { Mutation, ServerRecord } from './sync';

/** `acknowledge` means that the stored version already includes the mutation or its content. */
type Decision = 'write' | 'acknowledge' | 'conflict';

export function getFullHistory({ history = [], renameId, mutationId }: Mutation): string[] {
  return mergeHistories(history, renameId ? [renameId, mutationId] : [mutationId]);
}

export function decideMutation(stored: ServerRecord, mutation: Mutation): Decision {
  if (isEqual(stored.content, mutation.content)) return 'acknowledge';

  const isRepeat = stored.history.includes(mutation.mutationId);
  const isSuccessor =
    mutation.baseRevision === stored.revision || mutation.history?.includes(stored.mutationId);
  // A version that was recovered from one deletion and removed by another is both. It stays deleted.
  if (isSuccessor && mutation.content === null) return 'write';
  if (isRepeat) return 'acknowledge';
  if (isSuccessor) return 'write';

  const involvesDeletion = stored.content === null || mutation.content === null;
  return involvesDeletion || mutation.kind === 'profile' ? 'conflict' : 'write';
}

/** Gives a conversation the stored title, if its device has neither seen that rename nor made one. */
export function preserveRename(stored: ServerRecord, mutation: Mutation): Mutation {
  if (stored.kind !== 'conversation' || mutation.kind !== 'conversation') return mutation;
  if (!stored.content || !mutation.content) return mutation;

  const hasMissedRename = stored.renameId && !getFullHistory(mutation).includes(stored.renameId);
  const hasNewRename = mutation.renameId && !stored.history.includes(mutation.renameId);
  if (!hasMissedRename || hasNewRename) return mutation;
  const content = { ...mutation.content, title: stored.content.title };
  return { ...mutation, renameId: stored.renameId, content };
}
