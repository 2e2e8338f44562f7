import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openRoute } from '@/components/navigation/open-route';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

interface Props {
  profileId: string;
  message: string;
}

/** Says what is hidden for lack of a birth time, and links to the Profile Editor. */
export function MissingBirthTimeNotice({ profileId, message }: Props): ReactElement {
  const { t } = useTranslation('chart');
  return (
    <Notice icon="time-outline" message={message}>
      <Button
        variant="plain"
        label={t('details.addBirthTime')}
        onPress={() => openRoute(`/profile/${profileId}`)}
        className="-mb-2 -mt-3 max-w-full self-start pl-7"
      />
    </Notice>
  );
}
