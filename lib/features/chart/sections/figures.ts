import { mapUncertain, type Uncertain } from '@/lib/domain/astrology';

import type { Fact, Figure, TableBlock, TableColumn, TableRow } from './chart-section';

/** The text for the stated birth time. */
export function getFigureText({ text }: Figure): string {
  return typeof text === 'string' ? text : text.value;
}

/** What the figure's "?" lists, or null when it has no "?". */
export function getFigureCandidates({ text, qualifiedText }: Figure): Uncertain<string> | null {
  return typeof text === 'string' || text.certain ? null : (qualifiedText ?? text);
}

export function listFilledColumns({ columns, rows }: TableBlock): TableColumn[] {
  return columns.filter(({ id }) => rows.some(({ figures }) => figures[id]));
}

export function listRowFacts(columns: readonly TableColumn[], { figures }: TableRow): Fact[] {
  return columns.flatMap(({ id, label, term }) => {
    const figure = figures[id];
    return figure ? [{ label, term, figure }] : [];
  });
}

/** The figure that one of `captionColumns` puts under the column `columnId`, if any. */
export function getCaptionFigure(
  captionColumns: readonly TableColumn[],
  { figures }: TableRow,
  columnId: string,
): Figure | null {
  const column = captionColumns.find(({ caption }) => caption?.under === columnId);
  const figure = column ? figures[column.id] : null;
  if (!figure) return null;
  const { format = String, omitsWorking } = column?.caption ?? {};
  const { text, getWorking } = figure;
  return {
    ...figure,
    text: typeof text === 'string' ? format(text) : mapUncertain(text, format),
    getWorking: omitsWorking ? undefined : getWorking,
  };
}
