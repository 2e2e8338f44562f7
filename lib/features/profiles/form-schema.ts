import { z } from 'zod';

import {
  MAX_NAME_LENGTH,
  MAX_PROFILE_NOTE_LENGTH,
  type BirthProfile,
} from '@/lib/contract/records';
import { normalizeLabelText } from '@/lib/domain/input/normalize-input';
import { convertToInstant, convertToLocal, getBirthLocalTime } from '@/lib/domain/time/local-time';
import type { Zones } from '@/lib/features/pickers/use-zones';
import type { Locale } from '@/lib/platform/i18n/locale';

import { createBirthSchema, type ParsedBirth } from './birth-schema';
import type { BirthFormValues } from './form-values';

export type ProfileDraft = Omit<BirthProfile, 'id' | 'createdAt' | 'updatedAt'>;

/** The rules that span several fields: no open question, and no birth in the future. */
function completeBirth(
  { fields, isZoneUndecided, offset }: ParsedBirth,
  zones: Zones,
  context: z.RefinementCtx,
  { t }: Locale,
): Omit<ProfileDraft, 'name'> {
  function reportIssue(path: string[], message: string): never {
    context.addIssue({ code: 'custom', path, message });
    return z.NEVER;
  }

  if (isZoneUndecided && !offset) {
    return reportIssue(['place', 'zoneSource'], t('pickers:zone.errors.border'));
  }
  const now = new Date();
  const currentOffset = zones.getOffsetAt(now, { ...fields, zone: fields.timeZoneId });
  const today = convertToLocal(now, currentOffset.seconds).slice(0, 10);
  if (fields.birthDate > today) return reportIssue(['date'], t('input:date.future'));
  if (!offset) return reportIssue(['offset', 'isUnsure'], t('profiles:errors.offsetRequired'));

  const local = getBirthLocalTime(fields.birthDate, fields.birthTime);
  if (fields.birthTime !== null && convertToInstant(local, offset.seconds) > now) {
    return reportIssue(['time', 'clock'], t('profiles:errors.futureTime'));
  }
  return { ...fields, utcOffsetMin: Math.round(offset.seconds / 60) };
}

/** Every rule of the Profile Editor. Issues carry translated messages at their field's path. */
export function createFormSchema(
  zones: Zones,
  locale: Locale,
): z.ZodType<ProfileDraft, BirthFormValues> {
  const { t } = locale;
  const identitySchema = z
    .object({
      name: z
        .string()
        .overwrite(normalizeLabelText)
        .min(1, t('profiles:errors.nameEmpty'))
        .max(MAX_NAME_LENGTH, t('profiles:errors.nameTooLong', { max: MAX_NAME_LENGTH })),
      groupName: z
        .string()
        .overwrite(normalizeLabelText)
        .max(MAX_NAME_LENGTH, t('profiles:errors.groupTooLong', { max: MAX_NAME_LENGTH })),
      note: z
        .string()
        .trim()
        .max(
          MAX_PROFILE_NOTE_LENGTH,
          t('profiles:errors.noteTooLong', { max: MAX_PROFILE_NOTE_LENGTH }),
        ),
      needsPlaceReview: z.literal(false, t('profiles:editor.confirmToSave')),
    })
    .transform(({ name, groupName, note }) => ({
      name,
      groupName: groupName || null,
      note: note || null,
    }));
  // An intersection validates both sides, so that a bad name does not hide the birth's issues.
  return identitySchema.and(
    createBirthSchema(zones, locale).transform((birth, context) =>
      completeBirth(birth, zones, context, locale),
    ),
  );
}
