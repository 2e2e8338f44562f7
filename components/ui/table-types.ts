import type { ReactNode } from 'react';

export interface ColumnDefinition<Row> {
  header: string;
  /** Replaces the plain header text, for example with a glossary term. */
  renderHeader?: () => ReactNode;
  /** Share of the table's width, relative to the other columns. Defaults to 1. */
  flex?: number;
  align?: 'flex-start' | 'center' | 'flex-end';
  renderCell: (row: Row) => ReactNode;
}

export interface TableDefinition<Row> {
  label: string;
  columns: ColumnDefinition<Row>[];
  rows: readonly Row[];
  getRowKey: (row: Row) => string | number;
  isRowHighlighted?: (row: Row) => boolean;
  /** Closes the gaps between columns, for tables with many narrow ones. */
  isDense?: boolean;
  /** Added to every row except the header. */
  rowClassName?: string;
}
