import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { listPossibleValues, mapUncertain, resolvePlacement } from '@/lib/astrology';
import { describeCandidates } from '@/lib/chart/birth-clock';
import type { ProfileChart } from '@/lib/chart/types';
import { useAstrologyNames } from '@/lib/settings/use-astrology-names';
import { getLifetime, getSaturnSearchRange } from '@/lib/transits/sade-sati';
import { useSaturnIngresses } from '@/lib/transits/use-saturn-ingresses';

import { SadeSatiGuide } from './SadeSatiGuide';
import { SadeSatiTimeline } from './SadeSatiTimeline';

interface Props {
  date: string;
  profileChart: ProfileChart;
}

export function SadeSatiTab({ date, profileChart }: Props): ReactElement {
  const { t } = useTranslation('transits');
  const names = useAstrologyNames();
  const deferredDate = useDeferredValue(date);
  const { birthDate } = profileChart.profile;
  const ingressesQuery = useSaturnIngresses(getSaturnSearchRange(getLifetime(birthDate)));
  const moonSign = resolvePlacement(profileChart.window, 'moon').sign;
  const candidates = describeCandidates(profileChart, mapUncertain(moonSign, names.getSignName));
  return (
    <TwoColumns
      start={
        <>
          {!moonSign.certain && (
            <Notice
              icon="help-circle-outline"
              message={t('sadeSati.uncertainMoon', { candidates })}
            />
          )}
          <QueryContent query={ingressesQuery} skeletonHeight={360}>
            {(ingresses) =>
              listPossibleValues(moonSign).map((sign) => (
                <SadeSatiTimeline
                  key={sign}
                  moonSign={sign}
                  isCertain={moonSign.certain}
                  birthDate={birthDate}
                  date={deferredDate}
                  ingresses={ingresses}
                />
              ))
            }
          </QueryContent>
        </>
      }
      end={<SadeSatiGuide />}
    />
  );
}
