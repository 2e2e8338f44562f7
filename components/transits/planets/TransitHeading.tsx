import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GlossaryTerm } from '@/components/glossary/GlossaryTerm';
import { BodyGlyph } from '@/components/glyphs/BodyGlyph';
import { GlyphTile } from '@/components/glyphs/GlyphTile';
import { Text } from '@/components/ui/Text';
import type { Body } from '@/lib/astrology';
import { useAstrologyNames } from '@/lib/settings/use-astrology-names';

interface Props {
  body: Body;
  sign: number;
}

export const TransitHeading = memo(function TransitHeading({ body, sign }: Props): ReactElement {
  const { t } = useTranslation('transits');
  const names = useAstrologyNames();
  const label = t('bodyInSign', { body: names.getBodyName(body), sign: names.getSignName(sign) });
  return (
    <>
      <GlyphTile>
        <BodyGlyph body={body} />
      </GlyphTile>
      <View className="flex-1 items-start">
        <GlossaryTerm term={body} label={label} variant="subheading" />
      </View>
    </>
  );
});

export const RetrogradeMark = memo(function RetrogradeMark(): ReactElement {
  const { t } = useTranslation('chart');
  return (
    <Text variant="caption" className="font-strong text-accent">
      {t('motion.retrograde')}
    </Text>
  );
});
