import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import type { Place } from '@/lib/contract/places';
import { describeSearchOutcome } from '@/lib/features/pickers/place-text';
import { usePlaceSearch } from '@/lib/features/pickers/use-place-search';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { PlaceList } from './PlaceList';
import { PlaceSearchFailure } from './PlaceSearchFailure';

const ROW_HEIGHT = 58;

interface Props {
  query: string;
  onSelect: (place: Place) => void;
}

export function PlaceSuggestions({ query, onSelect }: Props): ReactElement {
  const { t } = useTranslation('pickers');
  const locale = useLocale();
  const { data: places, error, isPlaceholderData, refetch } = usePlaceSearch(query);
  const outcome = places && !isPlaceholderData ? describeSearchOutcome(places, locale) : undefined;
  useAnnouncement(outcome);

  if (error) {
    return (
      <PlaceSearchFailure
        query={query}
        error={error}
        onRetry={() => refetch()}
        onSelect={onSelect}
      />
    );
  }
  if (!places?.length) {
    return outcome ? <Notice message={outcome} /> : <Skeleton height={ROW_HEIGHT} />;
  }

  const status = outcome ?? t('search.searching');
  const matches = places.filter(({ isGuess }) => !isGuess);
  return (
    <View role="group" aria-label={t('search.results')} className="gap-2">
      <PlaceList title={status} icon="location-outline" places={matches} onSelect={onSelect} />
      <PlaceList
        title={matches.length > 0 ? t('search.guesses') : status}
        icon="help-circle-outline"
        places={places.filter(({ isGuess }) => isGuess)}
        onSelect={onSelect}
      />
      <Text variant="caption">{t('search.nearestTownHint')}</Text>
      <Text variant="caption">{t('search.credit')}</Text>
    </View>
  );
}
