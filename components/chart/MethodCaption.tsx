import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import type { CalculationOptions } from '@/lib/domain/astrology';
import { describeMethod } from '@/lib/features/chart/describe-method';

export function MethodCaption({ options }: { options: CalculationOptions }): ReactElement {
  const { t } = useTranslation('chart');
  return <Text variant="caption">{t('methodCaption', { method: describeMethod(options) })}</Text>;
}
