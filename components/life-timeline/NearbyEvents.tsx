import { useState, type ReactElement } from 'react';

import { LifeEventSheet } from '@/components/journal/LifeEventSheet';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { LifeEvent } from '@/lib/contract/records';
import { clampToSupportedDate } from '@/lib/domain/time/supported-dates';
import { selectNearbyEvents } from '@/lib/features/life-timeline/nearby-events';
import { useLocale } from '@/lib/platform/settings/use-locale';

interface Props {
  profileId: string;
  events: LifeEvent[];
  date: string;
}

/** The life events around `date`, each of which opens its editor, and a button that adds one. */
export function NearbyEvents({ profileId, events, date }: Props): ReactElement {
  const { t, formatCalendarDate } = useLocale();
  const [editor, setEditor] = useState<{ event?: LifeEvent } | null>(null);
  const nearbyEvents = selectNearbyEvents(events, date);
  return (
    <>
      {nearbyEvents.length > 0 && (
        <RowGroup title={t('forYou:timeline.nearbyEvents')}>
          {nearbyEvents.map((event) => (
            <ListRow
              key={event.id}
              icon="flag-outline"
              label={event.title}
              description={formatCalendarDate(event.date, 'medium')}
              onPress={() => setEditor({ event })}
            />
          ))}
        </RowGroup>
      )}
      <Button
        variant="secondary"
        icon="add-outline"
        label={t('journal:addEvent')}
        onPress={() => setEditor({})}
      />
      {editor && (
        <LifeEventSheet
          profileId={profileId}
          event={editor.event}
          initialDate={clampToSupportedDate(date)}
          onClose={() => setEditor(null)}
        />
      )}
    </>
  );
}
