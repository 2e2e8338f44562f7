import { z } from 'zod';

import { PREFERENCE_FIELDS } from '@/lib/platform/settings/settings';
import type { FieldValues, PersistedField } from '@/lib/platform/storage/persisted-fields';

export type ExportedSettings = FieldValues<typeof PREFERENCE_FIELDS>;

/** A missing setting takes its `initialValue`. An invalid one is an error, unlike at start-up. */
function createFieldSchema({ initialValue, parseValue }: PersistedField): z.ZodType {
  return z
    .unknown()
    .transform(parseValue)
    .refine((value) => value !== undefined)
    .prefault(initialValue);
}

const fieldSchemas = Object.fromEntries(
  Object.entries(PREFERENCE_FIELDS).map(([key, field]) => [key, createFieldSchema(field)]),
) as { [Key in keyof ExportedSettings]: z.ZodType<ExportedSettings[Key]> };

export const exportedSettingsSchema = z.object(fieldSchemas);
