import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import type { Place } from '@/lib/contract/places';
import { usePlaceSearch } from '@/lib/features/pickers/use-place-search';
import { formatCoordinates } from '@/lib/platform/i18n/format-place';
import { BackendError } from '@/lib/platform/services/backend';
import { useLocale } from '@/lib/platform/settings/use-locale';

const ROW_HEIGHT = 58;

interface Props {
  query: string;
  onSelect: (place: Place) => void;
}

export function PlaceSuggestions({ query, onSelect }: Props): ReactElement {
  const { t } = useTranslation(['pickers', 'common']);
  const locale = useLocale();
  const { data: places, error, isPlaceholderData, refetch } = usePlaceSearch(query);
  const status =
    places && !isPlaceholderData ? t('search.resultCount', { count: places.length }) : undefined;
  useAnnouncement(status);

  if (error) {
    const kind = error instanceof BackendError ? error.kind : 'unreachable';
    if (kind === 'unconfigured') return <Notice message={t('search.notConfigured')} />;
    return (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        message={kind === 'refused' ? t('search.refused') : t('common:needsConnection')}
      >
        <Text variant="muted" className="-mt-3 pl-7">
          {t('search.manualHint')}
        </Text>
        <Button variant="secondary" label={t('common:actions.retry')} onPress={() => refetch()} />
      </Notice>
    );
  }
  if (!places?.length) {
    return status ? <Notice message={t('search.noMatch')} /> : <Skeleton height={ROW_HEIGHT} />;
  }

  return (
    <View role="group" aria-label={t('search.results')} className="gap-1.5">
      <Text variant="caption" aria-live="polite">
        {status ?? t('search.searching')}
      </Text>
      <RowGroup>
        {places.map((place) => (
          <ListRow
            key={`${place.label} ${place.latitude} ${place.longitude}`}
            icon="location-outline"
            label={place.label}
            description={`${formatCoordinates(place.latitude, place.longitude, locale)} · ${place.timeZoneId}`}
            onPress={() => onSelect(place)}
          />
        ))}
      </RowGroup>
      <Text variant="caption">{t('search.credit')}</Text>
    </View>
  );
}
