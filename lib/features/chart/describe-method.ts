import type { CalculationOptions } from '@/lib/domain/astrology';
import type { Locale } from '@/lib/platform/i18n/locale';

/** For example "Lahiri · Mean node". */
export function describeMethod({ ayanamsa, node }: CalculationOptions, { t }: Locale): string {
  return t('chart:method', {
    ayanamsa: t(`chart:ayanamsas.${ayanamsa}`),
    node: t(`chart:nodes.${node}`),
  });
}
