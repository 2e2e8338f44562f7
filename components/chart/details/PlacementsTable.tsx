import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Table } from '@/components/ui/Table';
import type { ColumnDefinition } from '@/components/ui/table-types';
import { Text } from '@/components/ui/Text';
import { useFontScale } from '@/components/ui/use-font-scale';
import { type ChartPoint, isExactWindow } from '@/lib/domain/astrology';
import type { DetailsRow } from '@/lib/features/chart/details-rows';
import type { ProfileChart } from '@/lib/features/chart/types';
import { MIN_SCREEN_WIDTHS } from '@/lib/platform/theme/tokens';

import { ElementValue, type PlacementElement } from '../facts/ElementValue';
import { PlacementFacts } from '../facts/PlacementFacts';
import { NakshatraCell } from './NakshatraCell';
import { PointButton } from './PointButton';
import { StackedCell } from './StackedCell';

/** Screen widths, at normal text size, from which the longest names fit four columns unbroken. */
const MIN_WIDTH_FOR_SMALL_TEXT = 320;
const MIN_WIDTH_FOR_BODY_TEXT = 375;

interface Props {
  profileChart: ProfileChart;
  rows: DetailsRow[];
  onSelectPoint: (point: ChartPoint) => void;
}

/** A column an element on tablets, two-line cells on phones, and a card a row for large text. */
export function PlacementsTable({ profileChart, rows, onSelectPoint }: Props): ReactNode {
  const { t } = useTranslation('chart');
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const scaledWidth = width / fontScale;
  const isWide = scaledWidth >= MIN_SCREEN_WIDTHS.md;
  const isTable = scaledWidth >= MIN_WIDTH_FOR_SMALL_TEXT;
  const sizeClass = isTable && scaledWidth < MIN_WIDTH_FOR_BODY_TEXT ? 'text-caption' : 'text-body';

  const renderName = (row: DetailsRow): ReactElement => (
    <PointButton
      row={row}
      textClassName={sizeClass}
      hasGlyph={isWide || !isTable}
      onPress={() => onSelectPoint(row.point)}
    />
  );
  const renderElement = (
    row: DetailsRow,
    element: PlacementElement,
    className: string = sizeClass,
  ): ReactElement => (
    <ElementValue profileChart={profileChart} row={row} element={element} className={className} />
  );
  // A range is too wide for its column in the monospaced face.
  const renderDegree = (row: DetailsRow): ReactElement => (
    <Text
      variant={isWide ? 'body' : 'caption'}
      className={isExactWindow(profileChart.chartWindow) ? 'font-mono' : undefined}
    >
      {row.degree}
    </Text>
  );

  if (!isTable) {
    return rows.map((row) => (
      <Card key={row.point} className="gap-0 py-2">
        {renderName(row)}
        <PlacementFacts profileChart={profileChart} row={row} />
      </Card>
    ));
  }

  const createColumn = (element: PlacementElement, flex: number): ColumnDefinition<DetailsRow> => ({
    header: t(`elements.${element}`),
    flex,
    renderCell: (row) => renderElement(row, element),
  });

  const columns: ColumnDefinition<DetailsRow>[] = isWide
    ? [
        { header: t('elements.body'), flex: 90, renderCell: renderName },
        createColumn('sign', 80),
        { header: t('elements.degree'), flex: 140, renderCell: renderDegree },
        createColumn('nakshatra', 110),
        createColumn('pada', 44),
      ]
    : [
        {
          header: t('elements.body'),
          flex: 69,
          renderCell: (row) => (
            <StackedCell
              caption={row.motion && renderElement(row, 'motion', 'text-caption text-muted')}
              isCaptionPressable={!row.motion?.certain}
            >
              {renderName(row)}
            </StackedCell>
          ),
        },
        {
          ...createColumn('sign', 83),
          renderCell: (row) => (
            <StackedCell caption={renderDegree(row)}>{renderElement(row, 'sign')}</StackedCell>
          ),
        },
        {
          ...createColumn('nakshatra', 83),
          renderCell: (row) => (
            <NakshatraCell profileChart={profileChart} row={row} textClassName={sizeClass} />
          ),
        },
      ];
  if (profileChart.chartWindow.hasBirthTime) {
    columns.push({
      ...createColumn('house', 38),
      renderCell: (row) => renderElement(row, 'house', `pl-1.5 ${sizeClass}`),
    });
  }
  if (isWide) columns.push(createColumn('motion', 80));

  return (
    <Table
      isDense={!isWide && profileChart.chartWindow.hasBirthTime}
      label={t('details.tableLabel')}
      columns={columns}
      rows={rows}
      getRowKey={(row) => row.point}
      isRowHighlighted={(row) => row.point === 'ascendant'}
      rowClassName={isWide ? 'py-0' : 'items-start py-0'}
    />
  );
}
