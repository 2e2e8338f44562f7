import { z } from 'zod';

import { profileSchema } from '@/lib/contract/records';
import { AYANAMSA_IDS, NODE_TYPES } from '@/lib/domain/astrology/calculation-options';
import { NAME_STYLES } from '@/lib/platform/i18n/astrology-names';
import {
  CHART_STYLE_CHOICES,
  INITIAL_SETTINGS,
  THEME_CHOICES,
  type Settings,
} from '@/lib/platform/settings/settings';

/** The omitted fields describe one installation, not the user's preferences. */
export type ExportedSettings = Omit<
  Settings,
  'hasOnboarded' | 'reminderFailure' | 'aiDailyCount' | 'aiCountDate'
>;

export const exportedSettingsSchema = z.object({
  activeProfileId: z.uuid().nullable().default(INITIAL_SETTINGS.activeProfileId),
  theme: z.enum(THEME_CHOICES).default(INITIAL_SETTINGS.theme),
  nameStyle: z.enum(NAME_STYLES).default(INITIAL_SETTINGS.nameStyle),
  chartStyle: z.enum(CHART_STYLE_CHOICES).default(INITIAL_SETTINGS.chartStyle),
  ayanamsa: z.enum(AYANAMSA_IDS).default(INITIAL_SETTINGS.ayanamsa),
  node: z.enum(NODE_TYPES).default(INITIAL_SETTINGS.node),
  horoscopeBasis: z.enum(['sun', 'moon']).default(INITIAL_SETTINGS.horoscopeBasis),
  horoscopeSign: z.int().min(0).max(11).nullable().default(INITIAL_SETTINGS.horoscopeSign),
  panchangaPlace: profileSchema
    .pick({ placeLabel: true, latitude: true, longitude: true, timeZoneId: true })
    .nullable()
    .default(INITIAL_SETTINGS.panchangaPlace),
  remindersOn: z.boolean().default(INITIAL_SETTINGS.remindersOn),
  reminderTime: z.iso.time({ precision: -1 }).default(INITIAL_SETTINGS.reminderTime),
  practicesOn: z.boolean().default(INITIAL_SETTINGS.practicesOn),
  attachChart: z.boolean().default(INITIAL_SETTINGS.attachChart),
}) satisfies z.ZodType<ExportedSettings>;
