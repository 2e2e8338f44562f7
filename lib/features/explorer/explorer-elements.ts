import {
  createLongitudeBoundary,
  getDivisionalSign,
  listDivisionEdges,
  mapUncertain,
  resolveSector,
  type ChartPoint,
  type ChartWindow,
  type Uncertain,
} from '@/lib/domain/astrology';
import { describeCandidates } from '@/lib/features/chart/birth-clock';
import { buildDetailsRows, type DetailsRow } from '@/lib/features/chart/details-rows';
import type { ProfileChart } from '@/lib/features/chart/types';
import type { Locale } from '@/lib/platform/i18n/locale';

const PLACEMENT_FIELDS = ['sign', 'nakshatra', 'pada', 'house', 'motion'] as const;
type PlacementField = (typeof PLACEMENT_FIELDS)[number];

const EXPLORED_DIVISIONS = [9, 10] as const;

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
  kind: PlacementField | 'divisionalSign';
}

export interface ExplorerFinding {
  point: ChartPoint;
  label: string;
  description: string;
}

export interface ExplorerContent {
  /** The elements drawn as bands: the ascendant, the Moon's nakshatra, D9, D10, then all that change. */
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

function listDivisionAscendants(chartWindow: ChartWindow, { t, names }: Locale): ChartElement[] {
  if (!chartWindow.hasBirthTime) return [];
  return EXPLORED_DIVISIONS.map((division) => {
    const boundary = createLongitudeBoundary('ascendant', listDivisionEdges(division));
    return {
      point: 'ascendant',
      kind: 'divisionalSign',
      subject: t('explorer:divisionAscendant', { division }),
      values: mapUncertain(resolveSector(chartWindow, boundary), ({ middle }) =>
        names.getSignName(getDivisionalSign(middle, division)),
      ),
    };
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
  const divisionAscendants = listDivisionAscendants(profileChart.chartWindow, locale);
  const uncertainElements = [...elements, ...divisionAscendants].filter(
    ({ values }) => !values.certain,
  );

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

  const mainElements = [...elements.filter(isAlwaysTracked), ...divisionAscendants];
  return {
    tracks: [...new Set([...mainElements, ...changingElements])],
    constantFindings: listConstantFindings(rows, locale),
    changingFindings,
  };
}
