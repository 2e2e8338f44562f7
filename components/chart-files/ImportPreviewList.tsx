import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { ScreenList } from '@/components/ui/ScreenList';
import { Skeleton } from '@/components/ui/Skeleton';
import type { ChartFile } from '@/lib/domain/chart-files';
import {
  ENTRY_FILTERS,
  filterEntries,
  type EntryFilter,
} from '@/lib/features/chart-files/entry-filters';
import { useChartImport } from '@/lib/features/chart-files/use-chart-import';

import { ColumnAssignment } from './ColumnAssignment';
import { ImportFooter } from './ImportFooter';
import { ImportQuestions } from './ImportQuestions';
import { PlaceLookupCard } from './PlaceLookupCard';
import { PreviewEntryCard } from './PreviewEntryCard';

interface Props {
  files: ChartFile[];
  onCancel: () => void;
}

export function ImportPreviewList({ files, onCancel }: Props): ReactElement {
  const { t } = useTranslation('chartFiles');
  const chartImport = useChartImport(files);
  const { answers, changeAnswers, preview } = chartImport;
  const { entries = [], columnsByFile = [] } = preview.data ?? {};
  const newBirths = entries
    .filter((entry) => entry.status !== 'problem')
    .filter(({ status }) => status === 'new')
    .map(({ result }) => result);
  const problems = entries
    .filter((entry) => entry.status === 'problem')
    .map(({ result }) => result);

  const [selectedFilter, setSelectedFilter] = useState<EntryFilter>('all');
  const filterOptions = ENTRY_FILTERS.flatMap((value) => {
    const total = filterEntries(entries, value).length;
    return total > 0 ? { value, label: t(`filters.${value}`, { total }) } : [];
  });
  const filter = filterOptions.find(({ value }) => value === selectedFilter)?.value ?? 'all';

  return (
    <>
      <ScreenList
        data={filterEntries(entries, filter)}
        initialNumToRender={6}
        windowSize={5}
        renderItem={({ item }) => (
          <PreviewEntryCard entry={item} offsetSource={answers.offsetSource} />
        )}
        ListEmptyComponent={preview.isPending ? <Skeleton /> : null}
        ListHeaderComponent={
          <View className="gap-3">
            {columnsByFile.map(
              (columns, fileIndex) =>
                columns && (
                  <ColumnAssignment
                    key={fileIndex}
                    fileName={files[fileIndex].name}
                    columns={columns}
                    fields={answers.columnFields[fileIndex] ?? columns.map(({ field }) => field)}
                    isInitiallyExpanded={problems.some(({ code }) => code === 'columns')}
                    onChange={(fields) =>
                      changeAnswers({
                        columnFields: { ...answers.columnFields, [fileIndex]: fields },
                      })
                    }
                  />
                ),
            )}
            <ImportQuestions chartImport={chartImport} newBirths={newBirths} problems={problems} />
            <PlaceLookupCard
              problems={problems}
              onConfirm={(places) => changeAnswers({ places: [...answers.places, ...places] })}
            />
            {entries.length > 0 && (
              <ChipGroup
                label={t('filters.label')}
                options={filterOptions}
                value={filter}
                onChange={setSelectedFilter}
              />
            )}
          </View>
        }
      />
      <ImportFooter
        chartImport={chartImport}
        newBirths={newBirths}
        problems={problems}
        onCancel={onCancel}
      />
    </>
  );
}
