import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GlossaryTerm } from '@/components/glossary/GlossaryTerm';
import { Table } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import type { ArticleFact } from '@/lib/features/learn/facts/fact';

/** The negative margin lets the touch target take up the row's padding. */
function renderLabel({ label, term }: ArticleFact): ReactElement {
  return (
    <View className="-my-1.5 min-h-target justify-center">
      {term ? (
        <GlossaryTerm term={term} label={label} variant="muted" />
      ) : (
        <Text variant="muted">{label}</Text>
      )}
    </View>
  );
}

export function FactTable({ facts }: { facts: ArticleFact[] }): ReactElement {
  const { t } = useTranslation('learn');
  return (
    <Table
      label={t('facts.title')}
      rows={facts}
      getRowKey={(fact) => fact.label}
      columns={[
        { header: t('facts.title'), flex: 2, renderCell: renderLabel },
        {
          header: t('facts.valueHeader'),
          flex: 3,
          renderCell: (fact) => <Text>{fact.value}</Text>,
        },
      ]}
    />
  );
}
