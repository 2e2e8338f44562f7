import {
  type ChartPoint,
  type ChartWindow,
  type LongitudeRange,
  resolveLongitudeRange,
  shiftLongitudeRange,
  type ZodiacPosition,
} from '@/lib/domain/astrology';
import type { TermId } from '@/lib/features/glossary/term-ids';
import { formatDegree } from '@/lib/platform/i18n/format-degree';
import { formatTextRange } from '@/lib/platform/i18n/format-range';
import type { Locale } from '@/lib/platform/i18n/locale';

import { formatNakshatraPada } from '../position-text';
import type { Fact, Working } from './chart-section';

const PARTS_PER_CIRCLE = { sign: 12, nakshatra: 27, pada: 108 };
type ZodiacPart = keyof typeof PARTS_PER_CIRCLE;

function createStep(term: TermId, label: string, text: string): Fact {
  return { label, term, figure: { subject: label, text } };
}

/** In degrees from the start of Aries. */
function createLongitudeStep(
  zodiac: 'tropical' | 'sidereal',
  { start, end, length }: LongitudeRange,
  locale: Locale,
): Fact {
  const [startText, endText] = [start, end].map(({ longitude }) =>
    formatDegree(longitude, length === 0 ? 'second' : 'minute'),
  );
  const text =
    length >= 360
      ? locale.t('chart:details.anyDegree')
      : formatTextRange(startText, endText, locale);
  return createStep(zodiac, locale.t(`chart:longitude.${zodiac}`), text);
}

function getPartName(part: ZodiacPart, position: ZodiacPosition, locale: Locale): string {
  if (part === 'sign') return locale.names.getSignName(position.sign);
  if (part === 'nakshatra') return locale.names.getNakshatraName(position.nakshatra);
  return formatNakshatraPada(position, locale);
}

/** The part that holds `range` and where it starts, or else the first and the last part. */
function createPartStep(part: ZodiacPart, range: LongitudeRange, locale: Locale): Fact {
  const { t } = locale;
  const partCount = PARTS_PER_CIRCLE[part];
  const getIndex = (longitude: number): number => Math.floor((longitude * partCount) / 360);
  const index = getIndex(range.start.longitude);
  const name = getPartName(part, range.start, locale);
  const text =
    index === getIndex(range.start.longitude + range.length)
      ? t('chart:longitude.part', { name, start: formatDegree((index * 360) / partCount) })
      : t('chart:range', { start: name, end: getPartName(part, range.end, locale) });
  return createStep(part, t(`chart:elements.${part}`), text);
}

export function buildLongitudeWorking(
  chartWindow: ChartWindow,
  point: ChartPoint,
  locale: Locale,
): Working {
  const { t } = locale;
  const { ayanamsa } = chartWindow.chart;
  const range = resolveLongitudeRange(chartWindow, point);
  return {
    facts: [
      createLongitudeStep('tropical', shiftLongitudeRange(range, ayanamsa), locale),
      createStep(
        'ayanamsa',
        t('chart:calculation.labels.ayanamsa'),
        formatDegree(ayanamsa, 'second'),
      ),
      createLongitudeStep('sidereal', range, locale),
      createPartStep('sign', range, locale),
      createPartStep('nakshatra', range, locale),
      createPartStep('pada', range, locale),
    ],
    rule: t('chart:longitude.rule'),
  };
}
