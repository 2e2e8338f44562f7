import { useDeferredValue, type ReactElement } from 'react';

import { QueryContent } from '@/components/ui/QueryContent';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { getLifetime, getSaturnSearchRange } from '@/lib/domain/astrology/sade-sati';
import { useBirthSign } from '@/lib/features/chart/selected-birth-sign';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useSaturnIngresses } from '@/lib/features/transits/use-saturn-ingresses';

import { SadeSatiGuide } from './SadeSatiGuide';
import { SadeSatiTimeline } from './SadeSatiTimeline';

interface Props {
  date: string;
  profileChart: ProfileChart;
}

export function SadeSatiTab({ date, profileChart }: Props): ReactElement {
  const deferredDate = useDeferredValue(date);
  const { birthDate } = profileChart.profile;
  const ingressesQuery = useSaturnIngresses(getSaturnSearchRange(getLifetime(birthDate)));
  const moonSign = useBirthSign(profileChart, 'moon');
  return (
    <TwoColumns
      start={
        <QueryContent query={ingressesQuery} skeletonHeight={360}>
          {(ingresses) => (
            <SadeSatiTimeline
              moonSign={moonSign.value}
              isCertain={moonSign.certain}
              birthDate={birthDate}
              date={deferredDate}
              ingresses={ingresses}
            />
          )}
        </QueryContent>
      }
      end={<SadeSatiGuide />}
    />
  );
}
