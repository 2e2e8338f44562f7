import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Table } from '@/components/ui/Table';
import type { ColumnDefinition } from '@/components/ui/table-types';
import type { TableBlock, TableRow } from '@/lib/features/chart/sections/chart-section';
import {
  getCaptionFigure,
  listFilledColumns,
  listRowFacts,
} from '@/lib/features/chart/sections/figures';
import type { ProfileChart } from '@/lib/features/chart/types';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

import { FactList } from './FigureText';
import { RowHeader } from './RowHeader';
import { CaptionedCell, FigureCell, GridCell } from './SectionCells';
import { useSectionTableLayout } from './use-section-table-layout';

export interface SectionTableOptions {
  profileChart: ProfileChart;
  /** Keeps the phone's layout on a tablet, for a table in one of two columns. */
  isHalfWidth?: boolean;
  /** Makes each row's label a button. */
  onPressRow?: (row: TableRow, rowIndex: number) => void;
}

export function SectionTable({
  table,
  profileChart,
  isHalfWidth = false,
  onPressRow,
}: SectionTableOptions & { table: TableBlock }): ReactNode {
  const { mode, hasGlyphs, textClassName } = useSectionTableLayout(table, isHalfWidth);
  const { header, rows, isGrid } = table;
  const renderHeader = (row: TableRow): ReactNode => (
    <RowHeader
      profileChart={profileChart}
      row={row}
      textClassName={textClassName}
      hasGlyph={hasGlyphs}
      onPress={onPressRow && (() => onPressRow(row, rows.indexOf(row)))}
    />
  );

  if (table.isWideOnly && mode !== 'wide') return null;
  if (mode === 'cards') {
    return rows.map((row) => (
      <Card key={row.label} className="gap-0 py-2">
        {renderHeader(row)}
        <FactList profileChart={profileChart} facts={listRowFacts(table.columns, row)} />
      </Card>
    ));
  }

  const isNarrow = mode === 'narrow';
  const captionColumns = table.columns.filter(({ caption }) => isNarrow && caption);
  const getFlex = ({ width, narrowWidth = width }: TableBlock['header']): number =>
    isNarrow ? narrowWidth : width;
  const headerColumn: ColumnDefinition<TableRow> = {
    header: header.label,
    flex: getFlex(header),
    renderCell: (row) => (
      <CaptionedCell
        profileChart={profileChart}
        caption={getCaptionFigure(captionColumns, row, 'header')}
      >
        {renderHeader(row)}
      </CaptionedCell>
    ),
  };
  const figureColumns = listFilledColumns(table)
    .filter((column) => !captionColumns.includes(column) && !(isNarrow && column.isWideOnly))
    .map((column): ColumnDefinition<TableRow> => ({
      header: column.label,
      flex: getFlex(column),
      align: column.align,
      renderCell(row) {
        const figure = row.figures[column.id];
        if (!figure) return null;
        if (isGrid) return <GridCell figure={figure} textClassName={textClassName} />;
        const caption = getCaptionFigure(captionColumns, row, column.id);
        return (
          <FigureCell
            profileChart={profileChart}
            figure={figure}
            caption={caption}
            textClassName={mergeClasses(textClassName, column.align === 'flex-end' && 'text-right')}
          />
        );
      },
    }));
  return (
    <Table
      isDense={isGrid || (isNarrow && figureColumns.length > 2)}
      label={table.label}
      columns={[headerColumn, ...figureColumns]}
      rows={rows}
      getRowKey={(row) => row.label}
      isRowHighlighted={(row) => Boolean(row.isHighlighted)}
      rowClassName={captionColumns.length > 0 && !isGrid ? 'items-start py-0' : 'py-0'}
    />
  );
}
