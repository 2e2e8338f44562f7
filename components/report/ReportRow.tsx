import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ROW_CLASSES, RowContent } from '@/components/ui/RowContent';
import type { ProfileChart } from '@/lib/features/chart/types';
import type { ReportLength } from '@/lib/features/report/report-input';
import { useExportPdf } from '@/lib/features/report/use-export-pdf';
import { usePalette } from '@/lib/platform/theme/use-palette';

const REPORT_ICONS = { short: 'document-outline', full: 'documents-outline' } as const;

interface Props {
  profileChart: ProfileChart;
  length: ReportLength;
}

/** Shares the PDF of one `length`. Belongs in a `RowGroup`. */
export function ReportRow({ profileChart, length }: Props): ReactElement {
  const { t } = useTranslation('report');
  const { muted } = usePalette();
  const { isPending, mutate } = useExportPdf(length);
  return (
    <Pressable
      role="button"
      aria-busy={isPending}
      disabled={isPending}
      onPress={() => mutate(profileChart)}
      className={ROW_CLASSES}
    >
      <RowContent
        icon={REPORT_ICONS[length]}
        label={t(`lengths.${length}.label`)}
        description={t(`lengths.${length}.description`)}
      />
      {isPending ? (
        <ActivityIndicator color={muted} />
      ) : (
        <Icon name="share-outline" color="muted" />
      )}
    </Pressable>
  );
}
