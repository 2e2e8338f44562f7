import {
  listPossibleValues,
  mapUncertain,
  resolvePointSign,
  type ChartWindow,
  type Uncertain,
} from '@/lib/domain/astrology';
import { resolveWesternSunSign } from '@/lib/domain/readings/portrait';
import type { Fact } from '@/lib/features/chart/sections/chart-section';
import { formatDegree } from '@/lib/platform/i18n/format-degree';
import type { Locale } from '@/lib/platform/i18n/locale';

interface SunSignsText {
  title: string;
  comparison: string;
  facts: Fact[];
  reason: string;
}

/** For example "Taurus", or "Taurus or Gemini" for an uncertain sign. */
export function formatPossibleSigns(
  sign: Uncertain<number>,
  { names, formatList }: Locale,
): string {
  return formatList(listPossibleValues(sign).map(names.getSignName), 'or');
}

export function describeSunSigns(chartWindow: ChartWindow, locale: Locale): SunSignsText {
  const { t, names } = locale;
  const signs = {
    sidereal: resolvePointSign(chartWindow, 'sun'),
    tropical: resolveWesternSunSign(chartWindow),
  };
  const siderealName = formatPossibleSigns(signs.sidereal, locale);
  const tropicalName = formatPossibleSigns(signs.tropical, locale);
  return {
    title: t('interpretations:portrait.sun.title', { sign: siderealName }),
    comparison:
      siderealName === tropicalName
        ? t('interpretations:portrait.sun.same')
        : t('interpretations:portrait.sun.different', { sign: tropicalName }),
    facts: (['sidereal', 'tropical'] as const).map((zodiac) => {
      const label = t(`interpretations:portrait.sun.${zodiac}`);
      const text = mapUncertain(signs[zodiac], names.getSignName);
      return { label, term: zodiac, figure: { subject: label, text } };
    }),
    reason: t('interpretations:portrait.sun.reason', {
      ayanamsa: formatDegree(chartWindow.chart.ayanamsa),
    }),
  };
}
