import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BodyGlyph } from '@/components/glyphs/BodyGlyph';
import { GlyphTile } from '@/components/glyphs/GlyphTile';
import { Badge } from '@/components/ui/Badge';
import { GradientCard } from '@/components/ui/GradientCard';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import type { Body } from '@/lib/domain/astrology';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

interface Props {
  body: Body;
  headline: string;
  title: string;
  dates: string;
}

interface HeroProps extends Props {
  eyebrow: string;
  imminentEnd: string | null;
}

export function FactorHero({
  body,
  headline,
  title,
  dates,
  imminentEnd,
  eyebrow,
}: HeroProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <GradientCard className="rounded-none border-0" contentClassName="gap-1.5">
      <View className="flex-row items-center gap-2.5">
        {!isLargeText && <BodyGlyph body={body} size={28} color="onHeroAccent" />}
        <Text
          variant={isLargeText ? 'label' : 'subheading'}
          className="flex-1 pt-[2px] text-onHeroAccent"
        >
          {eyebrow}
        </Text>
      </View>
      <Text variant="title" className={mergeClasses('text-onHero', !isLargeText && 'text-display')}>
        {headline}
      </Text>
      <Text variant="label" className="text-onHero">
        {title}
      </Text>
      <View className="-mt-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text className="shrink text-onHero">{dates}</Text>
        {imminentEnd !== null && <Badge tone="onHero" label={imminentEnd} />}
      </View>
    </GradientCard>
  );
}

export function FactorHeader({ body, headline, title, dates }: Props): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row items-start gap-3 px-4 pt-4">
      {!isLargeText && (
        <GlyphTile>
          <BodyGlyph body={body} />
        </GlyphTile>
      )}
      <View className="flex-1">
        <Text variant="heading">{headline}</Text>
        <Text className="text-accent">{title}</Text>
        <Text variant="caption">{dates}</Text>
      </View>
    </View>
  );
}
