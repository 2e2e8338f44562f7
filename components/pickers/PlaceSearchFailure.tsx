import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Place } from '@/lib/contract/places';
import { useProfilePlaces } from '@/lib/features/pickers/use-profile-places';
import { describeConnectionFailure } from '@/lib/platform/api-client/describe-failure';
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
  const kind = error instanceof BackendError ? error.kind : 'unreachable';
  return (
    <>
      {kind === 'unconfigured' ? (
        <Notice message={t('search.notConfigured')} />
      ) : (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message={
            kind === 'refused' ? t('search.refused') : describeConnectionFailure(error, locale)
          }
        >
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
