import type { ReactElement } from 'react';

import { BirthSignChoice } from '@/components/chart/BirthSignChoice';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import type { ProfileChart } from '@/lib/features/chart/types';
import { describeAgeNote } from '@/lib/features/for-you/chart-notes';
import { usePersonalContext } from '@/lib/features/for-you/use-personal-context';
import { useToday } from '@/lib/features/for-you/use-today';
import { useContent } from '@/lib/platform/query/use-content';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { PersonalReading } from './PersonalReading';

const SKELETON_HEIGHT = 520;

export function ForYouSection({ profileChart }: { profileChart: ProfileChart }): ReactElement {
  const { noon } = useToday();
  const contextQuery = usePersonalContext(profileChart, { from: noon, to: noon });
  const passagesQuery = useContent('forYou');
  const ageNote = describeAgeNote(profileChart, noon, useLocale());
  return (
    <>
      <BirthSignChoice profileChart={profileChart} luminary="moon" />
      {ageNote !== null && <Notice message={ageNote} />}
      <QueryContent query={passagesQuery} skeletonHeight={SKELETON_HEIGHT}>
        {(passages) => (
          <QueryContent query={contextQuery} skeletonHeight={SKELETON_HEIGHT}>
            {(context) => (
              <PersonalReading
                profileChart={profileChart}
                context={context}
                passages={passages}
                now={noon}
              />
            )}
          </QueryContent>
        )}
      </QueryContent>
    </>
  );
}
