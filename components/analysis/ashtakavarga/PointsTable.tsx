import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Table } from '@/components/ui/Table';
import type { ColumnDefinition } from '@/components/ui/table-types';
import { Text } from '@/components/ui/Text';
import { PLANETS, SIGN_IDS, type AshtakavargaPoints, type Uncertain } from '@/lib/domain/astrology';
import { LABEL_MARKS } from '@/lib/domain/diagram';
import { useLocale } from '@/lib/platform/settings/use-locale';

/** A sign, or the sum over all signs. */
type PointsRow = number | 'total';

const POINTS_ROWS: PointsRow[] = [...SIGN_IDS.map((_, sign) => sign), 'total'];

interface PointCountProps {
  /** One column, indexed by sign. */
  counts: readonly Uncertain<number>[];
  row: PointsRow;
  isTotal?: boolean;
}

function PointCount({ counts, row, isTotal }: PointCountProps): ReactElement {
  // A column's sum is the same for every birth, so it is never uncertain.
  if (row === 'total') {
    return <Text variant="label">{counts.reduce((sum, { value }) => sum + value, 0)}</Text>;
  }
  const count = counts[row];
  return (
    <Text variant={isTotal ? 'label' : 'body'}>
      {count.value}
      {!count.certain && (
        <Text variant="label" className="text-actionText">
          {LABEL_MARKS.uncertain}
        </Text>
      )}
    </Text>
  );
}

interface Props {
  points: AshtakavargaPoints<Uncertain<number>>;
  /** The row to highlight, or null when the ascendant is uncertain. */
  ascendantSign: number | null;
}

export function PointsTable({ points, ascendantSign }: Props): ReactElement {
  const { t } = useTranslation('ashtakavarga');
  const { names } = useLocale();
  const columns: ColumnDefinition<PointsRow>[] = [
    {
      header: t('table.sign'),
      flex: 3.4,
      renderCell: (row) =>
        row === 'total' ? (
          <Text variant="label">{t('table.total')}</Text>
        ) : (
          <Text>{names.getSignName(row)}</Text>
        ),
    },
    ...PLANETS.map((planet): ColumnDefinition<PointsRow> => ({
      header: names.getBodyAbbreviation(planet),
      align: 'center',
      renderCell: (row) => <PointCount counts={points.byBody[planet]} row={row} />,
    })),
    {
      header: t('table.total'),
      flex: 1.6,
      align: 'flex-end',
      renderCell: (row) => <PointCount counts={points.total} row={row} isTotal />,
    },
  ];
  return (
    <>
      <Table
        isDense
        label={t('table.label')}
        columns={columns}
        rows={POINTS_ROWS}
        getRowKey={(row) => row}
        isRowHighlighted={(row) => row === ascendantSign}
      />
      {ascendantSign !== null && (
        <Text variant="caption">
          {t('tableCaption', { sign: names.getSignName(ascendantSign) })}
        </Text>
      )}
    </>
  );
}
