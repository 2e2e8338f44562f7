import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openRoute } from '@/components/navigation/open-route';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';

export function InformationGroup(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <RowGroup title={t('information.title')}>
      <ListRow
        icon="shield-checkmark-outline"
        label={t('privacy.title')}
        description={t('privacy.description')}
        onPress={() => openRoute('/privacy')}
      />
      <ListRow
        icon="information-circle-outline"
        label={t('about.title')}
        description={t('about.description')}
        onPress={() => openRoute('/about')}
      />
      <Text variant="caption" className="px-4 py-3">
        {t('common:disclaimer')}
      </Text>
    </RowGroup>
  );
}
