import {
  KP_LEVELS,
  type KpLevel,
  type KpPoint,
  locateInZodiac,
  mapUncertain,
  type ResolvedKp,
  type RuledArc,
  type Uncertain,
} from '@/lib/domain/astrology';
import { formatPosition, formatPositionRange } from '@/lib/features/chart/position-text';
import type { Fact, TableRow, Working } from '@/lib/features/chart/sections/chart-section';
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

/** The grid abbreviates the lords. The row's sheet names them, and opens their workings. */
function buildKpRow(
  label: string,
  title: string,
  point: KpPoint,
  locale: Locale,
  house?: Fact,
): TableRow {
  const position = createFact(
    locale.t('study:position'),
    formatPositionRange(point.position, locale),
  );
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
      position: position.figure,
      house: house?.figure ?? null,
      ...Object.fromEntries(lords),
    },
    sheet: { title, getWorking },
  };
}

export function buildCuspRows({ cusps }: ResolvedKp, locale: Locale): TableRow[] {
  return cusps.map((cusp, index) => {
    const position = locale.names.getOrdinal(index + 1);
    return buildKpRow(position, locale.t('study:kp.cuspTitle', { position }), cusp, locale);
  });
}

export function buildBodyRows({ cusps, bodies }: ResolvedKp, locale: Locale): TableRow[] {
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
    return {
      ...buildKpRow(name, t('study:kp.bodyTitle', { name }), point, locale, house),
      point: point.body,
    };
  });
}
