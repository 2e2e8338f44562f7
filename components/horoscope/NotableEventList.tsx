import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconGlyph } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowContent } from '@/components/ui/RowContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import type { NotableEvent, ReadingKey } from '@/lib/domain/readings';
import { getDeviceDate } from '@/lib/domain/time/calendar-date';
import {
  describeNotableEvent,
  getNotableEventName,
  getNotableEventNote,
} from '@/lib/features/horoscope/notable-event-labels';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { showReading } from './reading-navigation';

interface Props {
  readingKey: ReadingKey;
  events: NotableEvent[];
}

function getEventIcon({ kind }: NotableEvent): IconGlyph {
  if (kind === 'syzygy') return 'moon-outline';
  return kind === 'eclipse' ? 'contrast-outline' : 'planet-outline';
}

/** A day explains each of its events. A week or a month links each to its day. */
export function NotableEventList({ readingKey, events }: Props): ReactElement | null {
  const locale = useLocale();
  const { sign, period } = readingKey;
  if (events.length === 0) return null;

  function renderEvent(event: NotableEvent): ReactElement {
    const key = event.instant.getTime();
    const row = {
      icon: getEventIcon(event),
      label: getNotableEventName(event, locale),
      description: describeNotableEvent(event, sign, locale),
    };
    if (period !== 'day') {
      const date = getDeviceDate(event.instant);
      return <ListRow key={key} {...row} onPress={() => showReading('day', date)} />;
    }
    return (
      <View key={key} className="gap-2 px-4 py-3">
        <View className="flex-row items-center gap-3">
          <RowContent {...row} />
        </View>
        <Text>{getNotableEventNote(event, locale)}</Text>
      </View>
    );
  }

  const title = locale.t(`horoscope:notable.${period === 'day' ? 'dayTitle' : 'title'}`);
  return <RowGroup title={title}>{events.map(renderEvent)}</RowGroup>;
}
