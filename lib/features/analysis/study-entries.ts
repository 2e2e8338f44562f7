import type Ionicons from '@expo/vector-icons/Ionicons';
import type { Href } from 'expo-router';

import type { Strings } from '@/content/languages';
import { VIMSHOTTARI } from '@/lib/domain/astrology';
import { ASHTOTTARI } from '@/lib/domain/astrology/dasha/ashtottari';
import { YOGINI } from '@/lib/domain/astrology/dasha/yogini';
import type { ChartSection } from '@/lib/features/chart/sections/chart-section';
import type { TermId } from '@/lib/features/glossary/term-ids';

import { createRunningAnnualSection } from './annual/annual-section';
import { ASHTAKAVARGA_SECTION } from './ashtakavarga/ashtakavarga-section';
import { CONDITIONS_SECTION } from './condition/conditions-table-section';
import { FRIENDSHIP_SECTION } from './condition/friendship-section';
import { CHARA_SECTION } from './dashas/chara-section';
import { createNakshatraDashaSection } from './dashas/nakshatra-dasha-section';
import { listDivisionReportSections } from './divisions/division-report-sections';
import { CHALIT_SECTION } from './houses/chalit-section';
import { KP_SECTION } from './houses/kp-section';
import { ARUDHAS_SECTION } from './points/arudhas-section';
import { GULIKA_SECTION } from './points/gulika-section';
import { KARAKAS_SECTION } from './points/karakas-section';
import { SHADBALA_SECTION } from './shadbala/shadbala-section';
import { YOGAS_SECTION } from './yogas/yogas-section';

export const STUDY_GROUPS = ['planets', 'houses', 'patterns', 'timing'] as const;

interface EntryHeading {
  /** The key of the entry's title and description in study.json. */
  id: keyof Strings['study']['entries'];
  group: (typeof STUDY_GROUPS)[number];
  icon: keyof typeof Ionicons.glyphMap;
  /** Without a birth time the entry has nothing to show, so the index says why and the report omits it. */
  needsBirthTime?: boolean;
}

/** Opens at `/study/[id]`. */
export interface SectionEntry extends EntryHeading {
  section: ChartSection;
  terms: TermId[];
}

/** Has controls, and so a screen of its own. `now` is the date of the report. */
interface ScreenEntry extends EntryHeading {
  path: Href;
  listReportSections: (now: Date) => ChartSection[];
}

export type StudyEntry = SectionEntry | ScreenEntry;

/** In the order of the study index and of the full report. */
export const STUDY_ENTRIES: readonly StudyEntry[] = [
  {
    id: 'conditions',
    group: 'planets',
    icon: 'eye-outline',
    section: CONDITIONS_SECTION,
    terms: ['dignity', 'combustion', 'aspect', 'vargottama'],
  },
  {
    id: 'shadbala',
    group: 'planets',
    icon: 'bar-chart-outline',
    needsBirthTime: true,
    section: SHADBALA_SECTION,
    terms: [
      'shadbala',
      'rupa',
      'sthana-bala',
      'directional-strength',
      'kala-bala',
      'cheshta-bala',
      'naisargika-bala',
      'drik-bala',
      'planetary-war',
    ],
  },
  {
    id: 'friendship',
    group: 'planets',
    icon: 'people-outline',
    section: FRIENDSHIP_SECTION,
    terms: ['compound-friendship', 'friendship'],
  },
  {
    id: 'chalit',
    group: 'houses',
    icon: 'diamond-outline',
    needsBirthTime: true,
    section: CHALIT_SECTION,
    terms: ['bhava-chalit', 'midheaven', 'whole-sign-houses'],
  },
  {
    id: 'kp',
    group: 'houses',
    icon: 'pie-chart-outline',
    needsBirthTime: true,
    section: KP_SECTION,
    terms: ['kp', 'cusp', 'placidus', 'nakshatra-lord', 'sub-lord'],
  },
  {
    id: 'karakas',
    group: 'houses',
    icon: 'podium-outline',
    section: KARAKAS_SECTION,
    terms: ['chara-karaka', 'atmakaraka'],
  },
  {
    id: 'arudhas',
    group: 'houses',
    icon: 'copy-outline',
    needsBirthTime: true,
    section: ARUDHAS_SECTION,
    terms: ['arudha-pada', 'upapada', 'co-lord'],
  },
  {
    id: 'gulika',
    group: 'houses',
    icon: 'contrast-outline',
    section: GULIKA_SECTION,
    terms: ['gulika', 'mandi', 'sunrise'],
  },
  {
    id: 'divisions',
    group: 'patterns',
    icon: 'layers-outline',
    path: '/divisions',
    listReportSections: listDivisionReportSections,
  },
  {
    id: 'yogas',
    group: 'patterns',
    icon: 'sparkles-outline',
    path: '/yogas',
    listReportSections: () => [YOGAS_SECTION],
  },
  {
    id: 'ashtakavarga',
    group: 'patterns',
    icon: 'grid-outline',
    needsBirthTime: true,
    path: '/ashtakavarga',
    listReportSections: () => [ASHTAKAVARGA_SECTION],
  },
  {
    id: 'vimshottari',
    group: 'timing',
    icon: 'hourglass-outline',
    needsBirthTime: true,
    section: createNakshatraDashaSection(VIMSHOTTARI),
    terms: ['vimshottari', 'dasha-balance', 'dasha-year'],
  },
  {
    id: 'yogini',
    group: 'timing',
    icon: 'flower-outline',
    needsBirthTime: true,
    section: createNakshatraDashaSection(YOGINI),
    terms: ['yogini', 'dasha-balance', 'dasha-year'],
  },
  {
    id: 'ashtottari',
    group: 'timing',
    icon: 'aperture-outline',
    needsBirthTime: true,
    section: createNakshatraDashaSection(ASHTOTTARI),
    terms: ['ashtottari', 'dasha-balance', 'dasha-year'],
  },
  {
    id: 'chara',
    group: 'timing',
    icon: 'compass-outline',
    needsBirthTime: true,
    section: CHARA_SECTION,
    terms: ['chara', 'sign-ruler', 'dasha-year'],
  },
  {
    id: 'annual',
    group: 'timing',
    icon: 'sunny-outline',
    path: '/annual-chart',
    listReportSections: (now) => [createRunningAnnualSection(now)],
  },
];

export function findSectionEntry(id: unknown): SectionEntry | undefined {
  return STUDY_ENTRIES.filter((entry) => 'section' in entry).find((entry) => entry.id === id);
}

export function listEntrySections(entry: StudyEntry, now: Date): ChartSection[] {
  return 'section' in entry ? [entry.section] : entry.listReportSections(now);
}
