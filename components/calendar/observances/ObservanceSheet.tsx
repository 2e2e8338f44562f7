import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SourceBadge } from '@/components/saved/SourceBadge';
import { Button } from '@/components/ui/Button';
import { GradientCard } from '@/components/ui/GradientCard';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Observance } from '@/lib/domain/calendar/observances/find-observances';
import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import { describeLunarDate } from '@/lib/features/calendar/lunar-date-text';
import {
  describeObservanceHour,
  getObservanceEntry,
  getObservanceName,
} from '@/lib/features/calendar/observance-text';

import { openDay } from '../open-day';
import { DayExplanation } from './DayExplanation';

interface Props {
  observance: Observance;
  onClose: () => void;
}

export function ObservanceSheet({ observance, onClose }: Props): ReactElement {
  const context = useCalendarContext();
  const { content, locale, reckoning } = context;
  const { basis, date, decision } = observance;
  const isDayOpen = usePathname() === '/panchanga';

  function showDay(): void {
    onClose();
    openDay(date);
  }

  return (
    <Sheet
      title={getObservanceName(observance, context)}
      onClose={onClose}
      footer={
        !isDayOpen && (
          <Button
            variant="secondary"
            icon="today-outline"
            label={locale.t('calendar:why.openDay')}
            onPress={showDay}
          />
        )
      }
    >
      <GradientCard contentClassName="gap-0 py-3">
        {basis.kind === 'tithi' && decision.reason !== 'fridayBeforePurnima' && (
          <Text variant="caption" className="text-onHeroAccent">
            {describeLunarDate(basis, reckoning, locale)}
          </Text>
        )}
        <Text variant="subheading" className="text-onHero">
          {locale.formatCalendarDate(date, 'full')}
        </Text>
        <Text className="text-onHero">{describeObservanceHour(observance, context)}</Text>
      </GradientCard>
      <View className="items-start gap-2">
        <SourceBadge source="editorial" />
        <Text>{getObservanceEntry(observance, content).note}</Text>
      </View>
      <DayExplanation basis={basis} decision={decision} />
    </Sheet>
  );
}
