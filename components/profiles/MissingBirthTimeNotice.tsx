import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openRoute } from '@/components/navigation/open-route';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

interface Props extends PropsWithChildren {
  profileId: string;
  message: string;
}

/** Says what is hidden for lack of a birth time, and links to the editor. `children` follow the link. */
export function MissingBirthTimeNotice({ profileId, message, children }: Props): ReactElement {
  const { t } = useTranslation('chart');
  return (
    <Notice icon="time-outline" message={message}>
      <View className="-mb-2 -mr-2 -mt-3 flex-row flex-wrap pl-5">
        <Button
          variant="plain"
          label={t('details.addBirthTime')}
          onPress={() => openRoute(`/profile/${profileId}`)}
          className="max-w-full"
        />
        {children}
      </View>
    </Notice>
  );
}
