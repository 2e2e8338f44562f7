import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SourceBadge } from '@/components/saved/SourceBadge';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Observance } from '@/lib/domain/calendar/observances/find-observances';
import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import { createObservanceEvent } from '@/lib/features/calendar/export/calendar-events';
import { describeLunarDate } from '@/lib/features/calendar/lunar-date-text';
import {
  describeObservanceHour,
  getObservanceEntry,
} from '@/lib/features/calendar/observance-text';

import { DayActions } from '../DayActions';
import { DayHero } from '../DayHero';
import { DayExplanation } from './DayExplanation';

interface Props {
  observance: Observance;
  onClose: () => void;
}

export function ObservanceSheet({ observance, onClose }: Props): ReactElement {
  const context = useCalendarContext();
  const { content, locale, reckoning } = context;
  const { basis, date, decision } = observance;
  const event = createObservanceEvent(observance, context);
  const isOnTithi = basis.kind === 'tithi' && decision.reason !== 'fridayBeforePurnima';
  return (
    <Sheet
      title={event.title}
      onClose={onClose}
      footer={<DayActions date={date} event={event} onClose={onClose} />}
    >
      <DayHero
        eyebrow={isOnTithi ? describeLunarDate(basis, reckoning, locale) : undefined}
        headline={locale.formatCalendarDate(date, 'full')}
        description={describeObservanceHour(observance, context)}
      />
      <View className="items-start gap-2">
        <SourceBadge source="editorial" />
        <Text>{getObservanceEntry(observance, content).note}</Text>
      </View>
      <DayExplanation basis={basis} decision={decision} />
    </Sheet>
  );
}
