import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Table } from '@/components/ui/Table';
import type { ColumnDefinition } from '@/components/ui/table-types';
import { Text } from '@/components/ui/Text';
import { PLANETS, SIGN_IDS, type AshtakavargaPoints, type Uncertain } from '@/lib/astrology';
import { LABEL_MARKS } from '@/lib/diagram';
import { useAstrologyNames } from '@/lib/settings/use-astrology-names';

const SIGNS = SIGN_IDS.map((_, sign) => sign);

function PointCount({
  count,
  isTotal,
}: {
  count: Uncertain<number>;
  isTotal?: boolean;
}): ReactElement {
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
  const names = useAstrologyNames();
  const columns: ColumnDefinition<number>[] = [
    {
      header: t('table.sign'),
      flex: 3.4,
      renderCell: (sign) => <Text>{names.getSignName(sign)}</Text>,
    },
    ...PLANETS.map((planet): ColumnDefinition<number> => ({
      header: names.getBodyAbbreviation(planet),
      align: 'center',
      renderCell: (sign) => <PointCount count={points.byBody[planet][sign]} />,
    })),
    {
      header: t('table.total'),
      flex: 1.6,
      align: 'flex-end',
      renderCell: (sign) => <PointCount count={points.total[sign]} isTotal />,
    },
  ];
  return (
    <>
      <Table
        isDense
        label={t('table.label')}
        columns={columns}
        rows={SIGNS}
        getRowKey={(sign) => sign}
        isRowHighlighted={(sign) => sign === ascendantSign}
      />
      {ascendantSign !== null && (
        <Text variant="caption">
          {t('tableCaption', { sign: names.getSignName(ascendantSign) })}
        </Text>
      )}
    </>
  );
}
