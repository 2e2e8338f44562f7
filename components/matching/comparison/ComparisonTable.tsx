import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Table } from '@/components/ui/Table';
import type { ColumnDefinition } from '@/components/ui/table-types';
import { Text } from '@/components/ui/Text';
import type { ComparisonRow } from '@/lib/features/matching/comparison-rows';

interface Props {
  label: string;
  rows: ComparisonRow[];
  onOpenMatch: (partnerId: string) => void;
}

export function ComparisonTable({ label, rows, onOpenMatch }: Props): ReactElement {
  const { t } = useTranslation('matching');
  const columns: ColumnDefinition<ComparisonRow>[] = [
    {
      header: t('comparison.columns.name'),
      flex: 10.5,
      renderCell: ({ profile, nakshatra, mangal }) => (
        <Pressable
          role="button"
          onPress={() => onOpenMatch(profile.id)}
          className="min-h-target justify-center active:opacity-60"
        >
          <Text variant="label" className="text-accent underline">
            {profile.name}
          </Text>
          <Text variant="caption">{nakshatra}</Text>
          <Text variant="caption">{t('comparison.mangal', { result: mangal })}</Text>
        </Pressable>
      ),
    },
    {
      header: t('comparison.columns.points'),
      flex: 7,
      renderCell: ({ points, zeroKootas }) => (
        <>
          <Text variant="label">{points}</Text>
          {zeroKootas.map((text) => (
            <Text key={text} variant="caption">
              {text}
            </Text>
          ))}
        </>
      ),
    },
    {
      header: t('comparison.columns.poruthams'),
      flex: 7,
      renderCell: ({ poruthams }) => <Text>{poruthams}</Text>,
    },
  ];
  return (
    <Table label={label} columns={columns} rows={rows} getRowKey={({ profile }) => profile.id} />
  );
}
