import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';

export function WorkingLines({ workings }: { workings: string[] }): ReactElement {
  const { t } = useTranslation('matching');
  return (
    <>
      {workings.length > 1 && <Text className="text-actionText">{t('working.alternatives')}</Text>}
      {workings.map((working) => (
        <Text key={working}>{working}</Text>
      ))}
    </>
  );
}
