import { z } from 'zod';

import { MAX_VECTOR_EPOCHS } from './limits';

/**
 * Maps each epoch to the newest of its revisions that a version derives from. A record's history
 * is linear within an epoch and can fork at each restore, so revisions alone cannot order it.
 */
export const versionVectorSchema = z
  .record(z.string().regex(/^\d{1,16}$/), z.int().min(0))
  .refine(
    (vector) => Object.keys(vector).length <= MAX_VECTOR_EPOCHS,
    `A version vector holds at most ${MAX_VECTOR_EPOCHS} epochs`,
  );
export type VersionVector = z.infer<typeof versionVectorSchema>;

/** The vector is omitted for a version from epoch 0, where its revision determines it. */
export function resolveVector(vector: VersionVector | undefined, revision: number): VersionVector {
  return vector ?? { 0: revision };
}

/** True also when both vectors are equal. */
export function isDerivedFrom(descendant: VersionVector, ancestor: VersionVector): boolean {
  return Object.entries(ancestor).every(
    ([epoch, revision]) => revision <= (descendant[epoch] ?? 0),
  );
}

/** Past the limit the oldest epochs are dropped, which can add a conflict but loses no edit. */
export function mergeVectors(...vectors: VersionVector[]): VersionVector {
  const merged: VersionVector = {};
  for (const [epoch, revision] of vectors.flatMap((vector) => Object.entries(vector))) {
    merged[epoch] = Math.max(merged[epoch] ?? 0, revision);
  }
  const entries = Object.entries(merged).sort(([left], [right]) => Number(left) - Number(right));
  return Object.fromEntries(entries.slice(-MAX_VECTOR_EPOCHS));
}
