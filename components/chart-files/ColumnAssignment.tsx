import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { RadioRow } from '@/components/pickers/RadioRow';
import { Disclosure } from '@/components/ui/Disclosure';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { ColumnFields, CsvColumn } from '@/lib/domain/chart-files';
import { BIRTH_FIELDS, type BirthField } from '@/lib/domain/chart-files/types';
import { useLocale } from '@/lib/platform/settings/use-locale';

const MAX_SHOWN_LENGTH = 60;

interface Props {
  fileName: string;
  columns: CsvColumn[];
  fields: ColumnFields;
  isInitiallyExpanded: boolean;
  onChange: (fields: ColumnFields) => void;
}

/** Lists how the columns of a CSV file are read, and lets the user reassign each. */
export function ColumnAssignment({
  fileName,
  columns,
  fields,
  isInitiallyExpanded,
  onChange,
}: Props): ReactElement {
  const { t, formatList } = useLocale();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const titles = columns.map(
    ({ header }, index) =>
      header.slice(0, MAX_SHOWN_LENGTH) || t('chartFiles:columns.untitled', { number: index + 1 }),
  );
  const skippedTitles = titles.filter((_, index) => !fields[index] && columns[index].sample);

  function assignField(field: BirthField | null): void {
    onChange(fields.map((current, index) => (index === openIndex ? field : current)));
    setOpenIndex(null);
  }

  return (
    <Disclosure
      icon="grid-outline"
      label={t('chartFiles:columns.title', { fileName })}
      description={
        skippedTitles.length > 0
          ? t('chartFiles:columns.skipped', { columns: formatList(skippedTitles, 'and') })
          : t('chartFiles:columns.allRead')
      }
      isInitiallyExpanded={isInitiallyExpanded}
    >
      <View className="-m-4">
        {columns.map(({ sample }, index) => (
          <ListRow
            key={index}
            icon={fields[index] ? 'checkmark-circle' : 'ellipse-outline'}
            label={titles[index]}
            description={t('chartFiles:columns.assignment', {
              field: t(`chartFiles:fields.${fields[index] ?? 'none'}`),
              sample: sample.slice(0, MAX_SHOWN_LENGTH) || t('chartFiles:columns.empty'),
            })}
            onPress={() => setOpenIndex(index)}
          />
        ))}
      </View>
      {openIndex !== null && (
        <Sheet
          title={t('chartFiles:columns.question', { column: titles[openIndex] })}
          onClose={() => setOpenIndex(null)}
        >
          <View role="radiogroup" aria-label={titles[openIndex]} className="-m-4">
            {[null, ...BIRTH_FIELDS].map((field) => (
              <RadioRow
                key={String(field)}
                label={t(`chartFiles:fields.${field ?? 'none'}`)}
                isChecked={field === fields[openIndex]}
                onPress={() => assignField(field)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </Disclosure>
  );
}
