import type { BirthProfile } from '@/lib/contract/records';
import {
  DEFAULT_CALCULATION_OPTIONS,
  type CalculationOptions,
} from '@/lib/domain/astrology/calculation-options';
import type { NameStyle } from '@/lib/platform/i18n/astrology-names';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export const CHART_STYLE_CHOICES = ['north', 'south'] as const;

export interface Settings extends CalculationOptions {
  hasOnboarded: boolean;
  activeProfileId: string | null;
  theme: (typeof THEME_CHOICES)[number];
  nameStyle: NameStyle;
  chartStyle: (typeof CHART_STYLE_CHOICES)[number];
  horoscopeBasis: 'sun' | 'moon';
  /** The sign picked on Horoscope, or null to follow the active profile. */
  horoscopeSign: number | null;
  panchangaPlace: Pick<BirthProfile, 'placeLabel' | 'latitude' | 'longitude' | 'timeZoneId'> | null;
  remindersOn: boolean;
  reminderTime: string;
  /** Why the app itself turned reminders off. Settings shows it as a hint until dismissed. */
  reminderFailure: 'permission' | 'scheduling' | null;
  practicesOn: boolean;
  attachChart: boolean;
  aiDailyCount: number;
  aiCountDate: string | null;
}

export const INITIAL_SETTINGS: Settings = {
  ...DEFAULT_CALCULATION_OPTIONS,
  hasOnboarded: false,
  activeProfileId: null,
  theme: 'system',
  nameStyle: 'english',
  chartStyle: 'north',
  horoscopeBasis: 'sun',
  horoscopeSign: null,
  panchangaPlace: null,
  remindersOn: false,
  reminderTime: '08:00',
  reminderFailure: null,
  practicesOn: false,
  attachChart: false,
  aiDailyCount: 0,
  aiCountDate: null,
};
