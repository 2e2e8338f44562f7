import { MAX_TOLERANCE_MINUTES, MIN_TOLERANCE_MINUTES } from '@/lib/contract/limits';
import type { ChartFileProblem, FileBirth } from '@/lib/domain/chart-files';
import {
  MAX_BIRTH_COUNT,
  MAX_COLUMN_COUNT,
  MAX_FILE_MEGABYTES,
} from '@/lib/domain/chart-files/limits';
import { ChartFileError } from '@/lib/domain/chart-files/problems';
import { describeBirthInWords } from '@/lib/features/profiles/describe-birth';
import { describePossibleOffsets, formatUtcOffset } from '@/lib/platform/i18n/format-place';
import type { Locale } from '@/lib/platform/i18n/locale';
import { describeStorageError } from '@/lib/platform/storage/database-damage';

import { createProfileDraft, type OffsetSource } from './profile-draft';

/** The placeholders of the messages that state a limit. */
export function getLimitValues({
  language,
}: Locale): Record<
  'maxBirths' | 'maxMegabytes' | 'maxColumns' | 'minMinutes' | 'maxMinutes',
  string | number
> {
  return {
    maxBirths: MAX_BIRTH_COUNT.toLocaleString(language),
    maxMegabytes: MAX_FILE_MEGABYTES,
    maxColumns: MAX_COLUMN_COUNT,
    minMinutes: MIN_TOLERANCE_MINUTES,
    maxMinutes: MAX_TOLERANCE_MINUTES,
  };
}

export function describeProblem(
  { code, value }: Pick<ChartFileProblem, 'code' | 'value'>,
  locale: Locale,
): string {
  return locale.t(`chartFiles:problems.${code}`, { value, ...getLimitValues(locale) });
}

export function describeReadError(error: Error, locale: Locale): string {
  if (error instanceof ChartFileError) return describeProblem(error, locale);
  return describeStorageError(error, locale.t('chartFiles:readFailed'), locale);
}

/** The birth as it would be stored. */
export function describeFileBirth(
  birth: FileBirth,
  offsetSource: OffsetSource,
  locale: Locale,
): string {
  const draft = createProfileDraft(birth, offsetSource);
  const seconds = draft.offsetOverrideSec ?? birth.zoneOffsets[0];
  return describeBirthInWords(draft, { seconds, kind: 'standard' }, locale);
}

export function listBirthWarnings(birth: FileBirth, locale: Locale): string[] {
  const warnings = birth.warnings.map((code) => locale.t(`chartFiles:warnings.${code}`));
  if (!birth.contradictsZone) return warnings;
  const offsetWarning = locale.t('chartFiles:warnings.offset', {
    fileOffset: formatUtcOffset(birth.offsetSeconds),
    zone: birth.zone,
    zoneOffset: describePossibleOffsets(birth.zoneOffsets, locale),
  });
  return [offsetWarning, ...warnings];
}
