import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import type { ImportChanges } from '@/lib/features/data-transfer/import-data';
import { summarizeRecordCounts } from '@/lib/features/data-transfer/record-counts';
import { useDataImport, type ImportPreview } from '@/lib/features/data-transfer/use-data-transfer';
import type { Locale } from '@/lib/platform/i18n/locale';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { describeStorageError } from '@/lib/platform/storage/database-damage';
import { showToast } from '@/lib/platform/toast/toast-store';

import { TaskProgress } from './TaskProgress';

interface Props {
  preview: ImportPreview;
  onClose: () => void;
}

function describeAdditions({ records }: ImportChanges, locale: Locale): string {
  return summarizeRecordCounts((kind) => records.additions[kind].length, locale).text;
}

export function ImportSheet({ preview: { content, changes }, onClose }: Props): ReactElement {
  const { t } = useTranslation(['data', 'common']);
  const locale = useLocale();
  const dataImport = useDataImport(content);
  const [includesSettings, setIncludesSettings] = useState(true);
  const { copyCount, skippedCount } = changes.records;
  const additions = describeAdditions(changes, locale);
  const hasAdditions = additions !== '';
  const settingNames = changes.settings.changedKeys.map((key) => t(`settingNames.${key}`));
  const withheldNotices = changes.settings.withheldKeys.map((key) => (
    <Notice key={key} message={t(`import.withheld.${key}`)} />
  ));

  function reportSuccess(appliedChanges: ImportChanges): void {
    const records = describeAdditions(appliedChanges, locale);
    showToast({ message: records ? t('import.done', { records }) : t('import.settingsDone') });
    onClose();
  }

  if (!hasAdditions && settingNames.length === 0) {
    const doneButton = <Button label={t('common:actions.done')} onPress={onClose} />;
    return (
      <Sheet title={t('import.nothingNewTitle')} onClose={onClose} footer={doneButton}>
        <Text variant="prose">{t('import.nothingNew')}</Text>
        {withheldNotices}
      </Sheet>
    );
  }

  return (
    <ConfirmSheet
      title={t('import.title')}
      message={
        hasAdditions ? t('import.additions', { records: additions }) : t('import.onlySettings')
      }
      confirmLabel={t('import.confirm')}
      isBusy={dataImport.isPending}
      isConfirmDisabled={!hasAdditions && !includesSettings}
      error={
        dataImport.isError
          ? describeStorageError(dataImport.error, t('import.failed'), locale)
          : undefined
      }
      onConfirm={() => dataImport.mutate({ includesSettings }, { onSuccess: reportSuccess })}
      onCancel={onClose}
    >
      {dataImport.isPending ? (
        <TaskProgress label={t('import.progress')} fraction={dataImport.progress} />
      ) : (
        <>
          {copyCount > 0 && <Text>{t('import.copies', { count: copyCount })}</Text>}
          {hasAdditions && skippedCount > 0 && (
            <Text>{t('import.skipped', { count: skippedCount })}</Text>
          )}
          {settingNames.length > 0 && (
            <RowGroup>
              <SwitchRow
                label={t('import.useSettings')}
                description={t('import.changedSettings', {
                  settings: locale.formatList(settingNames),
                })}
                value={includesSettings}
                onChange={setIncludesSettings}
              />
            </RowGroup>
          )}
          {includesSettings && withheldNotices}
          <Text variant="caption">
            {t('import.exportedAt', {
              date: locale.formatDeviceTime(new Date(content.exportedAt), 'dateTime'),
            })}
          </Text>
        </>
      )}
    </ConfirmSheet>
  );
}
