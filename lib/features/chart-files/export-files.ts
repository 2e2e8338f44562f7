import type { BirthProfile } from '@/lib/contract/records';
import { listUnsureOffsets } from '@/lib/features/profiles/birth-time';
import type { SharedFile } from '@/lib/platform/services/device';

/** Characters that a file system or a file URI reserves, and a leading dot, which hides a file. */
const RESERVED_NAME_PATTERN = /[\\/:*?"<>|#%]|^\.+/g;

function removeOutdatedOffsets(profile: BirthProfile): BirthProfile {
  return listUnsureOffsets(profile).length > 0 ? profile : { ...profile, possibleOffsetsSec: null };
}

export async function buildCsvExport(profiles: BirthProfile[]): Promise<SharedFile> {
  const { formatCsvFile } = await import('@/lib/domain/chart-files/readers-and-writers');
  const zones = await import('@/lib/domain/zones');
  return {
    fileName: 'taravali-profiles.csv',
    mimeType: 'text/csv',
    bytes: new TextEncoder().encode(formatCsvFile(profiles.map(removeOutdatedOffsets), zones)),
  };
}

/** A .jhd file has no line for the name, so its file name holds it. */
export async function buildJhdExport(
  profile: BirthProfile,
): Promise<SharedFile & { isUncertain: boolean }> {
  const { formatJhdFile, isBirthUncertain } =
    await import('@/lib/domain/chart-files/readers-and-writers');
  const zones = await import('@/lib/domain/zones');
  const birth = removeOutdatedOffsets(profile);
  return {
    fileName: `${profile.name.replace(RESERVED_NAME_PATTERN, '-')}.jhd`,
    // With text/plain, Android apps append ".txt" to the name.
    mimeType: 'application/octet-stream',
    bytes: new TextEncoder().encode(formatJhdFile(birth, zones)),
    isUncertain: isBirthUncertain(birth),
  };
}
