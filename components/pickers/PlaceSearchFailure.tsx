import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Place } from '@/lib/contract/places';
import { describeSearchFailure } from '@/lib/features/pickers/search-failure';
import { useProfilePlaces } from '@/lib/features/pickers/use-profile-places';
import { BackendError } from '@/lib/platform/services/backend';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { PlaceList } from './PlaceList';

interface Props {
  query: string;
  error: Error;
  onRetry: () => void;
  onSelect: (place: Place) => void;
}

/** Says why the search failed, and offers the places that are stored on the device. */
export function PlaceSearchFailure({ query, error, onRetry, onSelect }: Props): ReactElement {
  const { t } = useTranslation(['pickers', 'common']);
  const locale = useLocale();
  const places = useProfilePlaces(query);
  const message = describeSearchFailure(error, locale);
  return (
    <>
      {error instanceof BackendError && error.kind === 'unconfigured' ? (
        <Notice message={message} />
      ) : (
        <Notice tone="warning" icon="cloud-offline-outline" message={message}>
          <Text variant="muted" className="-mt-3 pl-7">
            {t('search.manualHint')}
          </Text>
          <Button variant="secondary" label={t('common:actions.retry')} onPress={onRetry} />
        </Notice>
      )}
      <PlaceList
        title={t('search.profilePlaces')}
        icon="person-outline"
        places={places}
        onSelect={onSelect}
      />
    </>
  );
}
