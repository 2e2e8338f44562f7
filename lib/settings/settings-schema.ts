import { z } from 'zod';

import {
  AYANAMSA_IDS,
  DEFAULT_CALCULATION_OPTIONS,
  NODE_TYPES,
} from '@/lib/astrology/calculation-options';
import { profileSchema } from '@/lib/contract/records';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export const NAME_STYLE_CHOICES = ['english', 'sanskrit'] as const;
export const CHART_STYLE_CHOICES = ['north', 'south'] as const;

export const settingsSchema = z.object({
  hasOnboarded: z.boolean().default(false),
  activeProfileId: z.uuid().nullable().default(null),
  theme: z.enum(THEME_CHOICES).default('system'),
  nameStyle: z.enum(NAME_STYLE_CHOICES).default('english'),
  chartStyle: z.enum(CHART_STYLE_CHOICES).default('north'),
  ayanamsa: z.enum(AYANAMSA_IDS).default(DEFAULT_CALCULATION_OPTIONS.ayanamsa),
  node: z.enum(NODE_TYPES).default(DEFAULT_CALCULATION_OPTIONS.node),
  horoscopeBasis: z.enum(['sun', 'moon']).default('sun'),
  /** The sign picked on Horoscope, or null to follow the active profile. */
  horoscopeSign: z.int().min(0).max(11).nullable().default(null),
  panchangaPlace: profileSchema
    .pick({ placeLabel: true, latitude: true, longitude: true, timeZoneId: true })
    .nullable()
    .default(null),
  remindersOn: z.boolean().default(false),
  reminderTime: z.iso.time({ precision: -1 }).default('08:00'),
  /** Why the app itself turned reminders off. Settings shows it as a hint until dismissed. */
  reminderFailure: z.enum(['permission', 'scheduling']).nullable().default(null),
  practicesOn: z.boolean().default(false),
  attachChart: z.boolean().default(false),
  aiDailyCount: z.int().min(0).default(0),
  aiCountDate: z.iso.date().nullable().default(null),
});

export type Settings = z.infer<typeof settingsSchema>;

export const INITIAL_SETTINGS: Settings = settingsSchema.parse({});
