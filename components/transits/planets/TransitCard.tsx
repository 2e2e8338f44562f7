import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { GlossaryTerm } from '@/components/glossary/GlossaryTerm';
import { BodyGlyph } from '@/components/glyphs/BodyGlyph';
import { GlyphTile } from '@/components/glyphs/GlyphTile';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import type { Body } from '@/lib/domain/astrology';
import type { TimeSpan } from '@/lib/domain/time/time-span';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

import { SignStayLine } from './SignStayLine';
import { TransitHouses } from './TransitHouses';
import { TransitDegree, TransitNakshatra } from './TransitPosition';

interface Props {
  body: Body;
  sign: number;
  isRetrograde: boolean;
  stay: TimeSpan | null;
  profileChart: ProfileChart | null;
}

/** The compiler does not memoise the items of a `map`, so each day step would render all nine. */
export const TransitCard = memo(function TransitCard({
  body,
  sign,
  isRetrograde,
  stay,
  profileChart,
}: Props): ReactElement {
  const isLargeText = useIsLargeText();
  const { t, names } = useLocale();
  const title = t('transits:bodyInSign', {
    body: names.getBodyName(body),
    sign: names.getSignName(sign),
  });
  return (
    <Card role="listitem" className="gap-2 pb-3 pt-1.5">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <GlyphTile>
          <BodyGlyph body={body} />
        </GlyphTile>
        <View className={mergeClasses('flex-1 items-start pl-1', isLargeText && 'min-w-[75%]')}>
          <GlossaryTerm term={body} label={title} variant="subheading" className="py-2.5" />
          <TransitNakshatra body={body} />
        </View>
        <View className={isLargeText ? 'items-start' : 'items-end'}>
          <TransitDegree body={body} />
          {isRetrograde && (
            <Text variant="caption" className="font-strong text-accent">
              {t('chart:motion.retrograde')}
            </Text>
          )}
        </View>
      </View>
      {profileChart && <TransitHouses profileChart={profileChart} body={body} sign={sign} />}
      <SignStayLine stay={stay} />
    </Card>
  );
});
