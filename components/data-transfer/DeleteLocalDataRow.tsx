import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';

import { DeleteLocalDataSheet } from './DeleteLocalDataSheet';

export function DeleteLocalDataRow(): ReactElement {
  const { t } = useTranslation('data');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        isDestructive
        icon="trash-outline"
        label={t('deletion.label')}
        description={t('deletion.description')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeleteLocalDataSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
