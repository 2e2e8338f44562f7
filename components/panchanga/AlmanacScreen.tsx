import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { saveAlmanacPlace } from '@/lib/features/panchanga/save-place';
import type { StoredPlace } from '@/lib/features/pickers/place-input';
import { useZones } from '@/lib/features/pickers/use-zones';
import { useSettings } from '@/lib/platform/settings/settings-store';

import { AlmanacPlaceSheet } from './AlmanacPlaceSheet';
import { BirthplaceButton } from './BirthplaceButton';
import { PlaceAlmanacScreen } from './PlaceAlmanacScreen';

export function AlmanacScreen(): ReactElement {
  const { t } = useTranslation('panchanga');
  const zonesQuery = useZones();
  const place = useSettings((settings) => settings.panchangaPlace);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const zones = zonesQuery.data;

  function openSheet(): void {
    setIsSheetOpen(true);
  }

  function selectPlace(selectedPlace: StoredPlace): void {
    setIsSheetOpen(false);
    void saveAlmanacPlace(selectedPlace);
  }

  return (
    <>
      {place && zones?.findZoneId(place.timeZoneId) ? (
        <PlaceAlmanacScreen place={place} zones={zones} onChangePlace={openSheet} />
      ) : (
        <Screen>
          <ScreenTitle title={t('title')} />
          <QueryContent query={zonesQuery} skeletonHeight={280}>
            {(loadedZones) => (
              <>
                <EmptyState
                  icon="location-outline"
                  title={t('place.emptyTitle')}
                  message={t('place.emptyMessage')}
                  action={{ label: t('place.choose'), onPress: openSheet }}
                />
                <BirthplaceButton zones={loadedZones} onSelect={selectPlace} />
              </>
            )}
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
