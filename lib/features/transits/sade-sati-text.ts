import { differenceInYears } from 'date-fns/differenceInYears';

import type { SadeSatiCycle } from '@/lib/domain/astrology/sade-sati';
import { containsInstant, type TimeSpan } from '@/lib/domain/time/time-span';
import { formatDeviceTime } from '@/lib/platform/i18n/format-date';
import { i18n } from '@/lib/platform/i18n/i18n';

/** Where `instant` falls among the `cycles` of `lifetime`. */
export function describeSadeSatiStatus(
  cycles: readonly SadeSatiCycle[],
  lifetime: TimeSpan,
  instant: Date,
): { title: string; detail: string } {
  const t = i18n.getFixedT(null, 'transits');
  if (!containsInstant(lifetime, instant)) {
    return { title: t('sadeSati.status.outside'), detail: t('sadeSati.status.outsideDetail') };
  }

  const cycle = cycles.find(({ to }) => instant < to);
  const stay = cycle?.stays.find(({ to }) => instant < to);
  if (!cycle || !stay) {
    return { title: t('sadeSati.status.inactive'), detail: t('sadeSati.status.noneLeft') };
  }
  if (containsInstant(stay, instant)) {
    return {
      title: t(`sadeSati.phases.${stay.phase}.status`),
      detail: t('sadeSati.status.ends', { date: formatDeviceTime(cycle.to, 'long') }),
    };
  }
  const date = formatDeviceTime(stay.from, 'long');
  return containsInstant(cycle, instant)
    ? { title: t('sadeSati.status.paused'), detail: t('sadeSati.status.resumes', { date }) }
    : { title: t('sadeSati.status.inactive'), detail: t('sadeSati.status.begins', { date }) };
}

export function describeCycleAges(cycle: TimeSpan, lifetime: TimeSpan): string {
  if (cycle.from < lifetime.from) return i18n.t('transits:sadeSati.agesFromBirth');
  const startAge = differenceInYears(cycle.from, lifetime.from);
  const endAge = differenceInYears(cycle.to, lifetime.from);
  return i18n.t('transits:sadeSati.ages', { startAge, endAge });
}
