import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { GradientCard } from '@/components/ui/GradientCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import type { NotableEvent, ReadingKey } from '@/lib/domain/readings';
import { getNotableEventName } from '@/lib/features/horoscope/notable-event-labels';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

import { DailyMoon, MoonSequence } from './HeroMoons';
import { PeriodStepper } from './PeriodStepper';

interface Props {
  readingKey: ReadingKey;
  headline: string;
  notableEvents: NotableEvent[];
  signSelector: ReactNode;
}

function NotableEventBadge({ event }: { event: NotableEvent }): ReactElement {
  const locale = useLocale();
  return (
    <View className="max-w-full flex-row items-center gap-1.5 self-start rounded-sheet bg-onHeroAccent px-2.5">
      <Icon name="sparkles-outline" size={14} color="onAction" />
      <Text variant="caption" className="shrink pb-[2px] pt-[4px] font-strong text-onAction">
        {locale.t('horoscope:notable.badge', {
          name: getNotableEventName(event, locale),
          time: locale.formatDeviceTime(event.instant, 'time'),
        })}
      </Text>
    </View>
  );
}

export function ReadingHero({
  readingKey,
  headline,
  notableEvents,
  signSelector,
}: Props): ReactElement {
  const isLargeText = useIsLargeText();
  const isDay = readingKey.period === 'day';
  return (
    <GradientCard className="rounded-none border-0" contentClassName="gap-0 pb-0 pt-2.5">
      <View
        className={mergeClasses('gap-2', isLargeText ? 'items-start' : 'flex-row items-center')}
      >
        <View className={mergeClasses('gap-1.5', isLargeText ? 'w-full' : 'flex-1')}>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            {signSelector}
            {!isDay && <MoonSequence readingKey={readingKey} />}
          </View>
          <Text
            variant="title"
            className={mergeClasses('text-onHero', !isLargeText && 'text-display')}
          >
            {headline}
          </Text>
        </View>
        {isDay && <DailyMoon date={readingKey.date} />}
      </View>
      {isDay && (
        <View className="gap-1">
          {notableEvents.map((event) => (
            <NotableEventBadge key={event.instant.getTime()} event={event} />
          ))}
        </View>
      )}
      <PeriodStepper readingKey={readingKey} />
    </GradientCard>
  );
}
