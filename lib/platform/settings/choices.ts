import * as v from 'valibot';

import { dateSchema } from '@/lib/contract/formats';
import {
  AYANAMSA_IDS,
  DASHA_YEAR_IDS,
  NODE_TYPES,
} from '@/lib/domain/astrology/calculation-options';
import { DIVISIONS, NAVAMSA } from '@/lib/domain/astrology/classical/divisions';
import { MATCH_ROLES } from '@/lib/domain/astrology/classical/match-roles';
import { PLANETS } from '@/lib/domain/astrology/zodiac';
import {
  MUHURTA_PURPOSES,
  OPTIONAL_GROUPS,
  TRAVEL_DIRECTIONS,
} from '@/lib/domain/calendar/customs';
import { defineField, type FieldValues } from '@/lib/platform/storage/persisted-fields';

export const BREATHING_MINUTES = [1, 3, 5] as const;
export const CALENDAR_ALARMS = ['eve', 'morning', 'week', 'none'] as const;
/** A quarter, a half and the whole of a traditional string of beads. */
export const MANTRA_BEAD_COUNTS = [27, 54, 108] as const;
export const PROFILE_SORT_ORDERS = ['name', 'birthDate', 'newest'] as const;
export const TIMELINE_SCALES = ['life', 'decade'] as const;

const profileId = v.optional(v.string());
/** Everything that applying a printout's explanation can change. */
const chartBasis = v.object({
  clock: v.object({
    birthTime: v.nullable(v.string()),
    utcOffsetMin: v.number(),
    offsetOverrideSec: v.nullable(v.number()),
    possibleOffsetsSec: v.nullable(v.array(v.number())),
  }),
  options: v.object({
    ayanamsa: v.picklist(AYANAMSA_IDS),
    node: v.picklist(NODE_TYPES),
    dashaYear: v.picklist(DASHA_YEAR_IDS),
  }),
});
export type ChartBasis = v.InferOutput<typeof chartBasis>;

const sectionField = defineField(v.nullable(v.string()), null);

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
    v.nullable(v.object({ profileId: v.string(), before: chartBasis, after: chartBasis })),
    null,
  ),
  ashtakavargaSource: defineField(v.picklist(['total', ...PLANETS]), 'total'),
  breathingMinutes: defineField(v.picklist(BREATHING_MINUTES), 1),
  calendarAlarm: defineField(v.picklist(CALENDAR_ALARMS), 'eve'),
  comparedProfileIds: defineField(v.array(v.string()), []),
  /** The role of the one person whom Matching compares with `comparedProfileIds`. */
  comparedRole: defineField(v.picklist(MATCH_ROLES), 'bride'),
  comparesDivision: defineField(v.boolean(), false),
  /** Each is `purpose/ruleId`. */
  disabledMuhurtaRules: defineField(v.array(v.string()), []),
  division: defineField(v.picklist(DIVISIONS), NAVAMSA),
  fastGroup: defineField(v.picklist(OPTIONAL_GROUPS), 'ekadashi'),
  includesMoonEvents: defineField(v.boolean(), false),
  mantraBeadCount: defineField(v.picklist(MANTRA_BEAD_COUNTS), 27),
  matchingProfileIds: defineField(v.object({ bride: profileId, groom: profileId }), {}),
  muhurtaDirection: defineField(v.nullable(v.picklist(TRAVEL_DIRECTIONS)), null),
  muhurtaProfileIds: defineField(v.array(v.string()), []),
  muhurtaPurpose: defineField(v.picklist(MUHURTA_PURPOSES), 'housewarming'),
  muhurtaRange: defineField(
    v.nullable(v.object({ from: dateSchema, to: dateSchema, selectedOn: dateSchema })),
    null,
  ),
  profileSortOrder: defineField(v.picklist(PROFILE_SORT_ORDERS), 'name'),
  /** The choice between two possible signs, keyed by profile id and then by `sun` or `moon`. */
  selectedBirthSigns: defineField(
    v.record(v.string(), v.record(v.string(), v.pipe(v.number(), v.integer()))),
    {},
  ),
  timelineScale: defineField(v.picklist(TIMELINE_SCALES), 'life'),
};

export type Choices = FieldValues<typeof CHOICE_FIELDS>;
export type SectionChoiceName = keyof typeof SECTION_FIELDS;
