import { mergeHistories } from './history';
import { isSameContent } from './record-content';
import { RECORD_REGISTRY } from './record-registry';
import type { Mutation, ServerRecord } from './sync';

/** `acknowledge` means that the stored version already includes the mutation or its content. */
type Decision = 'write' | 'acknowledge' | 'conflict';

export type MergedMutation = Mutation & Pick<ServerRecord, 'replacedRename'>;

export function getFullHistory({ history = [], renameId, mutationId }: Mutation): string[] {
  return mergeHistories(history, renameId ? [renameId, mutationId] : [mutationId]);
}

/** An older app omits the fields that it lacks, so only an explicit null clears a field. */
export function fillAbsentFields<Version extends Mutation | ServerRecord>(
  version: Version,
  source: Mutation | ServerRecord,
): Version {
  if (!version.content || !source.content) return version;
  return { ...version, content: { ...source.content, ...version.content } };
}

export function decideMutation(stored: ServerRecord, mutation: Mutation): Decision {
  if (isSameContent(stored.content, mutation.content)) return 'acknowledge';

  const isRepeat = stored.history.includes(mutation.mutationId);
  const isSuccessor =
    mutation.baseRevision === stored.revision || mutation.history?.includes(stored.mutationId);
  // Checked before `isRepeat`: after delete, recover, delete, each history contains the other's
  // `mutationId`, so both flags are true and the deletion must win.
  if (isSuccessor && mutation.content === null) return 'write';
  if (isRepeat) return 'acknowledge';
  if (isSuccessor) return 'write';

  const involvesDeletion = stored.content === null || mutation.content === null;
  const { conflictPolicy } = RECORD_REGISTRY[mutation.kind];
  return involvesDeletion || conflictPolicy === 'keepBoth' ? 'conflict' : 'write';
}

/**
 * Decides the title of a conversation whose device has missed the stored rename. The stored title
 * stays unless the device has made a rename too, in which case it becomes `replacedRename`.
 */
export function mergeRenames(stored: ServerRecord, mutation: Mutation): MergedMutation {
  if (stored.kind !== 'conversation' || mutation.kind !== 'conversation') return mutation;
  if (!stored.content || !mutation.content || !stored.renameId) return mutation;

  const { renameId, replacedRename } = stored;
  const { title } = stored.content;
  if (mutation.renameId === renameId) return { ...mutation, replacedRename };
  if (getFullHistory(mutation).includes(renameId)) return mutation;

  const hasNewRename = mutation.renameId && !stored.history.includes(mutation.renameId);
  if (!hasNewRename) {
    return { ...mutation, renameId, replacedRename, content: { ...mutation.content, title } };
  }
  if (mutation.content.title === title) return mutation;
  return { ...mutation, replacedRename: { id: renameId, title } };
}
