import { useState, type ReactElement } from 'react';

import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { PlaceCalendar } from '@/lib/domain/calendar/place-calendar';
import { CalendarProvider } from '@/lib/features/calendar/calendar-context';
import { saveAlmanacPlace } from '@/lib/features/panchanga/save-place';
import type { StoredPlace } from '@/lib/features/pickers/place-input';
import { useZones, type Zones } from '@/lib/features/pickers/use-zones';
import { useContent } from '@/lib/platform/query/use-content';
import { useSettings } from '@/lib/platform/settings/settings-store';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { AlmanacPlaceSheet } from './AlmanacPlaceSheet';
import { PlacePrompt } from './PlacePrompt';

interface Props {
  /** Shown until `children` render. Omit it inside a frame that has a title. */
  title?: string;
  children: (openPlaceSheet: () => void) => ReactElement;
}

function createPlaceValues(
  place: StoredPlace | null,
  zones: Zones | undefined,
): { place: StoredPlace; zones: Zones; calendar: PlaceCalendar } | null {
  if (!place || !zones?.findZoneId(place.timeZoneId)) return null;
  const { latitude, longitude, timeZoneId: zone } = place;
  return { place, zones, calendar: new PlaceCalendar({ latitude, longitude, zone }, zones) };
}

/** Asks for a place if there is none, then renders a screen that can call `useCalendarContext`. */
export function CalendarGate({ title, children }: Props): ReactElement {
  const locale = useLocale();
  const zonesQuery = useZones();
  const contentQuery = useContent('calendar');
  const place = useSettings((settings) => settings.panchangaPlace);
  const reckoning = useSettings((settings) => settings.monthReckoning);
  const tradition = useSettings((settings) => settings.fastingTradition);
  const visibleGroups = useSettings((settings) => settings.observanceGroups);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const zones = zonesQuery.data;
  const content = contentQuery.data;

  const placeValues = createPlaceValues(place, zones);
  const context = placeValues &&
    content && { ...placeValues, content, locale, reckoning, tradition, visibleGroups };

  function openSheet(): void {
    setIsSheetOpen(true);
  }

  function selectPlace(selectedPlace: StoredPlace): void {
    setIsSheetOpen(false);
    void saveAlmanacPlace(selectedPlace);
  }

  return (
    <>
      {context ? (
        <CalendarProvider value={context}>{children(openSheet)}</CalendarProvider>
      ) : (
        <Screen>
          {title ? <ScreenTitle title={title} /> : null}
          <QueryContent<unknown>
            query={placeValues ? contentQuery : zonesQuery}
            skeletonHeight={280}
          >
            {() =>
              zones && <PlacePrompt zones={zones} onSelect={selectPlace} onOpenSheet={openSheet} />
            }
          </QueryContent>
        </Screen>
      )}
      {zones && (
        <AlmanacPlaceSheet
          isOpen={isSheetOpen}
          savedPlace={place}
          zones={zones}
          onSelect={selectPlace}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
