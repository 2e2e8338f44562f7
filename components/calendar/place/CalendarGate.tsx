import { useState, type ReactElement } from 'react';

import { DeferredMount } from '@/components/ui/DeferredMount';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Skeleton } from '@/components/ui/Skeleton';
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

const SKELETON_HEIGHT = 280;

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

  const screenTitle = title ? <ScreenTitle title={title} /> : null;
  const loadingScreen = (
    <Screen>
      {screenTitle}
      <Skeleton height={SKELETON_HEIGHT} />
    </Screen>
  );
  return (
    <>
      {context ? (
        <DeferredMount fallback={loadingScreen}>
          <CalendarProvider value={context}>{children(openSheet)}</CalendarProvider>
        </DeferredMount>
      ) : (
        <Screen>
          {screenTitle}
          <QueryContent<unknown>
            query={placeValues ? contentQuery : zonesQuery}
            skeletonHeight={SKELETON_HEIGHT}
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
