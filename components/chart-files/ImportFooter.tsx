import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TaskProgress } from '@/components/data-transfer/TaskProgress';
import { replaceDetailScreen } from '@/components/navigation/replace-detail-screen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { describeReadError } from '@/lib/features/chart-files/entry-text';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { describeStorageError } from '@/lib/platform/storage/database-damage';
import { showToast } from '@/lib/platform/toast/toast-store';

import type { PreviewProps } from './ImportQuestions';

export function ImportFooter({
  chartImport,
  newBirths,
  problems,
  onCancel,
}: PreviewProps & { onCancel: () => void }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const insets = useSafeAreaInsets();
  const { preview, previewProgress, confirmation } = chartImport;
  // These questions are about the whole file, so no row is imported before their answer.
  const needsAnswer = problems.some(({ code }) => code === 'dateOrder' || code === 'westPositive');

  function finishImport(count: number): void {
    replaceDetailScreen('/profiles');
    showToast({ message: t('chartFiles:imported', { count }) });
  }

  return (
    <View className="border-t border-border bg-card" style={{ paddingBottom: insets.bottom }}>
      <View className="w-full max-w-[720px] gap-2 self-center px-4 py-3">
        {preview.isFetching && (
          <TaskProgress label={t('chartFiles:reading')} fraction={previewProgress} />
        )}
        {preview.isError && (
          <Notice tone="danger" message={describeReadError(preview.error, locale)} />
        )}
        {confirmation.isPending && (
          <TaskProgress label={t('chartFiles:importing')} fraction={confirmation.progress} />
        )}
        {confirmation.isError && (
          <Notice
            tone="danger"
            message={describeStorageError(confirmation.error, t('chartFiles:importFailed'), locale)}
          />
        )}
        {problems.length > 0 && (
          <Text variant="caption" className="text-center">
            {needsAnswer
              ? t('chartFiles:needsAnswer')
              : t('chartFiles:filters.problem', { total: problems.length })}
          </Text>
        )}
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="secondary"
            label={t('actions.cancel')}
            disabled={confirmation.isPending}
            onPress={onCancel}
            className="grow"
          />
          <Button
            label={
              newBirths.length > 0
                ? t('chartFiles:confirm', { count: newBirths.length })
                : t('chartFiles:nothingNew')
            }
            disabled={newBirths.length === 0 || needsAnswer || preview.isFetching}
            isBusy={confirmation.isPending || confirmation.isSuccess}
            onPress={() => confirmation.mutate(newBirths, { onSuccess: finishImport })}
            className="max-w-full grow-[2]"
          />
        </View>
      </View>
    </View>
  );
}
