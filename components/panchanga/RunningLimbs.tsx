import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { LIMBS, listLimbPeriods, type Almanac } from '@/lib/domain/astrology';
import { findSpanIndex } from '@/lib/domain/time/time-span';
import { getLimbName } from '@/lib/features/panchanga/limb-names';
import { useLocale } from '@/lib/platform/settings/use-locale';

interface Props {
  now: Date;
  /** The almanac that contains `now`, which before sunrise is the previous date's. */
  runningAlmanac: Almanac;
  formatTime: (instant: Date) => string;
}

/** The tithi, nakshatra, yoga and karana at `now`, in a hero's colours. */
export function RunningLimbs({ now, runningAlmanac, formatTime }: Props): ReactElement {
  const locale = useLocale();
  const isLargeText = useIsLargeText();
  return (
    <View role="list" className="flex-row flex-wrap gap-y-2">
      {LIMBS.map((limb) => {
        const periods = listLimbPeriods(runningAlmanac, limb);
        const { index, to } = periods[findSpanIndex(periods, now)];
        return (
          <View
            key={limb}
            accessible
            role="listitem"
            className={isLargeText ? 'w-full' : 'w-1/2 pr-2'}
          >
            <Text variant="caption" className="text-onHeroAccent">
              {locale.t(`panchanga:runningLimbs.${limb}`)}
            </Text>
            <Text variant="label" className="text-onHero">
              {getLimbName(limb, index, locale)}
            </Text>
            <Text variant="caption" className="text-onHero">
              {locale.t('panchanga:until', { time: formatTime(to) })}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
