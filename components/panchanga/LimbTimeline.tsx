import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TimeRow } from '@/components/calendar/TimeRow';
import { GlossaryTerm } from '@/components/glossary/GlossaryTerm';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { LIMBS, listLimbPeriods, type Limb } from '@/lib/domain/astrology';
import { containsInstant, findSpanIndex } from '@/lib/domain/time/time-span';
import { getLimbName, LIMB_TERMS } from '@/lib/features/panchanga/limb-names';
import type { PlaceAlmanac } from '@/lib/features/panchanga/place-almanac';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { DayTrack } from './DayTrack';

/** Each limb from sunrise to sunrise. Highlights the one that runs now, or else the first. */
export function LimbTimeline({ almanac, now }: { almanac: PlaceAlmanac; now: Date }): ReactElement {
  const { t } = useTranslation('panchanga');
  const locale = useLocale();
  const { formatTime } = almanac;
  const range = { from: almanac.start, to: almanac.end };
  const isRunning = containsInstant(range, now);

  function renderLimb(limb: Limb): ReactElement {
    const periods = listLimbPeriods(almanac, limb);
    const selected = periods[isRunning ? findSpanIndex(periods, now) : 0];
    const bands = periods.map(
      (period) => ({ ...period, tone: period === selected ? 'selected' : 'quiet' }) as const,
    );
    return (
      <View key={limb}>
        <View className="-mb-1 flex-row items-center">
          <View className="min-w-[92px] items-start pr-2">
            <GlossaryTerm term={LIMB_TERMS[limb]} label={t(`limbs.${limb}`)} variant="muted" />
          </View>
          <View className="flex-1">
            <DayTrack range={range} bands={bands} now={now} />
          </View>
        </View>
        <View role="list" className="gap-1">
          {bands.map(({ index, to, tone }) => (
            <TimeRow
              key={index}
              tone={tone}
              label={getLimbName(limb, index, locale)}
              time={t(isRunning && to <= now ? 'ended' : 'until', { time: formatTime(to) })}
              isRunning={isRunning && tone === 'selected'}
            />
          ))}
        </View>
      </View>
    );
  }

  return (
    <Card className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="eyebrow" role="heading" aria-level={2}>
          {t('strip.title')}
        </Text>
        {isRunning && <Badge tone="action" label={t('strip.now', { time: formatTime(now) })} />}
      </View>
      {LIMBS.map(renderLimb)}
      <Text variant="caption" className="mt-2 border-t border-border pt-2">
        {almanac.clockDescription}
      </Text>
    </Card>
  );
}
