import { z } from 'zod';

import { LANGUAGE_CODES } from '@/content/languages';
import { PREFERENCE_FIELDS } from '@/lib/platform/settings/settings';
import type { FieldValues, PersistedField } from '@/lib/platform/storage/persisted-fields';

export type Preferences = FieldValues<typeof PREFERENCE_FIELDS>;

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
) as { [Key in keyof Preferences]: z.ZodType<Preferences[Key]> };

export const exportedSettingsSchema = z.object({
  ...fieldSchemas,
  // A file without a language leaves the device's language as it is.
  language: z.enum(LANGUAGE_CODES).optional(),
});

export type ExportedSettings = z.infer<typeof exportedSettingsSchema>;
