import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/lib/platform/theme/merge-classes';

import { RowGroup } from './RowGroup';
import type { TableDefinition } from './table-types';
import { Text } from './Text';

/** A table for large text: each row's first cell is its title, and the others wrap below it. */
export function StackedTable<Row>({
  columns: [titleColumn, ...valueColumns],
  rows,
  getRowKey,
  isRowHighlighted,
}: TableDefinition<Row>): ReactElement {
  return (
    <RowGroup>
      {rows.map((row) => (
        <View
          key={getRowKey(row)}
          className={mergeClasses('gap-1 p-3', isRowHighlighted?.(row) && 'bg-actionTint')}
        >
          {titleColumn.renderCell(row)}
          <View className="flex-row flex-wrap gap-x-5 gap-y-1">
            {valueColumns.map((column) => (
              <View key={column.header} className="min-w-target max-w-full">
                {valueColumns.length > 1 && <Text variant="caption">{column.header}</Text>}
                {column.renderCell(row)}
              </View>
            ))}
          </View>
        </View>
      ))}
    </RowGroup>
  );
}
