import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { listPossibleValues, mapUncertain, resolvePlacement } from '@/lib/domain/astrology';
import { getLifetime, getSaturnSearchRange } from '@/lib/domain/astrology/sade-sati';
import { describeCandidates } from '@/lib/features/chart/birth-clock';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useSaturnIngresses } from '@/lib/features/transits/use-saturn-ingresses';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { SadeSatiGuide } from './SadeSatiGuide';
import { SadeSatiTimeline } from './SadeSatiTimeline';

interface Props {
  date: string;
  profileChart: ProfileChart;
}

export function SadeSatiTab({ date, profileChart }: Props): ReactElement {
  const { t } = useTranslation('transits');
  const locale = useLocale();
  const deferredDate = useDeferredValue(date);
  const { birthDate } = profileChart.profile;
  const ingressesQuery = useSaturnIngresses(getSaturnSearchRange(getLifetime(birthDate)));
  const moonSign = resolvePlacement(profileChart.chartWindow, 'moon').sign;
  const candidates = describeCandidates(
    profileChart,
    mapUncertain(moonSign, locale.names.getSignName),
    locale,
  );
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
