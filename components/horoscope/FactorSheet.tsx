import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GlossaryLinks } from '@/components/glossary/GlossaryLinks';
import { BodyGlyph } from '@/components/glyphs/BodyGlyph';
import { GlyphTile } from '@/components/glyphs/GlyphTile';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { EditorialReading, ReadingPassage } from '@/lib/domain/readings';
import { describeFactor, listFactorTerms } from '@/lib/features/horoscope/factor-labels';
import { describeReadingBasis } from '@/lib/features/horoscope/reading-labels';
import { useCalculationOptions } from '@/lib/platform/settings/settings-store';
import { useLocale } from '@/lib/platform/settings/use-locale';

interface Props {
  reading: EditorialReading;
  passage: ReadingPassage;
  onClose: () => void;
}

export function FactorSheet({ reading, passage: { factor, text }, onClose }: Props): ReactElement {
  const locale = useLocale();
  const options = useCalculationOptions();
  return (
    <Sheet title={locale.t('horoscope:factors.title')} onClose={onClose}>
      <View className="flex-row items-center gap-3">
        <GlyphTile>
          <BodyGlyph body={factor.body} />
        </GlyphTile>
        <Text variant="subheading" className="flex-1">
          {describeFactor(factor, reading.sign, 'long', locale)}
        </Text>
      </View>
      <View className="gap-1 rounded-card bg-fill p-3">
        <Text variant="eyebrow">{locale.t('horoscope:factors.passage')}</Text>
        <Text>{text}</Text>
      </View>
      <GlossaryLinks terms={listFactorTerms(factor)} />
      <Text variant="caption">{describeReadingBasis(reading, options, locale)}</Text>
    </Sheet>
  );
}
