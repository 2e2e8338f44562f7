import * as s from 'superstruct';

import { DEFAULT_LANGUAGE, LANGUAGE_CODES } from '@/content/languages';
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

const shortText = s.size(s.string(), 0, 200);
const clockTime = s.pattern(s.string(), /^([01]\d|2[0-3]):[0-5]\d$/);
const calendarDate = s.pattern(s.string(), /^\d{4}-\d\d-\d\d$/);
const place = s.object({
  placeLabel: shortText,
  latitude: s.size(s.number(), -90, 90),
  longitude: s.size(s.number(), -180, 180),
  timeZoneId: s.nonempty(shortText),
});

/** The user's preferences, which the export file includes. */
export const PREFERENCE_FIELDS = {
  activeProfileId: defineField(s.nullable(s.string()), null),
  /** Change it with `switchLanguage`, which loads its text first. */
  language: defineField(s.enums(LANGUAGE_CODES), DEFAULT_LANGUAGE),
  theme: defineField(s.enums(THEME_CHOICES), 'system'),
  nameStyle: defineField(s.enums(NAME_STYLES), 'english'),
  chartStyle: defineField(s.enums(CHART_STYLE_CHOICES), 'north'),
  ayanamsa: defineField(s.enums(AYANAMSA_IDS), DEFAULT_CALCULATION_OPTIONS.ayanamsa),
  node: defineField(s.enums(NODE_TYPES), DEFAULT_CALCULATION_OPTIONS.node),
  dashaYear: defineField(s.enums(DASHA_YEAR_IDS), DEFAULT_DASHA_YEAR),
  horoscopeBasis: defineField(s.enums(['sun', 'moon']), 'sun'),
  /** The sign picked on Horoscope, or null to follow the active profile. */
  horoscopeSign: defineField(s.nullable(s.size(s.integer(), 0, 11)), null),
  panchangaPlace: defineField(s.nullable(place), null),
  monthReckoning: defineField(s.enums(MONTH_RECKONINGS), 'purnimanta'),
  fastingTradition: defineField(s.enums(TRADITIONS), 'smarta'),
  observanceGroups: defineField(
    s.size(s.array(s.enums(OPTIONAL_GROUPS)), 0, OPTIONAL_GROUPS.length),
    ['ekadashi', 'purnima', 'amavasya', 'pradosha', 'sankashti', 'sankranti'],
  ),
  remindersOn: defineField(s.boolean(), false),
  reminderTime: defineField(clockTime, '08:00'),
  practicesOn: defineField(s.boolean(), false),
  attachChart: defineField(s.boolean(), false),
};

/** The state of one installation, which the export file omits. */
const INSTALLATION_FIELDS = {
  hasOnboarded: defineField(s.boolean(), false),
  /** Why the app itself turned reminders off. Settings shows it as a hint until dismissed. */
  reminderFailure: defineField(s.nullable(s.enums(['permission', 'scheduling'])), null),
  aiDailyCount: defineField(s.min(s.integer(), 0), 0),
  aiCountDate: defineField(s.nullable(calendarDate), null),
};

export const SETTING_FIELDS = { ...PREFERENCE_FIELDS, ...INSTALLATION_FIELDS, ...CHOICE_FIELDS };

export type Settings = FieldValues<typeof SETTING_FIELDS>;

export const INITIAL_SETTINGS: Settings = getInitialValues(SETTING_FIELDS);
