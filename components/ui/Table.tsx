import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/lib/platform/theme/merge-classes';

import { StackedTable } from './StackedTable';
import type { TableDefinition } from './table-types';
import { Text } from './Text';
import { useIsLargeText } from './use-is-large-text';

const TABLE_ROW_CLASSES = 'flex-row items-center gap-1.5 px-2 py-2 xs:px-3';

function ColumnTable<Row>({
  label,
  columns,
  rows,
  getRowKey,
  isRowHighlighted,
  isDense = false,
  rowClassName,
}: TableDefinition<Row>): ReactElement {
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

export function Table<Row>(props: TableDefinition<Row>): ReactElement {
  return useIsLargeText() ? <StackedTable {...props} /> : <ColumnTable {...props} />;
}
