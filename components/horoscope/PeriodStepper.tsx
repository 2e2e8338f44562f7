import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconAction } from '@/components/ui/IconAction';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import type { ReadingKey } from '@/lib/domain/readings';
import { getAdjacentDate } from '@/lib/domain/readings/period-span';
import { formatReadingDates } from '@/lib/features/horoscope/reading-labels';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { showReading } from './reading-navigation';

const STEP_ICONS = { previous: 'chevron-back-outline', next: 'chevron-forward-outline' } as const;

/** A reading's dates, with arrows to the adjacent periods, in a hero's colours. */
export function PeriodStepper({ readingKey }: { readingKey: ReadingKey }): ReactElement {
  const locale = useLocale();
  const { period } = readingKey;
  const dates = formatReadingDates(readingKey, locale);
  useAnnouncement(dates);

  function renderArrow(direction: keyof typeof STEP_ICONS): ReactElement {
    const date = getAdjacentDate(readingKey, direction);
    return (
      <IconAction
        icon={STEP_ICONS[direction]}
        color="onHeroAccent"
        label={locale.t(`horoscope:${direction}.${period}`)}
        disabled={date === null}
        onPress={() => date && showReading(period, date)}
      />
    );
  }

  return (
    <View className="-mr-3 flex-row items-center">
      <Text role="status" className="flex-1 pt-[2px] text-onHero">
        {dates}
      </Text>
      {renderArrow('previous')}
      {renderArrow('next')}
    </View>
  );
}
