import type { ReactElement } from 'react';

import { BirthSignChoice } from '@/components/chart/BirthSignChoice';
import { QueryContent } from '@/components/ui/QueryContent';
import { isSamePeriod, type ReadingPeriod } from '@/lib/domain/readings/period-span';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useHoroscopeSign } from '@/lib/features/horoscope/use-horoscope-sign';
import { useContent } from '@/lib/platform/query/use-content';
import { useSettings } from '@/lib/platform/settings/settings-store';

import { OtherDateNotice } from './OtherDateNotice';
import { PeriodReading } from './PeriodReading';
import { SignFootnote } from './SignFootnote';
import { SignSelector } from './SignSelector';

interface Props {
  profileChart: ProfileChart | null;
  linkedSign: number | undefined;
  period: ReadingPeriod;
  date: string;
  today: string;
}

export function SignHoroscope({
  profileChart,
  linkedSign,
  period,
  date,
  today,
}: Props): ReactElement {
  const contentQuery = useContent('horoscope');
  const basis = useSettings((settings) => settings.horoscopeBasis);
  const { sign, followedChart } = useHoroscopeSign(profileChart, linkedSign);
  const isCurrent = isSamePeriod(period, date, today);
  const signProps = { sign, followedChart, hasProfile: profileChart !== null };
  return (
    <>
      {followedChart && <BirthSignChoice profileChart={followedChart} luminary={basis} />}
      <QueryContent query={contentQuery} skeletonHeight={520}>
        {(content) => (
          <PeriodReading
            readingKey={{ sign, period, date }}
            content={content}
            signSelector={<SignSelector {...signProps} />}
          >
            {!isCurrent && <OtherDateNotice />}
            <SignFootnote {...signProps} />
          </PeriodReading>
        )}
      </QueryContent>
    </>
  );
}
