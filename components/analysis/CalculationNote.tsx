import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MethodCaption } from '@/components/chart/MethodCaption';
import { Disclosure } from '@/components/ui/Disclosure';
import { Text } from '@/components/ui/Text';
import type { CalculationOptions } from '@/lib/domain/astrology';

interface Props {
  rule: string;
  /** Omit them when `rule` names the ayanamsa itself. */
  options?: CalculationOptions;
}

/** The rule behind a whole screen, collapsed. A single figure's rule is a `RuleNote`. */
export function CalculationNote({ rule, options }: Props): ReactElement {
  const { t } = useTranslation('chart');
  return (
    <Disclosure icon="calculator-outline" label={t('calculation.title')}>
      <Text>{rule}</Text>
      {options && <MethodCaption options={options} />}
    </Disclosure>
  );
}
