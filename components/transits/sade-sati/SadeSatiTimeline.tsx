import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BandTrack, type Band } from '@/components/timeline/BandTrack';
import { TimelineAxis } from '@/components/timeline/TimelineAxis';
import { TimelineCursor } from '@/components/timeline/TimelineCursor';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { IngressEvent } from '@/lib/domain/astrology';
import { getLifetime, LIFETIME_YEARS, listSadeSatiCycles } from '@/lib/domain/astrology/sade-sati';
import { containsInstant } from '@/lib/domain/time/time-span';
import { describeSadeSatiStatus } from '@/lib/features/transits/sade-sati-text';
import { getTransitInstant } from '@/lib/features/transits/transit-instant';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { SadeSatiCycleCard } from './SadeSatiCycleCard';

interface Props {
  moonSign: number;
  /** False when `moonSign` is one of several candidates. */
  isCertain: boolean;
  birthDate: string;
  date: string;
  ingresses: IngressEvent[];
}

export function SadeSatiTimeline({
  moonSign,
  isCertain,
  birthDate,
  date,
  ingresses,
}: Props): ReactElement {
  const { t } = useTranslation('transits');
  const locale = useLocale();
  const sign = useLocale().names.getSignName(moonSign);
  const instant = getTransitInstant(date);
  const lifetime = getLifetime(birthDate);
  const cycles = listSadeSatiCycles(ingresses, moonSign, lifetime);
  const status = describeSadeSatiStatus(cycles, lifetime, instant, locale);
  const cycleBands = cycles.map(({ from, to }): Band => ({ from, to, tone: 'selected' }));
  return (
    <View className="gap-2">
      <Card>
        <View className="gap-0.5">
          <Text variant="eyebrow" role="heading" aria-level={2}>
            {t(isCertain ? 'sadeSati.moonSign' : 'sadeSati.possibleMoonSign', { sign })}
          </Text>
          <Text variant="subheading">{status.title}</Text>
          <Text variant="muted">{status.detail}</Text>
        </View>
        <View>
          <View className="pb-3 pt-1.5">
            {containsInstant(lifetime, instant) && (
              <TimelineCursor range={lifetime} instant={instant} />
            )}
            <BandTrack range={lifetime} bands={[{ ...lifetime, tone: 'quiet' }, ...cycleBands]} />
          </View>
          <TimelineAxis
            start={t('sadeSati.birth')}
            middle={t('sadeSati.age', { age: LIFETIME_YEARS / 2 })}
            end={t('sadeSati.age', { age: LIFETIME_YEARS })}
          />
        </View>
      </Card>
      {cycles.map((cycle) => (
        <SadeSatiCycleCard
          key={cycle.from.getTime()}
          cycle={cycle}
          lifetime={lifetime}
          instant={instant}
        />
      ))}
    </View>
  );
}
