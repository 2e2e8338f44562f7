import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openRoute } from '@/components/navigation/open-route';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';

export function StudyLink(): ReactElement {
  const { t } = useTranslation('study');
  return (
    <RowGroup>
      <ListRow
        icon="school-outline"
        label={t('link.label')}
        description={t('link.description')}
        onPress={() => openRoute('/study')}
      />
    </RowGroup>
  );
}
