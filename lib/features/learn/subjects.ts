import { BODIES, NAKSHATRA_IDS, SIGN_IDS, type Body } from '@/lib/domain/astrology/zodiac';
import { getDashaId, HOUSE_IDS, type SubjectId } from '@/lib/features/glossary/term-ids';

/** What a SubjectId denotes, in the numbering that lib/domain/astrology uses. */
export type Subject =
  | { kind: 'sign'; sign: number }
  | { kind: 'body'; body: Body }
  | { kind: 'house'; house: number }
  | { kind: 'nakshatra'; nakshatra: number }
  | { kind: 'dasha'; body: Body };

const SUBJECTS: Record<SubjectId, Subject> = Object.fromEntries([
  ...SIGN_IDS.map((id, sign) => [id, { kind: 'sign', sign }]),
  ...BODIES.map((body) => [body, { kind: 'body', body }]),
  ...HOUSE_IDS.map((id, index) => [id, { kind: 'house', house: index + 1 }]),
  ...NAKSHATRA_IDS.map((id, nakshatra) => [id, { kind: 'nakshatra', nakshatra }]),
  ...BODIES.map((body) => [getDashaId(body), { kind: 'dasha', body }]),
]);

export function getSubject(id: SubjectId): Subject {
  return SUBJECTS[id];
}
