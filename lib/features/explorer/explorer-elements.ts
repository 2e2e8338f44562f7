import { mapUncertain, type ChartPoint, type Uncertain } from '@/lib/domain/astrology';
import { describeCandidates } from '@/lib/features/chart/birth-clock';
import { buildDetailsRows, type DetailsRow } from '@/lib/features/chart/details-rows';
import type { ProfileChart } from '@/lib/features/chart/types';
import type { Locale } from '@/lib/platform/i18n/locale';

const PLACEMENT_FIELDS = ['sign', 'nakshatra', 'pada', 'house', 'motion'] as const;
type PlacementField = (typeof PLACEMENT_FIELDS)[number];

/** Beyond this many candidates, a list gives the number of changes in place of their times. */
const MAX_LISTED_CANDIDATES = 5;

/** A value across the birth window, drawn as bands under the slider. */
export interface WindowTrack {
  subject: string;
  values: Uncertain<string>;
}

/** One element of one point, such as the Moon's nakshatra. */
export interface ChartElement extends WindowTrack {
  point: ChartPoint;
  kind: PlacementField;
}

export interface ExplorerFinding {
  point: ChartPoint;
  label: string;
  description: string;
}

export interface ExplorerContent {
  /** The elements drawn as bands: the ascendant, the Moon's nakshatra, then all that change. */
  tracks: ChartElement[];
  constantFindings: ExplorerFinding[];
  changingFindings: ExplorerFinding[];
}

function listElements(row: DetailsRow, { t }: Locale): ChartElement[] {
  return PLACEMENT_FIELDS.flatMap((kind) => {
    const values = row[kind];
    // The ascendant is in the 1st house by definition.
    if (!values || (row.point === 'ascendant' && kind === 'house')) return [];
    const subject = t(`chart:subjects.${kind}`, { name: row.name });
    return [{ point: row.point, kind, subject, values }];
  });
}

function isAscendantSign({ point, kind }: ChartElement): boolean {
  return point === 'ascendant' && kind === 'sign';
}

function isAlwaysTracked(element: ChartElement): boolean {
  return isAscendantSign(element) || (element.point === 'moon' && element.kind === 'nakshatra');
}

/** Padas and houses are bare numbers in a band, but need their noun in a sentence. */
function getLongLabels({ kind, values }: ChartElement, { t, names }: Locale): Uncertain<string> {
  return mapUncertain(values, (value) => {
    if (kind === 'pada') return t('chart:details.padaNumber', { pada: value });
    return kind === 'house' ? names.getHouseName(Number(value)) : value;
  });
}

function listConstantFindings(rows: DetailsRow[], locale: Locale): ExplorerFinding[] {
  return rows.flatMap((row) => {
    const description = listElements(row, locale)
      .filter(({ values }) => values.certain)
      .map((element) => getLongLabels(element, locale).value)
      .join(locale.t('explorer:lists.separator'));
    return description === '' ? [] : [{ point: row.point, label: row.name, description }];
  });
}

function describeChanges(
  profileChart: ProfileChart,
  labels: Uncertain<string>,
  locale: Locale,
): string {
  const candidateCount = labels.candidates.length;
  return candidateCount > MAX_LISTED_CANDIDATES
    ? locale.t('explorer:lists.changeCount', { changeCount: candidateCount - 1 })
    : describeCandidates(profileChart, labels, locale);
}

export function buildExplorerContent(profileChart: ProfileChart, locale: Locale): ExplorerContent {
  const rows = buildDetailsRows(profileChart, locale);
  const elements = rows.flatMap((row) => listElements(row, locale));
  const uncertainElements = elements.filter(({ values }) => !values.certain);

  // A change of ascendant moves all nine bodies' houses at once, which makes a single finding.
  const doAllHousesShift = uncertainElements.some(isAscendantSign);
  const changingElements = uncertainElements.filter(
    ({ kind }) => kind !== 'house' || !doAllHousesShift,
  );
  const changingFindings = changingElements.map((element): ExplorerFinding => {
    const changes = describeChanges(profileChart, getLongLabels(element, locale), locale);
    const description = isAscendantSign(element)
      ? locale.t('explorer:lists.housesShift', { changes })
      : changes;
    return { point: element.point, label: element.subject, description };
  });

  return {
    tracks: [
      ...elements.filter(isAlwaysTracked),
      ...changingElements.filter((element) => !isAlwaysTracked(element)),
    ],
    constantFindings: listConstantFindings(rows, locale),
    changingFindings,
  };
}
