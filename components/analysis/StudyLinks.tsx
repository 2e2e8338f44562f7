import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openRoute } from '@/components/navigation/open-route';
import { ReportRow } from '@/components/report/ReportRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { ProfileChart } from '@/lib/features/chart/types';

/** Chart's links to the study index and to the full report. */
export function StudyLinks({ profileChart }: { profileChart: ProfileChart }): ReactElement {
  const { t } = useTranslation('study');
  return (
    <RowGroup>
      <ListRow
        icon="school-outline"
        label={t('link.label')}
        description={t('link.description')}
        onPress={() => openRoute('/study')}
      />
      <ReportRow profileChart={profileChart} length="full" />
    </RowGroup>
  );
}
