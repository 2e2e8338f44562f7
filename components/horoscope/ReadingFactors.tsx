import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GlossaryLinks } from '@/components/glossary/GlossaryLinks';
import { BodyGlyph } from '@/components/glyphs/BodyGlyph';
import { Disclosure } from '@/components/ui/Disclosure';
import { Text } from '@/components/ui/Text';
import type { Body } from '@/lib/domain/astrology/zodiac';
import type { EditorialReading } from '@/lib/domain/readings';
import type { TermId } from '@/lib/features/glossary/term-ids';
import { describeFactor, listFactorTerms } from '@/lib/features/horoscope/reading-labels';
import { useLocale } from '@/lib/platform/settings/use-locale';

const SCREEN_TERMS: TermId[] = ['sun-sign', 'moon-sign', 'sidereal', 'lucky-guide', 'editorial'];

function FactorLine({ body, description }: { body: Body; description: string }): ReactElement {
  return (
    <View className="flex-row gap-3">
      <BodyGlyph body={body} size={20} />
      <Text className="flex-1">{description}</Text>
    </View>
  );
}

export function ReadingFactors({ reading }: { reading: EditorialReading }): ReactElement {
  const { t } = useTranslation('horoscope', { keyPrefix: 'factors' });
  const locale = useLocale();
  const { factors, colorRuler, luckyColor, period, sign } = reading;
  return (
    <Disclosure icon="telescope-outline" label={t('title')}>
      {factors.map((factor) => (
        <FactorLine
          key={`${factor.body}-${factor.kind}`}
          body={factor.body}
          description={describeFactor(factor, locale)}
        />
      ))}
      <FactorLine
        body={colorRuler}
        description={t(`color.${period}`, {
          color: luckyColor,
          body: locale.names.getBodyName(colorRuler),
        })}
      />
      <Text variant="caption">
        {t(`method.${period}`, { sign: locale.names.getSignName(sign) })}
      </Text>
      <GlossaryLinks terms={[...listFactorTerms(factors), ...SCREEN_TERMS]} />
    </Disclosure>
  );
}
