import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openRoute } from '@/components/navigation/open-route';
import { Button } from '@/components/ui/Button';
import type { BirthProfile } from '@/lib/contract/records';
import { useCsvExport, useJhdExport } from '@/lib/features/chart-files/use-chart-export';

export function ImportChartsButton(): ReactElement {
  const { t } = useTranslation('chartFiles');
  return (
    <Button
      variant="plain"
      icon="download-outline"
      label={t('title')}
      onPress={() => openRoute('/import-charts')}
    />
  );
}

export function ExportCsvButton(): ReactElement {
  const { t } = useTranslation('chartFiles');
  const { isPending, mutate } = useCsvExport();
  return (
    <Button
      variant="plain"
      icon="share-outline"
      label={t('export.csv')}
      isBusy={isPending}
      onPress={() => mutate()}
    />
  );
}

export function ExportJhdButton({ profile }: { profile: BirthProfile }): ReactElement {
  const { t } = useTranslation('chartFiles');
  const { isPending, mutate } = useJhdExport(profile);
  return (
    <Button variant="plain" label={t('export.jhd')} isBusy={isPending} onPress={() => mutate()} />
  );
}
