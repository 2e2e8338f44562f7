import {
  getPointPosition,
  listDashaPeriods,
  resolveDashas,
  VIMSHOTTARI,
} from '@/lib/domain/astrology';
import { castHypothesis, type SettingCause } from '@/lib/domain/printout/explain-printout';
import { PRINTED_POINTS } from '@/lib/domain/printout/printout';
import { describeDashaBalance } from '@/lib/features/chart/dasha-text';
import { formatBirthTime } from '@/lib/features/profiles/birth-time';
import { formatDegree } from '@/lib/platform/i18n/format-degree';
import { describeUtcOffset } from '@/lib/platform/i18n/format-place';
import type { Locale } from '@/lib/platform/i18n/locale';

import type { Explanation } from './diagnose-printout';

interface CauseText {
  /** For example "Raman ayanamsa". */
  name: string;
  description: string;
}

export interface ChangeRow {
  label: string;
  before: string;
  after: string;
}

function describeSetting(cause: SettingCause, { options }: Explanation, { t }: Locale): string {
  return {
    ayanamsa: t(`chart:ayanamsas.${options.ayanamsa}`),
    node: t(`chart:nodes.${options.node}`),
    dashaYear: t(`chart:dashaYears.${options.dashaYear}`),
  }[cause];
}

function describeClock({ variant }: Explanation, locale: Locale): string {
  return locale.t('printout:clock', {
    time: formatBirthTime(variant.profile),
    offset: describeUtcOffset(variant.clock.offset, locale),
  });
}

export function describeCauses(
  explanation: Explanation,
  current: Explanation,
  locale: Locale,
): CauseText[] {
  const { t } = locale;
  const { cause: clockCause } = explanation.variant;
  const settingTexts = explanation.settingCauses.map((cause) => {
    const isSolarYear = cause === 'dashaYear' && explanation.options.dashaYear === 'julian';
    const printed = isSolarYear
      ? t('printout:solarYears')
      : describeSetting(cause, explanation, locale);
    const own = describeSetting(cause, current, locale);
    return {
      name: t(`printout:settingCauses.${cause}.name`, { printed }),
      description: t(`printout:settingCauses.${cause}.description`, { own }),
    };
  });
  if (!clockCause) return settingTexts;
  const [printed, own] = [explanation, current].map((side) => describeClock(side, locale));
  return [
    {
      name: t(`printout:clockCauses.${clockCause}`),
      description: t('printout:clockDescription', { printed, own }),
    },
    ...settingTexts,
  ];
}

/** By label: the inputs that `explanation` changes, then the results, for either side of the change. */
function listValues(
  side: Explanation,
  explanation: Explanation,
  locale: Locale,
): Record<string, string> {
  const { t, names } = locale;
  const chartWindow = castHypothesis(side);
  const values: Record<string, string> = {};
  if (explanation.variant.cause)
    values[t('chart:calculation.labels.time')] = describeClock(side, locale);
  for (const cause of explanation.settingCauses) {
    values[t(`chart:calculation.labels.${cause}`)] = describeSetting(cause, side, locale);
  }
  for (const point of PRINTED_POINTS) {
    const { sign, degree } = getPointPosition(chartWindow.chart, point);
    values[names.getBodyName(point)] = t('chart:details.degreeInSign', {
      degree: formatDegree(degree),
      sign: names.getSignName(sign),
    });
  }
  const dashas = resolveDashas(chartWindow, VIMSHOTTARI);
  if (dashas) {
    const [{ end }] = listDashaPeriods(dashas);
    values[t('printout:fields.dasha.label')] = t('printout:balanceUntil', {
      balance: describeDashaBalance(dashas, locale),
      date: locale.formatTimeAtOffset(end.nominal, side.variant.clock.offset.seconds, 'medium'),
    });
  }
  return values;
}

export function listChangeRows(
  explanation: Explanation,
  current: Explanation,
  locale: Locale,
): ChangeRow[] {
  const [before, after] = [current, explanation].map((side) =>
    listValues(side, explanation, locale),
  );
  return Object.keys(before).map((label) => ({
    label,
    before: before[label],
    after: after[label],
  }));
}
