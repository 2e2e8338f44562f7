import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MoonDisc } from '@/components/glyphs/MoonDisc';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { computeElongation } from '@/lib/domain/calendar/syzygies';
import type { ReadingKey } from '@/lib/domain/readings';
import { computeDailyMoon } from '@/lib/domain/readings/lunar-phase';
import { getPeriodSpan } from '@/lib/domain/readings/period-span';
import { DEVICE_CLOCK } from '@/lib/domain/time/local-clock';

/** The middle of each fifth of a period. */
const SEQUENCE_FRACTIONS = [0.1, 0.3, 0.5, 0.7, 0.9];

export function DailyMoon({ date }: { date: string }): ReactElement {
  const { t } = useTranslation('horoscope');
  const isLargeText = useIsLargeText();
  const { elongation, shape } = computeDailyMoon(date, DEVICE_CLOCK);
  return (
    <View className={isLargeText ? 'flex-row items-center gap-3' : 'w-[72px] items-center'}>
      <MoonDisc elongation={elongation} size={68} />
      <Text variant="caption" className="shrink text-center text-onHero">
        {t(`moonShapes.${shape}`)}
      </Text>
    </View>
  );
}

/** The Moon's phases from the start of a week or month to its end. Decorative. */
export function MoonSequence({ readingKey }: { readingKey: ReadingKey }): ReactElement {
  const { from, to } = getPeriodSpan(readingKey.period, readingKey.date, DEVICE_CLOCK);
  return (
    <View className="hidden flex-row gap-0.5 min-[360px]:flex">
      {SEQUENCE_FRACTIONS.map((fraction) => {
        const instant = new Date(from.getTime() + fraction * (to.getTime() - from.getTime()));
        return <MoonDisc key={fraction} elongation={computeElongation(instant)} size={22} />;
      })}
    </View>
  );
}
