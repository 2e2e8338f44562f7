import { getSubjectId, type InterpretationSubject } from '@/lib/domain/readings/interpretations';

/** The parameters of a path from `buildSubjectPath`. Saved items store them. */
export type SubjectPathParameters = { id: string; profile?: string; possible?: string };

/** A card's route, which is also its `refId` in Saved. Without `profileId`, it is about no chart. */
export function buildSubjectPath(
  subject: InterpretationSubject,
  { profileId, isCandidate }: { profileId?: string; isCandidate: boolean },
): `/interpretation/${string}` {
  const parameters = new URLSearchParams();
  if (profileId) parameters.set('profile', profileId);
  if (isCandidate) parameters.set('possible', '1');
  const query = parameters.toString();
  return `/interpretation/${getSubjectId(subject)}${query && `?${query}`}`;
}
