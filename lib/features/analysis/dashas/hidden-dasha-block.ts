import { mapUncertain, resolvePlacement } from '@/lib/domain/astrology';
import type { SectionBlock } from '@/lib/features/chart/sections/chart-section';
import type { ProfileChart } from '@/lib/features/chart/types';
import type { Locale } from '@/lib/platform/i18n/locale';

import { createFact } from '../working-facts';

/** Replaces any system's periods for a chart whose `dashas` is null. */
export function buildHiddenDashaBlock(
  { chartWindow }: ProfileChart,
  { t, names }: Locale,
): SectionBlock {
  if (!chartWindow.hasBirthTime) {
    return { kind: 'missingBirthTime', text: t('chart:dasha.needsBirthTime') };
  }
  const { nakshatra } = resolvePlacement(chartWindow, 'moon');
  return {
    kind: 'notice',
    text: t('dashas:uncertainNakshatra'),
    facts: [
      createFact(t('chart:elements.nakshatra'), mapUncertain(nakshatra, names.getNakshatraName)),
    ],
  };
}
