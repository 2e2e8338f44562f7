import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Band } from '@/components/timeline/BandTrack';
import { LabeledTrack } from '@/components/timeline/LabeledTrack';
import { TimelineAxis } from '@/components/timeline/TimelineAxis';
import { TimelineCursor } from '@/components/timeline/TimelineCursor';
import { TimelineTicks } from '@/components/timeline/TimelineTicks';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Limb } from '@/lib/domain/astrology';
import { getDaylightEnd, LIMBS, listLimbPeriods } from '@/lib/domain/astrology';
import { containsInstant, findSpanIndex } from '@/lib/domain/time/time-span';
import { getLimbName } from '@/lib/features/panchanga/limb-names';
import type { PlaceAlmanac } from '@/lib/features/panchanga/place-almanac';
import { useLocale } from '@/lib/platform/settings/use-locale';

/** Highlights the limbs that run now, or on another day the ones at sunrise. */
export function DayStrip({ almanac, now }: { almanac: PlaceAlmanac; now: Date }): ReactElement {
  const { t } = useTranslation('panchanga');
  const locale = useLocale();
  const { start, end, sunset, rahuKaal, formatTime, formatClockTime } = almanac;
  const range = { from: start, to: end };
  const isRunning = containsInstant(range, now);

  const daylightEnd = getDaylightEnd(almanac);
  const sunBands: Band[] = [
    { from: start, to: daylightEnd, tone: 'daylight' },
    { from: daylightEnd, to: end, tone: 'quiet', label: t('strip.night') },
  ];
  if (rahuKaal) {
    const label = t('strip.rahuKaalMark');
    sunBands.push({ from: rahuKaal.start, to: rahuKaal.end, tone: 'marked', label });
  }

  function renderLimbTrack(limb: Limb): ReactElement {
    const periods = listLimbPeriods(almanac, limb);
    const selected = periods[findSpanIndex(periods, isRunning ? now : start)];
    const ticks = periods
      .filter(({ to }) => to < end)
      .map(({ to }) => ({ instant: to, label: formatClockTime(to) }));
    return (
      <View key={limb}>
        <LabeledTrack
          title={t(`limbs.${limb}`)}
          value={getLimbName(limb, selected.index, locale)}
          range={range}
          bands={periods.map((period) => ({
            ...period,
            label: getLimbName(limb, period.index, locale),
            tone: period === selected ? 'selected' : 'quiet',
          }))}
        />
        <TimelineTicks range={range} ticks={ticks} />
      </View>
    );
  }

  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="eyebrow" role="heading" aria-level={2}>
          {t('strip.title')}
        </Text>
        {isRunning && <Badge tone="action" label={t('strip.now', { time: formatTime(now) })} />}
      </View>
      <View>
        <View className="gap-1.5 pb-1.5">
          {isRunning && <TimelineCursor range={range} instant={now} />}
          <View>
            <LabeledTrack
              title={t(rahuKaal ? 'strip.daylightAndRahuKaal' : 'strip.daylight')}
              range={range}
              bands={sunBands}
            />
            <TimelineTicks
              range={range}
              ticks={sunset ? [{ instant: sunset, label: formatClockTime(sunset) }] : []}
            />
          </View>
          {LIMBS.map(renderLimbTrack)}
        </View>
        <TimelineAxis start={formatTime(start)} end={formatTime(end)} />
      </View>
      <Text variant="caption" className="border-t border-border pt-2">
        {almanac.clockDescription}
      </Text>
    </Card>
  );
}
