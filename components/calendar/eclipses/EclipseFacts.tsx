import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { LocalEclipse } from '@/lib/domain/calendar/local-eclipses';
import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import { formatPlaceSpan, formatPlaceTime } from '@/lib/features/calendar/place-time';

import { TimeRow } from '../TimeRow';
import { EclipseFigure } from './EclipseFigure';

export function EclipseFacts({ eclipse }: { eclipse: LocalEclipse }): ReactElement {
  const context = useCalendarContext();
  const { t, formatCalendarDate } = context.locale;
  const { kind, date, visible, phases, localPeak } = eclipse;
  // Transits and Horoscope give the global peak, which for a solar eclipse is a different time.
  const hasLocalPeak = kind === 'solar' && phases.length > 0;
  const visibleTime = visible && formatPlaceSpan(visible, date, context);
  const otherPhases = phases
    .map((phase) => ({ type: phase.type, time: formatPlaceSpan(phase, date, context) }))
    .filter(({ time }) => time !== visibleTime);
  return (
    <>
      <View className="flex-row items-center gap-3">
        <EclipseFigure eclipse={eclipse} />
        <Text variant="subheading" className="flex-1">
          {formatCalendarDate(date, 'full')}
        </Text>
      </View>
      <Text>
        {visible
          ? t(`calendar:eclipses.seenAs.${visible.type}`, { time: visibleTime })
          : t(`calendar:eclipses.unseen.${kind}`)}
      </Text>
      <View role="list" className="gap-1.5 border-t border-border pt-3">
        {otherPhases.map((phase) => (
          <TimeRow
            key={phase.type}
            label={t(`calendar:eclipses.phases.${phase.type}`)}
            time={phase.time}
          />
        ))}
        <TimeRow
          label={t(hasLocalPeak ? 'calendar:eclipses.localPeak' : 'calendar:eclipses.peak')}
          time={formatPlaceTime(localPeak, date, context)}
        />
      </View>
      {visible && kind === 'solar' && (
        <Text className="text-danger">{t('calendar:eclipses.safety')}</Text>
      )}
    </>
  );
}
