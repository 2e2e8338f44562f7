import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';

/** The last action of a screen's title row. */
export function PdfButton(props: Pick<ButtonProps, 'isBusy' | 'onPress'>): ReactElement {
  const { t } = useTranslation('report');
  return (
    <Button
      variant="plain"
      className="-mr-2 shrink gap-1"
      icon="document-text-outline"
      label={t('export')}
      {...props}
    />
  );
}
