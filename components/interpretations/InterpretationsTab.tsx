import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GlossaryLinks } from '@/components/glossary/GlossaryLinks';
import { MissingBirthTimeNotice } from '@/components/profiles/MissingBirthTimeNotice';
import { DeferredMount } from '@/components/ui/DeferredMount';
import { QueryContent } from '@/components/ui/QueryContent';
import { Skeleton } from '@/components/ui/Skeleton';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useContent } from '@/lib/platform/query/use-content';

import { PortraitCard } from './portrait/PortraitCard';
import { ThemedCards } from './ThemedCards';

export function InterpretationsTab({ profileChart }: { profileChart: ProfileChart }): ReactElement {
  const { t } = useTranslation('interpretations');
  const passagesQuery = useContent('interpretations');
  const { profile, chartWindow } = profileChart;
  return (
    <QueryContent query={passagesQuery} skeletonHeight={480}>
      {(passages) => (
        <View className="gap-4">
          <PortraitCard profileChart={profileChart} passages={passages} />
          <DeferredMount fallback={<Skeleton />}>
            <ThemedCards profileChart={profileChart} passages={passages} />
          </DeferredMount>
          {!chartWindow.hasBirthTime && (
            <MissingBirthTimeNotice profileId={profile.id} message={t('housesHidden')} />
          )}
          <GlossaryLinks terms={['exalted', 'debilitated', 'directional-strength']} />
        </View>
      )}
    </QueryContent>
  );
}
