import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SignGlyph } from '@/components/glyphs/SignGlyph';
import { BandTrack, type Band } from '@/components/timeline/BandTrack';
import { TimelineCursor } from '@/components/timeline/TimelineCursor';
import { Badge } from '@/components/ui/Badge';
import { Disclosure } from '@/components/ui/Disclosure';
import { Text } from '@/components/ui/Text';
import type { SadeSatiCycle } from '@/lib/domain/astrology/sade-sati';
import { containsInstant, type TimeSpan } from '@/lib/domain/time/time-span';
import { describeCycleAges } from '@/lib/features/transits/sade-sati-text';
import { formatTimeSpan } from '@/lib/platform/i18n/format-range';
import { useLocale } from '@/lib/platform/settings/use-locale';

interface Props {
  cycle: SadeSatiCycle;
  lifetime: TimeSpan;
  instant: Date;
}

export function SadeSatiCycleCard({ cycle, lifetime, instant }: Props): ReactElement {
  const { t } = useTranslation('transits');
  const locale = useLocale();
  const isRunning = containsInstant(cycle, instant);
  const bands = cycle.stays.map(({ from, to, phase }): Band => ({
    from,
    to,
    tone: phase === 'second' ? 'selected' : 'medium',
    label: t(`sadeSati.phases.${phase}.shortName`),
  }));
  return (
    <Disclosure
      label={formatTimeSpan(cycle, 'shortMonthYear', locale)}
      description={describeCycleAges(cycle, lifetime, locale)}
      isInitiallyExpanded={isRunning}
    >
      <View className="pb-3 pt-1.5">
        {isRunning && <TimelineCursor range={cycle} instant={instant} />}
        <BandTrack range={cycle} bands={bands} />
      </View>
      {cycle.stays.map((stay) => (
        <View key={stay.from.getTime()} accessible className="flex-row items-center gap-3">
          <SignGlyph sign={stay.sign} />
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
            <View className="shrink">
              <Text variant="label">
                {t('sadeSati.stay', {
                  phase: t(`sadeSati.phases.${stay.phase}.name`),
                  sign: locale.names.getSignName(stay.sign),
                })}
              </Text>
              <Text variant="caption">{formatTimeSpan(stay, 'medium', locale)}</Text>
            </View>
            {stay.isReentry && <Badge label={t('sadeSati.reentry')} />}
          </View>
        </View>
      ))}
    </Disclosure>
  );
}
