import type { BirthProfile } from '@/lib/contract/records';
import { padTwoDigits } from '@/lib/domain/input/normalize-input';
import type { ClockCause, ClockVariant } from '@/lib/domain/printout/explain-printout';
import type { UtcOffset } from '@/lib/domain/zones';
import { resolveBirthWindow } from '@/lib/features/chart/birth-window';
import type { BirthClock } from '@/lib/features/chart/types';
import type { ProfileChanges } from '@/lib/features/profiles/use-update-profile';

export interface ProfileVariant extends ClockVariant {
  profile: BirthProfile;
  clock: BirthClock;
}

/** In order of precedence, for two offsets of different kinds. */
const OFFSET_CAUSES = ['localMeanTime', 'warTime', 'daylightSaving'] as const;

function getOffsetCause(...offsets: UtcOffset[]): ClockCause {
  return OFFSET_CAUSES.find((cause) => offsets.some(({ kind }) => kind === cause)) ?? 'otherClock';
}

/** `time` is `HH:mm`. */
function swapMeridiem(time: string): string {
  const [hour, minute] = time.split(':');
  return `${padTwoDigits((Number(hour) + 12) % 24)}:${minute}`;
}

async function createVariant(
  original: BirthProfile,
  cause: ClockCause,
  fields: ProfileChanges,
): Promise<ProfileVariant> {
  const profile = { ...original, ...fields };
  const { birth, clock } = await resolveBirthWindow(profile);
  const utcOffsetMin = Math.round(clock.offset.seconds / 60);
  return { cause, birth, clock, profile: { ...profile, utcOffsetMin } };
}

/** The profile as it is, then with each other offset, and with am and pm swapped. None lies after `now`. */
export async function listProfileVariants(
  profile: BirthProfile,
  now: Date,
): Promise<ProfileVariant[]> {
  const zones = await import('@/lib/domain/zones');
  const { birth, clock } = await resolveBirthWindow(profile);
  const pendingVariants = zones.listAlternativeOffsets(profile).map((offset) =>
    createVariant(profile, getOffsetCause(offset, clock.offset), {
      offsetOverrideSec: offset.seconds,
      possibleOffsetsSec: null,
    }),
  );
  if (profile.birthTime)
    pendingVariants.push(
      createVariant(profile, 'meridiem', { birthTime: swapMeridiem(profile.birthTime) }),
    );
  const variants = await Promise.all(pendingVariants);
  return [
    { cause: null, birth, clock, profile },
    ...variants.filter((variant) => variant.birth.instant <= now),
  ];
}
