import { secondsInMinute } from 'date-fns/constants';

import { splitSearchWords } from '@/lib/contract/search-text';
import type { FileBirth } from '@/lib/domain/chart-files';
import { padTwoDigits } from '@/lib/domain/input/normalize-input';
import { selectAllProfiles } from '@/lib/features/profiles/profile-repository';
import type { BirthProfile } from '@/lib/contract/records';
import type { Database } from '@/lib/platform/storage/local-store';

/** Two atlases can place one town this far apart. */
const MAX_POSITION_DIFFERENCE_DEGREES = 0.25;

function getIdentityKey({ name, date, time }: Pick<FileBirth, 'name' | 'date' | 'time'>): string {
  return JSON.stringify([splitSearchWords(name), date, time]);
}

/** An earlier import can have stored either the file's offset or the zone's. */
function isSameChart(birth: FileBirth, profile: BirthProfile): boolean {
  const offsets = [...birth.possibleOffsets, ...(birth.contradictsZone ? birth.zoneOffsets : [])];
  return (
    Math.abs(birth.latitude - profile.latitude) <= MAX_POSITION_DIFFERENCE_DEGREES &&
    Math.abs(birth.longitude - profile.longitude) <= MAX_POSITION_DIFFERENCE_DEGREES &&
    offsets.some((seconds) => Math.round(seconds / secondsInMinute) === profile.utcOffsetMin)
  );
}

/** The births that match a stored profile, or that repeat an earlier one of `births`. */
export async function findDuplicates(
  database: Database,
  births: FileBirth[],
  userId: string | null,
): Promise<Set<FileBirth>> {
  const profilesByKey = new Map<string, BirthProfile[]>();
  for (const profile of await selectAllProfiles(database, userId)) {
    const time =
      profile.birthTime && `${profile.birthTime}:${padTwoDigits(profile.birthSecond ?? 0)}`;
    const key = getIdentityKey({ name: profile.name, date: profile.birthDate, time });
    const namesakes = profilesByKey.get(key) ?? [];
    namesakes.push(profile);
    profilesByKey.set(key, namesakes);
  }

  const seenKeys = new Set<string>();
  const duplicates = new Set<FileBirth>();
  for (const birth of births) {
    const key = getIdentityKey(birth);
    const chartKey = [
      key,
      birth.latitude.toFixed(1),
      birth.longitude.toFixed(1),
      birth.isPositionApproximate,
      birth.toleranceMinutes,
      birth.possibleOffsets,
    ].join();
    const isStored = profilesByKey.get(key)?.some((profile) => isSameChart(birth, profile));
    if (isStored || seenKeys.has(chartKey)) duplicates.add(birth);
    seenKeys.add(chartKey);
  }
  return duplicates;
}
