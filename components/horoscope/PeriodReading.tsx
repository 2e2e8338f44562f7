import type { ReactElement, ReactNode } from 'react';

import { TwoColumns } from '@/components/ui/TwoColumns';
import type { HoroscopeContent, ReadingKey } from '@/lib/domain/readings';
import { useHoroscope } from '@/lib/features/horoscope/use-horoscope';

import { LuckyGuideCard } from './LuckyGuideCard';
import { NotableEventList } from './NotableEventList';
import { ReadingCard } from './ReadingCard';
import { ReadingHero } from './ReadingHero';

interface Props {
  readingKey: ReadingKey;
  content: HoroscopeContent;
  signSelector: ReactNode;
  /** Shown under the reading. */
  children: ReactNode;
}

export function PeriodReading({
  readingKey,
  content,
  signSelector,
  children,
}: Props): ReactElement {
  const { reading, notableEvents } = useHoroscope(readingKey, content);
  const hero = (
    <ReadingHero
      readingKey={readingKey}
      headline={reading.headline}
      notableEvents={notableEvents}
      signSelector={signSelector}
    />
  );
  return (
    <TwoColumns
      start={
        <>
          <ReadingCard readingKey={readingKey} reading={reading} hero={hero} />
          {children}
        </>
      }
      end={
        <>
          <NotableEventList readingKey={readingKey} events={notableEvents} />
          <LuckyGuideCard readingKey={readingKey} reading={reading} />
        </>
      }
    />
  );
}
