import type { CalculationOptions } from '@/lib/domain/astrology';
import { i18n } from '@/lib/platform/i18n/i18n';

/** For example "Lahiri · Mean node". */
export function describeMethod({ ayanamsa, node }: CalculationOptions): string {
  return i18n.t('chart:method', {
    ayanamsa: i18n.t(`chart:ayanamsas.${ayanamsa}`),
    node: i18n.t(`chart:nodes.${node}`),
  });
}
