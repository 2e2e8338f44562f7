import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import type { CalculationOptions } from '@/lib/domain/astrology';
import { describeMethod } from '@/lib/features/chart/describe-method';
import { useLocale } from '@/lib/platform/settings/use-locale';

export function MethodCaption({ options }: { options: CalculationOptions }): ReactElement {
  const { t } = useTranslation('chart');
  const locale = useLocale();
  return (
    <Text variant="caption">{t('methodCaption', { method: describeMethod(options, locale) })}</Text>
  );
}
