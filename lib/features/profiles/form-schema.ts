import * as v from 'valibot';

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

/** One segment of an issue's path. `v.forward` accepts only keys of ParsedBirth, not the form's. */
function createPathItem(key: string): v.UnknownPathItem {
  return { type: 'unknown', origin: 'value', key, input: undefined, value: undefined };
}

/** The rules that span several fields: no open question, and no birth in the future. */
function completeBirth(
  { dataset, addIssue, NEVER }: v.RawTransformContext<ParsedBirth>,
  zones: Zones,
  { t }: Locale,
): Omit<ProfileDraft, 'name'> {
  function reportIssue([key, ...innerKeys]: string[], message: string): never {
    addIssue({ path: [createPathItem(key), ...innerKeys.map(createPathItem)], message });
    return NEVER;
  }

  const { fields, isZoneUndecided, offset } = dataset.value;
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
): v.GenericSchema<BirthFormValues, ProfileDraft> {
  const { t } = locale;
  const identitySchema = v.pipe(
    v.object({
      name: v.pipe(
        v.string(),
        v.transform(normalizeLabelText),
        v.nonEmpty(t('profiles:errors.nameEmpty')),
        v.maxCodePoints(
          MAX_NAME_LENGTH,
          t('profiles:errors.nameTooLong', { max: MAX_NAME_LENGTH }),
        ),
      ),
      groupName: v.pipe(
        v.string(),
        v.transform(normalizeLabelText),
        v.maxCodePoints(
          MAX_NAME_LENGTH,
          t('profiles:errors.groupTooLong', { max: MAX_NAME_LENGTH }),
        ),
      ),
      note: v.pipe(
        v.string(),
        v.trim(),
        v.maxCodePoints(
          MAX_PROFILE_NOTE_LENGTH,
          t('profiles:errors.noteTooLong', { max: MAX_PROFILE_NOTE_LENGTH }),
        ),
      ),
      needsPlaceReview: v.pipe(v.boolean(), v.value(false, t('profiles:editor.confirmToSave'))),
    }),
    v.transform(({ name, groupName, note }) => ({
      name,
      groupName: groupName || null,
      note: note || null,
    })),
  );
  const birthSchema = v.pipe(
    createBirthSchema(zones, locale),
    v.rawTransform((context) => completeBirth(context, zones, locale)),
  );
  // An intersection validates both sides, so that a bad name does not hide the birth's issues.
  return v.intersect([identitySchema, birthSchema]);
}
