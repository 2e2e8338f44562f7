import { SIGN_RULERS } from '../zodiac';
import { type KootaId, listRulerRelationships, type MoonPair, scoreKoota } from './kootas';

export type KootaException =
  'differentNakshatras' | 'differentSigns' | 'differentPadas' | 'sameRuler' | 'friendlyRulers';

function findRulerException(pair: MoonPair): KootaException | null {
  if (SIGN_RULERS[pair.bride.sign] === SIGN_RULERS[pair.groom.sign]) return 'sameRuler';
  const areFriends = listRulerRelationships(pair).every(
    (relationship) => relationship === 'friend',
  );
  return areFriends ? 'friendlyRulers' : null;
}

function findNadiException(pair: MoonPair): KootaException | null {
  const { bride, groom } = pair;
  const isSameSign = bride.sign === groom.sign;
  if (bride.nakshatra !== groom.nakshatra) {
    return isSameSign ? 'differentNakshatras' : findRulerException(pair);
  }
  if (!isSameSign) return 'differentSigns';
  // Two Moons in one pada always share a ruler, so the rulers' exception would void this rule.
  return bride.pada === groom.pada ? null : 'differentPadas';
}

/** The most specific customary exception to a Nadi or Bhakoot score of 0. It changes no points. */
export function findKootaException(id: KootaId, pair: MoonPair): KootaException | null {
  if (scoreKoota(id, pair) > 0) return null;
  if (id === 'nadi') return findNadiException(pair);
  return id === 'bhakoot' ? findRulerException(pair) : null;
}
