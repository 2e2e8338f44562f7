import type Ionicons from '@expo/vector-icons/Ionicons';
import type { Href } from 'expo-router';

import type { Strings } from '@/content/languages';
import type { ChartSection } from '@/lib/features/chart/sections/chart-section';
import type { TermId } from '@/lib/features/glossary/term-ids';

import { ASHTAKAVARGA_SECTION } from './ashtakavarga/ashtakavarga-section';
import { listDivisionReportSections } from './divisions/division-report-sections';
import { YOGAS_SECTION } from './yogas/yogas-section';

export const STUDY_GROUPS = ['planets', 'houses', 'patterns', 'timing'] as const;

interface EntryHeading {
  /** The key of the entry's title and description in study.json. */
  id: keyof Strings['study']['entries'];
  group: (typeof STUDY_GROUPS)[number];
  icon: keyof typeof Ionicons.glyphMap;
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
    path: '/ashtakavarga',
    listReportSections: () => [ASHTAKAVARGA_SECTION],
  },
];

export function findSectionEntry(id: unknown): SectionEntry | undefined {
  return STUDY_ENTRIES.filter((entry) => 'section' in entry).find((entry) => entry.id === id);
}

export function listEntrySections(entry: StudyEntry, now: Date): ChartSection[] {
  return 'section' in entry ? [entry.section] : entry.listReportSections(now);
}
