import * as v from 'valibot';

import { DEFAULT_LANGUAGE, LANGUAGE_CODES } from '@/content/languages';
import { clockTimeSchema, createIntegerSchema, createListSchema } from '@/lib/contract/formats';
import {
  AYANAMSA_IDS,
  DASHA_YEAR_IDS,
  DEFAULT_CALCULATION_OPTIONS,
  DEFAULT_DASHA_YEAR,
  NODE_TYPES,
} from '@/lib/domain/astrology/calculation-options';
import { MONTH_RECKONINGS, OPTIONAL_GROUPS, TRADITIONS } from '@/lib/domain/calendar/customs';
import { NAME_STYLES } from '@/lib/platform/i18n/astrology-names';
import {
  defineField,
  getInitialValues,
  type FieldValues,
} from '@/lib/platform/storage/persisted-fields';

import { CHOICE_FIELDS } from './choices';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export const CHART_STYLE_CHOICES = ['north', 'south'] as const;

const shortText = v.pipe(v.string(), v.maxLength(200));
const calendarDate = v.pipe(v.string(), v.regex(/^\d{4}-\d\d-\d\d$/));
const place = v.object({
  placeLabel: shortText,
  latitude: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  longitude: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
  timeZoneId: v.pipe(shortText, v.nonEmpty()),
});

/** The user's preferences, which the export file includes. */
export const PREFERENCE_FIELDS = {
  activeProfileId: defineField(v.nullable(v.string()), null),
  /** Change it with `switchLanguage`, which loads its text first. */
  language: defineField(v.picklist(LANGUAGE_CODES), DEFAULT_LANGUAGE),
  theme: defineField(v.picklist(THEME_CHOICES), 'system'),
  nameStyle: defineField(v.picklist(NAME_STYLES), 'english'),
  chartStyle: defineField(v.picklist(CHART_STYLE_CHOICES), 'north'),
  ayanamsa: defineField(v.picklist(AYANAMSA_IDS), DEFAULT_CALCULATION_OPTIONS.ayanamsa),
  node: defineField(v.picklist(NODE_TYPES), DEFAULT_CALCULATION_OPTIONS.node),
  dashaYear: defineField(v.picklist(DASHA_YEAR_IDS), DEFAULT_DASHA_YEAR),
  horoscopeBasis: defineField(v.picklist(['sun', 'moon']), 'sun'),
  /** The sign picked on Horoscope, or null to follow the active profile. */
  horoscopeSign: defineField(v.nullable(createIntegerSchema(0, 11)), null),
  panchangaPlace: defineField(v.nullable(place), null),
  monthReckoning: defineField(v.picklist(MONTH_RECKONINGS), 'purnimanta'),
  fastingTradition: defineField(v.picklist(TRADITIONS), 'smarta'),
  observanceGroups: defineField(
    createListSchema(v.picklist(OPTIONAL_GROUPS), OPTIONAL_GROUPS.length),
    ['ekadashi', 'purnima', 'amavasya', 'pradosha', 'sankashti', 'sankranti'],
  ),
  remindersOn: defineField(v.boolean(), false),
  reminderTime: defineField(clockTimeSchema, '08:00'),
  practicesOn: defineField(v.boolean(), false),
  attachChart: defineField(v.boolean(), false),
};

/** The state of one installation, which the export file omits. */
const INSTALLATION_FIELDS = {
  hasOnboarded: defineField(v.boolean(), false),
  /** Why the app itself turned reminders off. Settings shows it as a hint until dismissed. */
  reminderFailure: defineField(v.nullable(v.picklist(['permission', 'scheduling'])), null),
  aiDailyCount: defineField(createIntegerSchema(0), 0),
  aiCountDate: defineField(v.nullable(calendarDate), null),
};

export const SETTING_FIELDS = { ...PREFERENCE_FIELDS, ...INSTALLATION_FIELDS, ...CHOICE_FIELDS };

export type Settings = FieldValues<typeof SETTING_FIELDS>;

export const INITIAL_SETTINGS: Settings = getInitialValues(SETTING_FIELDS);
