import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArticleLink } from '@/components/glossary/ArticleLink';
import { openRoute } from '@/components/navigation/open-route';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

import { ActiveProfileButton } from './ActiveProfileButton';
import { updateSignSettings } from './reading-navigation';
import type { SignProps } from './SignSheet';

/** The way to the user's own sign, and why it may not be the Western one. */
export function SignFootnote({ followedChart, hasProfile }: SignProps): ReactElement {
  const { t } = useTranslation('horoscope');
  return (
    <View className="-mb-2">
      <Text variant="caption">{t('sidereal.note')}</Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <ArticleLink article="sidereal-and-western" label={t('sidereal.link')} />
        {hasProfile ? (
          <ActiveProfileButton
            isFollowingProfile={followedChart !== null}
            onPress={() => updateSignSettings({ horoscopeSign: null })}
          />
        ) : (
          <Button
            variant="plain"
            icon="person-add-outline"
            label={t('addProfile')}
            className="max-w-full px-0"
            onPress={() => openRoute('/profile/new')}
          />
        )}
      </View>
    </View>
  );
}
