import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';

export function BirthDetailsSwitch(
  props: Pick<ComponentProps<typeof SwitchRow>, 'value' | 'disabled' | 'onChange'>,
): ReactElement {
  const { t } = useTranslation('picture');
  return (
    <RowGroup>
      <SwitchRow {...props} label={t('birthDetails')} description={t('placementNote')} />
    </RowGroup>
  );
}
