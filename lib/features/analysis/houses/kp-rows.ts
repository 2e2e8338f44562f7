import {
  locateInZodiac,
  mapUncertain,
  shiftLongitudeRange,
  type Uncertain,
} from '@/lib/domain/astrology';
import {
  KP_LEVELS,
  type KpLevel,
  type KpPoint,
  type ResolvedKp,
  type RuledArc,
} from '@/lib/domain/astrology/houses';
import { formatPosition, formatPositionRange } from '@/lib/features/chart/position-text';
import type { Fact, TableRow, Working } from '@/lib/features/chart/sections/chart-section';
import { formatDegree } from '@/lib/platform/i18n/format-degree';
import { formatTextRange } from '@/lib/platform/i18n/format-range';
import type { Locale } from '@/lib/platform/i18n/locale';

import { createFact } from '../working-facts';

function describeArc(level: KpLevel, { start, end }: RuledArc, locale: Locale): string {
  const middle = locateInZodiac((start + end) / 2);
  if (level === 'sign') return locale.names.getSignName(middle.sign);
  if (level === 'star') return locale.names.getNakshatraName(middle.nakshatra);
  const [from, to] = [start, end].map((edge) =>
    formatPosition(locateInZodiac(edge), locale, 'second'),
  );
  return formatTextRange(from, to, locale);
}

function buildLordFact(level: KpLevel, arc: Uncertain<RuledArc>, locale: Locale): Fact {
  const { t, names } = locale;
  function getWorking(): Working {
    const text = mapUncertain(arc, (value) => describeArc(level, value, locale));
    return {
      facts: [createFact(t(`study:kp.levels.${level}.column`), text)],
      rule: t(`study:kp.levels.${level}.rule`),
    };
  }
  const lord = mapUncertain(arc, (value) => names.getBodyName(value.lord));
  return createFact(t(`study:kp.levels.${level}.label`), lord, getWorking);
}

function buildPositionFact(
  { position }: KpPoint,
  ayanamsa: number,
  rule: string,
  locale: Locale,
): Fact {
  const { t } = locale;
  function getWorking(): Working {
    return {
      facts: [
        createFact(
          t('study:kp.tropical'),
          formatPositionRange(shiftLongitudeRange(position, ayanamsa), locale),
        ),
        createFact(t('study:kp.ayanamsa'), formatDegree(ayanamsa, 'second')),
      ],
      rule,
    };
  }
  return createFact(t('study:position'), formatPositionRange(position, locale), getWorking);
}

/** The grid abbreviates the lords. The row's sheet names them, and opens their workings. */
function buildKpRow(
  label: string,
  title: string,
  point: KpPoint,
  { position, house }: { position: Fact; house?: Fact },
  locale: Locale,
): TableRow {
  const lords = KP_LEVELS.map((level) => {
    const text = mapUncertain(point[level], ({ lord }) => locale.names.getBodyAbbreviation(lord));
    return [level, { subject: title, text }];
  });
  const getWorking = (): Working => ({
    facts: [
      position,
      ...(house ? [house] : []),
      ...KP_LEVELS.map((level) => buildLordFact(level, point[level], locale)),
    ],
  });
  return {
    label,
    figures: {
      position: { subject: title, text: position.figure.text },
      house: house?.figure ?? null,
      ...Object.fromEntries(lords),
    },
    sheet: { title, getWorking },
  };
}

export function buildCuspRows({ ayanamsa, cusps }: ResolvedKp, locale: Locale): TableRow[] {
  const { t, names } = locale;
  return cusps.map((cusp, index) => {
    const label = names.getOrdinal(index + 1);
    const title = t('study:kp.cuspTitle', { position: label });
    const position = buildPositionFact(cusp, ayanamsa, t('study:kp.cuspRule'), locale);
    return buildKpRow(label, title, cusp, { position }, locale);
  });
}

export function buildBodyRows({ ayanamsa, cusps, bodies }: ResolvedKp, locale: Locale): TableRow[] {
  const { t, names } = locale;
  const formatCusp = (index: number): string =>
    formatPositionRange(cusps[index % 12].position, locale);
  return bodies.map((point) => {
    const name = names.getBodyName(point.body);
    const house = createFact(t('chart:elements.house'), mapUncertain(point.house, String), () => ({
      facts: [
        createFact(
          t('study:kp.houseStart'),
          mapUncertain(point.house, (value) => formatCusp(value - 1)),
        ),
        createFact(t('study:kp.houseEnd'), mapUncertain(point.house, formatCusp)),
      ],
      rule: t('study:kp.houseRule'),
    }));
    const position = buildPositionFact(point, ayanamsa, t('study:kp.positionRule'), locale);
    return {
      ...buildKpRow(name, t('study:kp.bodyTitle', { name }), point, { position, house }, locale),
      point: point.body,
    };
  });
}
