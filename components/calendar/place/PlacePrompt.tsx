import { useCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { suggestPlace } from '@/lib/features/calendar/suggest-place';
import type { StoredPlace } from '@/lib/features/pickers/place-input';
import type { Zones } from '@/lib/features/pickers/use-zones';
import { useLocale } from '@/lib/platform/settings/use-locale';

interface Props {
  zones: Zones;
  onSelect: (place: StoredPlace) => void;
  onOpenSheet: () => void;
}

export function PlacePrompt({ zones, onSelect, onOpenSheet }: Props): ReactElement {
  const { t } = useTranslation(['calendar', 'panchanga']);
  const [{ timeZone }] = useCalendars();
  const suggestion = suggestPlace(timeZone, zones, useLocale());
  const chooseAction = { label: t('panchanga:place.choose'), onPress: onOpenSheet };
  const confirmAction = suggestion && {
    label: t('place.useSuggestion', { place: suggestion.placeLabel }),
    onPress: () => onSelect(suggestion),
  };
  return (
    <>
      <EmptyState
        icon="location-outline"
        title={t('place.emptyTitle')}
        message={t(suggestion ? 'place.suggestion' : 'place.emptyMessage')}
        action={confirmAction ?? chooseAction}
      />
      {suggestion && <Button variant="secondary" icon="search-outline" {...chooseAction} />}
    </>
  );
}
