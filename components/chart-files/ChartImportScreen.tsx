import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TaskProgress } from '@/components/data-transfer/TaskProgress';
import { DetailFrame } from '@/components/navigation/DetailFrame';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { RowContent } from '@/components/ui/RowContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { describeReadError, getLimitValues } from '@/lib/features/chart-files/entry-text';
import { useChartFilePicker } from '@/lib/features/chart-files/use-chart-import';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { ImportPreviewList } from './ImportPreviewList';

const FORMATS = [
  { id: 'jhd', icon: 'documents-outline' },
  { id: 'csv', icon: 'grid-outline' },
  { id: 'aaf', icon: 'swap-horizontal-outline' },
] as const;

export function ChartImportScreen(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const picker = useChartFilePicker();
  return (
    <DetailFrame title={t('chartFiles:title')}>
      {picker.data?.length ? (
        <ImportPreviewList files={picker.data} onCancel={picker.reset} />
      ) : (
        <Screen>
          <Text variant="prose">{t('chartFiles:introduction')}</Text>
          <RowGroup>
            {FORMATS.map(({ id, icon }) => (
              <View key={id} className="flex-row items-center gap-3 px-4 py-3">
                <RowContent
                  icon={icon}
                  label={t(`chartFiles:formats.${id}.label`)}
                  description={t(`chartFiles:formats.${id}.description`)}
                />
              </View>
            ))}
          </RowGroup>
          {picker.isError && (
            <Notice tone="danger" message={describeReadError(picker.error, locale)} />
          )}
          {picker.isPending && picker.progress > 0 && (
            <TaskProgress label={t('chartFiles:reading')} fraction={picker.progress} />
          )}
          <Button
            icon="folder-open-outline"
            label={t('chartFiles:chooseFiles')}
            isBusy={picker.isPending}
            onPress={() => picker.mutate()}
            className="md:self-center md:px-16"
          />
          <Text variant="caption" className="text-center">
            {t('chartFiles:limits', getLimitValues(locale))}
          </Text>
        </Screen>
      )}
    </DetailFrame>
  );
}
