import { mapUncertain, resolvePointSign, type ChartWindow } from '@/lib/domain/astrology';
import { resolveWesternSunSign } from '@/lib/domain/readings/portrait';
import type { Fact } from '@/lib/features/chart/sections/chart-section';
import { formatDegree } from '@/lib/platform/i18n/format-degree';
import { formatUncertain } from '@/lib/platform/i18n/format-uncertain';
import type { Locale } from '@/lib/platform/i18n/locale';

interface SunSignsText {
  title: string;
  comparison: string;
  facts: Fact[];
  reason: string;
}

export function describeSunSigns(chartWindow: ChartWindow, locale: Locale): SunSignsText {
  const { t, names } = locale;
  const signs = {
    sidereal: resolvePointSign(chartWindow, 'sun'),
    tropical: resolveWesternSunSign(chartWindow),
  };
  const siderealName = formatUncertain(signs.sidereal, names.getSignName, locale);
  const tropicalName = formatUncertain(signs.tropical, names.getSignName, locale);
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
