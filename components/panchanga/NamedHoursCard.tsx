import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TimeRow } from '@/components/calendar/TimeRow';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { listNamedHours } from '@/lib/domain/calendar/day-hours';
import type { SunriseDay } from '@/lib/domain/calendar/place-calendar';
import { containsInstant } from '@/lib/domain/time/time-span';
import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import { formatPlaceSpan } from '@/lib/features/calendar/place-time';

export function NamedHoursCard({ day, now }: { day: SunriseDay; now: Date }): ReactElement {
  const { t } = useTranslation('panchanga');
  const context = useCalendarContext();
  const hours = listNamedHours(day, context.calendar);

  function renderGroup(isFavorable: boolean): ReactElement {
    return (
      <View className="gap-1.5">
        <Text variant="eyebrow" role="heading" aria-level={2}>
          {t(isFavorable ? 'hours.favorable' : 'hours.unfavorable')}
        </Text>
        <View role="list" className="gap-1">
          {hours
            .filter((hour) => hour.isFavorable === isFavorable)
            .map((hour) => (
              <TimeRow
                key={hour.id}
                label={t(`hours.names.${hour.id}`)}
                time={formatPlaceSpan(hour, day.date, context)}
                isRunning={containsInstant(hour, now)}
              />
            ))}
        </View>
      </View>
    );
  }

  return (
    <Card>
      {renderGroup(true)}
      <View className="h-px bg-border" />
      {renderGroup(false)}
    </Card>
  );
}
