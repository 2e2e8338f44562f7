import * as v from 'valibot';

import { LANGUAGE_CODES } from '@/content/languages';
import { refuseArrays } from '@/lib/contract/formats';
import { PREFERENCE_FIELDS } from '@/lib/platform/settings/settings';
import type { FieldValues } from '@/lib/platform/storage/persisted-fields';

export type Preferences = FieldValues<typeof PREFERENCE_FIELDS>;

/** A missing setting takes its `initialValue`. An invalid one is an error, unlike at start-up. */
const fieldSchemas = Object.fromEntries(
  Object.entries(PREFERENCE_FIELDS).map(
    ([key, { schema, initialValue }]): [string, v.GenericSchema] => [
      key,
      v.optional(schema, initialValue),
    ],
  ),
) as { [Key in keyof Preferences]: v.GenericSchema<unknown, Preferences[Key]> };

export const exportedSettingsSchema = refuseArrays(
  v.object({
    ...fieldSchemas,
    // A file without a language leaves the device's language as it is.
    language: v.optional(v.picklist(LANGUAGE_CODES)),
  }),
);

export type ExportedSettings = v.InferOutput<typeof exportedSettingsSchema>;
