import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UncertainText } from '@/components/chart/UncertainText';
import { BodyGlyph } from '@/components/glyphs/BodyGlyph';
import { Table } from '@/components/ui/Table';
import type { ColumnDefinition } from '@/components/ui/table-types';
import { Text } from '@/components/ui/Text';
import {
  listPossibleValues,
  mapUncertain,
  type Division,
  type DivisionPlacement,
  type ResolvedDivision,
} from '@/lib/domain/astrology';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useLocale } from '@/lib/platform/settings/use-locale';

interface Props {
  profileChart: ProfileChart;
  division: Division;
  resolved: ResolvedDivision;
}

export function DivisionTable({ profileChart, division, resolved }: Props): ReactElement {
  const { t } = useTranslation('divisions');
  const { getBodyName, getSignName } = useLocale().names;

  const planetColumn: ColumnDefinition<DivisionPlacement> = {
    header: t('table.planet'),
    flex: 2,
    renderCell: ({ point }) => (
      <View className="flex-row items-center gap-1.5">
        <BodyGlyph body={point} size={18} />
        <Text variant="label" className="shrink">
          {getBodyName(point)}
        </Text>
      </View>
    ),
  };
  const signColumn: ColumnDefinition<DivisionPlacement> = {
    header: t('table.sign'),
    flex: 2,
    renderCell: ({ point, sign, vargottama }) => (
      <>
        <UncertainText
          profileChart={profileChart}
          subject={t('subjects.sign', { name: getBodyName(point), division })}
          uncertain={mapUncertain(sign, getSignName)}
        />
        {vargottama && listPossibleValues(vargottama).includes(true) && (
          <UncertainText
            profileChart={profileChart}
            subject={t('subjects.vargottama', { name: getBodyName(point) })}
            uncertain={mapUncertain(vargottama, (isVargottama) =>
              t(isVargottama ? 'vargottama' : 'notVargottama'),
            )}
            variant="caption"
            className="font-strong text-accent"
          />
        )}
      </>
    ),
  };
  const houseColumn: ColumnDefinition<DivisionPlacement> = {
    header: t('table.house'),
    renderCell: ({ point, house }) =>
      house && (
        <UncertainText
          profileChart={profileChart}
          subject={t('subjects.house', { name: getBodyName(point), division })}
          uncertain={mapUncertain(house, String)}
        />
      ),
  };

  return (
    <Table
      label={t('table.label', { name: t(`charts.${division}.name`) })}
      columns={
        resolved.hasAscendant ? [planetColumn, signColumn, houseColumn] : [planetColumn, signColumn]
      }
      rowClassName="min-h-[48px] py-0.5"
      rows={resolved.placements}
      getRowKey={({ point }) => point}
      isRowHighlighted={({ point }) => point === 'ascendant'}
    />
  );
}
