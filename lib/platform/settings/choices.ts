import * as s from 'superstruct';

import {
  AYANAMSA_IDS,
  DASHA_YEAR_IDS,
  NODE_TYPES,
} from '@/lib/domain/astrology/calculation-options';
import { DIVISIONS, NAVAMSA } from '@/lib/domain/astrology/classical/divisions';
import { MATCH_ROLES } from '@/lib/domain/astrology/classical/kootas';
import { PLANETS } from '@/lib/domain/astrology/zodiac';
import { MUHURTA_PURPOSES, OPTIONAL_GROUPS } from '@/lib/domain/calendar/customs';
import { defineField, type FieldValues } from '@/lib/platform/storage/persisted-fields';

export const BREATHING_MINUTES = [1, 3, 5] as const;
export const CALENDAR_ALARMS = ['eve', 'morning', 'week', 'none'] as const;
/** A quarter, a half and the whole of a traditional string of beads. */
export const MANTRA_BEAD_COUNTS = [27, 54, 108] as const;
export const PROFILE_SORT_ORDERS = ['name', 'birthDate', 'newest'] as const;
export const TIMELINE_SCALES = ['life', 'decade'] as const;

const profileId = s.optional(s.string());
/** Everything that applying a printout's explanation can change. */
const chartBasis = s.object({
  clock: s.object({
    birthTime: s.nullable(s.string()),
    utcOffsetMin: s.number(),
    offsetOverrideSec: s.nullable(s.number()),
    possibleOffsetsSec: s.nullable(s.array(s.number())),
  }),
  options: s.object({
    ayanamsa: s.enums(AYANAMSA_IDS),
    node: s.enums(NODE_TYPES),
    dashaYear: s.enums(DASHA_YEAR_IDS),
  }),
});
export type ChartBasis = s.Infer<typeof chartBasis>;

const sectionField = defineField(s.nullable(s.string()), null);

/** The open section of each screen. `useSection` checks it against the sections on offer. */
const SECTION_FIELDS = {
  calendarSection: sectionField,
  chartSection: sectionField,
  horoscopeSection: sectionField,
  interpretationsSection: sectionField,
  learnSection: sectionField,
  matchingSection: sectionField,
  transitsSection: sectionField,
};

/** What the user last selected on a screen. It is stored with the settings, but not exported. */
export const CHOICE_FIELDS = {
  ...SECTION_FIELDS,
  appliedPrintout: defineField(
    s.nullable(s.object({ profileId: s.string(), before: chartBasis, after: chartBasis })),
    null,
  ),
  ashtakavargaSource: defineField(s.enums(['total', ...PLANETS]), 'total'),
  breathingMinutes: defineField(s.enums(BREATHING_MINUTES), 1),
  calendarAlarm: defineField(s.enums(CALENDAR_ALARMS), 'eve'),
  comparedProfileIds: defineField(s.array(s.string()), []),
  /** The role of the one person whom Matching compares with `comparedProfileIds`. */
  comparedRole: defineField(s.enums(MATCH_ROLES), 'bride'),
  comparesDivision: defineField(s.boolean(), false),
  /** Each is `purpose/ruleId`. */
  disabledMuhurtaRules: defineField(s.array(s.string()), []),
  division: defineField(s.enums(DIVISIONS), NAVAMSA),
  fastGroup: defineField(s.enums(OPTIONAL_GROUPS), 'ekadashi'),
  includesMoonEvents: defineField(s.boolean(), false),
  mantraBeadCount: defineField(s.enums(MANTRA_BEAD_COUNTS), 27),
  matchingProfileIds: defineField(s.object({ bride: profileId, groom: profileId }), {}),
  muhurtaPurpose: defineField(s.enums(MUHURTA_PURPOSES), 'housewarming'),
  profileSortOrder: defineField(s.enums(PROFILE_SORT_ORDERS), 'name'),
  /** The choice between two possible signs, keyed by profile id and then by `sun` or `moon`. */
  selectedBirthSigns: defineField(s.record(s.string(), s.record(s.string(), s.integer())), {}),
  timelineScale: defineField(s.enums(TIMELINE_SCALES), 'life'),
};

export type Choices = FieldValues<typeof CHOICE_FIELDS>;
export type SectionChoiceName = keyof typeof SECTION_FIELDS;
