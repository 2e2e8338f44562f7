import type { AyanamsaId, ChartPoint, DashaTimeline, Uncertain } from '@/lib/domain/astrology';
import type { DiagramContent } from '@/lib/domain/diagram';
import type { TermId } from '@/lib/features/glossary/term-ids';
import type { Locale } from '@/lib/platform/i18n/locale';

import type { ProfileChart } from '../types';

/** One value about a chart. */
export interface Figure {
  /** Names the value outside its table, for example "Moon’s nakshatra". */
  subject: string;
  /** A plain string must hold for the whole birth window: a constant, or a formatted range. */
  text: Uncertain<string> | string;
  /** Replaces `text` in the sheet of candidates, for example "Swati, pada 4" for "4". */
  qualifiedText?: Uncertain<string>;
  /** The glossary entry that a certain figure opens, unless it has a working. */
  term?: TermId;
  font?: 'mono' | 'strong' | 'devanagari';
  /** Called only when the user opens the figure. */
  getWorking?: () => Working;
}

/** How a figure was reached. Its facts can have workings of their own. */
export interface Working {
  facts: Fact[];
  rule?: string;
}

export interface Fact {
  label: string;
  term?: TermId;
  figure: Figure;
}

export interface TableColumn {
  id: string;
  label: string;
  term?: TermId;
  /** Relative to the other columns. `narrowWidth` replaces it on phones. */
  width: number;
  narrowWidth?: number;
  align?: 'center' | 'flex-end';
  /** On phones, this column is a second line in another: `under` is its id, or 'header'. */
  caption?: {
    under: string;
    format?: (text: string) => string;
    /** Keeps the rows short, for a table whose rows open the same figure with its working. */
    omitsWorking?: boolean;
  };
  /** Left out on phones, where the row's `sheet` has the same figure. */
  isWideOnly?: boolean;
}

export interface TableRow {
  /** Unique in its table. */
  label: string;
  /** Gives the row a glyph. */
  point?: ChartPoint;
  /** By column id. A column with no figure in any row is not drawn. */
  figures: Record<string, Figure | null>;
  isHighlighted?: boolean;
  isTotal?: boolean;
  /** Opened by the row's label. */
  sheet?: { title: string; getWorking: () => Working };
}

export interface TableBlock {
  kind: 'table';
  /** The accessible name. */
  label: string;
  /** The column of the rows' labels. */
  header: Pick<TableColumn, 'label' | 'width' | 'narrowWidth'>;
  columns: TableColumn[];
  rows: TableRow[];
  /** The cells are narrower than a touch target, so the screen opens whole rows instead. */
  isGrid?: boolean;
  /** Left out on phones, where the workings of another block have the same figures. */
  isWideOnly?: boolean;
}

export interface Bar {
  label: string;
  point: ChartPoint;
  figure: Figure;
  caption: string;
  /** Of the full length. The bar is solid up to `min`, pale up to `max`, and has a tick at `mark`. */
  percents: { min: number; max: number; mark: number };
}

/** Collapsed on a screen, and printed whole in the PDF. */
interface RuleBlock {
  kind: 'rule';
  text: string;
  /** Set when the technique prescribes an ayanamsa, whatever the user's setting. */
  ayanamsa?: AyanamsaId;
}

export type SectionBlock =
  | TableBlock
  | { kind: 'bars'; bars: Bar[] }
  | { kind: 'diagram'; title: string; content: DiagramContent }
  | { kind: 'dashas'; timeline: DashaTimeline }
  | { kind: 'facts'; facts: Fact[] }
  | { kind: 'notice'; text: string; facts: Fact[] }
  | RuleBlock
  | { kind: 'caption' | 'missingBirthTime'; text: string };

/** A table or list about one chart, which both a screen and the PDF can draw. */
export interface ChartSection {
  getTitle: (locale: Locale) => string;
  getDescription?: (locale: Locale) => string;
  /** The report, which says once why a chart has no dashas, then omits the section. */
  needsDashas?: boolean;
  /** Does all of the section's calculation. Called only when the section is drawn. */
  buildBlocks: (profileChart: ProfileChart, locale: Locale) => SectionBlock[];
}
