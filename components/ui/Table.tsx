import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/lib/theme/merge-classes';

import { Text } from './Text';

export interface ColumnDefinition<Row> {
  header: string;
  /** Replaces the plain header text, for example with a glossary term. */
  renderHeader?: () => ReactNode;
  /** Share of the table's width, relative to the other columns. Defaults to 1. */
  flex?: number;
  align?: 'flex-start' | 'center' | 'flex-end';
  renderCell: (row: Row) => ReactNode;
}

interface Props<Row> {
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

const TABLE_ROW_CLASSES = 'flex-row items-center gap-1.5 px-2 py-2 xs:px-3';

export function Table<Row>({
  label,
  columns,
  rows,
  getRowKey,
  isRowHighlighted,
  isDense = false,
  rowClassName,
}: Props<Row>): ReactElement {
  const rowClasses = mergeClasses(TABLE_ROW_CLASSES, isDense && 'gap-0');
  const cellStyles = columns.map(({ flex = 1, align }) => ({ flex, alignItems: align }));
  return (
    <View
      role="table"
      aria-label={label}
      className="overflow-hidden rounded-card border border-border bg-card"
    >
      <View role="row" className={mergeClasses(rowClasses, 'bg-accentTint')}>
        {columns.map((column, columnIndex) => (
          <View key={column.header} role="columnheader" style={cellStyles[columnIndex]}>
            {column.renderHeader?.() ?? (
              <Text variant="caption" className="font-strong text-accent">
                {column.header}
              </Text>
            )}
          </View>
        ))}
      </View>
      {rows.map((row, rowIndex) => (
        <View
          key={getRowKey(row)}
          role="row"
          className={mergeClasses(
            rowClasses,
            rowIndex % 2 === 1 ? 'bg-stripe' : 'bg-card',
            isRowHighlighted?.(row) && 'bg-actionTint',
            rowClassName,
          )}
        >
          {columns.map((column, columnIndex) => (
            <View key={column.header} role="cell" style={cellStyles[columnIndex]}>
              {column.renderCell(row)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
