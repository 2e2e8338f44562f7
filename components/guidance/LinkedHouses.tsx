import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HouseFactLines } from '@/components/chart/facts/HouseFactLines';
import { GlossaryTerm } from '@/components/glossary/GlossaryTerm';
import { openRoute } from '@/components/navigation/open-route';
import { Button } from '@/components/ui/Button';
import { Disclosure } from '@/components/ui/Disclosure';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { Text } from '@/components/ui/Text';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useActiveChart } from '@/lib/features/chart/use-profile-chart';
import { getHouseId } from '@/lib/features/glossary/term-ids';
import type { LinkedHouse } from '@/lib/features/guidance/guidance-content';
import { useLocale } from '@/lib/platform/settings/use-locale';

function ProfileNote({ profileChart }: { profileChart: ProfileChart | null }): ReactElement {
  const { t } = useTranslation(['guidance', 'common']);
  if (!profileChart) {
    return (
      <Notice message={t('houses.noProfile')}>
        <Button
          variant="secondary"
          label={t('common:firstProfile.action')}
          onPress={() => openRoute('/profile/new')}
        />
      </Notice>
    );
  }
  const { name } = profileChart.profile;
  if (!profileChart.chartWindow.hasBirthTime) {
    return <Notice message={t('houses.needsBirthTime', { name })} />;
  }
  return <Text variant="muted">{t('houses.profile', { name })}</Text>;
}

export function LinkedHouses({ houses }: { houses: LinkedHouse[] }): ReactElement {
  const { t } = useTranslation('guidance');
  const { names, formatList } = useLocale();
  const activeChart = useActiveChart();
  const ordinals = formatList(houses.map(({ house }) => names.getOrdinal(house)));
  return (
    <Disclosure
      icon="planet-outline"
      label={t('houses.title')}
      description={t('houses.summary', { houses: ordinals })}
    >
      <QueryContent query={activeChart}>
        {(profileChart) => (
          <>
            <ProfileNote profileChart={profileChart} />
            {houses.map(({ house, meaning }) => (
              <View key={house} className="items-start rounded-control bg-stripe px-3 pb-3">
                <GlossaryTerm term={getHouseId(house)} variant="subheading" />
                <Text variant="muted">{meaning}</Text>
                {profileChart?.chartWindow.hasBirthTime && (
                  <HouseFactLines profileChart={profileChart} house={house} />
                )}
              </View>
            ))}
          </>
        )}
      </QueryContent>
    </Disclosure>
  );
}
